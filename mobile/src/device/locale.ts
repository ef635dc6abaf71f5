import type { DecimalMark } from '@coffee-cart/core/numbers';
import { getCalendars, getLocales } from 'expo-localization';

const [locale] = getLocales();
const [calendar] = getCalendars();

export const deviceLocale = {
  decimalMark: (locale.decimalSeparator === ',' ? ',' : '.') as DecimalMark,
  region: locale.regionCode,
  /** Browsers do not tell. */
  currency: locale.currencyCode,
  timeZone: calendar.timeZone ?? 'UTC',
  uses24Hours: calendar.uses24hourClock ?? false,
  /** 0 is Sunday. */
  firstWeekday: (calendar.firstWeekday ?? 1) - 1,
};
