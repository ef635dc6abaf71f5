import { IMPORT_LIMITS } from '@coffee-cart/core/contracts/imports';

/** A number comes only from a workbook, whose cells have types. */
export type Cell = string | number;

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  number: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for CSV and TSV. */
  name: string | null;
  /** Without the empty ones. */
  rows: SheetRow[];
}

/** How far down a header is looked for. */
export const HEADER_SEARCH_ROWS = 50;

/** Leaves room for titles and repeated headers, which are not counted. */
export const MOST_FILLED_ROWS = IMPORT_LIMITS.rows * 1.1;

export const isFilled = (cell: Cell | undefined): cell is Cell =>
  cell !== undefined && cell !== '';

/** The whole file cannot be used. */
export class Refusal extends Error {
  constructor(
    readonly code: 'unreadable_file' | 'too_large',
    message: string,
  ) {
    super(message);
  }
}

export const tooManyRows = (): Refusal =>
  new Refusal(
    'too_large',
    `The file has more than ${IMPORT_LIMITS.rows.toLocaleString('en')} rows. Split it and import the parts one by one.`,
  );

export const notASpreadsheet = (): Refusal =>
  new Refusal(
    'unreadable_file',
    'This is not a CSV, TSV or XLSX file, or it is damaged or has a password. Open it in your spreadsheet program and save it as XLSX or CSV.',
  );
