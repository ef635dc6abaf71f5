import type { MenuOption, NamedSource } from '@coffee-cart/core/contracts/menu';
import { sourceOf } from '@coffee-cart/core/costing';
import { sql } from 'drizzle-orm';
import { insertRows } from '../database/bulk';
import type { Db } from '../database/database';
import { menuOptions } from './recipes.schema';
import { readLines, replaceLines } from './stored-lines';

function unnamed(
  inventoryItemId: string | null,
  batchId: string | null,
): NamedSource {
  return { ...sourceOf({ inventoryItemId, batchId }), name: '' };
}

export async function readOptions(tx: Db): Promise<MenuOption[]> {
  const rows = await tx
    .select()
    .from(menuOptions)
    .orderBy(sql`lower(name)`, menuOptions.id);
  if (rows.length === 0) return [];
  const lines = await readLines(tx, 'optionId');
  return rows.map(({ id, name, upcharge, version, ...row }) => ({
    id,
    name,
    upcharge,
    version,
    swap:
      (row.fromItemId ?? row.fromBatchId)
        ? {
            from: unnamed(row.fromItemId, row.fromBatchId),
            to: unnamed(row.toItemId, row.toBatchId),
          }
        : null,
    lines: lines.get(id)?.[0] ?? [],
  }));
}

export async function writeOption(
  tx: Db,
  { swap, lines, ...option }: MenuOption,
): Promise<void> {
  const row = {
    ...option,
    fromItemId: swap?.from.inventoryItemId ?? null,
    fromBatchId: swap?.from.batchId ?? null,
    toItemId: swap?.to.inventoryItemId ?? null,
    toBatchId: swap?.to.batchId ?? null,
  };
  await insertRows(tx, menuOptions, [row], { replace: true });
  await replaceLines(tx, 'optionId', new Map([[option.id, [lines]]]));
}
