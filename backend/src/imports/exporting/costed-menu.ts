import type { Pricing } from '@coffee-cart/core/contracts/account';
import {
  Coster,
  costSize,
  describeProblem,
  netPrice,
  pricingFor,
  STANDING_LABELS,
} from '@coffee-cart/core/costing';
import { currencyDigits } from '@coffee-cart/core/numbers';
import { menuLayout } from '../columns/menu';
import type { MenuState } from '../planning/menu';
import { figure, money, rounded, writeTable } from './csv';

const { columns } = menuLayout;

/** A row for each size. Imported back, it sets prices and leaves recipes be. */
export function writeCostedMenu(state: MenuState, pricing: Pricing): string {
  const { currency } = state;
  const places = currencyDigits(currency) + 2;
  const coster = new Coster(state);
  const rows = state.drinks
    .filter(({ archived }) => !archived)
    .flatMap((drink) =>
      drink.sizes.map((size) => ({
        drink,
        size,
        ...costSize(drink, size, coster, pricing),
      })),
    );
  return writeTable(
    [
      [columns.name.label, ({ drink }) => drink.name],
      [columns.size.label, ({ size }) => size.name],
      [columns.category.label, ({ drink }) => drink.category],
      [columns.price.label, ({ size }) => money(size.price, currency)],
      ['Cost to make', ({ cost }) => rounded(cost, places)],
      [
        'Profit',
        ({ size, cost }) =>
          rounded(cost && netPrice(size.price, pricing).sub(cost), places),
      ],
      ['Margin %', ({ marginPercent }) => rounded(marginPercent, 1)],
      [
        'Margin aimed for %',
        ({ drink }) => figure(pricingFor(drink, pricing).targetMarginPercent),
      ],
      [
        'Suggested price',
        ({ suggestedPrice }) => money(suggestedPrice, currency),
      ],
      ['Standing', ({ standing }) => STANDING_LABELS[standing]],
      [
        'What is missing',
        ({ problems }) => problems.map(describeProblem).join('; '),
      ],
      [columns.id.label, ({ drink }) => drink.id],
    ],
    rows,
  );
}
