import type {
  ImportAction,
  ImportChange,
  ImportCounts,
  ImportRow,
} from '@coffee-cart/core/contracts/imports';
import type { Table } from '../reading/table';

/** One row of the file, and what the preview will say about it. */
export class RowReport<Fields> {
  readonly fields: Fields;
  readonly shown: ImportRow;

  constructor(
    private readonly table: Table<Fields>,
    { row, fields, errors }: Table<Fields>['rows'][number],
  ) {
    this.fields = fields;
    this.shown = {
      row,
      action: 'error',
      title: '',
      detail: '',
      values: {},
      changes: [],
      errors: [...errors],
      warnings: [],
    };
  }

  get failed(): boolean {
    return this.shown.errors.length > 0;
  }

  /** A copy whose errors go nowhere, for trying the row against a record. */
  trial(): RowReport<Fields> {
    const { fields, shown } = this;
    return new RowReport(this.table, { ...shown, fields });
  }

  show(title: string, detail: string, values: object): void {
    Object.assign(this.shown, { title, detail, values });
  }

  /** A cell keeps its first error, since later ones only follow from it. */
  fail(field: keyof Fields | null, message: string): void {
    if (field !== null && this.hasErrorIn(field)) return;
    this.shown.errors.push({ column: this.headerOf(field), message });
  }

  warn(field: keyof Fields | null, message: string): void {
    this.shown.warnings.push({ column: this.headerOf(field), message });
  }

  /** Asks for a value that the row lacks, or for the column to read it from. */
  lacks(field: keyof Fields, what: string): void {
    const label = this.table.fields.find(({ key }) => key === field)?.label;
    this.fail(
      field,
      this.headerOf(field)
        ? `Fill in ${what}.`
        : `No column is read as “${label}”, which gives ${what}.`,
    );
  }

  hasErrorIn(field: keyof Fields): boolean {
    return this.shown.errors.some(
      ({ column }) => column !== null && column === this.headerOf(field),
    );
  }

  private headerOf(field: keyof Fields | null): string | null {
    if (field === null) return null;
    return (
      this.table.columns.find((each) => each.field === field)?.header ?? null
    );
  }
}

export function reportsOf<Fields>(table: Table<Fields>): RowReport<Fields>[] {
  return table.rows.map((row) => new RowReport(table, row));
}

export interface Writes<Values> {
  create: Values[];
  update: (Partial<Values> & { id: string })[];
}

/** What a file would do. The preview shows it, and the import saves `writes`. */
export interface Plan<W> {
  rows: ImportRow[];
  counts: ImportCounts;
  writes: W;
}

/** How a record would change. */
export interface Difference<Values> {
  update: Partial<Values>;
  changes: ImportChange[];
}

export const noCounts = (): ImportCounts => ({
  create: 0,
  update: 0,
  unchanged: 0,
  error: 0,
});

/** Collects what to save, a record at a time. */
export class Outcomes<Values> {
  readonly writes: Writes<Values> = { create: [], update: [] };

  constructor(readonly counts = noCounts()) {}

  /** One bad row keeps the whole record out: half a recipe has a false cost. */
  decide<Fields>(
    rows: readonly RowReport<Fields>[],
    values: Values,
    stored?: Difference<Values> & { id: string },
  ): void {
    let action: ImportAction = 'unchanged';
    if (rows.some(({ failed }) => failed)) {
      action = 'error';
    } else if (!stored) {
      action = 'create';
      this.writes.create.push(values);
    } else if (stored.changes.length > 0) {
      action = 'update';
      this.writes.update.push({ ...stored.update, id: stored.id });
      rows[0]?.shown.changes.push(...stored.changes);
    }
    for (const { shown } of rows) shown.action = action;
    this.counts[action] += 1;
  }
}

export const inOneLine = (
  parts: (string | null | undefined | false)[],
): string => parts.filter(Boolean).join(' · ');

/** Leaves out what the row doesn't say, so that it cannot overwrite anything. */
export function stated<T extends object>(values: T): T {
  return Object.fromEntries(
    Object.entries(values).filter(([, value]) => value !== undefined),
  ) as T;
}
