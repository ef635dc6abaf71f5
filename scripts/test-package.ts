import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { main, ROOT } from './support/run';
import { ServerProcess } from './support/server-process';

const home = mkdtempSync(join(tmpdir(), 'coffee-cart-package-'));
const command = join(home, 'node_modules/.bin/coffee-cart');

function npm(cwd: string, ...args: string[]): void {
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, stdio: 'inherit' });
}

function coffeeCart(dataDir: string, ...args: string[]): string {
  const env = { DATA_DIR: dataDir };
  return execFileSync(process.execPath, [command, ...args], {
    cwd: home,
    env,
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function packed(): string {
  npm(ROOT, 'pack', '--pack-destination', home);
  return `./${readdirSync(home).find((name) => name.endsWith('.tgz'))}`;
}

/** Installs the package (or with --git, the last commit) elsewhere and uses it. */
main(async () => {
  process.once('exit', () => rmSync(home, { recursive: true, force: true }));
  const source = process.argv.includes('--git')
    ? `git+${pathToFileURL(ROOT)}`
    : packed();
  writeFileSync(join(home, 'package.json'), '{}');
  npm(home, 'install', '--prefer-offline', '--no-audit', '--no-fund', source);
  assert.match(
    coffeeCart(home, '--help'),
    /start[^]*demo[^]*backup[^]*restore/,
  );

  const first = await ServerProcess.start({}, [command, 'start']);
  assert.match(await (await fetch(first.url)).text(), /<script src="\/app\//);
  const { owner } = await first.newBusiness();
  await owner.post('/vendors', { name: 'Valley Dairy' });
  const archive = join(home, 'backup.tar.gz');
  coffeeCart(first.dataDir, 'backup', archive);
  await first.halt();
  assert.throws(() => coffeeCart(first.dataDir, 'restore', archive), /--force/);
  await first.stop();

  coffeeCart(first.dataDir, 'restore', archive);
  await first.launch();
  assert.equal((await owner.list('/vendors')).length, 1);
  await first.stop();

  await (await ServerProcess.start({}, [command, 'demo'])).stop();
  console.log(
    'The installed command starts, backs up, restores and runs the demo.',
  );
});
