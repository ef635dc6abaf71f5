import type { Batch } from '@coffee-cart/core/contracts/menu';
import { getTableColumns, sql } from 'drizzle-orm';
import { insertRows } from '../database/bulk';
import type { Db } from '../database/database';
import { readRows } from '../database/json';
import { batches } from './recipes.schema';
import { readLines, replaceLines } from './stored-lines';

const { businessId, ...columns } = getTableColumns(batches);

/** Always all of them: any batch may be inside any other. */
export async function readBatches(tx: Db): Promise<Batch[]> {
  const rows = await readRows(
    tx,
    columns,
    sql`${batches} order by lower(name), id`,
  );
  if (rows.length === 0) return [];
  const lines = await readLines(tx, 'parentBatchId');
  return rows.map((row) => ({ ...row, lines: lines.get(row.id)?.[0] ?? [] }));
}

export async function writeBatches(
  tx: Db,
  changed: readonly Batch[],
): Promise<void> {
  const rows = changed.map(({ lines, ...row }) => row);
  await insertRows(tx, batches, rows, { replace: true });
  await replaceLines(
    tx,
    'parentBatchId',
    new Map(changed.map(({ id, lines }) => [id, [lines]])),
  );
}
