import { IMPORT_LIMITS } from '@coffee-cart/core/contracts/imports';
import { read, SSF, utils, type CellObject } from '@e965/xlsx';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import {
  isFilled,
  MOST_FILLED_ROWS,
  notASpreadsheet,
  Refusal,
  tooManyRows,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet';

/** `000000` or `"SN-"0000`: a code, whose zeros are part of it. */
const PADDED_FORMAT = /^[^.,%#]*00[^.,%#]*$/;
/** A spreadsheet's own word for a formula that it could not work out. */
const NO_RESULT = '#CALC!';

/** Counts the rows that end in a value, which is far quicker than parsing them. */
const isSurelyTooLong = (xml: Uint8Array): boolean =>
  strFromU8(xml).split('</c></row>').length > MOST_FILLED_ROWS;

/**
 * The workbook, stored uncompressed. Unlike the parser, this never unpacks
 * past the size that an entry declares.
 */
function unpacked(bytes: Buffer): Uint8Array {
  let size = 0;
  const files = unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
      if (size <= IMPORT_LIMITS.unpackedBytes) return true;
      throw new Refusal(
        'too_large',
        `The workbook is larger than ${IMPORT_LIMITS.unpackedBytes / 2 ** 20} MB once unpacked. Save the one sheet that you need as CSV.`,
      );
    },
  });
  const sheets = Object.entries(files).filter(([path]) =>
    /worksheets\/[^/]+\.xml$/.test(path),
  );
  if (sheets.length > 0 && sheets.every(([, xml]) => isSurelyTooLong(xml)))
    throw tooManyRows();
  return zipSync(files, { level: 0 });
}

function toCell(cell: CellObject, date1904?: boolean): Cell {
  const { t: type, v: value, z: format = '', f: formula } = cell;
  if (type === 'e') return utils.format_cell(cell) || NO_RESULT;
  if (type === 'z' || value === undefined) return formula ? NO_RESULT : '';
  if (typeof value !== 'number') return String(value).trim();
  if (SSF.is_date(format))
    return SSF.format('yyyy-mm-dd', value, { date1904 }) || '####';
  const isCode = Number.isInteger(value) && PADDED_FORMAT.test(`${format}`);
  return isCode ? utils.format_cell(cell) : value;
}

/** Every row is as wide as the widest, so that a column needs no header. */
function toRows(data: CellObject[][], date1904?: boolean): SheetRow[] {
  const rows = data.flatMap((row, index) => {
    const cells = row.map((cell) => toCell(cell, date1904));
    return cells.some(isFilled) ? { number: index + 1, cells } : [];
  });
  const width = rows.reduce(
    (widest, { cells }) => Math.max(widest, cells.findLastIndex(isFilled) + 1),
    0,
  );
  return rows.map(({ number, cells }) => ({
    number,
    cells: Array.from({ length: width }, (_, index) => cells[index] ?? ''),
  }));
}

export function readWorkbook(bytes: Buffer): Sheet[] {
  try {
    const { Sheets, SheetNames, Workbook } = read(
      Buffer.from(unpacked(bytes)),
      {
        dense: true,
        cellNF: true,
        cellHTML: false,
        cellText: false,
        sheetStubs: true,
        nodim: true,
      },
    );
    const date1904 = Workbook?.WBProps?.date1904;
    return SheetNames.map((name) => ({
      name,
      rows: toRows(Sheets[name]?.['!data'] ?? [], date1904),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : notASpreadsheet();
  }
}
