import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { backupPath } from '../backup/archive';
import { askRunningServer } from '../backup/live-backup';
import { writeBackup, type BackupReport } from '../backup/write-backup';
import { SERVER_KEY_FILE } from '../config/server-key';
import type { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import { isFolderLocked } from '../database/folder-lock';
import { embeddedFolder, openDatabase } from '../database/open-database';

async function take(settings: Settings, file: string): Promise<BackupReport> {
  const isInUse =
    !settings.databaseUrl && (await isFolderLocked(embeddedFolder(settings)));
  const live = isInUse && (await askRunningServer(settings.dataDir, file));
  if (live) return live;
  const database = await openDatabase(settings);
  return writeBackup(database, settings.dataDir, file).finally(() =>
    database.close(),
  );
}

export async function backup(
  settings: Settings,
  given?: string,
): Promise<void> {
  const { dataDir } = settings;
  if (!existsSync(join(dataDir, SERVER_KEY_FILE))) {
    throw new SetupError(
      `${dataDir} holds no Coffee Cart data. Check DATA_DIR.`,
    );
  }
  const file = given ? resolve(given) : backupPath(dataDir, 'manual');
  if (existsSync(file))
    throw new SetupError(`${file} already exists. Name a new file.`);

  const { rows, photos, missingFiles } = await take(settings, file);
  for (const name of missingFiles)
    console.error(`Missing from ${dataDir}: ${name}`);
  console.log(`Backed up ${rows} rows and ${photos} photos to ${file}`);
}
