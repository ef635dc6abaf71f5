import { ONE, powerOfTen, type Decimal, type Exact } from '../numbers';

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

export function unreduced(value: Operand): Exact {
  if (typeof value !== 'string') return value;
  const point = value.indexOf('.');
  return point < 0
    ? fraction(BigInt(value), 1n)
    : fraction(
        BigInt(value.replace('.', '')),
        powerOfTen(value.length - point - 1),
      );
}

export const HUNDRED = unreduced('100');

const signed = ({ s, n }: Exact): bigint => (s < 0n ? -n : n);

export function plus(left: Operand, right: Operand): Exact {
  const a = unreduced(left);
  const b = unreduced(right);
  return fraction(signed(a) * b.d + signed(b) * a.d, a.d * b.d);
}

export function minus(left: Operand, right: Operand): Exact {
  const a = unreduced(left);
  const b = unreduced(right);
  return fraction(signed(a) * b.d - signed(b) * a.d, a.d * b.d);
}

export function times(left: Operand, right: Operand): Exact {
  const a = unreduced(left);
  const b = unreduced(right);
  return fraction(signed(a) * signed(b), a.d * b.d);
}

/** `right` must be above zero. */
export function over(left: Operand, right: Operand): Exact {
  const a = unreduced(left);
  const b = unreduced(right);
  return fraction(signed(a) * b.d, a.d * b.n);
}
