import { nameKey } from './compare';

interface Named {
  id: string;
  name: string;
}

/** A key that pairs entries with records. An empty key pairs with nothing. */
export interface Pairing<Entry, Stored> {
  ofEntry: (entry: Entry) => string;
  ofRecord: (record: Stored) => string;
}

interface Rules<Entry, Stored> {
  identify: (entry: Entry) => Partial<Named>;
  /** Tried in order, after the id. */
  pairings: Pairing<Entry, Stored>[];
  changesNothing: (entry: Entry, record: Stored) => boolean;
  onAmbiguous: (entry: Entry) => void;
}

/** Namesakes are compared each with each, so their number must be bounded. */
const MOST_COMPARISONS = 10_000;

export function groupBy<T>(
  things: Iterable<T>,
  keyOf: (thing: T) => string,
): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const thing of things) {
    const key = keyOf(thing);
    const group = groups.get(key);
    if (group) group.push(thing);
    else if (key) groups.set(key, [thing]);
  }
  return groups;
}

/**
 * Finds the stored record that each entry of a file means; no two entries get
 * the same one. Among namesakes, an entry takes the record that it equals.
 */
export function matchRecords<Entry, Stored extends Named>(
  entries: readonly Entry[],
  records: readonly Stored[],
  { identify, pairings, changesNothing, onAmbiguous }: Rules<Entry, Stored>,
): Map<Entry, Stored> {
  const matches = new Map<Entry, Stored>();
  const open = new Set(entries);
  const free = new Map(records.map((record) => [record.id, record]));
  const pair = (entry: Entry, record: Stored): void => {
    matches.set(entry, record);
    open.delete(entry);
    free.delete(record.id);
  };

  // A copied row keeps its id, so the row that kept the name goes first.
  for (const mayRename of [false, true]) {
    for (const entry of open) {
      const { id = '', name } = identify(entry);
      const record = free.get(id);
      if (record && (mayRename || nameKey(name) === nameKey(record.name)))
        pair(entry, record);
    }
  }

  for (const { ofEntry, ofRecord } of pairings) {
    if (open.size === 0 || free.size === 0) break;
    const stored = groupBy(free.values(), ofRecord);
    for (const [key, namesakes] of groupBy(open, ofEntry)) {
      const candidates = new Set(stored.get(key));
      const comparisons = namesakes.length * candidates.size;
      if (comparisons > 1 && comparisons <= MOST_COMPARISONS) {
        // The entry that says most goes first: it fits the fewest records.
        const says = (entry: Entry) => Object.keys(identify(entry)).length;
        for (const entry of namesakes.toSorted((a, b) => says(b) - says(a))) {
          const twin = [...candidates].find((r) => changesNothing(entry, r));
          if (twin && candidates.delete(twin)) pair(entry, twin);
        }
      }
      const [record] = candidates;
      if (!record) continue;
      const left = namesakes.filter((entry) => open.has(entry));
      for (const entry of left) {
        if (left.length === 1 && candidates.size === 1) pair(entry, record);
        else if (open.delete(entry)) onAmbiguous(entry);
      }
    }
  }
  return matches;
}
