import { readFile } from 'node:fs/promises';
import { build, type Plugin } from 'esbuild';
import { dependencies } from '../../package.json';
import { filesIn } from '../support/files';

/** Nest injects by the decorator metadata that only TypeScript itself emits. */
async function decoratorMetadata(): Promise<Plugin> {
  const { default: ts } = await import('typescript');
  const compilerOptions = {
    target: ts.ScriptTarget.ES2023,
    module: ts.ModuleKind.Preserve,
    experimentalDecorators: true,
    emitDecoratorMetadata: true,
    useDefineForClassFields: false,
  };
  return {
    name: 'decorator-metadata',
    setup: (bundler) =>
      bundler.onLoad({ filter: /\.ts$/ }, async ({ path }) => {
        const source = await readFile(path, 'utf8');
        return /^\s*@[A-Z]/m.test(source)
          ? {
              contents: ts.transpileModule(source, { compilerOptions })
                .outputText,
            }
          : undefined;
      }),
  };
}

export async function buildServer(): Promise<void> {
  const workers = filesIn('backend/src').filter((file) =>
    file.endsWith('.worker.ts'),
  );
  await build({
    entryPoints: ['backend/src/main.ts', ...workers],
    entryNames: '[name]',
    outdir: 'backend/dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    keepNames: true,
    banner: { js: '#!/usr/bin/env node' },
    external: Object.keys(dependencies),
    // As `require`, a library loads once however each file asks for it.
    supported: { 'dynamic-import': false },
    plugins: [await decoratorMetadata()],
  });
}
