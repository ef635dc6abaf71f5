import { exact, toDecimal, type Decimal, type Exact } from './exact';

export type DecimalMark = '.' | ',';

export type NumberReading =
  /** `mark` is the decimal mark that the spelling proves, if it proves one. */
  | { kind: 'number'; value: Decimal; mark?: DecimalMark }
  | { kind: 'ambiguous'; withPoint: Decimal; withComma: Decimal }
  | { kind: 'empty' }
  | { kind: 'invalid' };

const LONGEST_NUMBER = 60;
const BLANK = /^(|[-–—]+|n\/?a|none|null)$/i;
const SYMBOL = '(?:[A-Z]{0,3}[$€£¥₹₩₪₺₽฿₱₫]|[A-Z]{3}|kr\\.?|zł|Kč|Fr\\.|RM)';
const CURRENCY = new RegExp(`^(-?)\\s*${SYMBOL}\\s*|\\s*${SYMBOL}$`);
const FRACTION = /^(?:(\d+)[ -])?(\d+) ?\/ ?(0*[1-9]\d*)$/;

function spelledWith(mark: DecimalMark): RegExp {
  const group = `[${mark === '.' ? ',' : '.'} '’]`;
  const western = `[1-9]\\d{0,2}(?:${group}\\d{3})+`;
  const indian = `[1-9]\\d?(?:${group}\\d{2})+${group}\\d{3}`;
  return new RegExp(
    `^(?=.*\\d)(${western}|${indian}|\\d*)(?:[${mark}](\\d*))?$`,
  );
}
const SPELLINGS = { '.': spelledWith('.'), ',': spelledWith(',') };

function readWithMark(text: string, mark: DecimalMark): Exact | null {
  const match = SPELLINGS[mark].exec(text);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  return exact(`0${whole.replace(/\D/g, '')}.${fraction}0`);
}

function splitSign(text: string): { sign: number; digits: string } {
  const bracketed = /^\((.*)\)$/.exec(text)?.[1];
  const bare = (bracketed ?? text).replace(CURRENCY, '$1').trim();
  const negative = bracketed !== undefined || bare.startsWith('-');
  return { sign: negative ? -1 : 1, digits: bare.replace(/^[-+] ?/, '') };
}

/**
 * Reads a number as people type it: `4,50`, `$1,299.00`, `1 1/2`, `½`.
 * `1,299` has two readings; `preferredMark` (the device's, or the rest of a
 * column's) chooses, and without it the caller must ask.
 */
export function readNumber(
  typed: string,
  preferredMark?: DecimalMark,
): NumberReading {
  const text = typed
    .replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2')
    .normalize('NFKC')
    .replace(/⁄/, '/')
    .replace(/−/, '-')
    .replace(/\s+/g, ' ')
    .trim();
  if (BLANK.test(text)) return { kind: 'empty' };
  if (text.length > LONGEST_NUMBER) return { kind: 'invalid' };

  const { sign, digits } = splitSign(text);
  const signed = (value: Exact): Decimal => toDecimal(value.mul(sign));

  const fraction = FRACTION.exec(digits);
  if (fraction) {
    const [, whole = '0', top, bottom] = fraction;
    const value = exact(`${top}/${bottom}`).add(whole);
    return { kind: 'number', value: signed(value) };
  }

  const point = readWithMark(digits, '.');
  const comma = readWithMark(digits, ',');
  if (point && comma) {
    if (point.equals(comma)) return { kind: 'number', value: signed(point) };
    if (preferredMark) {
      const value = signed(preferredMark === '.' ? point : comma);
      return { kind: 'number', value };
    }
    return {
      kind: 'ambiguous',
      withPoint: signed(point),
      withComma: signed(comma),
    };
  }
  if (point) return { kind: 'number', value: signed(point), mark: '.' };
  if (comma) return { kind: 'number', value: signed(comma), mark: ',' };
  return { kind: 'invalid' };
}

/** The text that a form field shows for a value; it reads back unchanged. */
export function toTyped(value: Decimal, mark: DecimalMark): string {
  return value.replace('.', mark);
}
