import type { ItemPrice, Pack } from '../contracts/inventory';
import type { CostPoint } from '../contracts/menu';
import type { CalendarDate } from '../dates';
import { toDecimalOrNull } from '../numbers';
import type { DrinkRecipe, Pantry } from './book';
import { Coster } from './coster';
import { sizeCost } from './drinks';

/**
 * Today's recipe at the prices of each day on which one changed.
 * `prices` are those of the drink's ingredients, oldest first.
 */
export function costHistory(
  drink: DrinkRecipe,
  pantry: Pantry,
  prices: readonly Pick<ItemPrice, 'inventoryItemId' | 'date' | 'pack'>[],
): CostPoint[] {
  const packs = new Map<string, Pack>();
  let lastFirstDate: CalendarDate = '';
  for (const { inventoryItemId, pack, date } of prices) {
    if (packs.has(inventoryItemId)) continue;
    packs.set(inventoryItemId, pack);
    lastFirstDate = date;
  }

  const points: CostPoint[] = [];
  prices.forEach(({ inventoryItemId, pack, date }, index) => {
    packs.set(inventoryItemId, pack);
    if (prices[index + 1]?.date === date) return;
    const coster = new Coster({
      batches: pantry.batches,
      ingredients: pantry.ingredients.map((item) => ({
        ...item,
        pack: packs.get(item.id),
      })),
    });
    points.push({
      date,
      costs: drink.sizes.map((size) =>
        toDecimalOrNull(sizeCost(drink, size, coster).total),
      ),
      estimated: date < lastFirstDate,
    });
  });
  return points;
}
