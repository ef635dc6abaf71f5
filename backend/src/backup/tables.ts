import { appendFile, open, writeFile } from 'node:fs/promises';
import { sql } from 'drizzle-orm';
import { rowsOf, type Db } from '../database/database';

// Rows stay JSON text from database to database, so no number is rounded.

const BATCH_ROWS = 2000;

// In JSON a line break is only spacing, and a line separator is only in text.
const onOneLine = (json: string): string =>
  json
    .replace(/[\r\n]/g, ' ')
    .replaceAll('\u2028', '\\u2028')
    .replaceAll('\u2029', '\\u2029');

export async function tableNames(tx: Db): Promise<string[]> {
  const tables = await rowsOf<{ name: string }>(
    tx,
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  return tables.map(({ name }) => name);
}

export async function dumpTable(
  tx: Db,
  table: string,
  file: string,
): Promise<number> {
  await writeFile(file, '');
  await tx.execute(
    sql`declare dump cursor for select to_json(t)::text as line from ${sql.identifier(table)} t`,
  );
  let count = 0;
  for (;;) {
    const rows = await rowsOf<{ line: string }>(
      tx,
      sql.raw(`fetch ${BATCH_ROWS} from dump`),
    );
    if (rows.length === 0) break;
    await appendFile(
      file,
      rows.map(({ line }) => `${onOneLine(line)}\n`).join(''),
    );
    count += rows.length;
  }
  await tx.execute('close dump');
  return count;
}

export async function loadTable(
  tx: Db,
  table: string,
  file: string,
): Promise<number> {
  const target = sql.identifier(table);
  const columns = await rowsOf<{ name: string; sequence: string | null }>(
    tx,
    sql`select attname as name, pg_get_serial_sequence(attrelid::regclass::text, attname) as sequence
        from pg_attribute
        where attrelid = ${table}::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
  );
  const names = sql.join(
    columns.map(({ name }) => sql.identifier(name)),
    sql`, `,
  );
  const insert = (lines: string[]): Promise<unknown> =>
    tx.execute(
      sql`insert into ${target} (${names}) overriding system value select ${names}
          from json_populate_recordset(null::${target}, ${`[${lines.join()}]`}::text::json)`,
    );

  const batch: string[] = [];
  for await (const line of (await open(file)).readLines()) {
    if (batch.push(line) === BATCH_ROWS) await insert(batch.splice(0));
  }
  await insert(batch);

  for (const { name, sequence } of columns) {
    if (!sequence) continue;
    await tx.execute(
      sql`select setval(${sequence}, max(${sql.identifier(name)})) from ${target}`,
    );
  }
  return tx.$count(sql`${target}`);
}

/** Lets rows load in any order. Putting the keys back checks every row. */
export async function withoutForeignKeys(
  tx: Db,
  work: () => Promise<void>,
): Promise<void> {
  const keys = await rowsOf<{ remove: string; restore: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as remove,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as restore
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
  );
  for (const { remove } of keys) await tx.execute(remove);
  await work();
  for (const { restore } of keys) await tx.execute(restore);
}
