import type { Pricing } from '@coffee-cart/core/contracts/account';
import { pricingFor } from '@coffee-cart/core/costing';
import { useWatch } from 'react-hook-form';
import { usePricing } from '../use-recipe-book';
import type { DrinkValues } from './drink-form';

/** The business's pricing, with the drink's own target as it stands in the form. */
export function useLivePricing(): Pricing {
  const targetMarginPercent = useWatch<DrinkValues, 'targetMarginPercent'>({
    name: 'targetMarginPercent',
  });
  return pricingFor({ targetMarginPercent }, usePricing());
}
