import { spawnSync } from 'node:child_process';
import { resolve } from 'node:path';

export const ROOT = resolve(__dirname, '../..');
export const SERVER_BUNDLE = resolve(ROOT, 'backend/dist/main.js');

export const EXPO_CLI = require.resolve('expo/bin/cli');
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a Node program to its end, and throws when it fails. */
export function runNode(
  args: string[],
  {
    folder = '.',
    environment = {},
  }: { folder?: string; environment?: Record<string, string> } = {},
): void {
  const { status } = spawnSync(process.execPath, args, {
    cwd: resolve(ROOT, folder),
    env: { ...process.env, ...environment },
    stdio: 'inherit',
  });
  if (status !== 0) throw new Error(`Failed: node ${args.join(' ')}`);
}

/** A script's entry point: a failure is its message and exit code 1. */
export function main(script: () => Promise<void>): void {
  script().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
