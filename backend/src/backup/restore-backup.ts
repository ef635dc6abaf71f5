import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { extract } from 'tar';
import { SERVER_KEY_FILE } from '../config/server-key';
import { SetupError } from '../config/setup-error';
import type { Database, Db } from '../database/database';
import {
  migrateTo,
  refuseNewerSchema,
  storedSchemaVersion,
} from '../database/migrations';
import { MEDIA_FOLDER } from '../storage/media-storage';
import {
  BACKUP_FORMAT,
  MANIFEST_FILE,
  tableFile,
  withStaging,
  type Manifest,
} from './archive';
import { loadTable, withoutForeignKeys } from './tables';

const OUR_ENTRY =
  /^(manifest\.json|server\.key|tables\/\w+\.jsonl|media\/[\w-]+\.\w+\.jpg)$/;

const damaged = (reason: string): SetupError =>
  new SetupError(
    `That is not a whole Coffee Cart backup (${reason}). Nothing was changed.`,
  );

async function unpack(file: string, staging: string): Promise<Manifest> {
  let manifest: Manifest;
  try {
    // Synchronous, so that a failure leaves nothing still writing to the folder.
    extract({
      sync: true,
      file,
      cwd: staging,
      strict: true,
      preserveOwner: false,
      filter: (path, entry) =>
        OUR_ENTRY.test(path) && 'type' in entry && entry.type === 'File',
    });
    manifest = JSON.parse(await readFile(join(staging, MANIFEST_FILE), 'utf8'));
  } catch (error) {
    throw damaged((error as Error).message);
  }
  if (manifest.format !== BACKUP_FORMAT) {
    throw new SetupError(
      `That backup has format ${manifest.format}, and this server reads format ${BACKUP_FORMAT}. Upgrade the server.`,
    );
  }
  refuseNewerSchema(manifest.schemaVersion);
  return manifest;
}

/** An older backup is loaded into its own schema, then migrated like any data. */
async function replaceRows(
  tx: Db,
  manifest: Manifest,
  staging: string,
): Promise<void> {
  await migrateTo(tx, manifest.schemaVersion);
  if ((await storedSchemaVersion(tx)) > manifest.schemaVersion) {
    await tx.execute('drop schema public, drizzle cascade');
    await tx.execute('create schema public');
    await migrateTo(tx, manifest.schemaVersion);
  }
  await withoutForeignKeys(tx, async () => {
    for (const [table, rows] of Object.entries(manifest.tables)) {
      await tx.execute(sql`truncate ${sql.identifier(table)}`);
      const loaded = await loadTable(
        tx,
        table,
        join(staging, tableFile(table)),
      );
      if (loaded !== rows)
        throw damaged(`${table} has ${loaded} of ${rows} rows`);
    }
  });
  await migrateTo(tx, Infinity);
}

async function moveMedia(staging: string, dataDir: string): Promise<void> {
  const [from, to] = [join(staging, MEDIA_FOLDER), join(dataDir, MEDIA_FOLDER)];
  if (!existsSync(from)) return;
  await mkdir(to, { recursive: true });
  for (const name of await readdir(from))
    await rename(join(from, name), join(to, name));
}

/** Replaces every row in one transaction. */
export function restoreBackup(
  database: Database,
  dataDir: string,
  file: string,
): Promise<Manifest> {
  return withStaging(dataDir, async (staging) => {
    const manifest = await unpack(file, staging);
    const key = join(staging, SERVER_KEY_FILE);
    await chmod(key, 0o600);
    await moveMedia(staging, dataDir);
    await database.transaction('write', (tx) =>
      replaceRows(tx, manifest, staging),
    );
    await rename(key, join(dataDir, SERVER_KEY_FILE));
    await database.system.execute('analyze');
    return manifest;
  });
}
