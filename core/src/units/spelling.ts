import { exact, formatQuantity, type Decimal, type Exact } from '../numbers';
import { fold } from '../text';
import { STANDARD_UNITS, unitLabel, type Unit } from './catalog';

const SPELLINGS: Record<Unit, string> = {
  g: 'gr, gm, grm, gram, gramme',
  kg: 'kilo, kilogram, kilogramme',
  oz: 'ounce',
  lb: 'pound',
  ml: 'milliliter, millilitre, cc',
  l: 'lt, ltr, liter, litre',
  tsp: 'teaspoon',
  tbsp: 'tbs, tablespoon',
  fl_oz: 'floz, fluid oz, fluid ounce, fl ounce, us fl oz',
  cup: 'us cup',
  pt: 'pint, us pint',
  qt: 'quart',
  gal: 'gallon, us gal, us gallon',
  imp_fl_oz: 'uk fl oz, imperial fl oz, imperial fluid ounce',
  imp_pt: 'imp pint, uk pint, imperial pint',
  imp_gal: 'imp gallon, uk gallon, imperial gallon',
  each: 'ea, pc, pce, piece, unit, ct, count, item',
};

const plainly = (text: string): string => fold(text.replace(/[._]/g, ' '));

const STANDARD_BY_SPELLING = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) =>
    [plainly(unit), ...others.split(', ')].flatMap((spelling) => [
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
