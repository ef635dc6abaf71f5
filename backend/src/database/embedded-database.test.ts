import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EmbeddedDatabase } from './embedded-database';
import { isFolderLocked } from './folder-lock';
import { knownSchemaVersion, migrate } from './migrations';

const parent = fs.mkdtempSync(join(tmpdir(), 'coffee-cart-embedded-'));
const folder = join(parent, 'database');
let database;

beforeAll(async () => {
  database = await EmbeddedDatabase.open(folder);
  await migrate(database);
});
afterAll(() => fs.rmSync(parent, { recursive: true }));

it('syncs each commit to the disk', async () => {
  await database.system.execute('create table probe (n int)');
  const fsync = jest.spyOn(fs, 'fsyncSync');
  await database.transaction('write', async (tx) => {
    await tx.execute('insert into probe values (1)');
    fsync.mockClear();
  });
  expect(fsync).toHaveBeenCalled();
});

it('refuses data that is newer than the server', async () => {
  await database.system.execute(
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('', ${knownSchemaVersion() + 1})`,
  );
  await expect(migrate(database)).rejects.toThrow('newer Coffee Cart');
});

it('holds its folder until it closes', async () => {
  expect(await isFolderLocked(folder)).toBe(true);
  await database.close();
  expect(await isFolderLocked(folder)).toBe(false);
});
