import fc from 'fast-check';
import { addDays, addMonths } from '../dates';
import { exact, toDecimal } from '../numbers';
import { fleetValue, ownershipCosts, salvageProblem, valueOn } from '.';

const machine = {
  purchaseDate: '2022-08-14',
  purchasePrice: '1300',
  salvageValue: '100',
  usefulLifeMonths: 12,
  currentValue: null,
};

describe('a value', () => {
  it.each([
    ['2020-01-01', '1300'],
    ['2022-09-13', '1300'],
    ['2022-09-14', '1200'],
    ['2023-08-14', '100'],
    ['2040-01-01', '100'],
  ])('falls by whole months: on %s it is %s', (day, value) => {
    expect(valueOn(machine, day)).toEqual({ value, valueBasis: 'depreciated' });
  });

  it('loses 2250 a year from 30000 to 7500 over 120 months', () => {
    const van = {
      ...machine,
      purchasePrice: '30000',
      salvageValue: '7500',
      usefulLifeMonths: 120,
    };
    expect(valueOn(van, '2023-08-14').value).toBe('27750');
    expect(valueOn(van, '2024-08-14').value).toBe('25500');
  });

  it('counts the last day of a short month as a whole month', () => {
    const bought = { ...machine, purchaseDate: '2023-01-31' };
    expect(valueOn(bought, '2023-02-27').value).toBe('1300');
    expect(valueOn(bought, '2023-02-28').value).toBe('1200');
  });

  it.each([
    [{ currentValue: '0' }, '0', 'typed'],
    [{ usefulLifeMonths: null }, '1300', 'purchase_price'],
    [{ purchaseDate: null }, '1300', 'purchase_price'],
    [{ purchasePrice: null }, null, null],
  ])('with %j says where it came from', (change, value, valueBasis) => {
    expect(valueOn({ ...machine, ...change }, '2023-01-01')).toEqual({
      value,
      valueBasis,
    });
  });

  it('only ever falls, from the price to the salvage value', () => {
    const money = fc.nat(5_000_000).map((cents) => exact(`${cents}/100`));
    const life = fc.integer({ min: 1, max: 240 });
    const days = fc.nat(4000);
    fc.assert(
      fc.property(
        money,
        money,
        life,
        days,
        days,
        (floor, more, months, a, b) => {
          const bought = {
            ...machine,
            purchaseDate: addDays('2020-01-01', b),
            purchasePrice: toDecimal(floor.add(more)),
            salvageValue: toDecimal(floor),
            usefulLifeMonths: months,
          };
          const on = (day) => exact(valueOn(bought, day).value!);
          const earlier = on(addDays(bought.purchaseDate, a));
          const later = on(addDays(bought.purchaseDate, a + b));
          expect(later.lte(earlier) && later.gte(floor)).toBe(true);
          expect(on(bought.purchaseDate)).toEqual(floor.add(more));
          expect(on(addMonths(bought.purchaseDate, months))).toEqual(floor);
        },
      ),
    );
  });

  it('refuses a salvage value above the price', () => {
    expect(salvageProblem(machine)).toBeNull();
    expect(salvageProblem({ ...machine, salvageValue: '1300.01' })).toMatch(
      /more than/,
    );
  });
});

it('leaves retired machines out of the fleet, and counts unknown values', () => {
  expect(
    fleetValue([
      { status: 'active', value: '0.1' },
      { status: 'in_repair', value: '0.2' },
      { status: 'active', value: null },
      { status: 'retired', value: '900' },
    ]),
  ).toEqual({ count: 3, value: '0.3', unvaluedCount: 1 });
});

it('adds upkeep to the purchase, less recoveries, and charts a year', () => {
  const upkeep = [
    { month: '2026-06-01', amount: '240.50' },
    { month: '2025-07-01', amount: '12' },
    { month: '2025-06-01', amount: '100' },
  ];
  const { upkeepByMonth, ...totals } = ownershipCosts(
    { purchase: '1300', upkeep, recovered: '180' },
    '2026-06-30',
  );
  expect(totals).toEqual({
    purchase: '1300',
    upkeep: '352.5',
    recovered: '180',
    total: '1472.5',
  });
  expect(upkeepByMonth.map(({ amount }) => amount).join()).toBe(
    '12,0,0,0,0,0,0,0,0,0,0,240.5',
  );
});
