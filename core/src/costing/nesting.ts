import type { Source } from '../contracts/menu';
import { byId } from './book';

interface Nested {
  id: string;
  name: string;
  lines: readonly Source[];
}

export interface Nesting<T> {
  /** Each batch comes after the batches that it uses. */
  order: T[];
  /** The names around the first loop met, ending where they start. */
  loop: string[] | null;
}

/** Walks with its own stack, so that no depth of nesting overflows the real one. */
export function walkBatches<T extends Nested>(
  roots: readonly T[],
  batchOf: (id: string) => T | undefined,
): Nesting<T> {
  const nesting: Nesting<T> = { order: [], loop: null };
  const states = new Map<string, 'open' | 'done'>();
  const path: { batch: T; nextLine: number }[] = [];

  function enter(batch: T): void {
    if (!states.has(batch.id)) {
      states.set(batch.id, 'open');
      path.push({ batch, nextLine: 0 });
    } else if (states.get(batch.id) === 'open' && !nesting.loop) {
      const start = path.findIndex((step) => step.batch.id === batch.id);
      const names = path.slice(start).map((step) => step.batch.name);
      nesting.loop = [...names, batch.name];
    }
  }

  for (const root of roots) {
    enter(root);
    for (let step = path.at(-1); step; step = path.at(-1)) {
      const line = step.batch.lines[step.nextLine++];
      if (line) {
        const inner = line.batchId && batchOf(line.batchId);
        if (inner) enter(inner);
      } else {
        states.set(step.batch.id, 'done');
        nesting.order.push(step.batch);
        path.pop();
      }
    }
  }
  return nesting;
}

/** The loop that saving `changed` among `batches` would make, if any. */
export function findLoop(
  changed: readonly Nested[],
  batches: readonly Nested[],
): string[] | null {
  const all = byId([...batches, ...changed]);
  return walkBatches(changed, (id) => all.get(id)).loop;
}

/** `Mocha base uses Syrup, which uses Mocha base.` */
export function describeLoop([first, ...rest]: readonly string[]): string {
  return `A batch cannot contain itself: ${first} uses ${rest.join(', which uses ')}.`;
}
