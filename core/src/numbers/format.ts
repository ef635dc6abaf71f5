import { exact, toFixed, type Decimal, type Exact } from './exact';

type Amount = Decimal | Exact | null | undefined;

/** Stands for a figure that is unknown, which is never the same as zero. */
export const NO_FIGURE = '—';

const SIGNIFICANT_DIGITS = 3;
const MOST_PLACES = 8;

const formatters = new Map<string, Intl.NumberFormat>();

function formatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  let cached = formatters.get(key);
  if (!cached) {
    cached = new Intl.NumberFormat(undefined, options);
    formatters.set(key, cached);
  }
  return cached;
}

/** Rounds exactly first, so that Intl only places signs and separators. */
function format(
  value: Amount,
  fewestPlaces: number,
  mostPlaces: number,
  currency?: string,
): string {
  if (value == null) return NO_FIGURE;
  return formatter({
    ...(currency && { style: 'currency', currency }),
    minimumFractionDigits: fewestPlaces,
    maximumFractionDigits: mostPlaces,
  })
    .format(Number(toFixed(value, mostPlaces)))
    .replace('-', '−');
}

function placesToMeanSomething(value: Amount, fewest: number): number {
  const size = Math.abs(exact(value ?? '0').valueOf());
  if (size === 0) return fewest;
  const needed = SIGNIFICANT_DIGITS - 1 - Math.floor(Math.log10(size));
  return Math.min(Math.max(needed, fewest), MOST_PLACES);
}

const digitsByCurrency = new Map<string, number>();

export function currencyDigits(currency: string): number {
  let digits = digitsByCurrency.get(currency);
  if (digits === undefined) {
    const options = formatter({
      style: 'currency',
      currency,
    }).resolvedOptions();
    digits = options.maximumFractionDigits ?? 2;
    digitsByCurrency.set(currency, digits);
  }
  return digits;
}

export function formatMoney(value: Amount, currency: string): string {
  const digits = currencyDigits(currency);
  return format(value, digits, digits, currency);
}

/** Money with enough digits for a gram or a millilitre: `$0.00113`. */
export function formatUnitCost(value: Amount, currency: string): string {
  const digits = currencyDigits(currency);
  return format(value, digits, placesToMeanSomething(value, digits), currency);
}

export function formatQuantity(value: Amount): string {
  return format(value, 0, placesToMeanSomething(value, 2));
}

export function formatPercent(value: Amount): string {
  return value == null ? NO_FIGURE : `${format(value, 1, 1)}%`;
}
