import {
  MOST_UNIT_SIZES,
  UNIT_NAME_LENGTH,
} from '@coffee-cart/core/contracts/inventory';
import type { Decimal } from '@coffee-cart/core/numbers';
import {
  readUnit,
  standardUnit,
  type Unit,
  type UnitSize,
} from '@coffee-cart/core/units';
import {
  Problem,
  quote,
  refined,
  type ColumnReader,
  type Reading,
} from './column';
import { numbers, type Range } from './numbers';
import type { Cell } from './sheet';
import { paragraphs, words } from './texts';

export interface Amount {
  quantity: Decimal;
  /** Named in the cell or its header. */
  unit?: Unit;
}

export interface PackSize extends Amount {
  /** `quantity` is then the size of one piece. */
  count?: number;
}

const LONGEST_AMOUNT = 80;
const NUMBER_AND_UNIT =
  /^([-+]?[\p{N}.,][\p{N}.,/⁄'’\s-]*?)[\s-]*(\p{L}[\p{L}\s._]*)$/u;
const CONTAINER = /\s+(bag|bottle|box|can|carton|case|jar|jug|pack|tin|tub)$/i;
const CASE = '(?:box|carton|case|cs|pack|sleeve)';
const CASE_OF = new RegExp(
  String.raw`^(?:${CASE} of ([\d,.]+)|([\d,.]+) ?(?:/|per) ?${CASE})$`,
  'i',
);
const PIECES = /^(?:\p{L}+ of )?([1-9]\d{0,3})\s*[x×*]\s*(.+)$/iu;
const SLASH = /^(?![13] ?\/ ?[24]\b)\d+ ?\/ ?\d/;

function toUnit(typed: string): Reading<Unit> {
  const unit = readUnit(typed);
  return unit.length > UNIT_NAME_LENGTH
    ? new Problem(`A unit has at most ${UNIT_NAME_LENGTH} characters.`)
    : unit;
}

export const units = refined(words, (word) =>
  toUnit(word.replace(/^(per\s|\/)/i, '')),
);

function splitUnit(cell: Cell): { number: Cell; unit?: Reading<Unit> } {
  const [, number, word] =
    (typeof cell === 'string' &&
      cell.length <= LONGEST_AMOUNT &&
      NUMBER_AND_UNIT.exec(cell)) ||
    [];
  if (!number || !word) return { number: cell };
  const unit = standardUnit(word.replace(CONTAINER, ''));
  if (unit) return { number, unit };
  // `750 ml or so` is not a unit of the item's own.
  const hasStrayWords = [...word.matchAll(/\s+/g)].some(({ index }) =>
    standardUnit(word.slice(0, index)),
  );
  return {
    number,
    unit: hasStrayWords
      ? new Problem(`${quote(cell)} has words after its unit. Remove them.`)
      : toUnit(word),
  };
}

/** `18`, `18 g`, `1 1/2 cups`, `5 lb bag`. */
export function amounts(range: Range = {}): ColumnReader<Amount> {
  const readNumbers = numbers(range);
  return (cells, context) => {
    const parts = cells.map(splitUnit);
    return readNumbers(
      parts.map(({ number }) => number),
      context,
    ).map((quantity, position) => {
      if (typeof quantity !== 'string') return quantity;
      const unit = parts[position]?.unit ?? context.unit;
      return unit instanceof Problem ? unit : { quantity, unit };
    });
  };
}

const positiveAmounts = amounts({ positive: true });

const counted = (cell: Cell): Cell =>
  typeof cell === 'string' ? cell.replace(CASE_OF, '$1$2 each') : cell;

/** An amount, pieces of one (`12 × 32 fl oz`), or a count (`case of 500`, `500/case`). */
export const packSizes: ColumnReader<PackSize> = (cells, context) => {
  const pieces = cells.map((cell) => PIECES.exec(`${cell}`));
  return positiveAmounts(
    cells.map((cell, position) => pieces[position]?.[2] ?? counted(cell)),
    context,
  ).map((amount, position) => {
    const cell = `${cells[position]}`;
    // Wholesalers write 12/32 oz for twelve cartons, which is also a fraction.
    if (SLASH.test(cell)) {
      return new Problem(
        `${quote(cell)} could be a fraction or a case. Write ${quote(cell.replace(/ ?\/ ?/, ' x '))} for a case, or use decimals.`,
      );
    }
    const count = pieces[position]?.[1];
    return count && amount && !(amount instanceof Problem)
      ? { ...amount, count: Number(count) }
      : amount;
  });
};

/** `pump = 7.5 ml; bottle = 750 ml`. */
export const unitSizes: ColumnReader<UnitSize[]> = (cells, context) => {
  const entries = paragraphs(cells, context).map((text) =>
    typeof text === 'string'
      ? text
          .split(/[;\n]/, MOST_UNIT_SIZES + 1)
          .filter((entry) => entry.trim())
          .map((entry) => entry.split('=').map((side) => side.trim()))
      : text,
  );
  // All of the column's amounts are read together, then dealt back in order.
  const sizes = positiveAmounts(
    entries.flatMap((list) =>
      Array.isArray(list) ? list.map(([, size]) => size ?? '') : [],
    ),
    context,
  ).values();

  return entries.map((list) => {
    if (!Array.isArray(list)) return list;
    const read = list.map(([typed = '']): UnitSize | Problem => {
      const size = sizes.next().value;
      const name = toUnit(typed.replace(/^1\s+/, ''));
      if (size instanceof Problem) return size;
      if (name instanceof Problem) return name;
      return name && size?.unit
        ? { name, quantity: size.quantity, unit: size.unit }
        : new Problem('Write sizes like this: pump = 7.5 ml; bottle = 750 ml');
    });
    return read.find((size) => size instanceof Problem) ?? (read as UnitSize[]);
  });
};
