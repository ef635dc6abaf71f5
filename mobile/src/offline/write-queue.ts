import type { PhotoOwner } from '@coffee-cart/core/contracts/photos';
import { DAY_MS } from '@coffee-cart/core/dates';
import { isRefusal, isUnanswered, type ApiError } from '../api/errors';
import type { PickedImage } from '../device/image-types';
import type { KeyValueStore } from '../device/key-value-store';
import { Journal } from './journal';
import {
  hasPhotosLeft,
  isUnsent,
  isWaiting,
  type QueuedWrite,
  type QueueEntry,
} from './queue-entry';

export interface QueuePorts {
  store: KeyValueStore;
  now(): number;
  newId(): string;
  canSend(): boolean;
  send(
    entry: QueueEntry,
    queuedMs: number,
  ): Promise<{ id?: string } | undefined>;
  sendPhoto(owner: PhotoOwner, image: PickedImage): Promise<unknown>;
  discardPhoto(image: PickedImage): unknown;
  onChange(entries: readonly QueueEntry[]): void;
  onApplied(): void;
  onRefused(label: string, error: ApiError): void;
  /** Something is still waiting: call `flush` again later. */
  onStalled(error: unknown): void;
  onDiskError(error: unknown): void;
}

/** Confirmed entries are kept a while, to lay over data read before them. */
const MOST_CONFIRMED = 200;

/** Runs `work` once at a time; a call during a run joins that run. */
function singleFlight(work: () => Promise<void>): {
  run(): Promise<void>;
  running: Promise<void> | null;
} {
  return {
    running: null,
    run() {
      return (this.running ??= work().finally(() => (this.running = null)));
    },
  };
}

/**
 * Sends writes in order, each exactly once. Photos follow in a lane of their
 * own, so that a slow upload never holds up a tap.
 */
export class WriteQueue {
  private readonly journal: Journal;
  private readonly writes = singleFlight(() => this.sendWrites());
  private readonly photos = singleFlight(() => this.sendPhotos());
  /** Counts the sends that changed the server, or may have. */
  private changes = 0;
  /** Set while the last send has had no answer. */
  private doubt: unknown = null;

  constructor(private readonly ports: QueuePorts) {
    this.journal = new Journal(ports.store, ports.onChange);
  }

  load(): Promise<void> {
    return this.journal.load().catch(this.ports.onDiskError);
  }

  async add(write: QueuedWrite): Promise<void> {
    const queuedAt = this.ports.now();
    const order = Math.max(
      queuedAt,
      (this.journal.entries.at(-1)?.order ?? 0) + 1,
    );
    await this.put({ ...write, id: this.ports.newId(), order, queuedAt });
    void this.flush();
  }

  async discard({ id, photos }: QueueEntry): Promise<void> {
    await this.journal.remove(id).catch(this.ports.onDiskError);
    for (const image of photos?.images ?? []) this.ports.discardPhoto(image);
  }

  async flush(): Promise<void> {
    await this.writes.run();
    await this.photos.run();
  }

  /**
   * Reads while no write is on its way, so that the result holds exactly the
   * entries confirmed before it. A write whose reply was lost would otherwise
   * count twice: once in the data, once laid over it.
   */
  async read<T>(fetch: () => Promise<T>): Promise<T> {
    for (;;) {
      if (this.journal.entries.some(isUnsent)) {
        await this.writes.run();
        if (this.doubt && this.journal.entries.some(isUnsent)) throw this.doubt;
      }
      const before = this.changes;
      const result = await fetch();
      await this.writes.running;
      if (this.changes === before) return result;
    }
  }

  private next(wanted: (entry: QueueEntry) => boolean): QueueEntry | undefined {
    return this.ports.canSend() ? this.journal.entries.find(wanted) : undefined;
  }

  private async sendWrites(): Promise<void> {
    await this.load();
    for (let entry; (entry = this.next(isUnsent));) {
      try {
        const reply = await this.ports.send(
          entry,
          Math.max(0, this.ports.now() - entry.queuedAt),
        );
        this.doubt = null;
        this.changes++;
        await this.put({
          ...entry,
          appliedAt: this.ports.now(),
          recordId: reply?.id,
        });
        this.forgetOldEntries();
        this.ports.onApplied();
      } catch (error) {
        this.doubt = isUnanswered(error) ? error : null;
        if (this.doubt) this.changes++;
        if (!isRefusal(error)) return this.ports.onStalled(error);
        await this.discard(entry);
        this.ports.onRefused(entry.label, error);
      }
    }
  }

  private async sendPhotos(): Promise<void> {
    const ready = (entry: QueueEntry): boolean =>
      !isUnsent(entry) && hasPhotosLeft(entry);
    for (let entry; (entry = this.next(ready));) {
      const [image, ...images] = entry.photos?.images ?? [];
      if (!entry.photos || !image) return;
      const { ownerType, ownerId = entry.recordId ?? '' } = entry.photos;
      try {
        await this.ports.sendPhoto({ ownerType, ownerId }, image);
        this.ports.onApplied();
      } catch (error) {
        if (!isRefusal(error)) return this.ports.onStalled(error);
        this.ports.onRefused(`A photo for “${entry.label}”`, error);
      }
      await this.put({ ...entry, photos: { ...entry.photos, images } });
      this.ports.discardPhoto(image);
    }
  }

  private forgetOldEntries(): void {
    const confirmed = this.journal.entries.filter((entry) => !isWaiting(entry));
    const yesterday = this.ports.now() - DAY_MS;
    confirmed
      .filter(
        ({ appliedAt = 0 }, index) =>
          appliedAt < yesterday || index < confirmed.length - MOST_CONFIRMED,
      )
      .forEach((entry) => void this.discard(entry));
  }

  /** An entry that the disk refuses is still sent from memory. */
  private put(entry: QueueEntry): Promise<void> {
    return this.journal.put(entry).catch(this.ports.onDiskError);
  }
}
