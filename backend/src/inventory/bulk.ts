import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

/** A row to insert. The business fills itself in, and so may the id. */
export type RowOf<Table extends PgTable> = Omit<
  Table['$inferSelect'],
  'businessId' | 'id'
> & { id?: string };

/** Matches any number of ids with one parameter. */
export function isAnyOf(column: PgColumn | SQL, ids: readonly string[]): SQL {
  return sql`${column} = any(${`{${ids.join()}}`}::text::uuid[])`;
}

/**
 * Writes any number of rows with one parameter. With `replacingBy`, a row
 * takes the place of the one that has its value in that column.
 */
export function insertRows<Table extends PgTable>(
  table: Table,
  rows: readonly RowOf<Table>[],
  replacingBy?: PgColumn,
): SQL {
  const given = Object.entries(getTableColumns(table)).filter(
    ([key]) => key !== 'businessId' && (key !== 'id' || rows[0]?.id),
  );
  const nameOf = (column: PgColumn): string => `"${toSnakeCase(column.name)}"`;
  const names = given.map(([, column]) => nameOf(column));
  const shape = given.map(([key, column]) => `"${key}" ${column.getSQLType()}`);
  const replacing = replacingBy
    ? `on conflict (${nameOf(replacingBy)}) do update set ${names.map((name) => `${name} = excluded.${name}`)}`
    : '';
  return sql`insert into ${sql.raw(`${getTableName(table)} (${names})`)}
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json)
    as given (${sql.raw(shape.join())}) ${sql.raw(replacing)}`;
}
