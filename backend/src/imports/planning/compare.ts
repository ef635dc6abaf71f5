import { exact, formatQuantity, type Decimal } from '@coffee-cart/core/numbers';
import { fold } from '@coffee-cart/core/text';
import { formatAmount, type UnitSize } from '@coffee-cart/core/units';
import { tidyLine } from '../reading/texts';
import type { Difference } from './report';

export interface Comparison<T> {
  label: string;
  same: (a: T, b: T) => boolean;
  show: (value: T) => string;
}

type Comparisons<Values> = {
  [Key in keyof Values]?: Comparison<NonNullable<Values[Key]>>;
};

/** What `wanted` would change. A value that it leaves out changes nothing. */
export function difference<Values extends object>(
  wanted: Values,
  current: NoInfer<{ [Key in keyof Values]?: Readonly<Values[Key]> | null }>,
  comparisons: NoInfer<Comparisons<Values>>,
): Difference<Values> {
  const found: Difference<Values> = { update: {}, changes: [] };
  for (const key of Object.keys(wanted) as (keyof Values)[]) {
    const comparison = comparisons[key];
    const to = wanted[key];
    const from = current[key] as typeof to;
    if (!comparison || to == null) continue;
    if (from != null && comparison.same(from, to)) continue;
    found.update[key] = to;
    found.changes.push({
      label: comparison.label,
      from: (from != null && comparison.show(from)) || null,
      to: comparison.show(to),
    });
  }
  return found;
}

const sameNumber = (a: Decimal, b: Decimal): boolean =>
  a === b || exact(a).equals(b);

export function asIs<T>(
  label: string,
  show: (value: T) => string,
): Comparison<T> {
  return { label, same: (a, b) => a === b, show };
}

export const asText = (label: string): Comparison<string> => ({
  label,
  same: (a, b) => a === b || tidyLine(a) === tidyLine(b),
  show: (text) => (text.length > 80 ? `${text.slice(0, 80)}…` : text),
});

/** A supplier's `WHOLE MILK` is the owner's `Whole milk`, and renames nothing. */
export const asName = (label: string): Comparison<string> => ({
  label,
  same: (a, b) => a === b || nameKey(a) === nameKey(b),
  show: String,
});

export const nameKey = (name = ''): string =>
  fold(name)
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[‘’]/g, "'");

export const asNumber = (
  label: string,
  show: (value: Decimal) => string = formatQuantity,
): Comparison<Decimal> => ({ label, same: sameNumber, show });

export const asPercent = (label: string): Comparison<Decimal> =>
  asNumber(label, (value) => `${formatQuantity(value)}%`);

/** Lists of amounts, each of something that `of` names. */
export function sameAmounts<T extends { quantity: Decimal; unit: string }>(
  of: (entry: T) => string,
): (a: readonly T[], b: readonly T[]) => boolean {
  return (a, b) =>
    a.length === b.length &&
    a.every((entry, position) => {
      const other = b[position] as T;
      return (
        of(entry) === of(other) &&
        entry.unit === other.unit &&
        sameNumber(entry.quantity, other.quantity)
      );
    });
}

export const asUnitSizes: Comparison<readonly UnitSize[]> = {
  label: 'Unit sizes',
  same: sameAmounts(({ name }) => name),
  show: (sizes) =>
    sizes
      .map((size) => `${size.name} = ${formatAmount(size.quantity, size.unit)}`)
      .join('; '),
};
