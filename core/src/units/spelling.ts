import { exact, formatQuantity, type Decimal, type Exact } from '../numbers';
import { fold } from '../text';
import { STANDARD_UNITS, unitLabel, type Unit } from './catalog';

/** Each standard unit's full name, then its other spellings. */
const SPELLINGS = new Map<Unit, string>([
  ['g', 'gram, gramme, gr, gm, grm'],
  ['kg', 'kilogram, kilogramme, kilo'],
  ['oz', 'ounce'],
  ['lb', 'pound'],
  ['ml', 'millilitre, milliliter, cc'],
  ['l', 'litre, liter, lt, ltr'],
  ['tsp', 'teaspoon'],
  ['tbsp', 'tablespoon, tbs'],
  ['fl_oz', 'US fluid ounce, fluid ounce, fluid oz, fl ounce, us fl oz, floz'],
  ['cup', 'US cup'],
  ['pt', 'US pint, pint'],
  ['qt', 'US quart, quart'],
  ['gal', 'US gallon, gallon, us gal'],
  ['imp_fl_oz', 'imperial fluid ounce, imperial fl oz, uk fl oz'],
  ['imp_pt', 'imperial pint, imp pint, uk pint'],
  ['imp_gal', 'imperial gallon, imp gallon, uk gallon'],
  ['each', 'piece, pc, pce, ea, unit, ct, count, item'],
]);

/** `gram`, `US gallon`; nothing for an item's own unit. */
export function unitName(unit: Unit): string | undefined {
  return SPELLINGS.get(unit)?.split(', ')[0];
}

const plainly = (text: string): string => fold(text.replace(/[._]/g, ' '));

const STANDARD_BY_SPELLING = new Map(
  [...SPELLINGS].flatMap(([unit, others]) =>
    [unit, ...others.split(', ')].map(plainly).flatMap((spelling) => [
      [spelling, unit],
      [`${spelling}s`, unit],
    ]),
  ),
);

/** The standard unit that `Kg`, `grams` or `fl. oz` means, if it means one. */
export function standardUnit(typed: string): Unit | undefined {
  return STANDARD_BY_SPELLING.get(plainly(typed));
}

/** A standard unit's code, or else the word as a unit of the item's own. */
export function readUnit(typed: string): Unit {
  return standardUnit(typed) ?? typed.trim().replace(/\s+/g, ' ').toLowerCase();
}

function pluralOf(word: string): string {
  if (/(ss|x|ch|sh)$/.test(word)) return `${word}es`;
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  if (word === 'loaf') return 'loaves';
  return /^[a-z]{2,}[a-rt-z]$/.test(word) ? `${word}s` : word;
}

/** The unit as it reads after a quantity: `fl oz`, `carton`, `cartons`. */
export function unitLabelFor(quantity: Decimal | Exact, unit: Unit): string {
  const isWord = unit === 'cup' || !STANDARD_UNITS.has(unit);
  return isWord && !exact(quantity).abs().equals(1)
    ? pluralOf(unit)
    : unitLabel(unit);
}

/** `18 g`, `1 carton`, `4 pumps`. */
export function formatAmount(quantity: Decimal | Exact, unit: Unit): string {
  return `${formatQuantity(quantity)} ${unitLabelFor(quantity, unit)}`;
}

/** `+250 g`, `−1 carton`. */
export function formatChange(quantity: Decimal | Exact, unit: Unit): string {
  return `${exact(quantity).gt(0) ? '+' : ''}${formatAmount(quantity, unit)}`;
}
