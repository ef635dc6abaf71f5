import { hash } from 'node:crypto';
import { existsSync, renameSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { EmbeddedDatabase } from '../src/database/embedded-database';
import { migrate, MIGRATIONS } from '../src/database/migrations';

/** Migrates one embedded database, which every test file starts a copy of. */
export default async function prepareTemplate() {
  if (process.env.TEST_DATABASE_URL) return;
  const schema = hash('sha1', JSON.stringify(readMigrationFiles(MIGRATIONS)));
  const file = join(tmpdir(), `coffee-cart-template-${schema}.tar`);
  process.env.TEST_DATABASE_TEMPLATE = file;
  if (existsSync(file)) return;

  const client = await PGlite.create();
  await migrate(new EmbeddedDatabase(client));
  const dump = await client.dumpDataDir('none');
  await client.close();
  writeFileSync(
    `${file}.${process.pid}`,
    Buffer.from(await dump.arrayBuffer()),
  );
  renameSync(`${file}.${process.pid}`, file);
}
