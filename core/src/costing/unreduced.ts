import { ONE, type Decimal, type Exact } from '../numbers';

/*
 * Exact arithmetic that leaves its results out of lowest terms. Finding common
 * divisors is most of the time that a menu takes to cost, and comparing or
 * printing a fraction does not need them.
 */

type Operand = Decimal | Exact;

const PROTOTYPE: object = Object.getPrototypeOf(ONE);

function fraction(numerator: bigint, denominator: bigint): Exact {
  const result: Exact = Object.create(PROTOTYPE);
  result.s = numerator < 0n ? -1n : 1n;
  result.n = numerator < 0n ? -numerator : numerator;
  result.d = denominator;
  return result;
}

function termsOf(value: Operand): [numerator: bigint, denominator: bigint] {
  if (typeof value !== 'string') {
    return [value.s < 0n ? -value.n : value.n, value.d];
  }
  const point = value.indexOf('.');
  if (point < 0) return [BigInt(value), 1n];
  const places = value.length - point - 1;
  return [BigInt(value.replace('.', '')), BigInt(`1${'0'.repeat(places)}`)];
}

export function plus(a: Operand, b: Operand): Exact {
  const [an, ad] = termsOf(a);
  const [bn, bd] = termsOf(b);
  return fraction(an * bd + bn * ad, ad * bd);
}

export function minus(a: Operand, b: Operand): Exact {
  const [an, ad] = termsOf(a);
  const [bn, bd] = termsOf(b);
  return fraction(an * bd - bn * ad, ad * bd);
}

export function times(a: Operand, b: Operand): Exact {
  const [an, ad] = termsOf(a);
  const [bn, bd] = termsOf(b);
  return fraction(an * bn, ad * bd);
}

/** `b` must be above zero. */
export function over(a: Operand, b: Operand): Exact {
  const [an, ad] = termsOf(a);
  const [bn, bd] = termsOf(b);
  return fraction(an * bd, ad * bn);
}
