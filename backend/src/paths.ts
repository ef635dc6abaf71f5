import { resolve } from 'node:path';

// This file and the bundle both sit one folder below backend/.
export const CODE_DIR = __dirname;
export const MIGRATIONS_DIR = resolve(__dirname, '../migrations');
export const WEB_APP_DIR = resolve(__dirname, '../../mobile/dist');
