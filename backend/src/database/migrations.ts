import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { SetupError } from '../config/setup-error';
import { MIGRATIONS_DIR } from '../paths';
import { rowsOf, type Db } from './database';

export const MIGRATIONS = { migrationsFolder: MIGRATIONS_DIR };

/** A schema's version is the time of its newest migration. */
export function knownSchemaVersion(): number {
  return Math.max(
    ...readMigrationFiles(MIGRATIONS).map((each) => each.folderMillis),
  );
}

export async function storedSchemaVersion(db: Db): Promise<number> {
  const [journal] = await rowsOf<{ found: boolean }>(
    db,
    sql`select to_regclass('drizzle.__drizzle_migrations') is not null as found`,
  );
  if (!journal?.found) return 0;
  const [newest] = await rowsOf<{ version: string | null }>(
    db,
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
