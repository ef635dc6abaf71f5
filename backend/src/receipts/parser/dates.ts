import { isCalendarDate, type CalendarDate } from '@coffee-cart/core/dates';

export interface DateHints {
  today: CalendarDate;
  /** How the business writes 03/04, for when the receipt gives no clue. */
  monthFirst: boolean;
}

const MONTHS = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];
const MONTH = `(${MONTHS.join('|')})[a-z]*\\.?`;
const YEAR = String.raw`(20\d\d|\d\d(?![\d:]))`;

const YEAR_FIRST = /(?<!\d)(20\d\d)[-/.](\d\d?)[-/.](\d\d?)/g;
const YEAR_LAST = new RegExp(
  String.raw`(?<!\d[.,/-]?)(\d\d?) ?([-/.]) ?(\d\d?) ?\2 ?(20\d\d|\d\d(?![./-]?\d)|\d\d(?=\d\d?:))`,
  'g',
);
const NAME_FIRST = new RegExp(
  String.raw`\b${MONTH} ?(\d\d?)(?:st|nd|rd|th)?(?:[,' ]+|(?<=[a-z]\d\d)(?=\d\d ))${YEAR}`,
  'gi',
);
const NAME_SECOND = new RegExp(
  String.raw`(?<![\d:])(\d\d?)(?:st|nd|rd|th)?[-/ ]?${MONTH}[-/,' ]*${YEAR}`,
  'gi',
);

/** These words speak of the dates after them, up to one that is named the purchase's. */
const NOT_THE_PURCHASE =
  /(expir|valid|until|return|before|\bdue|\bends?\b|thru).*?((invoice|order) ?date|$)/gi;
const AMERICAN =
  /\b[A-Z]{2},? {0,2}\d{5}\b|\(\d{3}\) ?\d{3}-\d{4}|\b\d{3}-\d{3}-\d{4}\b/;
const ELSEWHERE = /\b(vat|gst|mwst|tva|iva|btw|eur|gbp|rm)(?![a-z])/i;

function dateOf(
  year = '',
  month: string | number = '',
  day = '',
): CalendarDate {
  return [
    year.padStart(4, '20'),
    String(month).padStart(2, '0'),
    day.padStart(2, '0'),
  ].join('-');
}

const monthNumber = (name = ''): number =>
  MONTHS.indexOf(name.toLowerCase()) + 1;

/** Parts a date from the figures before it, and mends `0ct` and a slash read as 7 or 1. */
const mendDates = (text: string): string =>
  text
    .replace(/0(?=ct\W?20\d\d\b)/gi, 'O')
    .replace(/(\d\d)[/71](\d\d\/20\d\d)/g, (date, first, rest, at) =>
      date[2] === '/' || !/\d/.test(text[at - 1] ?? '')
        ? ` ${first}/${rest}`
        : date,
    );

/** Each date in the text, as its possible readings with the likeliest first. */
function datesIn(text: string, monthFirst: boolean): CalendarDate[][] {
  return [
    ...[...text.matchAll(YEAR_FIRST)].map(([, year, month, day]) => [
      dateOf(year, month, day),
    ]),
    ...[...text.matchAll(NAME_FIRST)].map(([, name, day, year]) => [
      dateOf(year, monthNumber(name), day),
    ]),
    ...[...text.matchAll(NAME_SECOND)].map(([, day, name, year]) => [
      dateOf(year, monthNumber(name), day),
    ]),
    ...[...text.matchAll(YEAR_LAST)].map(([, first, mark, second, year]) => {
      const readings = [
        dateOf(year, second, first),
        dateOf(year, first, second),
      ];
      return monthFirst && mark !== '.' ? readings.reverse() : readings;
    }),
  ];
}

/** The day of the purchase: the date printed most often, and never one still to come. */
export function findDate(
  texts: string[],
  hints: DateHints,
): CalendarDate | null {
  const page = texts.join('\n');
  const monthFirst =
    AMERICAN.test(page) || (hints.monthFirst && !ELSEWHERE.test(page));
  const dates = texts
    .map((text) => text.replace(NOT_THE_PURCHASE, ''))
    .flatMap((text) => datesIn(mendDates(text), monthFirst))
    .flatMap(
      (readings) =>
        readings.find((date) => isCalendarDate(date) && date <= hints.today) ??
        [],
    );
  const times = (date: CalendarDate): number =>
    dates.filter((other) => other === date).length;
  return dates.toSorted((a, b) => times(b) - times(a))[0] ?? null;
}
