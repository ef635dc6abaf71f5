import type { Pricing } from '../contracts/account';
import {
  STANDINGS,
  type Margin,
  type SizeCosting,
  type Standing,
} from '../contracts/menu';
import { exact, toDecimalOrNull } from '../numbers';
import { fold } from '../text';
import type { DrinkRecipe, SizeRecipe } from './book';
import type { Cost, Coster } from './coster';
import { figuresOf, pricingFor, suggestedPrice, type Figures } from './margin';

/** `Latte, 12 oz`, or just `Espresso`. */
export function servingName(name: string, sizeName: string): string {
  return sizeName ? `${name}, ${sizeName}` : name;
}

export function sizeCost(
  drink: Pick<DrinkRecipe, 'name'>,
  size: SizeRecipe,
  coster: Coster,
): Cost {
  return coster.lines(size.lines, { name: servingName(drink.name, size.name) });
}

export function toMargin(figures: Figures): Margin {
  return {
    cost: toDecimalOrNull(figures.cost),
    marginPercent: toDecimalOrNull(figures.marginPercent),
    standing: figures.standing,
  };
}

/** A size's figures as the API gives them. */
export function costSize(
  drink: Pick<DrinkRecipe, 'name' | 'targetMarginPercent'>,
  size: SizeRecipe,
  coster: Coster,
  businessPricing: Pricing,
): SizeCosting {
  const pricing = pricingFor(drink, businessPricing);
  const { total, problems } = sizeCost(drink, size, coster);
  const { cost, marginPercent, standing } = toMargin(
    figuresOf(total, size.price, pricing),
  );
  return {
    cost,
    marginPercent,
    standing,
    suggestedPrice: toDecimalOrNull(suggestedPrice(total, pricing)),
    problems: [...problems],
  };
}

/** Sorts what needs attention first: by standing, then by margin. */
export function worstFirst(a: Partial<Margin>, b: Partial<Margin>): number {
  return (
    STANDINGS.indexOf(a.standing ?? 'on_target') -
      STANDINGS.indexOf(b.standing ?? 'on_target') ||
    exact(a.marginPercent ?? '0').compare(b.marginPercent ?? '0')
  );
}

export const STANDING_LABELS: Record<Standing, string> = {
  incomplete: 'Incomplete',
  below_target: 'Below target',
  no_price: 'No price',
  on_target: 'On target',
};

/** Several sizes need names that differ. Keyed by the field's path. */
export function sizeNameProblems(
  sizes: readonly { name?: string }[],
): Record<string, string> {
  const problems: Record<string, string> = {};
  const names = sizes.map(({ name = '' }) => fold(name));
  names.forEach((name, index) => {
    if (name === '' && names.length > 1) {
      problems[`sizes.${index}.name`] = 'Name this size.';
    } else if (names.indexOf(name) < index) {
      problems[`sizes.${index}.name`] = 'Another size has this name.';
    }
  });
  return problems;
}
