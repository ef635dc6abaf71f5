import { join } from 'node:path';
import type { Settings } from '../config/settings';
import type { Database } from './database';

export function embeddedFolder({ dataDir }: Settings): string {
  return join(dataDir, 'database');
}

/** Loads only the driver in use. The caller migrates. */
export async function openDatabase(settings: Settings): Promise<Database> {
  if (settings.databaseUrl) {
    const { PostgresDatabase } = await import('./postgres-database');
    return PostgresDatabase.connect(settings.databaseUrl);
  }
  const { EmbeddedDatabase } = await import('./embedded-database');
  return EmbeddedDatabase.open(embeddedFolder(settings));
}
