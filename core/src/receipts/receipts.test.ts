import type { Ingredient } from '../contracts/inventory';
import { toDecimal, toFixed } from '../numbers';
import {
  completeLine,
  isSuspectCost,
  purchaseOf,
  sumWarning,
  usualPack,
  type LinePurchase,
} from '.';

const GALLON = { quantity: '1', unit: 'gal' };
const milk: Ingredient = {
  id: 'milk',
  name: 'Milk',
  unit: 'ml',
  densityGPerMl: null,
  unitSizes: [],
  yieldPercent: '100',
  isPackaging: false,
  pack: { ...GALLON, price: '4' },
};
const buy = (unitPrice: string, pack: typeof GALLON | null = GALLON) =>
  purchaseOf({ qty: '2', unitPrice, pack }, milk) as LinePurchase;

describe('a linked line', () => {
  test('2 × 1 gal at 4.29 adds millilitres at the price of one', () => {
    const { quantity, unitCost, pack } = buy('4.29', usualPack(milk));
    expect(toDecimal(quantity)).toBe('7570.823568');
    expect(toFixed(unitCost!, 7)).toBe('0.0011333');
    expect(pack).toEqual({ ...GALLON, price: '4.29' });
  });

  test('a free sample adds stock and sets no price', () => {
    expect(buy('0')).toMatchObject({ pack: null, unitCost: null });
    expect(toDecimal(buy('0').quantity)).toBe('7570.823568');
    expect(isSuspectCost(buy('0'), milk)).toBe(false);
  });

  test.each([
    ['12', false],
    ['12.01', true],
    ['1.34', false],
    ['1.33', true],
  ])('from 4.00 to %s a gallon needs confirming: %s', (price, suspect) => {
    expect(isSuspectCost(buy(price), milk)).toBe(suspect);
  });

  test('2 ml at 4.29 needs confirming', () => {
    expect(isSuspectCost(buy('4.29', null), milk)).toBe(true);
  });

  test.each([
    [{ qty: '0', unitPrice: '1' }, 'qty', 'more than 0'],
    [{ qty: '1', unitPrice: '-1' }, 'unitPrice', 'discount'],
    [
      { qty: '1', unitPrice: '1', pack: { quantity: '0', unit: 'l' } },
      'pack',
      'more than 0',
    ],
    [
      { qty: '1', unitPrice: '1', pack: { quantity: '1', unit: 'kg' } },
      'pack',
      'a density',
    ],
    [
      { qty: '1', unitPrice: '1', pack: { quantity: '1', unit: 'jug' } },
      'pack',
      'one jug',
    ],
  ])('%j is refused', (line, field, words) => {
    expect(purchaseOf(line, milk)).toEqual({
      field,
      problem: expect.stringContaining(words),
    });
  });
});

describe('the sum warning', () => {
  const warning = (
    subtotal: string | null,
    total: string | null = '21.60',
    tax: string | null = '1.60',
  ) =>
    sumWarning(
      { lineTotals: ['12.50', '8.50', '-1'], subtotal, tax, total },
      'USD',
    );

  test('allows a cent and no more', () => {
    expect(warning('20.01')).toBeNull();
    expect(warning('19.99')).toBeNull();
    expect(warning('20.02')).toBe(
      'The lines add up to $20.00, which is $0.02 less than the subtotal of $20.02.',
    );
  });

  test('falls back on the total, and says when the gap is the tax', () => {
    expect(warning(null)).toBe(
      'The lines add up to $20.00, which is $1.60 less than the total of $21.60. The difference equals the tax.',
    );
    expect(warning(null, '19')).toBe(
      'The lines add up to $20.00, which is $1.00 more than the total of $19.00.',
    );
    expect(warning(null, null)).toBeNull();
  });
});

test('a line needs only one of its prices', () => {
  expect(completeLine({ qty: '3', unitPrice: '0.1' }).lineTotal).toBe('0.3');
  expect(completeLine({ qty: '4', lineTotal: '10' }).unitPrice).toBe('2.5');
  expect(completeLine({ lineTotal: '7' })).toMatchObject({
    qty: '1',
    unitPrice: '7',
  });
});
