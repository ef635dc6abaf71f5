import { offerBackups } from '../backup/live-backup';
import { Clock } from '../common/clock';
import { Terminal } from '../common/terminal';
import type { Settings } from '../config/settings';
import { Database } from '../database/database';
import { openDatabase } from '../database/open-database';
import { prepareDataDir, serve } from './serve';

export async function start(settings: Settings): Promise<void> {
  const terminal = new Terminal();
  prepareDataDir(settings);
  const app = await serve(openDatabase(settings), {
    settings,
    terminal,
    clock: new Clock(),
  });
  if (!settings.databaseUrl) await offerBackups(app.get(Database), settings);
  terminal.print(`Coffee Cart is ready at ${settings.publicUrl}/app/`);
  if (!settings.smtp) {
    terminal.print('SMTP_URL is not set, so sign-in codes are printed here.');
  }
}
