import type { Pricing } from '@coffee-cart/core/contracts/account';
import { figuresOf, pricingFor, type Figures } from '@coffee-cart/core/costing';
import { useWatch } from 'react-hook-form';
import type { CostsOf } from '../editor/LiveCosts';
import { usePricing } from '../use-recipe-book';
import type { DrinkValues } from './drink-form';

/** Each size's figures as they stand in the form, by the size's key. */
export function useLiveFigures(costsOf: CostsOf): {
  pricing: Pricing;
  figuresFor: (key: string) => Figures;
} {
  const [sizes, targetMarginPercent] = useWatch<
    DrinkValues,
    ['sizes', 'targetMarginPercent']
  >({
    name: ['sizes', 'targetMarginPercent'],
  });
  const pricing = pricingFor({ targetMarginPercent }, usePricing());
  return {
    pricing,
    figuresFor: (key) =>
      figuresOf(
        costsOf(key).total,
        sizes.find((size) => size.key === key)?.price ?? '0',
        pricing,
      ),
  };
}
