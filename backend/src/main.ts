import { existsSync } from 'node:fs';
import { program } from 'commander';
import { description, name, version } from '../../package.json';
import { readSettings, type Settings } from './config/settings';
import { SetupError } from './config/setup-error';

function settings(): Settings {
  if (existsSync('.env')) process.loadEnvFile();
  return readSettings(process.env);
}

program
  .name(name)
  .description(description)
  .version(version)
  .addHelpText(
    'after',
    '\nSettings come from the environment or a .env file: see docs/operations/settings.md.',
  );

program
  .command('start')
  .description('serve the API and the web app')
  .action(async () => (await import('./cli/start')).start(settings()));

program
  .command('demo')
  .description('serve a sample business, apart from your own data')
  .action(async () => (await import('./cli/demo')).demo(settings()));

program
  .command('backup')
  .description('write the database and the photos to one archive')
  .argument('[file]', 'where to write it (default: in DATA_DIR/backups)')
  .action(async (file?: string) =>
    (await import('./cli/backup')).backup(settings(), file),
  );

program
  .command('restore')
  .description('load an archive, with the server stopped')
  .argument('<file>', 'an archive that backup wrote')
  .option('--force', 'replace the data that is there')
  .action(async (file: string, { force = false }) =>
    (await import('./cli/restore')).restore(settings(), file, force),
  );

program.parseAsync().catch((error: unknown) => {
  const isSystemRefusal = error instanceof Error && 'syscall' in error;
  console.error(
    error instanceof SetupError || isSystemRefusal ? error.message : error,
  );
  process.exit(1);
});
