import fc from 'fast-check';
import { compareFractionsByValue, item, PRICING } from '../../test/recipe-book';
import { exact, toDecimal, ZERO } from '../numbers';
import { conversion, STANDARD_UNITS } from '../units';
import { Coster, figuresOf, suggestedPrice, type BatchRecipe } from '.';
import { minus, over, plus, times } from './unreduced';

beforeAll(compareFractionsByValue);

const amount = fc
  .integer({ min: 1, max: 999_999 })
  .map((n) => toDecimal(exact(`${n}/1000`)));
const unit = fc.constantFrom(...STANDARD_UNITS.keys(), 'pump');

/** Sized so that every unit converts to every other. */
const measures = fc.record({
  densityGPerMl: amount,
  unitSizes: fc.tuple(amount, amount).map(([pump, piece]) => [
    { name: 'pump', quantity: pump, unit: 'ml' },
    { name: 'each', quantity: piece, unit: 'g' },
  ]),
});
const ingredient = fc
  .tuple(
    fc.uuid(),
    amount,
    unit,
    amount,
    measures,
    fc.integer({ min: 1, max: 100 }),
    fc.boolean(),
  )
  .map(([id, quantity, packUnit, price, measured, yieldPercent, isPackaging]) =>
    item(id, `${quantity} ${packUnit} for ${price}`, {
      ...measured,
      isPackaging,
      yieldPercent: `${yieldPercent}`,
    }),
  );

it('costs a line the same whatever unit it is written in', () => {
  fc.assert(
    fc.property(ingredient, amount, unit, unit, (stock, quantity, from, to) => {
      const coster = new Coster({ ingredients: [stock], batches: [] });
      const source = { inventoryItemId: stock.id };
      const converted = conversion(from, to, stock).factor!.mul(quantity);
      expect(coster.portion(source, converted, to).total).toEqual(
        coster.line({ ...source, quantity, unit: from }).total,
      );
    }),
  );
});

it('costs nested batches the same as their flattened ingredients', () => {
  const level = fc.record({
    stock: ingredient,
    own: amount,
    ownUnit: unit,
    makes: amount,
    yieldUnit: unit,
    used: amount,
    usedUnit: unit,
    measured: measures,
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(level, {
        minLength: 1,
        maxLength: 5,
        selector: ({ stock }) => stock.id,
      }),
      (levels) => {
        const useOf = (depth: number) => ({
          batchId: `b${depth}`,
          quantity: levels[depth]!.used,
          unit: levels[depth]!.usedUnit,
        });
        const batches = levels.map((step, depth): BatchRecipe => ({
          ...step.measured,
          id: `b${depth}`,
          name: `b${depth}`,
          yieldQuantity: step.makes,
          yieldUnit: step.yieldUnit,
          lines: [
            {
              inventoryItemId: step.stock.id,
              quantity: step.own,
              unit: step.ownUnit,
            },
            ...(depth + 1 < levels.length ? [useOf(depth + 1)] : []),
          ],
        }));
        const coster = new Coster({
          ingredients: levels.map(({ stock }) => stock),
          batches,
        });

        let share = exact('1');
        let total = exact('0');
        let packaging = exact('0');
        for (const step of levels) {
          const { factor } = conversion(
            step.usedUnit,
            step.yieldUnit,
            step.measured,
          );
          share = share.mul(factor!).mul(step.used).div(step.makes);
          const part = coster.portion(
            { inventoryItemId: step.stock.id },
            share.mul(step.own),
            step.ownUnit,
          ).total!;
          total = total.add(part);
          if (step.stock.isPackaging) packaging = packaging.add(part);
        }
        expect(coster.line(useOf(0))).toEqual({
          total,
          packaging,
          problems: [],
        });
      },
    ),
  );
});

it('suggests the lowest price on the step that meets the target', () => {
  const pricing = fc.record({
    targetMarginPercent: fc.integer({ min: 0, max: 99 }).map(String),
    pricesIncludeTax: fc.boolean(),
    taxPercent: fc.constantFrom(PRICING.taxPercent, '8.875', '20'),
    priceStep: fc.constantFrom('0.01', '0.05', '0.25', '10'),
  });
  fc.assert(
    fc.property(amount.map(exact), pricing, (cost, rules) => {
      const price = suggestedPrice(cost, rules)!;
      expect(price.divisible(rules.priceStep)).toBe(true);
      expect(figuresOf(cost, price, rules).standing).toBe('on_target');
      expect(
        figuresOf(cost, price.sub(rules.priceStep), rules).standing,
      ).not.toBe('on_target');
    }),
  );
});

it('gets the same answers without reducing fractions', () => {
  const signed = fc
    .tuple(amount, fc.boolean())
    .map(([n, negative]) => (negative ? `-${n}` : n));
  fc.assert(
    fc.property(signed, signed, amount, (a, b, c) => {
      const result = over(minus(times(a, b), plus(a, c)), c);
      const expected = exact(a).mul(b).sub(exact(a).add(c)).div(c);
      expect([toDecimal(result), result.compare(ZERO), result.ceil()]).toEqual([
        toDecimal(expected),
        expected.compare(ZERO),
        expected.ceil(),
      ]);
    }),
  );
});
