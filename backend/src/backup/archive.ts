import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

/** Raised when the archive's layout changes; the schema has its own version. */
export const BACKUP_FORMAT = 1;

export const BACKUPS_FOLDER = 'backups';
export const MANIFEST_FILE = 'manifest.json';
export const STAGING_PREFIX = '.staging-';

export interface Manifest {
  format: number;
  schemaVersion: number;
  createdAt: string;
  /** Each table's count of rows. */
  tables: Record<string, number>;
}

/** One JSON object a line. */
export const tableFile = (table: string): string => `tables/${table}.jsonl`;

export function backupPath(
  dataDir: string,
  kind: string,
  stamp = timeStamp(),
): string {
  return join(dataDir, BACKUPS_FOLDER, `${kind}-${stamp}.tar.gz`);
}

function timeStamp(): string {
  return new Date().toISOString().slice(0, 19).replaceAll(':', '-');
}

/** A scratch folder on the data's own disk, so that files move by renaming. */
export async function withStaging<T>(
  dataDir: string,
  work: (folder: string) => Promise<T>,
): Promise<T> {
  const parent = join(dataDir, BACKUPS_FOLDER);
  await mkdir(parent, { recursive: true });
  const folder = await mkdtemp(join(parent, STAGING_PREFIX));
  try {
    return await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
