import { IMPORT_LIMITS } from '@coffee-cart/core/contracts/imports';
import { fold } from '@coffee-cart/core/text';
import { standardUnit, type Unit } from '@coffee-cart/core/units';
import type { Layout, Mapping } from './column';
import {
  HEADER_SEARCH_ROWS,
  isFilled,
  type Cell,
  type SheetRow,
} from './sheet';

const LONGEST_HEADER = 100;

/** What a header may add without changing its meaning. */
const ASIDE =
  / (usd|eur|gbp|cad|aud|nzd|chf|optional|required|type \w+|(dd|mm|yyyy)( (dd|mm|yy|yyyy)){2})$/;

/** `Pack_Price ($)` and `packPrice` both give `pack price`. */
export function headerKey(header: Cell): string {
  const spaced = `${header}`
    .slice(0, LONGEST_HEADER)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .replace(/#|\bno\b\.?\s*$/gi, ' number');
  return fold(spaced.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')).replace(ASIDE, '');
}

/** `Weight (kg)` is a `weight` in `kg`. */
export function splitHeaderUnit(header: Cell): { key: string; unit?: Unit } {
  const key = headerKey(header);
  for (const { index } of key.matchAll(/ /g)) {
    const unit = standardUnit(key.slice(index).replace(/^ in /, ''));
    if (unit && unit !== 'each') return { key: key.slice(0, index), unit };
  }
  return { key };
}

const squash = (key: string): string => key.replaceAll(' ', '');

export function matchHeaders(
  layout: Layout,
  headers: readonly Cell[],
): Mapping {
  const prefix = new RegExp(`^(${layout.prefixes.replaceAll(', ', '|')}) `);
  const spellingsOf = (key: string): string[] =>
    [key, key.replace(prefix, '')].map(squash);
  const free = headers.map((header, index) => ({
    index,
    plain: spellingsOf(headerKey(header)),
    withoutUnit: spellingsOf(splitHeaderUnit(header).key),
  }));

  const mapping: Mapping = new Map();
  for (const [field, column] of Object.entries(layout.columns)) {
    const names = [
      headerKey(column.label),
      ...(column.alsoCalled?.split(', ') ?? []),
    ].map(squash);
    for (const name of names) {
      const header =
        free.find(({ plain }) => plain[0] === name) ??
        free.find(
          ({ plain, withoutUnit }) =>
            plain.includes(name) ||
            (column.measured && withoutUnit.includes(name)),
        );
      if (!header) continue;
      mapping.set(field, header.index);
      free.splice(free.indexOf(header), 1);
      break;
    }
  }
  return mapping;
}

export interface Header {
  /** Its place among the sheet's rows. */
  position: number;
  /** Higher for a likelier table: known columns first, then width. */
  rating: number;
}

/** The row that names the most columns, or else the first full one. */
export function findHeader(layout: Layout, rows: readonly SheetRow[]): Header {
  const top = rows.slice(0, HEADER_SEARCH_ROWS).map(({ cells }, position) => ({
    position,
    width: cells.filter(isFilled).length,
    known: matchHeaders(layout, cells.slice(0, IMPORT_LIMITS.columns)).size,
  }));
  const mostKnown = Math.max(0, ...top.map(({ known }) => known));
  const widest = Math.max(0, ...top.map(({ width }) => width));
  // One known word is no proof: a row of data may hold one too.
  const header = top.find(({ known, width }) =>
    mostKnown > 1 ? known === mostKnown : width > widest / 2,
  );
  return {
    position: header?.position ?? 0,
    rating: header ? header.known + header.width / (header.width + 1) : 0,
  };
}
