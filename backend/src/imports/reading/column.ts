import type { Unit } from '@coffee-cart/core/units';
import type { Ask } from './questions';
import type { Cell } from './sheet';

/** Why a cell cannot be used. Not an Error: a file may have thousands. */
export class Problem {
  constructor(readonly message: string) {}
}

/** Undefined for a cell that says nothing. */
export type Reading<T> = T | Problem | undefined;

export interface ColumnContext {
  index: number;
  header: string;
  /** The unit that the header names: `Weight (kg)`. */
  unit?: Unit;
  ask: Ask;
}

/** Reads a whole column at once, since its cells explain each other. */
export type ColumnReader<T> = (
  cells: readonly Cell[],
  context: ColumnContext,
) => Reading<T>[];

export interface Column<T = unknown> {
  /** The header in templates and exports. */
  label: string;
  /** Other headers that mean it, the likeliest first. */
  alsoCalled?: string;
  /** A header may add a unit to its name. */
  measured?: boolean;
  read: ColumnReader<T>;
}

export type Columns = Record<string, Column>;

export type FieldsOf<C extends Columns> = {
  [Key in keyof C]?: C[Key] extends Column<infer T> ? T : never;
};

/** Which column of the file holds each field. */
export type Mapping<Key extends string = string> = Map<Key, number>;

/** What one kind of import looks for in a file. */
export interface Layout<C extends Columns = Columns> {
  /** Earlier columns have first pick of the headers. */
  columns: C;
  /** Words that other tools put before every header: `item_name`. */
  prefixes: string;
  /** Favours a workbook's sheet whose name fits. */
  sheetName: RegExp;
  /** Settles the headers whose meaning depends on the others. */
  refine?(mapping: Mapping, headers: readonly string[], ask: Ask): void;
}

export function eachCell<T>(read: (cell: Cell) => Reading<T>): ColumnReader<T> {
  return (cells) => cells.map((cell) => (cell === '' ? undefined : read(cell)));
}

/** Carries on from what another reader made of each cell. */
export function refined<A, B>(
  reader: ColumnReader<A>,
  next: (value: A, context: ColumnContext) => Reading<B>,
): ColumnReader<B> {
  return (cells, context) =>
    reader(cells, context).map((reading) =>
      reading === undefined || reading instanceof Problem
        ? (reading as Reading<B>)
        : next(reading, context),
    );
}

export function quote(cell: Cell): string {
  const text = String(cell);
  return `“${text.length > 40 ? `${text.slice(0, 40)}…` : text}”`;
}
