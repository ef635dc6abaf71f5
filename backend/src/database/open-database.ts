import { join } from 'node:path';
import type { Settings } from '../config/settings';
import type { Database } from './database';

/** Loads only the driver in use. The caller migrates. */
export async function openDatabase(settings: Settings): Promise<Database> {
  if (settings.databaseUrl) {
    const { PostgresDatabase } = await import('./postgres-database');
    return PostgresDatabase.connect(settings.databaseUrl);
  }
  const { EmbeddedDatabase } = await import('./embedded-database');
  return EmbeddedDatabase.open(join(settings.dataDir, 'database'));
}
