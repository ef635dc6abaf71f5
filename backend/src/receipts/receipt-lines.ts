import { randomUUID } from 'node:crypto';
import type {
  LineFigures,
  ReceiptLine,
} from '@coffee-cart/core/contracts/receipts';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/database';
import { receiptLines, receiptLinks } from './receipts.schema';

export type NewLine = LineFigures & Partial<Omit<ReceiptLine, 'id'>>;

export async function readLines(
  tx: Db,
  receiptId: string,
): Promise<ReceiptLine[]> {
  const { id, description, qty, unitPrice, lineTotal } = receiptLines;
  const { inventoryItemId, packQuantity, packUnit, equipmentId, equipmentUse } =
    receiptLinks;
  const rows = await tx
    .select({
      id,
      description,
      qty,
      unitPrice,
      lineTotal,
      inventoryItemId,
      packQuantity,
      packUnit,
      equipmentId,
      equipmentUse,
    })
    .from(receiptLines)
    .leftJoin(receiptLinks, eq(receiptLinks.lineId, id))
    .where(eq(receiptLines.receiptId, receiptId))
    .orderBy(receiptLines.position);
  return rows.map(({ packQuantity: quantity, packUnit: unit, ...line }) => ({
    ...line,
    pack: quantity && unit ? { quantity, unit } : null,
  }));
}

export async function replaceLines(
  tx: Db,
  receiptId: string,
  lines: NewLine[],
): Promise<void> {
  await tx.delete(receiptLines).where(eq(receiptLines.receiptId, receiptId));
  if (lines.length === 0) return;
  const rows = lines.map((line, position) => ({
    ...line,
    id: randomUUID(),
    receiptId,
    position,
  }));
  await tx.insert(receiptLines).values(rows);
  const links = rows
    .filter((row) => row.inventoryItemId ?? row.equipmentId)
    .map((row) => ({
      ...row,
      lineId: row.id,
      packQuantity: row.pack?.quantity,
      packUnit: row.pack?.unit,
    }));
  if (links.length > 0) await tx.insert(receiptLinks).values(links);
}
