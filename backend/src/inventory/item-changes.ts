import { randomUUID } from 'node:crypto';
import type {
  CreateInventoryItem,
  InventoryItem,
  Pack,
  UpdateInventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import {
  exact,
  toDecimal,
  ZERO,
  type Decimal,
  type Exact,
} from '@coffee-cart/core/numbers';
import { convertAmounts, isSamePack, packOfOne } from '@coffee-cart/core/stock';
import {
  conversion,
  findRedundantSize,
  type Unit,
} from '@coffee-cart/core/units';
import { InvalidError } from '../common/errors';
import { UnitNotConvertibleError } from './inventory.errors';

/** An item as it will be saved, and what getting there takes. */
export interface ItemChange {
  item: InventoryItem;
  /** One of the old unit in the new, when the unit changes. */
  factor?: Exact;
  newPack?: Pack;
}

/** An amount in the item's stock unit, from the unit that it was given in. */
export function inStockUnit(
  item: InventoryItem,
  amount: Decimal,
  unit: Unit,
): Decimal {
  const found = conversion(unit, item.unit, item);
  if (found.missing) {
    throw new UnitNotConvertibleError(item, [unit, item.unit], found);
  }
  return toDecimal(found.factor.mul(amount));
}

function withFields(
  item: InventoryItem,
  { pack, unitCost, priceDate, ...fields }: UpdateInventoryItem,
): InventoryItem {
  const given = Object.entries(fields).filter(([, v]) => v !== undefined);
  const changed: InventoryItem = { ...item, ...Object.fromEntries(given) };
  const redundant = findRedundantSize(changed);
  if (redundant) {
    const { index, message } = redundant;
    throw new InvalidError({ [`unitSizes.${index}.unit`]: message });
  }
  return changed;
}

/** The price that was sent, unless it only repeats the current one. */
function newPackOf(
  before: InventoryItem,
  unit: Unit,
  { pack, unitCost, priceDate }: UpdateInventoryItem,
): Pack | undefined {
  const sent = pack ?? (unitCost == null ? null : packOfOne(unit, unitCost));
  if (!sent) {
    if (before.pack && (pack === null || unitCost === null)) {
      const message = 'Enter a price, or remove it from the price history.';
      throw new InvalidError({
        [pack === null ? 'pack' : 'unitCost']: message,
      });
    }
    return undefined;
  }
  const isRepeat = pack
    ? before.pack && isSamePack(pack, before.pack)
    : unit === before.unit && unitCost === before.unitCost;
  return isRepeat && !priceDate ? undefined : sent;
}

export function newItem(input: CreateInventoryItem): ItemChange {
  const blank: InventoryItem = {
    id: randomUUID(),
    name: input.name,
    category: '',
    unit: 'each',
    quantity: '0',
    reorderLevel: '0',
    adjustStep: '1',
    densityGPerMl: null,
    unitSizes: [],
    yieldPercent: '100',
    isPackaging: false,
    photoKey: null,
    updatedAt: '',
  };
  const item = withFields(blank, input);
  return { item, newPack: newPackOf(blank, item.unit, input) };
}

export function changedItem(
  before: InventoryItem,
  changes: UpdateInventoryItem,
): ItemChange {
  const item = withFields(before, changes);
  const newPack = newPackOf(before, item.unit, changes);
  if (item.unit === before.unit) return { item, newPack };

  const found = conversion(before.unit, item.unit, item);
  if (found.factor) {
    const converted = { ...before, ...convertAmounts(before, found.factor) };
    const { factor } = found;
    return { item: withFields(converted, changes), factor, newPack };
  }

  // With no way to convert, nothing may be left behind in the old unit.
  const isRestated =
    (['quantity', 'reorderLevel'] as const).every(
      (field) => changes[field] !== undefined || exact(before[field]).equals(0),
    ) &&
    (newPack || !before.pack);
  if (!isRestated) {
    throw new UnitNotConvertibleError(before, [before.unit, item.unit], found);
  }
  const adjustStep = changes.adjustStep ?? '1';
  return { item: { ...item, adjustStep }, factor: ZERO, newPack };
}
