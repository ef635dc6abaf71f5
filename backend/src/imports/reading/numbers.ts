import { MOST_MONTHS } from '@coffee-cart/core/contracts/equipment';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import {
  DECIMAL_PLACES,
  exact,
  readNumber,
  toDecimal,
  type Decimal,
  type DecimalMark,
} from '@coffee-cart/core/numbers';
import { Problem, quote, refined, type ColumnReader } from './column';
import { byConvention, type Spelling } from './convention';
import type { Cell } from './sheet';

const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]?\d{1,2}$/i;

/** A spreadsheet keeps 15 digits; the rest of a float is noise. */
const plainNumber = new Intl.NumberFormat('en', {
  useGrouping: false,
  maximumSignificantDigits: 15,
  maximumFractionDigits: DECIMAL_PLACES,
  roundingPriority: 'lessPrecision',
} as Intl.NumberFormatOptions);

export interface Range {
  /** Zero is refused too. */
  positive?: boolean;
  least?: Decimal;
  most?: Decimal;
}

function outside(value: Decimal, range: Range): Problem | undefined {
  const { positive, least = '0', most = LIMITS.number } = range;
  const number = Number(value);
  if (positive && number <= 0) return new Problem('Must be more than 0.');
  if (number < Number(least)) return new Problem(`Must be ${least} or more.`);
  if (number > Number(most)) return new Problem(`Must be ${most} or less.`);
  return undefined;
}

function spellNumber(cell: Cell, range: Range): Spelling<DecimalMark> {
  if (typeof cell === 'number' || EXPONENT.test(cell)) {
    return { value: plainNumber.format(Number(`${cell}`.replace(',', '.'))) };
  }
  const reading = readNumber(cell);
  switch (reading.kind) {
    case 'empty':
      return { value: undefined };
    case 'invalid':
      return { value: new Problem(`${quote(cell)} is not a number.`) };
    case 'number':
      return { value: reading.value, proves: reading.mark };
    case 'ambiguous': {
      // A density of 1.031 cannot mean 1031.
      const { withPoint, withComma } = reading;
      if (outside(withComma, range)) return { value: withPoint };
      if (outside(withPoint, range)) return { value: withComma };
      return { candidates: { '.': withPoint, ',': withComma } };
    }
  }
}

function showNumber(value: Decimal): string {
  return `${value} (${Math.abs(Number(value)) < 1000 ? 'decimals' : 'thousands'})`;
}

export function numbers(range: Range = {}): ColumnReader<Decimal> {
  return refined(
    byConvention((cell) => spellNumber(cell, range), showNumber),
    (value) => outside(value, range) ?? value,
  );
}

/** A workbook stores 75% as 0.75, and no yield or margin is under 1%. */
export function percentages(range: Range): ColumnReader<Decimal> {
  const read = numbers(range);
  const asPercent = (cell: Cell): Cell => {
    if (typeof cell === 'number') return cell <= 1 ? cell * 100 : cell;
    return /^(0[.,]\d+|1([.,]0+)?)$/.test(cell)
      ? Number(cell.replace(',', '.')) * 100
      : cell.replace(/\s*%$/, '');
  };
  return (cells, context) => read(cells.map(asPercent), context);
}

const YEARS = /(?<![a-z])(y|yrs?|years?)(?![a-z])/i;
const MONTHS = /(?<![a-z])(m|mos?|mths?|months?)(?![a-z])/i;

/** `3 years`, `18 months`, or a number whose header or owner says which. */
export const lengthsInMonths: ColumnReader<number> = (cells, context) => {
  const { index, header, ask } = context;
  const periodIn = (text: Cell): 'years' | 'months' | undefined => {
    if (YEARS.test(`${text}`)) return 'years';
    return MONTHS.test(`${text}`) ? 'months' : undefined;
  };
  const lengths = numbers({ positive: true })(
    cells.map((cell) =>
      periodIn(cell) ? `${cell}`.replace(YEARS, '').replace(MONTHS, '') : cell,
    ),
    context,
  );
  const bare = cells.find(
    (cell, position) =>
      typeof lengths[position] === 'string' && !periodIn(cell),
  );
  const usualPeriod =
    periodIn(header) ??
    (bare === undefined
      ? undefined
      : ask({
          id: `period-${index}`,
          text: `In the column ${quote(header)}, what does ${quote(bare)} mean?`,
          options: (['months', 'years'] as const).map((value) => ({
            value,
            label: `${bare} ${value}`,
          })),
        }));

  return lengths.map((length, position) => {
    if (typeof length !== 'string') return length;
    const period = periodIn(cells[position] ?? '') ?? usualPeriod;
    if (!period) return new Problem(`Say if ${length} is months or years.`);
    const months = Number(
      toDecimal(exact(length).mul(period === 'years' ? 12 : 1)),
    );
    return Number.isInteger(months) && months <= MOST_MONTHS
      ? months
      : new Problem(`Use whole months, up to ${MOST_MONTHS}.`);
  });
};
