import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { SetupError } from '../config/setup-error';
import { MIGRATIONS_DIR } from '../paths';
import { lock, rowsOf, type Database, type Db } from './database';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** A schema's version is the time of its newest migration. */
export function knownSchemaVersion(): number {
  return Math.max(
    ...readMigrationFiles(MIGRATIONS).map((each) => each.folderMillis),
  );
}

export async function storedSchemaVersion(tx: Db): Promise<number> {
  const [newest] = await rowsOf<{ version: string | null }>(
    tx,
    sql`select max(created_at)::text as version from drizzle.__drizzle_migrations`,
  );
  return Number(newest?.version ?? 0);
}

export function refuseNewerSchema(version: number): void {
  if (version > knownSchemaVersion()) {
    throw new SetupError(
      'This data was written by a newer Coffee Cart. Upgrade the server to open it.',
    );
  }
}

/**
 * Applies Drizzle's migrations inside the caller's transaction, which its own
 * migrator cannot do: a restore stops at the backup's version, loads the rows
 * and goes on, all or nothing. Servers that start together take turns.
 */
export async function migrateTo(tx: Db, version: number): Promise<void> {
  await lock(tx, 'migrations');
  await tx.execute('create schema if not exists drizzle');
  await tx.execute(
    'create table if not exists drizzle.__drizzle_migrations (id serial primary key, hash text not null, created_at bigint)',
  );
  const stored = await storedSchemaVersion(tx);
  refuseNewerSchema(stored);
  for (const { folderMillis, hash, sql: statements } of readMigrationFiles(
    MIGRATIONS,
  )) {
    if (folderMillis <= stored || folderMillis > version) continue;
    for (const statement of statements) await tx.execute(statement);
    await tx.execute(
      sql`insert into drizzle.__drizzle_migrations (hash, created_at) values (${hash}, ${folderMillis})`,
    );
  }
}

export function migrate(database: Database): Promise<void> {
  return database.transaction('write', (tx) => migrateTo(tx, Infinity));
}
