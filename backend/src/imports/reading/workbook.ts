import { IMPORT_LIMITS } from '@coffee-cart/core/contracts/imports';
import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';
import {
  isFilled,
  notASpreadsheet,
  Refusal,
  type Cell,
  type Sheet,
} from './sheet';

export const isWorkbook = (bytes: Buffer): boolean =>
  bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

/** Unpacking never writes past the size that an entry declares. */
function declaredSize(bytes: Buffer): number {
  let size = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
      return false;
    },
  });
  return size;
}

function toCell(value: unknown): Cell {
  if (typeof value === 'number') return value;
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '####';
  return String(value ?? '');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    if (declaredSize(bytes) > IMPORT_LIMITS.unpackedBytes) {
      throw new Refusal(
        'too_large',
        `The workbook is larger than ${IMPORT_LIMITS.unpackedBytes / 2 ** 20} MB once unpacked. Save the one sheet that you need as CSV.`,
      );
    }
    const sheets = await readExcelFile(new Uint8Array(bytes).buffer);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((values, index) => ({
          number: index + 1,
          cells: values.map(toCell),
        }))
        .filter(({ cells }) => cells.some(isFilled)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : notASpreadsheet();
  }
}
