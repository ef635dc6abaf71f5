import type { Cents } from './amounts';

export interface Quantity {
  qty: number;
  /** In the currency's units: fuel and paper cups are priced finer than cents. */
  unitPrice?: number;
  /** The figures that said so, to be left out of the description. */
  printed: string[];
}

const NUMBER =
  /(?<![\d.,])(?:[1-9]\d{0,2}(?:[.,]\d{3})+(?![.,]?\d)|\d*[.,] ?\d{1,4}|\d+)/g;
const MOST_QUANTITY = 10_000;

/** `1,250` is one and a quarter, or over a thousand. */
function valuesOf(figure: string): number[] {
  const decimal = Number(figure.replace(' ', '').replace(',', '.'));
  return /^[1-9].*[.,]\d{3}$/.test(figure)
    ? [decimal, Number(figure.replace(/\D/g, ''))]
    : [decimal];
}

const hasDecimals = (figure: string): boolean => /[.,] ?\d\d/.test(figure);

/** Tills round a weighed line either way, but count whole things exactly. */
function multiplies(qty: number, unitPrice: number, total: Cents): boolean {
  const slack = Number.isInteger(qty) ? 0.51 : 1.01;
  return (
    qty > 0 &&
    qty < MOST_QUANTITY &&
    Math.abs(qty * unitPrice * 100 - Math.abs(total)) < slack
  );
}

/** A misread or missed `@` welds `2 @ 4.29` into `204.29`, `2 84.29` or `24.29`. */
function unwelded(text: string): string[] {
  return [
    text.replace(/(?<![\d.,])([1-9]\d?) ?[0869] ?(\d+[.,]\d\d)/, '$1 @ $2'),
    text.replace(/^([2-9])(\d+[.,]\d\d)$/, '$1 @ $2'),
  ];
}

/** Two figures in `text` whose product is `total`, however they are laid out. */
export function findProduct(text: string, total: Cents): Quantity | undefined {
  const products: Quantity[] = [];
  for (const spelling of new Set([text, ...unwelded(text)])) {
    const figures = spelling.match(NUMBER) ?? [];
    for (const [index, first] of figures.entries()) {
      for (const second of figures.slice(index + 1)) {
        // The quantity comes first, unless only the first figure looks like money.
        const [count, price] = hasDecimals(second)
          ? [first, second]
          : [second, first];
        if (!hasDecimals(price)) continue;
        for (const qty of valuesOf(count)) {
          const unitPrice = valuesOf(price).find((value) =>
            multiplies(qty, value, total),
          );
          if (unitPrice)
            products.push({ qty, unitPrice, printed: [count, price] });
        }
      }
    }
  }
  return products[0];
}

/** `2.68 each` tells the count when the count itself was not read. */
export function findEach(text: string, total: Cents): Quantity | undefined {
  const [price] =
    /(?<=@ ?[$£€]?)\d+[.,]\d\d(?!\d| ?\/)|\d+[.,]\d\d(?= ?\/? ?ea(ch)?\b)/i.exec(
      text,
    ) ?? [];
  if (!price) return undefined;
  const [unitPrice = 0] = valuesOf(price);
  const qty = Math.round(total / 100 / unitPrice);
  return multiplies(qty, unitPrice, total)
    ? { qty, unitPrice, printed: [price] }
    : undefined;
}

/** Past this, a count that does not divide the amount is a pack's size: `Cups x50`. */
const MOST_UNEVEN_COUNT = 5;

const COUNTS = [
  /(?<![\d.,])(\d{1,3}) ?(?:@|at\b) ?\d+ ?(?:\/|for)/i,
  /\b(?:qty|quantity)\W{0,3}(\d{1,3})\b(?![.,]\d)/i,
  /^(\d{1,3}) ?of ?:/i,
  /^(?:\d{5,} +)?([1-9]\d?)(?: ?[x×@] ?| {1,2})(?!(?:oz|lbs?|kg|gal|ct|pk|in|ml|l|g)\b|%)(?=[^\d\s]|\d+\D)/i,
  /(?:^|[ )])[x×] ?([1-9]\d?)\s*$/i,
  / {2}([1-9]\d?)(?: ?[x×])?\s*$/i,
];

/** A count with no unit price to check it by: `2 Lunch`, `Side x3`, `3 @ 2/5.00`. */
export function findCount(text: string, total?: Cents): Quantity | undefined {
  for (const pattern of COUNTS) {
    const count = pattern.exec(text)?.[1] ?? '';
    const qty = Number(count);
    if (qty > 0 && (qty <= MOST_UNEVEN_COUNT || (total ?? 0) % qty === 0))
      return { qty, printed: [count] };
  }
  return undefined;
}
