import type { KeyValueStore } from '../device/key-value-store';
import type { QueueEntry } from './queue-entry';

/**
 * The queue's entries, changed in memory at once and on disk in turn. Each has
 * its own key on disk, so two browser tabs cannot overwrite each other's.
 */
export class Journal {
  entries: readonly QueueEntry[] = [];
  /** Changes that the disk does not hold yet; null is a removal. */
  private readonly unsaved = new Map<string, QueueEntry | null>();
  private disk: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    private readonly onChange: (entries: readonly QueueEntry[]) => void,
  ) {}

  put(entry: QueueEntry): Promise<void> {
    return this.change(entry.id, entry);
  }

  remove(id: string): Promise<void> {
    return this.change(id, null);
  }

  /** Takes in what an earlier run or another tab saved. */
  load(): Promise<void> {
    return this.inTurn(async () => {
      const known = new Map(
        this.entries.map((entry) => [JSON.stringify(entry), entry]),
      );
      const saved = (await this.store.entries())
        .filter(([id]) => !this.unsaved.has(id))
        .map(([, text]) => known.get(text) ?? (JSON.parse(text) as QueueEntry));
      this.show([...saved, ...this.unsaved.values()]);
    });
  }

  private change(id: string, entry: QueueEntry | null): Promise<void> {
    this.unsaved.set(id, entry);
    this.show([...this.entries.filter((other) => other.id !== id), entry]);
    return this.inTurn(async () => {
      await (entry
        ? this.store.setItem(id, JSON.stringify(entry))
        : this.store.removeItem(id));
      if (this.unsaved.get(id) === entry) this.unsaved.delete(id);
    });
  }

  private show(entries: (QueueEntry | null)[]): void {
    this.entries = entries
      .filter((entry) => entry !== null)
      .sort((a, b) => a.order - b.order);
    this.onChange(this.entries);
  }

  private inTurn(work: () => Promise<void>): Promise<void> {
    const done = this.disk.then(work);
    this.disk = done.catch(() => null);
    return done;
  }
}
