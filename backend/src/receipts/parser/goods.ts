import type { Cents } from './amounts';
import type { Entry } from './entries';
import { isHeading, isSummary } from './labels';
import { findCount, findProduct, type Quantity } from './quantities';

export interface Good {
  description: string;
  qty: number;
  unitPrice?: number;
  total: Cents;
}

/** Words that go with figures and name nothing. */
const MEASURE_WORDS =
  /\b(each|[1l]itres?|liters?|per|for|net|qty|pcs?|lbs?|stk|eur|usd|gbp|sale|units?|tare|ctn|case|pkt|nos)\b/gi;

export function hasName(text: string): boolean {
  return /[a-z]{3}/i.test(text.replace(MEASURE_WORDS, ''));
}

const beforeAmount = ({ text, amount }: Entry): string =>
  text.slice(0, amount?.start);

/** `2 @ 4.29` on a row of its own, which explains the amount of `entry`. */
export function explains(
  detail: Entry | undefined,
  entry: Entry | undefined,
): Quantity | undefined {
  if (!detail || !entry?.amount || hasName(detail.text) || detail.inColumn)
    return undefined;
  return findProduct(detail.text, entry.amount.cents);
}

/** Takes out the figures, item code, marks and tax letters, and mends digits read for letters. */
function describe(text: string, quantity: Quantity | undefined): string {
  let name = ` ${text} `;
  for (const figure of quantity?.printed ?? []) {
    const literal = figure.replace('.', '\\.');
    name = name.replace(
      new RegExp(
        `(?<=[\\s(@$£€x×])${literal}(?: ?(?:[x×]|lbs?|kg|pcs?|ea|cs)\\b)?(?=[\\s)@/])`,
        'i',
      ),
      ' ',
    );
  }
  return name
    .replace(/\d{6,}(?: ?[A-Z]{1,2}\b)?|^\s*(?:[A-Z] +)?\d{4,}\b/g, ' ')
    .replace(
      /\([\s@$£€]*\)|\s(?:[@$£€]+|\/ ?(?:lb|kg|ea))(?=\s)|\s[x×]\s*$/gi,
      ' ',
    )
    .replace(/(?<=\S) {2,}(?:[A-Z]{1,2}|\d+\.\d\d)\s*$/, '')
    .replace(
      /(?<=[A-Z]{2})0(?!\d)|(?<!\d)0(?=[A-Z]{2}|[a-z]{3})|0(?=Z\b)/g,
      'O',
    )
    .replace(/(?<=[A-Za-z])1(?=[a-z])|(?<=[a-z]{2})1\b/g, 'l')
    .replace(/\s+/g, ' ')
    .replace(/^[\s*:>.-]+|[\s*:.-]+$/g, '');
}

const isName = (entry: Entry | undefined): entry is Entry =>
  entry !== undefined &&
  !entry.inColumn &&
  entry.label !== 'remark' &&
  hasName(entry.text) &&
  !isHeading(entry.text);

/** Some tills print a name above its figures, and some below. The last row tells which. */
function namesComeBelow(body: Entry[], bare: number[]): boolean {
  const [first = 0] = bare;
  const nameBelow = (index: number): boolean =>
    isName(body[index + 1]) && !isSummary(body[index + 1]?.label ?? 'item');
  return bare.every(nameBelow) && !isName(body[first - 1]);
}

/** Gives each chosen amount its description and quantity, from its row and those around it. */
export function describeGoods(
  body: Entry[],
  chosen: Map<number, Cents>,
): Good[] {
  const bare = [...chosen.keys()].filter(
    (index) => body[index] && !hasName(beforeAmount(body[index])),
  );
  const step = namesComeBelow(body, bare) ? 1 : -1;
  const free = (index: number): Entry | undefined =>
    chosen.has(index) ? undefined : body[index];
  const used = new Set<Entry>();

  return [...chosen].map(([index, total]) => {
    const own = body[index] ? beforeAmount(body[index]) : '';
    const nameRow = bare.includes(index)
      ? [free(index + step), free(index + step) && free(index + 2 * step)].find(
          isName,
        )
      : undefined;
    const name = nameRow?.text ?? own;
    const details = [free(index - 1), free(index + 1)].filter(
      (row): row is Entry =>
        row !== undefined && !used.has(row) && !hasName(row.text),
    );
    const detail = details.find((row) => findProduct(row.text, total));
    if (detail) used.add(detail);
    const beside =
      findProduct(detail?.text ?? '', total) ??
      (nameRow && (findProduct(own, total) ?? findCount(own)));
    const inName = beside
      ? undefined
      : (findProduct(name, total) ?? findCount(name));
    const { qty = 1, unitPrice } = (total > 0 && (beside ?? inName)) || {};
    return { description: describe(name, inName), qty, unitPrice, total };
  });
}
