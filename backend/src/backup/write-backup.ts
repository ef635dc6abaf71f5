import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import {
  mkdir,
  rename,
  rm,
  symlink,
  writeFile,
  copyFile,
} from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { PHOTO_SIZES } from '@coffee-cart/core/contracts/photos';
import { SERVER_KEY_FILE } from '../config/server-key';
import type { Database, Db } from '../database/database';
import { storedSchemaVersion } from '../database/migrations';
import { photos } from '../photos/photos.schema';
import { MEDIA_FOLDER, mediaFileName } from '../storage/media-storage';
import {
  BACKUP_FORMAT,
  MANIFEST_FILE,
  tableFile,
  withStaging,
  type Manifest,
} from './archive';
import { dumpTable, tableNames } from './tables';

export interface BackupReport {
  rows: number;
  photos: number;
  /** Files that a photo's row names but the media folder lacks. */
  missingFiles: string[];
}

async function dumpDatabase(tx: Db, staging: string): Promise<Manifest> {
  await mkdir(join(staging, 'tables'));
  const tables: Manifest['tables'] = {};
  for (const table of await tableNames(tx)) {
    tables[table] = await dumpTable(tx, table, join(staging, tableFile(table)));
  }
  return {
    format: BACKUP_FORMAT,
    schemaVersion: await storedSchemaVersion(tx),
    createdAt: new Date().toISOString(),
    tables,
  };
}

/** Renamed at the end, so a file of that name is always a whole archive. */
async function pack(
  staging: string,
  entries: string[],
  file: string,
): Promise<void> {
  const { create } = await import('tar');
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await pipeline(
      create(
        { cwd: staging, gzip: { level: 1 }, portable: true, strict: true },
        entries,
      ),
      createWriteStream(draft, { mode: 0o600, flush: true }),
    );
    await rename(draft, file);
  } finally {
    await rm(draft, { force: true });
  }
}

/** The database at one moment, with its photos and the server's key. */
export function writeBackup(
  database: Database,
  dataDir: string,
  file: string,
): Promise<BackupReport> {
  return withStaging(dataDir, async (staging) => {
    const { manifest, stored } = await database.transaction(
      'read',
      async (tx) => ({
        manifest: await dumpDatabase(tx, staging),
        stored: await tx.select({ key: photos.storageKey }).from(photos),
      }),
    );
    await writeFile(
      join(staging, MANIFEST_FILE),
      JSON.stringify(manifest, null, 2),
    );
    await copyFile(
      join(dataDir, SERVER_KEY_FILE),
      join(staging, SERVER_KEY_FILE),
    );
    await symlink(
      join(dataDir, MEDIA_FOLDER),
      join(staging, MEDIA_FOLDER),
      'junction',
    );

    const media = stored.flatMap(({ key }) =>
      PHOTO_SIZES.map((size) => `${MEDIA_FOLDER}/${mediaFileName(key, size)}`),
    );
    const missing = new Set(
      media.filter((name) => !existsSync(join(dataDir, name))),
    );
    const entries = [
      MANIFEST_FILE,
      SERVER_KEY_FILE,
      ...Object.keys(manifest.tables).map(tableFile),
      ...media.filter((name) => !missing.has(name)),
    ];
    await pack(staging, entries, file);
    return {
      rows: Object.values(manifest.tables).reduce((a, b) => a + b, 0),
      photos: stored.length,
      missingFiles: [...missing],
    };
  });
}
