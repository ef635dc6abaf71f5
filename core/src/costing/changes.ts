import type { Ingredient } from '../contracts/inventory';
import type { CostChange, TrialPrice } from '../contracts/menu';
import { exact, toDecimal, toDecimalOrNull, type Exact } from '../numbers';
import { byId, sourceId, withRecords, type RecipeBook } from './book';
import { Coster } from './coster';
import { sizeCost, toMargin } from './drinks';
import { figuresOf, pricingFor, suggestedPrice } from './margin';
import { costOption } from './options';
import { optionSources, withHolders } from './usage';

const isSame = (a: Exact | null, b: Exact | null): boolean =>
  a && b ? a.equals(b) : a === b;

/** The item at a trial price. A percentage of no price is still no price. */
export function atTrialPrice(
  item: Ingredient,
  {
    pack = item.pack ?? undefined,
    percent = '0',
  }: Omit<TrialPrice, 'inventoryItemId'>,
): Ingredient {
  if (!pack) return item;
  const price = exact(percent).add(100).div(100).mul(pack.price);
  return { ...item, pack: { ...pack, price: toDecimal(price) } };
}

/** Each size on the menu whose cost moves when these ingredients change. */
export function costChanges(
  book: RecipeBook,
  changed: readonly Ingredient[],
): CostChange[] {
  const before = new Coster(book);
  const after = new Coster({
    batches: book.batches,
    ingredients: withRecords(book.ingredients, changed),
  });
  const touched = withHolders(byId(changed).keys(), book.batches);
  const touchedOptions = book.options.filter((option) =>
    optionSources(option).some((source) => touched.has(sourceId(source))),
  );
  const changes: CostChange[] = [];

  for (const drink of book.drinks) {
    if (drink.archived) continue;
    const pricing = pricingFor(drink, book.pricing);
    for (const size of drink.sizes) {
      const note = (
        optionName: string | null,
        price: Exact,
        was: Exact | null,
        now: Exact | null,
      ): boolean => {
        if (isSame(was, now)) return false;
        changes.push({
          menuItemId: drink.id,
          name: drink.name,
          sizeName: size.name,
          optionName,
          price: toDecimal(price),
          targetMarginPercent: pricing.targetMarginPercent,
          before: toMargin(figuresOf(was, price, pricing)),
          after: {
            ...toMargin(figuresOf(now, price, pricing)),
            suggestedPrice: toDecimalOrNull(suggestedPrice(now, pricing)),
          },
        });
        return true;
      };

      const hasMoved =
        size.lines.some((line) => touched.has(sourceId(line))) &&
        note(
          null,
          exact(size.price),
          sizeCost(drink, size, before).total,
          sizeCost(drink, size, after).total,
        );
      // A size that moved stands for its options, which would only repeat it.
      if (hasMoved) continue;
      for (const option of touchedOptions) {
        if (!drink.optionIds.includes(option.id)) continue;
        const was = costOption(size, option, before, pricing);
        const now = costOption(size, option, after, pricing);
        if (was && now) note(option.name, now.price, was.cost, now.cost);
      }
    }
  }
  return changes;
}
