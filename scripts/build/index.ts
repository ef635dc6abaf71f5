import { createHash } from 'node:crypto';
import {
  existsSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { filesIn } from '../support/files';
import { main } from '../support/run';
import { buildServer } from './server';
import { buildWebApp } from './web-app';

const SHARED = [
  'package.json',
  'package-lock.json',
  'core/src',
  'scripts/build',
];
const NOT_SOURCE = /^(dist|node_modules|test|android|ios|\..*)$/;

const TARGETS = [
  { name: 'server', folder: 'backend', build: buildServer },
  { name: 'web', folder: 'mobile', build: buildWebApp },
];

function fingerprint(folder: string): string {
  const own = readdirSync(folder)
    .filter((name) => !NOT_SOURCE.test(name))
    .map((name) => `${folder}/${name}`);
  const hash = createHash('sha256');
  for (const file of [...SHARED, ...own].flatMap(filesIn)) {
    if (!/\.test\.tsx?$/.test(file))
      hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Builds the named targets, or both, when their sources have changed. */
main(async () => {
  const wanted = process.argv.slice(2);
  for (const { name, folder, build } of TARGETS) {
    if (wanted.length > 0 && !wanted.includes(name)) continue;
    const buildId = fingerprint(folder);
    const stamp = `${folder}/dist/.build-id`;
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === buildId) continue;
    console.log(`Building: ${name}`);
    rmSync(`${folder}/dist`, { recursive: true, force: true });
    await build(buildId);
    writeFileSync(stamp, buildId);
  }
});
