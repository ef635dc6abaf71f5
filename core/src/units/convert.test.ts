import fc from 'fast-check';
import { toDecimal } from '../numbers';
import { conversion, STANDARD_UNITS } from '.';

const factor = (from, to, measures?) =>
  toDecimal(conversion(from, to, measures).factor);

it('uses the exact legal factors', () => {
  expect(factor('lb', 'g')).toBe('453.59237');
  expect(factor('gal', 'ml')).toBe('3785.411784');
  expect(factor('cup', 'tsp')).toBe('48');
  expect(factor('imp_gal', 'imp_fl_oz')).toBe('160');
});

it('crosses weight and volume only through a density', () => {
  expect(conversion('g', 'ml')).toEqual({ missing: 'density' });
  expect(factor('l', 'g', { densityGPerMl: '1.031' })).toBe('1031');
});

it('crosses a count only through a stated size', () => {
  expect(conversion('ml', 'bottle')).toEqual({
    missing: 'size',
    unit: 'bottle',
  });
  expect(conversion('each', 'g')).toEqual({ missing: 'size', unit: 'each' });
  const unitSizes = [
    { name: 'case', quantity: '6', unit: 'bottle' },
    { name: 'bottle', quantity: '750', unit: 'ml' },
    { name: 'pump', quantity: '7.5', unit: 'ml' },
  ];
  expect(factor('case', 'pump', { unitSizes })).toBe('600');
});

it('comes back to where it started', () => {
  const unit = fc.constantFrom(...STANDARD_UNITS.keys(), 'scoop');
  const measures = {
    densityGPerMl: '1.268',
    unitSizes: [
      { name: 'each', quantity: '3', unit: 'oz' },
      { name: 'scoop', quantity: '2', unit: 'tbsp' },
    ],
  };
  fc.assert(
    fc.property(unit, unit, (from, to) => {
      const there = conversion(from, to, measures).factor;
      const back = conversion(to, from, measures).factor;
      expect(there.mul(back).equals(1)).toBe(true);
    }),
  );
});
