import { CsvError, parse, type Options } from 'csv-parse/sync';
import {
  HEADER_SEARCH_ROWS,
  isFilled,
  MOST_FILLED_ROWS,
  Refusal,
  tooManyRows,
  type Sheet,
  type SheetRow,
} from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_CHARACTERS = 50_000;

function parseRows(text: string, options: Options): SheetRow[] {
  const rows: SheetRow[] = [];
  parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    skip_empty_lines: true,
    trim: true,
    ...options,
    on_record: (cells: string[], { records, empty_lines }) => {
      if (cells.some(isFilled)) {
        rows.push({ number: records + empty_lines, cells });
      }
      if (rows.length > MOST_FILLED_ROWS) throw tooManyRows();
      return cells;
    },
  });
  return rows;
}

/** Reads CSV or TSV with the delimiter that gives the best-rated table. */
export function readDelimited(
  text: string,
  rate: (rows: SheetRow[]) => number,
): Sheet {
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const { delimiter } = DELIMITERS.map((delimiter) => ({
    delimiter,
    rating: rate(
      parseRows(sample, {
        delimiter,
        to: HEADER_SEARCH_ROWS,
        skip_records_with_error: true,
      }),
    ),
  })).reduce((best, next) => (next.rating > best.rating ? next : best));

  try {
    return { name: null, rows: parseRows(text, { delimiter }) };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = Number(error.records) + Number(error.empty_lines) + 1;
    throw new Refusal(
      'unreadable_file',
      `Row ${row} has a quotation mark that is out of place or never closed. Remove it, or save the file again from your spreadsheet program.`,
    );
  }
}
