import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { backupPath } from '../backup/archive';
import { restoreBackup } from '../backup/restore-backup';
import { tableNames } from '../backup/tables';
import { writeBackup } from '../backup/write-backup';
import { businesses } from '../business/business.schema';
import { SERVER_KEY_FILE } from '../config/server-key';
import type { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import type { Database } from '../database/database';
import { openDatabase } from '../database/open-database';
import { prepareDataDir } from './serve';

async function holdsData({ system }: Database): Promise<boolean> {
  const isMigrated = (await tableNames(system)).includes('businesses');
  return isMigrated && (await system.$count(businesses)) > 0;
}

export async function restore(
  settings: Settings,
  file: string,
  force: boolean,
): Promise<void> {
  const { dataDir } = settings;
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  prepareDataDir(settings);
  const database = await openDatabase(settings);
  try {
    if (await holdsData(database)) {
      if (!force) {
        throw new SetupError(
          'The database already holds a business. Add --force to replace it.',
        );
      }
      if (existsSync(join(dataDir, SERVER_KEY_FILE))) {
        const kept = backupPath(dataDir, 'before-restore');
        await writeBackup(database, dataDir, kept);
        console.log(`The data being replaced is kept in ${kept}`);
      }
    }
    const { createdAt } = await restoreBackup(database, dataDir, file);
    console.log(`Restored the backup taken at ${createdAt}.`);
  } finally {
    await database.close();
  }
}
