import type { Quantity } from './quantities';

/** Words that go with figures and name nothing. */
const MEASURE_WORDS =
  /\b(each|[1l]itres?|liters?|per|for|net|qty|quantity|price|pcs?|lbs?|stk|eur|usd|gbp|sale|units?|tare|ctn|case|pkt|nos)x?\b/gi;
/** A code or a captioned figure: `Item #: 544CHAI`, `Case size: 6`. */
const CODE_ROW =
  /^(item|sku|upc|ean|art\w*)\W*(no|nr)?\W*[#:]|^[a-z ]+: *\d+$/i;

export function hasName(text: string): boolean {
  return (
    !CODE_ROW.test(text) && /[a-z]{3}/i.test(text.replace(MEASURE_WORDS, ''))
  );
}

/** A name that stops in mid-phrase goes on in the next row. */
export const runsOn = (text: string): boolean =>
  /(,|&|\b(with|and|for|of|in))$/.test(text);

/** A column that is no part of the name: figures, a code, a unit, a tax mark, a caption. */
const OTHER_COLUMN =
  /^([\d\s.,%@$£€x×*/()-]*|[A-Za-z]{1,2}|[A-Z]{1,4}-?\d{3,}[A-Z]?|[Qq]ty\W*|[A-Za-z ]+:)$/;
const TAX_COLUMN = /^(non?|zero|vat|gst|tax|free|exempt|[\d.% -])+$/i;

function withoutFigures(text: string, quantity: Quantity | undefined): string {
  return (quantity?.printed ?? []).reduce(
    (rest, figure) =>
      rest.replace(
        new RegExp(
          String.raw`(?<![\d.,])(?:(?<=[\s(@$£€x×])|(?=\d+[.,]\d))${figure.replace('.', '\\.')}(?: ?(?:[x×](?![a-z])|of ?:|(?:lbs?|kg|pcs?|ea|cs)\b)|(?=[\s)@/]))`,
          'i',
        ),
        '',
      ),
    ` ${text} `,
  );
}

/** Mends digits that were read for letters, and the other way round. */
const mendLetters = (name: string): string =>
  name
    .replace(
      /(?<=[A-Z]{2})0(?!\d)|(?<=[A-Z])0(?=[A-Z])|(?<!\d)0(?=[A-Za-z]{2})|0(?=Z\b)/g,
      'O',
    )
    .replace(/(?<=\d)O(?=(G|ML|CL)\b)/g, '0')
    .replace(
      /(?<=\d ?)I(?=bs?\b)|(?<=[A-Za-z])1(?=[a-z])|(?<=[a-z]{2})1\b/g,
      'l',
    );

/** What a row calls its goods, without the figures, codes and marks around it. */
export function describe(text: string, quantity?: Quantity): string {
  const name = withoutFigures(text.trim(), quantity)
    .replace(
      /^\s*\(\d+\)|\d{6,}(?: ?[A-Z]{1,2}\b)?|^\s*(?:[A-Z] +)?\d{4,}\b/g,
      '  ',
    )
    .split(/ {2,}/)
    .map((column) => column.trim())
    .filter((column) => !OTHER_COLUMN.test(column) && !TAX_COLUMN.test(column))
    .join(' ')
    .replace(
      /\([\s@$£€]*\)|(?<!\S)(?:[@$£€]+|\/ ?(?:lb|kg|ea))(?!\S)|\s[x×]\s*$/gi,
      ' ',
    );
  return mendLetters(name)
    .replace(/(?<=\p{L}),(?=\S)/gu, ', ')
    .replace(/\s+/g, ' ')
    .replace(/^[\s*:>.-]+|[\s*:.-]+$/g, '');
}
