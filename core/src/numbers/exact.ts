import Fraction from 'fraction.js';

/** A plain decimal such as `-12.5`: how numbers travel and are stored. */
export type Decimal = string;

/** A rational number. All arithmetic on money and quantities uses it. */
export type Exact = Fraction;

/** Places kept when a repeating value, such as a third, becomes a Decimal. */
export const DECIMAL_PLACES = 12;

export const ZERO: Exact = new Fraction(0);
export const ONE: Exact = new Fraction(1);

export function exact(value: Decimal | Exact): Exact {
  return typeof value === 'string' ? new Fraction(value) : value;
}

export function sum(values: Iterable<Decimal | Exact>): Exact {
  let total = ZERO;
  for (const value of values) total = total.add(exact(value));
  return total;
}

const POWERS_OF_TEN: bigint[] = [];

export function powerOfTen(exponent: number): bigint {
  return (POWERS_OF_TEN[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** Rounds half away from zero and pads with zeros: `0.565` gives `0.57`. */
export function toFixed(value: Decimal | Exact, places: number): Decimal {
  const { s: sign, n: numerator, d: denominator } = exact(value);
  const scaled = numerator * powerOfTen(places);
  const rounded = (2n * scaled + denominator) / (2n * denominator);
  const digits = rounded.toString().padStart(places + 1, '0');
  const point = digits.length - places;
  const minus = sign < 0n && rounded > 0n ? '-' : '';
  const fraction = places > 0 ? `.${digits.slice(point)}` : '';
  return `${minus}${digits.slice(0, point)}${fraction}`;
}

/** The shortest spelling, for replies and the database. */
export function toDecimal(value: Decimal | Exact): Decimal {
  return toFixed(value, DECIMAL_PLACES).replace(/\.?0+$/, '');
}

export function toDecimalOrNull(
  value: Decimal | Exact | null | undefined,
): Decimal | null {
  return value == null ? null : toDecimal(value);
}
