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

program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
