import type { ImportPreview } from '@coffee-cart/core/contracts/imports';
import type { CostChange } from '@coffee-cart/core/contracts/menu';
import type { Caller } from '../../common/caller';
import type { Scope } from '../../common/scope';
import type { Writes } from '../planning/report';
import type { Table } from '../reading/table';

/** Some of an import's records, saved with a fixed number of statements. */
export interface Step {
  records: number;
  save: (scope: Scope) => Promise<unknown>;
}

export interface PreparedImport extends Pick<
  ImportPreview,
  'rows' | 'counts' | 'newVendors'
> {
  /** In order, all in the transaction that loaded the state. */
  steps: Step[];
  costChanges?: (caller: Caller) => Promise<CostChange[]>;
}

export interface Importer<State = unknown> {
  load(scope: Scope): Promise<State>;
  /** Compares a file with what is stored. Needs no transaction. */
  prepare(table: Table, state: State): Promise<PreparedImport>;
}

/** Small enough that the server can answer and report between two steps. */
const RECORDS_A_STEP = 500;

export function inChunks<T>(all: readonly T[], size = RECORDS_A_STEP): T[][] {
  return Array.from({ length: Math.ceil(all.length / size) }, (_, chunk) =>
    all.slice(chunk * size, (chunk + 1) * size),
  );
}

export function stepsOf<Values>(
  writes: Writes<Values>,
  saveMany: (scope: Scope, some: Writes<Values>) => Promise<unknown>,
  size?: number,
): Step[] {
  return [
    ...inChunks(writes.create, size).map((create) => ({ create, update: [] })),
    ...inChunks(writes.update, size).map((update) => ({ create: [], update })),
  ].map((some) => ({
    records: some.create.length + some.update.length,
    save: (scope) => saveMany(scope, some),
  }));
}
