import type { Pricing } from '../contracts/account';
import type { MenuSummary } from '../contracts/menu';
import { toDecimal, type Exact } from '../numbers';
import type { DrinkRecipe } from './book';
import type { Coster } from './coster';
import { sizeCost } from './drinks';
import { figuresOf, pricingFor } from './margin';

const MOST_NAMED = 5;

/** Counts drinks, not sizes: one size below its target is enough. */
export function summarizeMenu(
  drinks: readonly DrinkRecipe[],
  coster: Coster,
  businessPricing: Pricing,
): MenuSummary {
  const onMenu = drinks.filter(({ archived }) => !archived);
  const below: { drink: DrinkRecipe; margin: Exact; target: string }[] = [];
  let incompleteCount = 0;

  for (const drink of onMenu) {
    const pricing = pricingFor(drink, businessPricing);
    const sizes = drink.sizes.map((size) =>
      figuresOf(sizeCost(drink, size, coster).total, size.price, pricing),
    );
    if (sizes.some(({ standing }) => standing === 'incomplete'))
      incompleteCount++;
    const [margin] = sizes
      .flatMap(
        ({ standing, marginPercent }) =>
          (standing === 'below_target' && marginPercent) || [],
      )
      .sort((a, b) => a.compare(b));
    if (margin)
      below.push({ drink, margin, target: pricing.targetMarginPercent });
  }

  return {
    drinkCount: onMenu.length,
    incompleteCount,
    belowTargetCount: below.length,
    belowTarget: below
      .map((entry) => ({ ...entry, gap: entry.margin.sub(entry.target) }))
      .sort((a, b) => a.gap.compare(b.gap))
      .slice(0, MOST_NAMED)
      .map(({ drink, margin, target }) => ({
        id: drink.id,
        name: drink.name,
        marginPercent: toDecimal(margin),
        targetMarginPercent: target,
      })),
  };
}
