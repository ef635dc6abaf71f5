import { is, sql, type InferColumnsDataTypes, type SQL } from 'drizzle-orm';
import { PgColumn, PgDialect } from 'drizzle-orm/pg-core';
import { DRIZZLE_OPTIONS, rowsOf, type Db } from './database';

// A long reply is far quicker to build as one JSON value than row by row.

type Fields = Record<string, PgColumn | SQL>;

type Values<F extends Fields> = {
  [Key in keyof F]: F[Key] extends PgColumn
    ? InferColumnsDataTypes<{ value: F[Key] }>['value']
    : F[Key] extends SQL<infer Value>
      ? Value
      : never;
};

/** Decimals and instants are spelled as their columns would read. */
function spelled(field: PgColumn | SQL): SQL {
  const type = is(field, PgColumn) ? field.getSQLType() : '';
  if (type === 'numeric') return sql`trim_scale(${field})::text`;
  return type.startsWith('timestamp')
    ? sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`
    : sql`${field}`;
}

/** A column of a table that an outer join may not find. */
export function orNull<Column extends PgColumn>(
  column: Column,
): SQL<Column['_']['data'] | null> {
  return sql`${spelled(column)}`;
}

const dialect = new PgDialect(DRIZZLE_OPTIONS);
const selects = new WeakMap<Fields, SQL>();

/** For a part that many queries share, so that Drizzle builds it only once. */
export function writtenOut(part: SQL): SQL {
  const { sql: text, params } = dialect.sqlToQuery(part);
  return params.length > 0 ? part : sql.raw(text);
}

function select(fields: Fields): SQL {
  const known = selects.get(fields);
  if (known) return known;
  const list = Object.entries(fields).map(
    ([key, field]) => sql`${spelled(field)} as ${sql.identifier(key)}`,
  );
  const built = writtenOut(sql`select ${sql.join(list, sql`, `)}`);
  selects.set(fields, built);
  return built;
}

/** Some of the current row's fields, as one object. */
export function jsonOf<F extends Fields>(fields: F): SQL<Values<F>> {
  return sql`(select to_json(found) from (${select(fields)}) found)`;
}

/** A subquery's rows as a list. `from` is all that follows that keyword. */
export function jsonList<F extends Fields>(
  fields: F,
  from: SQL,
): SQL<Values<F>[]> {
  return sql`(select coalesce(json_agg(found), '[]') from (${select(fields)} from ${from}) found)`;
}

/** A subquery's first row, or null. */
export function jsonFirst<F extends Fields>(
  fields: F,
  from: SQL,
): SQL<Values<F> | null> {
  return sql`(select to_json(found) from (${select(fields)} from ${from} limit 1) found)`;
}

/** `before` is a `with` clause. What it writes is unseen by `json`. */
export async function readJson<Value>(
  tx: Db,
  json: SQL<Value>,
  before?: SQL,
): Promise<Value> {
  const rows = await rowsOf<{ json: Value }>(
    tx,
    sql`${before} select ${json} as json`,
  );
  return rows[0]?.json as Value;
}

/** JSON that goes to the client as it is. */
export type JsonText<Value> = string & { readonly parsed?: Value };

/** Rows that need no more work, which saves parsing and writing them again. */
export async function readJsonText<F extends Fields>(
  tx: Db,
  fields: F,
  from: SQL,
): Promise<{ count: number; json: JsonText<Values<F>[]> }> {
  const [found = { count: 0, json: '[]' }] = await rowsOf<{
    count: number;
    json: string;
  }>(
    tx,
    sql`select count(*)::int, json_agg(found)::text as json
      from (${select(fields)} from ${from}) found having count(*) > 0`,
  );
  return found;
}

/**
 * Rows, sent as one JSON list for each column. PostgreSQL writes those twice as
 * fast as objects, for which it looks up every field's type in every row.
 */
export async function readRows<F extends Fields>(
  tx: Db,
  fields: F,
  from: SQL,
): Promise<Values<F>[]> {
  const keys = Object.keys(fields);
  const lists = sql.raw(
    keys.map((key) => `json_agg("${key}") as "${key}"`).join(),
  );
  const [columns = {}] = await rowsOf<Record<string, unknown[] | null>>(
    tx,
    sql`select ${lists} from (${select(fields)} from ${from}) found`,
  );
  const values = Object.values(columns);
  return (values[0] ?? []).map((_, index) => {
    // Starting from a copy gives every row the same, fast, shape.
    const row: Record<string, unknown> = { ...columns };
    keys.forEach((key, column) => (row[key] = values[column]?.[index]));
    return row as Values<F>;
  });
}
