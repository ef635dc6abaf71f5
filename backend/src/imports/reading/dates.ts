import {
  addDays,
  isCalendarDate,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';
import { Problem, quote, type ColumnReader } from './column';
import { byConvention, type Spelling } from './convention';
import type { Cell } from './sheet';
import { saysNothing } from './texts';

const LONGEST_DATE = 60;
const TIME_OF_DAY = /[T\s,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/i;

const DAY_FIRST = ['d M yyyy', 'd M yy'];
const MONTH_FIRST = ['M d yyyy', 'M d yy'];
const YEAR_FIRST = ['yyyy M d', 'yyyyMMdd'];
const MONTH_NAMED = [
  'd MMMM yyyy',
  'MMMM d yyyy',
  'd MMMM yy',
  'MMMM d yy',
  'yyyy MMMM d',
];

/** Two-digit years fall within fifty years of this one: 1975 to 2074. */
const CENTURY_PIVOT = new Date(2025, 0, 1);

/** Spreadsheets count days from here. Five digits are the years 1954 to 2091. */
const SERIAL_EPOCH = '1899-12-30';
const SERIAL = /^([2-6]\d{4})([.,]\d+)?$/;

function readAs(formats: string[], text: string): CalendarDate | undefined {
  for (const format of formats) {
    const parsed = parse(text, format, CENTURY_PIVOT);
    if (Number.isNaN(parsed.getTime())) continue;
    const date = lightFormat(parsed, 'yyyy-MM-dd');
    if (isCalendarDate(date)) return date;
  }
  return undefined;
}

function spellDate(cell: Cell): Spelling<'day-first' | 'month-first'> {
  const typed = `${cell}`.slice(0, LONGEST_DATE).normalize('NFKC').trim();
  if (isCalendarDate(cell)) return { value: cell };
  if (saysNothing(typed)) return { value: undefined };
  const serial = SERIAL.exec(typed)?.[1];
  if (serial) return { value: addDays(SERIAL_EPOCH, Number(serial)) };

  const text = typed
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b|(?<=sep)t\b/gi, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();
  const invalid = new Problem(
    `${quote(cell)} is not a date. Write it like 2024-12-31.`,
  );
  if (/\p{L}/u.test(text))
    return { value: readAs(MONTH_NAMED, text) ?? invalid };
  if (/^\d{4}/.test(text))
    return { value: readAs(YEAR_FIRST, text) ?? invalid };

  const dayFirst = readAs(DAY_FIRST, text);
  const monthFirst = readAs(MONTH_FIRST, text);
  if (dayFirst === monthFirst) return { value: dayFirst ?? invalid };
  if (!monthFirst) return { value: dayFirst, proves: 'day-first' };
  if (!dayFirst) return { value: monthFirst, proves: 'month-first' };
  return { candidates: { 'day-first': dayFirst, 'month-first': monthFirst } };
}

const longDate = new Intl.DateTimeFormat('en-GB', {
  dateStyle: 'long',
  timeZone: 'UTC',
});

export const dates: ColumnReader<CalendarDate> = byConvention(
  spellDate,
  (date) => longDate.format(new Date(date)),
);
