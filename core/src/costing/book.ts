import type { Pricing } from '../contracts/account';
import type { Ingredient } from '../contracts/inventory';
import type { Line, Source, Swap } from '../contracts/menu';
import type { Decimal } from '../numbers';
import type { Measures, Unit } from '../units';

export interface BatchRecipe extends Measures {
  id: string;
  name: string;
  yieldQuantity: Decimal;
  yieldUnit: Unit;
  lines: readonly Line[];
}

export interface SizeRecipe {
  name: string;
  price: Decimal;
  lines: readonly Line[];
}

export interface DrinkRecipe {
  id: string;
  name: string;
  archived: boolean;
  sizes: readonly SizeRecipe[];
  optionIds: readonly string[];
  targetMarginPercent?: Decimal | null;
}

export interface OptionRecipe {
  id: string;
  name: string;
  upcharge: Decimal;
  swap: Swap | null;
  lines: readonly Line[];
}

/** Everything that a line can be made of. */
export interface Pantry {
  ingredients: readonly Ingredient[];
  batches: readonly BatchRecipe[];
}

/** Everything that the menu's figures depend on. */
export interface RecipeBook extends Pantry {
  drinks: readonly DrinkRecipe[];
  options: readonly OptionRecipe[];
  pricing: Pricing;
}

export type Recipes = Pick<RecipeBook, 'drinks' | 'batches' | 'options'>;

/** Items and batches have UUIDs, so either id alone tells sources apart. */
export function sourceId(source: Source): string {
  return source.inventoryItemId ?? source.batchId ?? '';
}

/** The source alone, without the rest of its line. */
export function sourceOf({ inventoryItemId, batchId }: Source): Source {
  return inventoryItemId ? { inventoryItemId } : { batchId };
}

export function byId<T extends { id: string }>(
  records: readonly T[],
): Map<string, T> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Replaces the records that have the same id, and adds the others. */
export function withRecords<T extends { id: string }>(
  records: readonly T[],
  changed: readonly T[],
): T[] {
  return [...byId([...records, ...changed]).values()];
}
