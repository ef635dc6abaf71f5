import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { NotFoundError } from '../common/errors';
import type { Db } from './database';
import { FOREIGN_KEY_VIOLATION, sqlFailure } from './sql-failure';

/** The first row, or a 404: row policies hide other businesses' records. */
export async function one<Row>(
  query: PromiseLike<Row[]>,
  what: string,
): Promise<Row> {
  const [row] = await query;
  if (row === undefined) throw new NotFoundError(what);
  return row;
}

/** Drizzle refuses an update that sets nothing. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}

/** Deletes a record, or archives it when other rows still refer to it. */
export async function deleteOrArchive(
  tx: Db,
  table: PgTable & { id: PgColumn; archived: PgColumn },
  id: string,
  what: string,
): Promise<void> {
  const record = eq(table.id, id);
  await tx.execute('savepoint deleting');
  try {
    await one(tx.delete(table).where(record).returning({ id: table.id }), what);
  } catch (error) {
    if (sqlFailure(error).code !== FOREIGN_KEY_VIOLATION) throw error;
    await tx.execute('rollback to savepoint deleting');
    await tx.update(table).set({ archived: true }).where(record);
  }
}
