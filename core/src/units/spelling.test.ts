import {
  findRedundantSize,
  formatAmount,
  readUnit,
  STANDARD_UNITS,
  suggestDensities,
  unitsFor,
} from '.';

it.each([
  ['grams', 'g'],
  ['Kg', 'kg'],
  ['Pc', 'each'],
  ['fl. oz.', 'fl_oz'],
  ['Lbs', 'lb'],
  [' Big  Bag ', 'big bag'],
])('reads %s as %s', (typed, unit) => {
  expect(readUnit(typed)).toBe(unit);
});

it('reads back every code and label', () => {
  for (const [unit, { label }] of STANDARD_UNITS) {
    expect([readUnit(unit), readUnit(label)]).toEqual([unit, unit]);
  }
});

it('words an amount', () => {
  expect(formatAmount('1', 'carton')).toBe('1 carton');
  expect(formatAmount('2.5', 'carton')).toBe('2.5 cartons');
  expect(formatAmount('2', 'bags')).toBe('2 bags');
  expect(formatAmount('12', 'fl_oz')).toBe('12 fl oz');
});

it('lets an item counted in cartons be poured in ml', () => {
  const unitSizes = [{ name: 'carton', quantity: '32', unit: 'fl_oz' }];
  expect(unitsFor({ unit: 'carton' })).toEqual(['carton']);
  expect(unitsFor({ unit: 'carton', unitSizes })).toContain('ml');
  expect(unitsFor({ unit: 'carton', unitSizes })).not.toContain('g');
});

it('finds a size that could contradict another', () => {
  const unitSizes = [
    { name: 'bottle', quantity: '750', unit: 'ml' },
    { name: 'bottle', quantity: '1', unit: 'kg' },
  ];
  expect(findRedundantSize({ unitSizes })).toBeNull();
  expect(findRedundantSize({ unitSizes, densityGPerMl: '1.3' }).index).toBe(1);
});

it('suggests the nearest density first', () => {
  expect(suggestDensities('Organic soy milk')[0].gPerMl).toBe('1.027');
});
