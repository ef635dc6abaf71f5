import type { Batch } from '@coffee-cart/core/contracts/menu';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { among, insertRows } from '../database/bulk';
import type { Db } from '../database/database';
import { readRows } from '../database/json';
import { batches, recipeLines } from './recipes.schema';
import { readLines, replaceLines } from './stored-lines';

const { businessId, ...columns } = getTableColumns(batches);

function namedOrInside(ids: readonly string[]): SQL {
  const { batchId, parentBatchId } = recipeLines;
  return sql`where ${batches.id} in (
    with recursive reached (id) as (
      select ${batches.id} from ${batches} where ${among(batches.id, ids)}
      union select ${batchId} from reached
        join ${recipeLines} on ${parentBatchId} = reached.id and ${batchId} is not null
    ) select id from reached)`;
}

/** All of them, or those with these ids and every batch inside them. */
export async function readBatches(
  tx: Db,
  ids?: readonly string[],
): Promise<Batch[]> {
  const rows = await readRows(
    tx,
    columns,
    sql`${batches} ${ids && namedOrInside(ids)} order by lower(name), id`,
  );
  if (rows.length === 0) return [];
  const found = ids && rows.map(({ id }) => id);
  const lines = await readLines(
    tx,
    'parentBatchId',
    found && among(recipeLines.parentBatchId, found),
  );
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
