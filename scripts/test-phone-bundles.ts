import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_CLI, EXPO_ENVIRONMENT, main, runNode } from './support/run';

/** Bundling for the phones catches imports that only the web accepts. */
main(async () => {
  const output = mkdtempSync(join(tmpdir(), 'coffee-cart-bundles-'));
  process.once('exit', () => rmSync(output, { recursive: true, force: true }));
  // Hermes's compiler is not built for Linux on Arm.
  const bytecode =
    process.platform === 'linux' && process.arch === 'arm64'
      ? ['--no-bytecode']
      : [];
  runNode(
    [
      EXPO_CLI,
      'export',
      '-p',
      'android',
      '-p',
      'ios',
      '--output-dir',
      output,
      ...bytecode,
    ],
    {
      folder: 'mobile',
      environment: EXPO_ENVIRONMENT,
    },
  );
});
