import type { Ingredient, InventoryItem, Pack } from '../contracts/inventory';
import {
  exact,
  formatMoney,
  formatUnitCost,
  type Decimal,
  type Exact,
} from '../numbers';
import {
  conversion,
  formatAmount,
  unitLabel,
  type Measures,
  type Unit,
} from '../units';

type Priced = Measures & Pick<Ingredient, 'unit' | 'pack'>;

/** Per stock unit, before waste. Null with no price or no way to convert it. */
export function unitCostOf(item: Priced): Exact | null {
  if (!item.pack) return null;
  const { factor } = conversion(item.unit, item.pack.unit, item);
  return factor?.mul(item.pack.price).div(item.pack.quantity) ?? null;
}

/** What the quantity in stock is worth at the current price. */
export function stockValue(
  item: Priced & Pick<InventoryItem, 'quantity'>,
): Exact | null {
  return unitCostOf(item)?.mul(item.quantity) ?? null;
}

export function packOfOne(unit: Unit, price: Decimal): Pack {
  return { quantity: '1', unit, price };
}

export function isSamePack(a: Pack, b: Pack): boolean {
  return (
    a.unit === b.unit &&
    (a.count ?? 1) === (b.count ?? 1) &&
    exact(a.quantity).equals(b.quantity) &&
    exact(a.price).equals(b.price)
  );
}

/** `$0.00113/ml`, `$0.12 each`. */
export function formatCostPer(
  cost: Decimal | Exact,
  unit: Unit,
  currency: string,
): string {
  const per = unit === 'each' ? ' each' : `/${unitLabel(unit)}`;
  return `${formatUnitCost(cost, currency)}${per}`;
}

/** `12 × 32 fl oz for $42.00`. */
export function formatPack(pack: Pack, currency: string): string {
  const { quantity, unit, price, count = 1 } = pack;
  if (count === 1 && exact(quantity).equals(1)) {
    return formatCostPer(price, unit, currency);
  }
  const piece = formatAmount(exact(quantity).div(count), unit);
  const size = count === 1 ? piece : `${count} × ${piece}`;
  return `${size} for ${formatMoney(price, currency)}`;
}
