import type { CostChange } from './menu';

export const IMPORT_KINDS = ['inventory', 'menu', 'equipment'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const EXPORT_KINDS = [
  'inventory',
  'recipes',
  'costed-menu',
  'equipment',
  'maintenance',
] as const;
export type ExportKind = (typeof EXPORT_KINDS)[number];

export const IMPORT_LIMITS = {
  fileBytes: 10 * 1024 * 1024,
  unpackedBytes: 60 * 1024 * 1024,
  rows: 20_000,
  columns: 200,
} as const;

/** What the owner has decided about a file: form fields, the maps as JSON. */
export interface ImportChoices {
  sheet?: string;
  /** Corrections by column index: a field's key, or null to ignore it. */
  columns?: Record<string, string | null>;
  /** An option's value for each question's id. */
  answers?: Record<string, string>;
  /** Import the good rows although others have errors. */
  skipErrors?: boolean;
}

/** Something that a column can be read as. */
export interface ImportField {
  key: string;
  label: string;
}

export interface ImportColumn {
  index: number;
  header: string;
  /** Its first filled cell. */
  sample: string;
  field: string | null;
}

/** What the file leaves open. Nothing is imported until each is answered. */
export interface ImportQuestion {
  id: string;
  text: string;
  options: { value: string; label: string }[];
  answer: string | null;
}

export interface ImportProblem {
  /** The file's own header, or null when it is about the whole row. */
  column: string | null;
  message: string;
}

export interface ImportChange {
  label: string;
  from: string | null;
  to: string;
}

export const IMPORT_ACTIONS = [
  'error',
  'create',
  'update',
  'unchanged',
] as const;
export type ImportAction = (typeof IMPORT_ACTIONS)[number];

export interface ImportRow {
  /** As the spreadsheet numbers it. */
  row: number;
  action: ImportAction;
  title: string;
  /** What was read from the row, in a line. */
  detail: string;
  /** Named as in the kind's `POST`. */
  values: Record<string, unknown>;
  changes: ImportChange[];
  errors: ImportProblem[];
  warnings: ImportProblem[];
}

/** Counts records, so a drink counts once however many rows it takes. */
export type ImportCounts = Record<ImportAction, number>;

export interface ImportPreview {
  /** A workbook's sheets; empty for CSV and TSV. */
  sheets: string[];
  sheet: string | null;
  headerRow: number;
  fields: ImportField[];
  columns: ImportColumn[];
  questions: ImportQuestion[];
  /** Rows that hold no record: totals and repeated headers. */
  ignoredRows: number[];
  rows: ImportRow[];
  counts: ImportCounts;
  newVendors: string[];
  /** What a price list does to the menu. */
  costChanges: CostChange[];
}

export interface ImportResult {
  counts: ImportCounts;
}

/** Asking for this type streams `ImportEvent`s, one JSON object a line. */
export const PROGRESS_TYPE = 'application/x-ndjson';

export interface ImportProgress {
  saved: number;
  total: number;
}

/** Progress, and last of all the result. */
export type ImportEvent = ImportProgress | ImportResult;
