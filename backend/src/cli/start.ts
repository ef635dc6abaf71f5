import { Clock } from '../common/clock';
import { Terminal } from '../common/terminal';
import type { Settings } from '../config/settings';
import { openDatabase } from '../database/open-database';
import { prepareDataDir, serve } from './serve';

export async function start(settings: Settings): Promise<void> {
  const terminal = new Terminal();
  prepareDataDir(settings);
  await serve(openDatabase(settings), {
    settings,
    terminal,
    clock: new Clock(),
  });
  terminal.print(`Coffee Cart is ready at ${settings.publicUrl}/app/`);
  if (!settings.smtp) {
    terminal.print('SMTP_URL is not set, so sign-in codes are printed here.');
  }
}
