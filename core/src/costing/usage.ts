import type { Ingredient } from '../contracts/inventory';
import type { Line, Source, Swap } from '../contracts/menu';
import { unitsFor, type Unit } from '../units';
import {
  byId,
  sourceId,
  type BatchRecipe,
  type OptionRecipe,
  type Recipes,
} from './book';
import type { Measurable } from './coster';
import { walkBatches } from './nesting';

export interface Use {
  kind: 'drink' | 'batch' | 'option';
  id: string;
  name: string;
  /** The batch that it comes in by; null when the recipe names it itself. */
  through: string | null;
}

export function optionSources<S extends Source>({
  swap,
  lines,
}: {
  swap: Swap<S> | null;
  lines: readonly S[];
}): readonly S[] {
  return swap ? [swap.from, swap.to] : lines;
}

/** The given ids, and those of every batch that holds one at any depth. */
export function withHolders(
  ids: Iterable<string>,
  batches: readonly BatchRecipe[],
): Set<string> {
  const reached = new Set(ids);
  const all = byId(batches);
  for (const batch of walkBatches(batches, (id) => all.get(id)).order) {
    if (batch.lines.some((line) => reached.has(sourceId(line)))) {
      reached.add(batch.id);
    }
  }
  return reached;
}

/** Every drink, batch and option that has the source in it. */
export function usesOf(source: Source, recipes: Recipes): Use[] {
  const id = sourceId(source);
  const reached = withHolders([id], recipes.batches);
  const batches = byId(recipes.batches);

  function use(
    kind: Use['kind'],
    recipe: { id: string; name: string },
    sources: readonly Source[],
  ): Use[] {
    const ids = sources.map(sourceId).filter((used) => reached.has(used));
    const [first] = ids;
    if (!first) return [];
    const through = ids.includes(id) ? null : batches.get(first)?.name;
    return [
      { kind, id: recipe.id, name: recipe.name, through: through ?? null },
    ];
  }

  return [
    ...recipes.drinks.flatMap((drink) =>
      use(
        'drink',
        drink,
        drink.sizes.flatMap((size) => size.lines),
      ),
    ),
    ...recipes.batches.flatMap((batch) => use('batch', batch, batch.lines)),
    ...recipes.options.flatMap((option) =>
      use('option', option, optionSources(option)),
    ),
  ];
}

/** The stock items that the lines come down to, through batches. */
export function itemIdsIn(
  sources: readonly Source[],
  batches: readonly BatchRecipe[],
): Set<Ingredient['id']> {
  const all = byId(batches);
  const ids = new Set<string>();
  const pending = new Set([sources]);
  // A set's loop also visits what is added meanwhile, and each batch once.
  for (const lines of pending) {
    for (const { inventoryItemId, batchId } of lines) {
      const batch = batchId && all.get(batchId);
      if (batch) pending.add(batch.lines);
      else if (inventoryItemId) ids.add(inventoryItemId);
    }
  }
  return ids;
}

/** The batches that the drinks and their options are made from, at any depth. */
export function batchesBehind<B extends BatchRecipe>({
  drinks,
  options,
  batches,
}: Omit<Recipes, 'batches'> & { batches: readonly B[] }): B[] {
  const all = byId(batches);
  const offered = new Set(drinks.flatMap(({ optionIds }) => optionIds));
  const direct = [
    ...drinks.flatMap(({ sizes }) => sizes.flatMap(({ lines }) => lines)),
    ...options
      .filter(({ id }) => offered.has(id))
      .flatMap((option) => optionSources<Source>(option)),
  ].flatMap((source) => all.get(sourceId(source)) ?? []);
  const used = new Set(walkBatches(direct, (id) => all.get(id)).order);
  return batches.filter((batch) => used.has(batch));
}

/** The units that could be measured out before a change, and cannot after. */
export function lostUnits(before: Measurable, after: Measurable): Unit[] {
  const kept = unitsFor(after);
  return unitsFor(before).filter((unit) => !kept.includes(unit));
}

/** The recipes that measure the source in one of the units, or swap it in for one. */
export function recipesMeasuring(
  source: Source,
  units: readonly Unit[],
  { drinks, batches, options }: Recipes,
): string[] {
  const measures = (lines: readonly Line[], what = source): boolean =>
    lines.some(
      (line) => sourceId(line) === sourceId(what) && units.includes(line.unit),
    );
  const isSwappedIn = ({ id, swap }: OptionRecipe): boolean =>
    swap !== null &&
    sourceId(swap.to) === sourceId(source) &&
    drinks.some(
      ({ optionIds, sizes }) =>
        optionIds.includes(id) &&
        sizes.some(({ lines }) => measures(lines, swap.from)),
    );
  return [
    ...drinks.filter(({ sizes }) => sizes.some(({ lines }) => measures(lines))),
    ...batches.filter(({ lines }) => measures(lines)),
    ...options.filter(
      (option) => measures(option.lines) || isSwappedIn(option),
    ),
  ].map(({ name }) => name);
}
