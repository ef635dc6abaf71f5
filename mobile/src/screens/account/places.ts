import currencyOfRegion from 'country-to-currency';
import type { Option } from '../../components/option';
import { deviceLocale } from '../../device/locale';
import citiesByRegion from './time-zones.json';

// Hermes has no Intl.supportedValuesOf, so the app carries the zones' names.
const TIME_ZONES = Object.entries(citiesByRegion).flatMap(([region, cities]) =>
  cities.split(' ').map((city) => `${region}/${city}`),
);

const CURRENCIES: Record<string, string | undefined> = currencyOfRegion;

export const deviceCurrency =
  deviceLocale.currency ?? CURRENCIES[deviceLocale.region ?? ''] ?? 'USD';

const including = (current: string, others: readonly string[]): string[] => [
  ...new Set([current, ...others]),
];

/** `America/Los_Angeles` is offered as Los Angeles. */
export function timeZoneOptions(current: string): Option[] {
  return including(current, [...TIME_ZONES, 'UTC']).map((zone) => {
    const readable = zone.replaceAll('_', ' ');
    return {
      value: zone,
      label: readable.slice(readable.lastIndexOf('/') + 1),
      detail: readable,
    };
  });
}

export function currencyOptions(current: string): Option[] {
  return including(current, Object.values(currencyOfRegion).sort()).map(
    (code) => ({ value: code, label: code, detail: currencyName(code) }),
  );
}

const currencyName = (currency: string): string =>
  new Intl.NumberFormat(undefined, {
    style: 'currency',
    currency,
    currencyDisplay: 'name',
  })
    .format(2)
    .replace(/[\d.,]/g, '')
    .trim();
