import type { Pricing } from '../contracts/account';
import type { Standing } from '../contracts/menu';
import {
  exact,
  formatPercent,
  formatQuantity,
  type Decimal,
  type Exact,
} from '../numbers';
import { HUNDRED, minus, over, plus, times, unreduced } from './unreduced';

export interface Figures {
  cost: Exact | null;
  /** The price without tax, less the cost. */
  profit: Exact | null;
  marginPercent: Exact | null;
  standing: Standing;
}

/** The business's pricing, under the drink's own target if it has one. */
export function pricingFor(
  drink: { targetMarginPercent?: Decimal | null },
  pricing: Pricing,
): Pricing {
  const { targetMarginPercent } = drink;
  return targetMarginPercent == null
    ? pricing
    : { ...pricing, targetMarginPercent };
}

function taxFactor(pricing: Pricing): Exact {
  return over(plus(pricing.taxPercent, HUNDRED), HUNDRED);
}

/** What the business keeps of a price. */
export function netPrice(price: Decimal | Exact, pricing: Pricing): Exact {
  return pricing.pricesIncludeTax
    ? over(price, taxFactor(pricing))
    : unreduced(price);
}

export function figuresOf(
  cost: Exact | null,
  price: Decimal | Exact,
  pricing: Pricing,
): Figures {
  if (!cost) {
    return { cost, profit: null, marginPercent: null, standing: 'incomplete' };
  }
  const net = netPrice(price, pricing);
  const profit = minus(net, cost);
  if (net.equals(0)) {
    return { cost, profit, marginPercent: null, standing: 'no_price' };
  }
  const marginPercent = over(times(profit, HUNDRED), net);
  const isBelow = marginPercent.lt(unreduced(pricing.targetMarginPercent));
  return {
    cost,
    profit,
    marginPercent,
    standing: isBelow ? 'below_target' : 'on_target',
  };
}

/** The share of the price without tax that the cost takes. */
export function costPercent({ marginPercent }: Figures): Exact | null {
  return marginPercent && minus(HUNDRED, marginPercent);
}

/** The lowest multiple of the price step that meets the target. */
export function suggestedPrice(
  cost: Exact | null,
  pricing: Pricing,
): Exact | null {
  const costShare = over(minus(HUNDRED, pricing.targetMarginPercent), HUNDRED);
  if (!cost || cost.equals(0) || costShare.lte(0)) return null;
  const costPerStep = times(netPrice(pricing.priceStep, pricing), costShare);
  return times(over(cost, costPerStep).ceil(), pricing.priceStep);
}

/** A part as a percentage of a whole, when both are known. */
export function percentOf(
  part: Exact | null,
  whole: Exact | null,
): Exact | null {
  return part && whole && whole.gt(0)
    ? over(times(part, HUNDRED), whole)
    : null;
}

/** `Target 70% after 20% tax`. */
export function describePricing(pricing: Pricing): string {
  const target = `Target ${formatQuantity(pricing.targetMarginPercent)}%`;
  return pricing.pricesIncludeTax
    ? `${target} after ${pricing.taxPercent}% tax`
    : target;
}

/** A margin that misses its target never reads as meeting it: 69.96%, not 70.0%. */
export function formatMargin(
  marginPercent: Decimal | Exact | null | undefined,
  target: Decimal,
): string {
  const margin = marginPercent == null ? null : exact(marginPercent);
  const roundsOntoTarget = margin?.lt(target) && margin.round(1).gte(target);
  return margin && roundsOntoTarget
    ? `${formatQuantity(margin.floor(2))}%`
    : formatPercent(margin);
}
