import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { rowsOf } from './database';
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

it('goes on reading after a kept statement fails', async () => {
  const share = (parts) =>
    database.transaction('read', (tx) =>
      rowsOf(tx, sql`select 6 / ${parts}::int as n`),
    );
  expect(await share(2)).toEqual([{ n: 3 }]);
  await expect(share(0)).rejects.toMatchObject({ cause: { code: '22012' } });
  await expect(share('x')).rejects.toMatchObject({ cause: { code: '22P02' } });
  await expect(
    database.transaction('read', (tx) => tx.execute('select * from nowhere')),
  ).rejects.toMatchObject({ cause: { code: '42P01' } });
  expect(await share(3)).toEqual([{ n: 2 }]);
  expect(await share(null)).toEqual([{ n: null }]);
});

describe('a long write', () => {
  const count = async (db) =>
    (await db.execute('select count(*)::int as n from pile')).rows[0].n;
  const counts = async () => [
    await count(database.systemReads),
    await database.transaction('read', count),
  ];

  beforeAll(() => database.system.execute('create table pile as select 1 n'));

  it('lets reads see what was there before, until it commits', async () => {
    const meanwhile = await database.transaction('long write', async (tx) => {
      await tx.execute('insert into pile values (2)');
      return counts();
    });
    expect(meanwhile).toEqual([1, 1]);
    expect(await counts()).toEqual([2, 2]);
  });

  it('leaves nothing behind when it fails', async () => {
    const before = await counts();
    const writing = database.transaction('long write', async (tx) => {
      await tx.execute('insert into pile values (3)');
      throw new Error('Refused');
    });
    await expect(writing).rejects.toThrow('Refused');
    expect(await counts()).toEqual(before);
    expect(fs.existsSync(`${folder}.copy`)).toBe(false);
  });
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
