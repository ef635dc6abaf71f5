import { getTableColumns, getTableName, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Db } from './database';
import { currentBusinessId } from './policies';

/** Matches any number of ids with one parameter; all rows without `ids`. */
export function among(column: PgColumn, ids?: readonly string[]): SQL {
  return ids ? sql`${column} = any(${`{${ids.join()}}`}::uuid[])` : sql`true`;
}

/**
 * One statement, with one parameter, that inserts any number of rows. A column
 * that no row gives takes its default. With `replace`, a row whose primary key
 * exists overwrites the given columns.
 */
export function insertion<Table extends PgTable>(
  table: Table,
  rows: readonly Table['$inferInsert'][],
  { replace = false } = {},
): SQL {
  const given = Object.entries(getTableColumns(table)).filter(([key]) =>
    rows.some((row) => key in row),
  );
  // As a default, the business would be looked up again for every row.
  const business =
    'businessId' in table && !given.some(([key]) => key === 'businessId')
      ? { name: sql`business_id,`, value: sql`${currentBusinessId},` }
      : undefined;
  const list = (
    write: (key: string, name: string, column: PgColumn) => string,
  ): SQL =>
    sql.raw(
      given
        .map(([key, column]) => {
          const name = column.keyAsName ? toSnakeCase(key) : column.name;
          return write(`"${key}"`, `"${name}"`, column);
        })
        .join(),
    );
  const overwrite = sql`on conflict on constraint ${sql.identifier(`${getTableName(table)}_pkey`)} do update set ${list((_, name) => `${name} = excluded.${name}`)}`;
  return sql`
    insert into ${table} (${business?.name} ${list((_, name) => name)})
    select ${business?.value} * from json_to_recordset(${JSON.stringify(rows)}::text::json)
      as given (${list((key, _, column) => `${key} ${column.getSQLType()}`)})
    ${replace ? overwrite : sql``}`;
}

export async function insertRows<Table extends PgTable>(
  tx: Db,
  table: Table,
  rows: readonly Table['$inferInsert'][],
  options?: { replace?: boolean },
): Promise<void> {
  if (rows.length > 0) await tx.execute(insertion(table, rows, options));
}
