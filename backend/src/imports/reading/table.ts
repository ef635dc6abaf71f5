import {
  IMPORT_LIMITS,
  type ImportChoices,
  type ImportColumn,
  type ImportPreview,
  type ImportProblem,
} from '@coffee-cart/core/contracts/imports';
import { readNumber } from '@coffee-cart/core/numbers';
import { Problem, type Layout, type Mapping } from './column';
import { decodeText } from './decode';
import { readDelimited } from './delimited';
import {
  findHeader,
  headerKey,
  matchHeaders,
  splitHeaderUnit,
} from './headers';
import { collectQuestions, type Ask } from './questions';
import {
  isFilled,
  Refusal,
  tooManyRows,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';
import { tidyLine } from './texts';

export interface TableRow<Fields = Record<string, unknown>> {
  row: number;
  fields: Fields;
  errors: ImportProblem[];
}

/** A file with its cells read, before it is compared with what is stored. */
export type Table<Fields = Record<string, unknown>> = Pick<
  ImportPreview,
  | 'sheets'
  | 'sheet'
  | 'headerRow'
  | 'fields'
  | 'columns'
  | 'questions'
  | 'ignoredRows'
> & { rows: TableRow<Fields>[] };

const TOTAL = /^(grand |sub ?)?totals?:?$/i;
const SAMPLE_LENGTH = 60;
const FORMULA_ERROR = /^#(N\/A|NAME\?|DIV\/0!|[A-Z]{3,}!)$/;
const ZIP_SIGNATURE = 'PK\x03\x04';

function chooseSheet(layout: Layout, sheets: Sheet[], wanted?: string): Sheet {
  const rate = ({ name, rows }: Sheet): number =>
    name === wanted
      ? Infinity
      : findHeader(layout, rows).rating +
        (layout.sheetName.test(name ?? '') ? 1 : 0);
  return sheets
    .map((sheet) => ({ sheet, rating: rate(sheet) }))
    .reduce((best, next) => (next.rating > best.rating ? next : best)).sheet;
}

function mapColumns(
  layout: Layout,
  headers: string[],
  corrections: ImportChoices['columns'] = {},
  ask: Ask,
): Mapping {
  const mapping = matchHeaders(layout, headers);
  const corrected = Object.entries(corrections).map(
    ([index, field]) => [Number(index), field] as const,
  );
  for (const [field, index] of mapping) {
    if (index in corrections) mapping.delete(field);
  }
  layout.refine?.(mapping, headers.map(headerKey), ask);
  for (const [index, field] of corrected) {
    if (field && Object.hasOwn(layout.columns, field) && index in headers) {
      mapping.set(field, index);
    }
  }
  return mapping;
}

/** A total has only figures after its label, unlike an item called "Total". */
function isTotal(cells: Cell[]): boolean {
  const first = cells.findIndex(isFilled);
  return (
    TOTAL.test(`${cells[first]}`) &&
    cells
      .slice(first + 1)
      .every(
        (cell) =>
          !/\p{L}/u.test(`${cell}`) || readNumber(`${cell}`).kind !== 'invalid',
      )
  );
}

function holdsNoRecord({ cells }: SheetRow, headers: string[]): boolean {
  return (
    isTotal(cells) ||
    `${cells[0]}`.startsWith('```') ||
    headers.every(
      (header, index) =>
        tidyLine(`${cells[index] ?? ''}`).toLowerCase() ===
        header.toLowerCase(),
    )
  );
}

function failedFormula(cell: Cell | undefined): Problem | undefined {
  return typeof cell === 'string' && FORMULA_ERROR.test(cell)
    ? new Problem(
        `A formula here has no result (${cell}). Correct it in your spreadsheet program and save the file again.`,
      )
    : undefined;
}

function readRows(
  layout: Layout,
  body: SheetRow[],
  columns: ImportColumn[],
  ask: Ask,
): TableRow[] {
  const rows = body.map(({ number }): TableRow => ({
    row: number,
    fields: {},
    errors: [],
  }));
  for (const { index, header, field } of columns) {
    const column = field && layout.columns[field];
    if (!column) continue;
    const cells = body.map(({ cells }) => cells[index] ?? '');
    const unit = splitHeaderUnit(header).unit;
    const readings = column.read(cells, { index, header, unit, ask });
    rows.forEach(({ fields, errors }, position) => {
      const reading = failedFormula(cells[position]) ?? readings[position];
      if (reading instanceof Problem) {
        errors.push({ column: header, message: reading.message });
      } else if (reading !== undefined) {
        fields[field] = reading;
      }
    });
  }
  return rows;
}

/** A separator inside a value has pushed the cells after it along. */
function flagShiftedRows(
  rows: TableRow[],
  body: SheetRow[],
  headers: string[],
): void {
  const named = headers.findLastIndex(isFilled) + 1;
  body.forEach(({ cells }, position) => {
    if (cells.length <= headers.length || !cells.slice(named).some(isFilled))
      return;
    rows[position]?.errors.push({
      column: null,
      message: `This row has ${cells.length} cells and the header has ${headers.length}. Put quotation marks around a value that holds a comma.`,
    });
  });
}

export async function readTable(
  layout: Layout,
  bytes: Buffer,
  choices: ImportChoices,
): Promise<Table> {
  const empty = new Refusal('unreadable_file', 'The file is empty.');
  if (bytes.length === 0) throw empty;
  const { ask, questions } = collectQuestions(choices.answers);
  const isWorkbook = bytes.toString('latin1', 0, 4) === ZIP_SIGNATURE;
  const sheets = isWorkbook
    ? (await import('./workbook')).readWorkbook(bytes)
    : [
        readDelimited(
          decodeText(bytes, ask),
          (rows) => findHeader(layout, rows).rating,
        ),
      ];
  if (sheets.every(({ rows }) => rows.length === 0)) throw empty;

  const sheet = chooseSheet(layout, sheets, choices.sheet);
  const [headerRow, ...below] = sheet.rows.slice(
    findHeader(layout, sheet.rows).position,
  );
  if (headerRow && headerRow.cells.length > IMPORT_LIMITS.columns) {
    throw new Refusal(
      'too_large',
      `The table has more than ${IMPORT_LIMITS.columns} columns. Remove those that you don't need.`,
    );
  }
  const headers = (headerRow?.cells ?? []).map((cell) =>
    tidyLine(`${cell}`).slice(0, SAMPLE_LENGTH * 2),
  );
  const ignored = new Set(below.filter((row) => holdsNoRecord(row, headers)));
  const body = below.filter((row) => !ignored.has(row));
  if (body.length > IMPORT_LIMITS.rows) throw tooManyRows();

  const mapping = mapColumns(layout, headers, choices.columns, ask);
  const fieldAt = new Map([...mapping].map(([field, index]) => [index, field]));
  const columns = headers.flatMap((header, index) => {
    const sample = body.find(({ cells }) => isFilled(cells[index]))?.cells[
      index
    ];
    if (!header && sample === undefined) return [];
    return {
      index,
      header: header || `Column ${index + 1}`,
      sample: `${sample ?? ''}`.slice(0, SAMPLE_LENGTH),
      field: fieldAt.get(index) ?? null,
    };
  });
  const rows = readRows(layout, body, columns, ask);
  flagShiftedRows(rows, body, headers);

  return {
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: sheet.name,
    headerRow: headerRow?.number ?? 1,
    fields: Object.entries(layout.columns).map(([key, { label }]) => ({
      key,
      label,
    })),
    columns,
    questions,
    ignoredRows: [...ignored].map(({ number }) => number),
    rows,
  };
}
