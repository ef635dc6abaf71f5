import type {
  Ingredient,
  InventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import { byId } from '@coffee-cart/core/costing';
import type { Decimal } from '@coffee-cart/core/numbers';
import {
  formatCostPer,
  formatPack,
  isSamePack,
  packOfOne,
} from '@coffee-cart/core/stock';
import { formatAmount } from '@coffee-cart/core/units';
import type { InventoryFields } from '../columns/inventory';
import type { Table } from '../reading/table';
import {
  asIs,
  asName,
  asNumber,
  asPercent,
  asText,
  asUnitSizes,
  difference,
  nameKey,
} from './compare';
import { itemValues, type ItemRow, type ItemValues } from './inventory-values';
import { inTurns } from './in-turns';
import { groupBy, matchRecords } from './match';
import {
  inOneLine,
  Outcomes,
  reportsOf,
  type Difference,
  type Plan,
  type Writes,
} from './report';
import type { VendorBook } from './vendors';

export interface InventoryState {
  items: readonly InventoryItem[];
  vendors: VendorBook;
  currency: string;
}

function compare(
  values: ItemValues,
  item: InventoryItem,
  { vendors, currency }: InventoryState,
): Difference<ItemValues> {
  const amount = (value: Decimal): string => formatAmount(value, item.unit);
  const current = { ...item, vendor: vendors.nameOf(item.vendorId) };
  return difference(values, current, {
    name: asName('Name'),
    category: asText('Category'),
    quantity: asNumber('In stock', amount),
    reorderLevel: asNumber('Reorder level', amount),
    adjustStep: asNumber('Step', amount),
    pack: {
      label: 'Price',
      same: (a, b) => isSamePack({ ...a, count: b.count }, b),
      show: (pack) => formatPack(pack, currency),
    },
    unitCost: asNumber('Price', (cost) =>
      formatCostPer(cost, item.unit, currency),
    ),
    vendor: asName('Vendor'),
    densityGPerMl: asNumber('Density', (density) => `${density} g/ml`),
    yieldPercent: asPercent('Yield'),
    isPackaging: asIs('Packaging', (is) => (is ? 'yes' : 'no')),
    unitSizes: asUnitSizes,
  });
}

function describe(values: ItemValues, currency: string): string {
  const { unit = 'each', pack, unitCost, quantity } = values;
  return inOneLine([
    pack && formatPack(pack, currency),
    unitCost && formatCostPer(unitCost, unit, currency),
    quantity && `${formatAmount(quantity, unit)} in stock`,
    values.vendor,
  ]);
}

/** Returns the rows that name an item of their own. */
function refuseRepeats(rows: readonly ItemRow[]): ItemRow[] {
  const named = groupBy(rows, ({ fields: { id, name } }) =>
    name ? `${id} ${nameKey(name)}` : '',
  );
  return [...named.values()].flatMap(([first, ...repeats]) => {
    for (const row of repeats) {
      row.fail('name', `Row ${first?.shown.row} has the same name. Keep one.`);
    }
    return first ?? [];
  });
}

export async function planInventory(
  table: Table<InventoryFields>,
  state: InventoryState,
): Promise<Plan<Writes<ItemValues>>> {
  const rows = reportsOf(table);
  const matches = matchRecords(refuseRepeats(rows), state.items, {
    identify: (row) => row.fields,
    pairings: [
      {
        ofEntry: (row) => nameKey(row.fields.name),
        ofRecord: (item) => nameKey(item.name),
      },
    ],
    changesNothing: (row, item) =>
      compare(itemValues(row.trial(), item), item, state).changes.length === 0,
    onAmbiguous: (row) =>
      row.fail(
        'name',
        'Several stock items have this name. Rename one, or edit an export, which tells them apart.',
      ),
  });

  const outcomes = new Outcomes<ItemValues>();
  for await (const row of inTurns(rows)) {
    if (!row.fields.name) row.lacks('name', "the item's name");
    const item = matches.get(row);
    const values = itemValues(row, item);
    row.show(
      values.name,
      describe(values, state.currency),
      state.vendors.resolve(values),
    );
    outcomes.decide(
      [row],
      values,
      item && { id: item.id, ...compare(values, item, state) },
    );
  }
  return { ...outcomes, rows: rows.map(({ shown }) => shown) };
}

/** The items whose cost the updates may move, as they would then be. */
export function repriced(
  items: readonly Ingredient[],
  updates: Writes<ItemValues>['update'],
): Ingredient[] {
  const updatesById = byId(updates);
  return items.flatMap((item) => {
    const update = updatesById.get(item.id);
    if (!update) return [];
    const { unitCost } = update;
    return {
      ...item,
      ...update,
      ...(unitCost && { pack: packOfOne(item.unit, unitCost) }),
    };
  });
}
