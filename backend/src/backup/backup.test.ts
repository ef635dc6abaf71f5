import { randomUUID } from 'node:crypto';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '@coffee-cart/core/dates';
import { sql } from 'drizzle-orm';
import { newDatabase } from '../../test/database';
import { useSampleBusiness } from '../../test/sample-business';
import { rowsOf } from '../database/database';
import {
  knownSchemaVersion,
  migrate,
  MIGRATIONS,
} from '../database/migrations';
import { NightlyBackups } from '../upkeep/nightly-backups';
import { Sweeper } from '../upkeep/sweeper';
import { restoreBackup } from './restore-backup';
import { tableNames } from './tables';
import { writeBackup } from './write-backup';

const { server, sample } = useSampleBusiness({ BACKUPS_KEPT: '2' });
const elsewhere = mkdtempSync(join(tmpdir(), 'coffee-cart-restore-'));
const archive = join(elsewhere, 'backup.tar.gz');
let target;

async function everyRow({ system }) {
  const tables: Record<string, any> = {};
  for (const table of await tableNames(system)) {
    tables[table] = await rowsOf(
      system,
      sql.raw(`select t::text from ${table} t order by 1`),
    );
  }
  return tables;
}

beforeAll(async () => {
  target = await newDatabase();
});
afterAll(async () => {
  await target.close();
  rmSync(elsewhere, { recursive: true });
});

it('brings back every row of every table, every photo and the key', async () => {
  const body = { name: 'Tab\tquote" \\ ☕', notes: 'two\nlines\u2028' };
  await sample.owner.post('/vendors', body, {
    'Idempotency-Key': randomUUID(),
  });
  await server.signInLink(sample.owner.member.email);
  const before = await everyRow(server.database);
  expect(
    Object.keys(before).filter((table) => before[table].length === 0),
  ).toEqual([]);

  const report = await writeBackup(server.database, server.dataDir, archive);
  await restoreBackup(target, elsewhere, archive);

  expect(await everyRow(target)).toEqual(before);
  const media = readdirSync(join(elsewhere, 'media')).map(
    (name) => `media/${name}`,
  );
  expect(media).toHaveLength(report.photos * 2);
  for (const file of [...media, 'server.key']) {
    expect(
      readFileSync(join(elsewhere, file)).equals(
        readFileSync(join(server.dataDir, file)),
      ),
    ).toBe(true);
  }
});

it('changes nothing when the archive is cut short or is something else', async () => {
  await target.system.execute(`update businesses set name = 'Changed since'`);
  const before = await everyRow(target);
  const whole = readFileSync(archive);
  const bad = join(elsewhere, 'bad.tar.gz');

  for (const content of [whole.subarray(0, whole.length - 2000), 'a letter']) {
    writeFileSync(bad, content);
    await expect(restoreBackup(target, elsewhere, bad)).rejects.toThrow(
      'not a whole Coffee Cart backup',
    );
  }
  expect(await everyRow(target)).toEqual(before);
});

describe('a later release', () => {
  const { migrationsFolder } = MIGRATIONS;
  const later = join(elsewhere, 'migrations');
  const laterArchive = join(elsewhere, 'later.tar.gz');

  beforeAll(() => {
    cpSync(migrationsFolder, later, { recursive: true });
    const journalFile = join(later, 'meta/_journal.json');
    const journal = JSON.parse(readFileSync(journalFile, 'utf8'));
    journal.entries.push({ tag: 'later', when: knownSchemaVersion() + 1 });
    writeFileSync(journalFile, JSON.stringify(journal));
    writeFileSync(
      join(later, 'later.sql'),
      [
        'alter table vendors rename name to title',
        'create table vendor_names as select title from vendors',
        'drop table goals',
      ].join('--> statement-breakpoint'),
    );
  });
  afterEach(() => Object.assign(MIGRATIONS, { migrationsFolder }));

  it("opens today's backup over its own data, and migrates the rows", async () => {
    const { vendors, goals, ...untouched } = await everyRow(server.database);
    MIGRATIONS.migrationsFolder = later;
    await migrate(target);
    await target.system.execute('truncate vendor_names');

    await restoreBackup(target, elsewhere, archive);

    const restored = await everyRow(target);
    expect(restored).toMatchObject(untouched);
    expect(restored).not.toHaveProperty('goals');
    expect(restored['vendor_names']).toHaveLength(vendors.length);
    const seenBy = ({ member }) =>
      target.asMember(member.id, 'read', (tx) =>
        rowsOf(tx, sql`select title from vendors`),
      );
    expect(await seenBy(sample.owner)).toHaveLength(vendors.length);
    expect(await seenBy(sample.employee)).toEqual([]);
    await writeBackup(target, elsewhere, laterArchive);
  });

  it('writes a backup that this one refuses', async () => {
    await expect(
      restoreBackup(target, elsewhere, laterArchive),
    ).rejects.toThrow('newer Coffee Cart');
  });
});

it('keeps one backup a night, and only the newest', async () => {
  for (const day of ['01', '02', '03', '03']) {
    server.clock.set(`2031-05-${day}T12:00:00Z`);
    await server.app.get(NightlyBackups).takeIfDue();
  }
  expect(readdirSync(join(server.dataDir, 'backups'))).toHaveLength(2);
  expect(
    server.printed.filter((line) => line.startsWith('Backed up')),
  ).toHaveLength(3);
});

it('clears spent sign-ins first, and idempotency keys long after', async () => {
  const leftAfter = async (days) => {
    server.clock.advance(days * DAY_MS);
    await server.app.get(Sweeper).sweep();
    const rows = await everyRow(server.database);
    return ['sign_in_challenges', 'sessions', 'idempotency_keys'].filter(
      (table) => rows[table].length > 0,
    );
  };
  expect(await leftAfter(8)).toEqual(['sessions', 'idempotency_keys']);
  expect(await leftAfter(90)).toEqual(['idempotency_keys']);
  expect(await leftAfter(90)).toEqual([]);
});
