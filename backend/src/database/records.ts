import { eq } from 'drizzle-orm';
import type { PgColumn, PgTable, PgUpdateSetSource } from 'drizzle-orm/pg-core';
import { NotFoundError } from '../common/errors';
import type { Db } from './database';
import { FOREIGN_KEY_VIOLATION, sqlFailure } from './sql-failure';

type WithId = PgTable & { id: PgColumn };

/** The first row, or a 404: row policies hide other businesses' records. */
export async function one<Row>(
  query: PromiseLike<Row[]>,
  what: string,
): Promise<Row> {
  const [row] = await query;
  if (row === undefined) throw new NotFoundError(what);
  return row;
}

/** The record in a list that a route names, or a 404. */
export function named<T extends { id: string }>(
  records: readonly T[],
  id: string,
  what: string,
): T {
  const found = records.find((record) => record.id === id);
  if (!found) throw new NotFoundError(what);
  return found;
}

/** Drizzle refuses an update that sets nothing. */
export function hasChanges(changes: object): boolean {
  return Object.values(changes).some((value) => value !== undefined);
}

/** Sets the fields that were sent, if any. */
export async function updateRecord<Table extends WithId>(
  tx: Db,
  table: Table,
  id: string,
  changes: PgUpdateSetSource<Table>,
): Promise<void> {
  if (hasChanges(changes))
    await tx.update(table).set(changes).where(eq(table.id, id));
}

export async function deleteRecord(
  tx: Db,
  table: WithId,
  id: string,
  what: string,
): Promise<void> {
  await one(
    tx.delete(table).where(eq(table.id, id)).returning({ id: table.id }),
    what,
  );
}

/** Deletes a record, or archives it when other rows still refer to it. */
export async function deleteOrArchive(
  tx: Db,
  table: WithId & { archived: PgColumn },
  id: string,
  what: string,
): Promise<void> {
  await tx.execute('savepoint deleting');
  try {
    await deleteRecord(tx, table, id, what);
  } catch (error) {
    if (sqlFailure(error).code !== FOREIGN_KEY_VIOLATION) throw error;
    await tx.execute('rollback to savepoint deleting');
    await tx.update(table).set({ archived: true }).where(eq(table.id, id));
  }
}
