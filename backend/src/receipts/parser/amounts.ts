/** Hundredths of the currency's unit: whole numbers, so that sums are exact. */
export type Cents = number;

/** `decimal` prints 1,234.50 or 1.234,50; `whole` prints 25,000 or 480. */
export type MoneyStyle = 'decimal' | 'whole';

export interface Amount {
  cents: Cents;
  /** Where it starts and ends in the row's text. */
  start: number;
  end: number;
}

const SIGN = String.raw`(?<minus>[-(] ?(?=[$£€S]|RM)|(?<![\w-])[-(] ?)?(?:(?:[$£€¥]|RM|Rp\.?|\bS|\bE) {0,2}(?<inner>-)?)?`;
const START = String.raw`(?<![\d,/#]|\d[.:])`;
/** Not a percentage, a date, a weight or a longer number. */
const END = String.raw`(?!\d| ?%|[.,/:-]\d|[O0]?Z\b|(?:kg|lb|oz|ml)\b)(?<after>-| ?CR\b)?`;

const PATTERNS: Record<MoneyStyle, RegExp> = {
  decimal: new RegExp(
    String.raw`${SIGN}${START}(?<whole>[1-9]\d{0,2}(?:[,.']\d{3})+|\d{1,6}|(?<![\w.]|\d ))(?: ?\. {0,2}|,|, (?=\d\d\b))(?<part>\d\d)${END}`,
    'gi',
  ),
  whole: new RegExp(
    String.raw`${SIGN}${START}(?<whole>[1-9]\d{0,2}(?:[,.] ?\d{3})+|[1-9]\d{2,5}(?=\D{0,3}$)|(?<=[$£€¥] ?)\d+)${END}`,
    'gi',
  ),
};

const DIGIT_LOOKALIKES: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  Q: '0',
  U: '0',
  C: '0',
  l: '1',
  I: '1',
  i: '1',
  B: '8',
};

/** Mends the usual misreadings of a price: `$O.5O`, `l2.00`, `4..29`, `0.971b`. */
export function mendFigures(text: string): string {
  return text
    .replace(/(?<=\.\d\d+ ?|\/ ?)[1I]b\b/g, 'lb')
    .replace(/(?<=\d)(?:\.[.,]|,\.)(?=\d)/g, '.')
    .replace(
      /(?<![A-Za-z])[\dOolI]+[.,][\dOoDQUClIiB]{2}(?![A-Z]{2}|[a-z\d])/g,
      (figure) =>
        /\d/.test(figure)
          ? figure.replace(
              /[A-Za-z]/g,
              (letter) => DIGIT_LOOKALIKES[letter] ?? letter,
            )
          : figure,
    );
}

export function findAmounts(text: string, style: MoneyStyle): Amount[] {
  return [...text.matchAll(PATTERNS[style])].map((match) => {
    const { minus, inner, after, whole = '', part = '0' } = match.groups ?? {};
    const end = match.index + match[0].length;
    const bracketed = minus?.startsWith('(');
    const negative = bracketed ? text[end] === ')' : (minus ?? inner ?? after);
    const size = Number(whole.replace(/\D/g, '')) * 100 + Number(part);
    return {
      cents: negative && size > 0 ? -size : size,
      start: match.index,
      end,
    };
  });
}

/**
 * A price at the end of a row whose decimal mark faded (`21 20`, `7:61`, `120`),
 * or whose tax letter was read as a digit (`1.302`).
 */
export function findFadedAmount(text: string): Amount | undefined {
  const match =
    /(?<= {2})[$£€S]?(\d{1,3})(?:[ :;·'-]?|[.,](?=\d{3}$))(\d\d)(?: {1,2}[A-Z*]{1,3}|(?<=[.,]\d\d)\d)?$/.exec(
      text,
    );
  if (!match) return undefined;
  return {
    cents: Number(`${match[1]}${match[2]}`),
    start: match.index,
    end: text.length,
  };
}

export const hasSymbol = (text: string, { start, end }: Amount): boolean =>
  /[$£€]/.test(text.slice(start, end));

/** What `89.50` is if its first digit is a misread currency symbol. */
export function withoutFirstDigit(cents: Cents): Cents[] {
  return cents >= 1000 ? [Number(String(cents).slice(1))] : [];
}

export function moneyStyleOf(texts: string[]): MoneyStyle {
  const count = (pattern: RegExp): number =>
    texts.filter((text) => pattern.test(text)).length;
  const decimals = count(/\d ?[.,] ?\d\d(?![\d.,])/);
  const grouped = count(/\d[.,]\d{3}\D{0,2}$|[$£€¥] ?\d+$/);
  return grouped > Math.max(decimals, 1) ? 'whole' : 'decimal';
}
