import {
  currencyDigits,
  exact,
  toDecimal,
  toFixed,
  type Decimal,
  type Exact,
} from '@coffee-cart/core/numbers';
import { unitLabel, type Unit, type UnitSize } from '@coffee-cart/core/units';
import { stringify } from 'csv-stringify/sync';
import { guardText } from '../reading/formula-guard';

/** A number, which stays one in a spreadsheet even with a minus sign. */
class Figure {
  constructor(readonly text: string) {}
}

export type Value = string | Figure | null | undefined;

/** A column's header, and its cell for a record. */
export type CsvColumn<Row> = readonly [
  header: string,
  cell: (row: Row) => Value,
];

/** `1.031` could be a thousand and 31 when read back; `1.0310` cannot. */
export function spell(value: Decimal): string {
  return /^[1-9]\d{0,2}\.\d{3}$/.test(value) ? `${value}0` : value;
}

export function figure(value: Decimal | number | null | undefined): Value {
  return value == null ? null : new Figure(spell(`${value}`));
}

/** At least the currency's digits, and all that the amount has. */
export function money(
  value: Decimal | null | undefined,
  currency: string,
): Value {
  if (value == null) return null;
  const padded = toFixed(value, currencyDigits(currency));
  return figure(exact(padded).equals(value) ? padded : toDecimal(value));
}

/** A calculated figure, for reading rather than importing. */
export function rounded(
  value: Decimal | Exact | null | undefined,
  places: number,
): Value {
  return value == null ? null : new Figure(toFixed(value, places));
}

export const percent = (value: Decimal | null | undefined): Value =>
  value && `${value}%`;

export const amount = (quantity: Decimal, unit: Unit): string =>
  `${spell(quantity)} ${unitLabel(unit)}`;

export const sizes = (unitSizes: readonly UnitSize[] = []): string =>
  unitSizes
    .map(
      ({ name, quantity, unit }) =>
        `${unitLabel(name)} = ${amount(quantity, unit)}`,
    )
    .join('; ');

/** With a byte-order mark, which is how Excel knows that the file is UTF-8. */
export function writeCsv(rows: readonly (readonly Value[])[]): string {
  const cells = rows.map((row) =>
    row.map((value) =>
      value instanceof Figure ? value.text : guardText(value ?? ''),
    ),
  );
  // Where the list separator is a semicolon, a bare one would start a cell.
  return stringify(cells, {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[;\t\r\n]/,
  });
}

export function writeTable<Row>(
  columns: readonly CsvColumn<Row>[],
  rows: readonly Row[],
): string {
  return writeCsv([
    columns.map(([header]) => header),
    ...rows.map((row) => columns.map(([, cell]) => cell(row))),
  ]);
}
