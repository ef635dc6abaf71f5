import type { Page } from '@coffee-cart/core/contracts/common';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import { isUUID } from 'class-validator';
import { and, asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { InvalidError } from '../common/errors';

/** The parts of a query for one page. Rows added meanwhile shift nothing. */
export interface Paging {
  after: SQL | undefined;
  order: SQL[];
  limit: number;
  /** The three as SQL, for rows that also pass `filter`. */
  clauses(filter?: SQL): SQL;
  /** `sortKey` gives a row's value in the column that it is sorted by. */
  of<Row extends { id: string }>(
    rows: Row[],
    sortKey: (row: Row) => string,
  ): Page<Row>;
}

interface Options {
  cursor?: string;
  size?: number;
}

/** A list that is never long enough to need a second page. */
export async function onePage<Item>(
  items: Promise<Item[]>,
): Promise<Page<Item>> {
  return { items: await items, next: null };
}

function encodeCursor(sortKey: string, id: string): string {
  return Buffer.from(`${id}${sortKey}`).toString('base64url');
}

function decodeCursor(cursor: string): { id: string; sortKey: string } {
  const text = Buffer.from(cursor, 'base64url').toString();
  const id = text.slice(0, 36);
  if (!isUUID(id))
    throw new InvalidError({ cursor: 'Not one of our cursors.' });
  return { id, sortKey: text.slice(36) };
}

function paging(
  sortBy: (value: PgColumn | string) => SQL,
  column: PgColumn,
  id: PgColumn,
  direction: typeof asc,
  { cursor, size = LIMITS.pageSize }: Options,
): Paging {
  const last = cursor ? decodeCursor(cursor) : undefined;
  const beyond = sql.raw(direction === asc ? '>' : '<');
  const after =
    last &&
    sql`(${sortBy(column)}, ${id}) ${beyond} (${sortBy(last.sortKey)}, ${last.id})`;
  const order = [direction(sortBy(column)), direction(id)];
  const limit = size + 1;
  return {
    after,
    order,
    limit,
    clauses: (filter) =>
      sql`where ${and(filter, after) ?? sql`true`}
        order by ${sql.join(order, sql`, `)} limit ${sql.raw(String(limit))}`,
    of(rows, sortKey) {
      const final = rows.length > size ? rows[size - 1] : undefined;
      return {
        items: rows.slice(0, size),
        next: final ? encodeCursor(sortKey(final), final.id) : null,
      };
    },
  };
}

const itself = (value: PgColumn | string): SQL => sql`${value}`;
const lowerCase = (value: PgColumn | string): SQL => sql`lower(${value})`;

type PageBy = (column: PgColumn, id: PgColumn, options: Options) => Paging;

export const alphabetically: PageBy = (column, id, options) =>
  paging(lowerCase, column, id, asc, options);

export const oldestFirst: PageBy = (column, id, options) =>
  paging(itself, column, id, asc, options);

export const newestFirst: PageBy = (column, id, options) =>
  paging(itself, column, id, desc, options);
