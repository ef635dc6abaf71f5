import fc from 'fast-check';
import { exact, toDecimal } from '../numbers';
import { conversion } from '../units';
import {
  afterAdjusting,
  convertAmounts,
  formatPack,
  stockState,
  stockValue,
  unitCostOf,
} from '.';

const pack = (quantity, unit, price, count?) => ({
  quantity,
  unit,
  price,
  count,
});

it('reaches exactly zero in ten steps of 0.1, and stays there', () => {
  let quantity = '1';
  for (let taps = 0; taps < 10; taps++) {
    quantity = afterAdjusting(quantity, '-0.1');
  }
  expect(quantity).toBe('0');
  expect(afterAdjusting(quantity, '-0.1')).toBe('0');
});

it('is low at the reorder level and out at zero', () => {
  const stateAt = (quantity) => stockState({ quantity, reorderLevel: '2' });
  expect(['2.01', '2', '0'].map(stateAt)).toEqual(['ok', 'low', 'out']);
});

it.each([
  ['each', pack('12', 'each', '12'), '1'],
  ['fl_oz', pack('384', 'fl_oz', '42', 12), '0.109375'],
  ['g', pack('5', 'lb', '62.5'), '0.027557782773'],
  ['ml', pack('1', 'gal', '4.29'), '0.001133298105'],
])('costs one %s from its pack', (unit, pack, cost) => {
  expect(toDecimal(unitCostOf({ unit, pack }))).toBe(cost);
});

it('has no cost for a bottle of unknown size', () => {
  const item = { unit: 'ml', pack: pack('1', 'bottle', '1.15') };
  expect(unitCostOf(item)).toBeNull();
  const unitSizes = [{ name: 'bottle', quantity: '500', unit: 'ml' }];
  expect(toDecimal(unitCostOf({ ...item, unitSizes }))).toBe('0.0023');
});

it('values a whole pack at its price', () => {
  const item = { unit: 'g', quantity: '200', pack: pack('200', 'g', '0.89') };
  expect(toDecimal(stockValue(item))).toBe('0.89');
});

it('words a pack as it is bought', () => {
  expect(formatPack(pack('384', 'fl_oz', '42', 12), 'USD')).toBe(
    '12 × 32 fl oz for $42.00',
  );
  expect(formatPack(pack('6', 'box', '9'), 'USD')).toBe('6 boxes for $9.00');
  expect(formatPack(pack('1', 'ml', '0.002'), 'USD')).toBe('$0.002/ml');
});

it('keeps the value of stock through a change of unit', () => {
  const unit = fc.constantFrom('g', 'kg', 'oz', 'lb');
  fc.assert(
    fc.property(unit, unit, fc.nat(100_000), (from, to, amount) => {
      const before = {
        unit: from,
        quantity: String(amount),
        reorderLevel: '0',
        adjustStep: '1',
        pack: pack('5', 'lb', '62.5'),
      };
      const amounts = convertAmounts(before, conversion(from, to).factor);
      const after = { ...before, ...amounts, unit: to };
      const drift = stockValue(after).sub(stockValue(before)).abs();
      expect(drift.lt(exact('0.000000001'))).toBe(true);
    }),
  );
});
