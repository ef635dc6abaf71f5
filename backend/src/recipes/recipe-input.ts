import type {
  LineInput,
  NamedSource,
  RecipeLine,
  Source,
  Versioned,
} from '@coffee-cart/core/contracts/menu';
import {
  sourceOf,
  type Coster,
  type Measurable,
} from '@coffee-cart/core/costing';
import { InvalidError, StaleError } from '../common/errors';
import { UnknownSourceError } from './recipes.errors';

function find(source: Source, coster: Coster, path: string): Measurable {
  if (!source.inventoryItemId === !source.batchId) {
    throw new InvalidError({
      [path]: 'Give either an inventoryItemId or a batchId.',
    });
  }
  const found = coster.find(source);
  if (found) return found;
  throw new UnknownSourceError(
    `${path}.${source.batchId ? 'batchId' : 'inventoryItemId'}`,
  );
}

export function resolveSource(
  source: Source,
  coster: Coster,
  path: string,
): NamedSource {
  const { name } = find(source, coster, path);
  return { ...sourceOf(source), name };
}

/** A line keeps the unit it was written in, whatever its item's becomes. */
export function resolveLines(
  lines: readonly LineInput[],
  coster: Coster,
  path: string,
): RecipeLine[] {
  return lines.map((line, index) => {
    const { name, unit } = find(line, coster, `${path}.${index}`);
    return {
      ...sourceOf(line),
      name,
      quantity: line.quantity,
      unit: line.unit ?? unit,
    };
  });
}

/** The record with the fields that were sent, at its next version. */
export function revised<T extends { version: number }>(
  record: T,
  changes: Partial<T>,
): T {
  const sent = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  return {
    ...record,
    ...Object.fromEntries(sent),
    version: record.version + 1,
  };
}

export function refuseIfStale(
  current: { name: string; version: number },
  { version }: Versioned,
): void {
  if (version !== undefined && version !== current.version) {
    throw new StaleError(
      `Someone else changed ${current.name} after you opened it.`,
      current,
    );
  }
}
