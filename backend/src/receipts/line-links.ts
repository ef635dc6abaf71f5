import type {
  InventoryItem,
  Pack,
} from '@coffee-cart/core/contracts/inventory';
import type { SaveReceiptLine } from '@coffee-cart/core/contracts/receipts';
import { exact, toDecimal, type Decimal } from '@coffee-cart/core/numbers';
import { completeLine, purchaseOf } from '@coffee-cart/core/receipts';
import { AppError, InvalidError } from '../common/errors';
import type { NewLine } from './receipt-lines';

export interface CheckedLine extends NewLine {
  /** What the line adds to its item, in stock units, and at what price. */
  purchase?: { inventoryItemId: string; quantity: Decimal; pack: Pack | null };
}

function checkLine(
  input: SaveReceiptLine,
  path: string,
  items: InventoryItem[],
): CheckedLine {
  const line = completeLine(input);
  const { inventoryItemId, equipmentId } = input;
  const invalid = (field: string, problem: string): AppError =>
    new InvalidError({ [`${path}.${field}`]: problem });

  if (inventoryItemId && equipmentId) {
    throw invalid(
      'equipmentId',
      'Link a line to an item or to a machine, not to both.',
    );
  }
  if (equipmentId) {
    if (exact(line.lineTotal).lt(0))
      throw invalid('lineTotal', 'A discount cannot be linked to a machine.');
    return {
      ...line,
      equipmentId,
      equipmentUse: input.equipmentUse ?? 'purchase',
    };
  }
  if (!inventoryItemId) return line;

  const item = items.find(({ id }) => id === inventoryItemId);
  if (!item) {
    const message = 'That item does not exist.';
    throw new AppError(404, 'not_found', message, {
      fields: { [`${path}.inventoryItemId`]: message },
    });
  }
  // Stored even when it is the default, since the item's unit may change later.
  const pack = input.pack ?? { quantity: '1', unit: item.unit };
  const bought = purchaseOf({ ...line, pack }, item);
  if (bought.problem !== undefined) throw invalid(bought.field, bought.problem);
  return {
    ...line,
    inventoryItemId,
    pack,
    purchase: {
      inventoryItemId,
      quantity: toDecimal(bought.quantity),
      pack: bought.pack,
    },
  };
}

/** Completes each line and works out what it does, or refuses it by its field. */
export function checkLines(
  inputs: SaveReceiptLine[],
  items: InventoryItem[],
): CheckedLine[] {
  return inputs.map((input, index) =>
    checkLine(input, `lines.${index}`, items),
  );
}
