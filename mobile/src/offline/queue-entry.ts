import type { PhotoOwnerType } from '@coffee-cart/core/contracts/photos';
import type { PickedImage } from '../device/image-types';

export interface QueuedWrite<Body = unknown> {
  /** Groups the entries that a screen lays over its data: `stock.adjust`. */
  kind: string;
  /** What the person did, in their words: `Whole milk −1`. */
  label: string;
  method: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Sent with `queuedMs` added. */
  body: Body;
  /** The record that the write is about, for the screen's own use. */
  subjectId?: string;
  /** Uploaded afterwards; by default, to the `id` in the write's reply. */
  photos?: {
    ownerType: PhotoOwnerType;
    ownerId?: string;
    images: readonly PickedImage[];
  };
}

export interface QueueEntry<Body = unknown> extends QueuedWrite<Body> {
  /** Also the write's idempotency key. */
  id: string;
  /** Rises with each entry, even if the device's clock is set back. */
  order: number;
  queuedAt: number;
  /** When the server confirmed it. */
  appliedAt?: number;
  /** The `id` in the server's reply. */
  recordId?: string;
}

export const isUnsent = (entry: QueueEntry): boolean =>
  entry.appliedAt === undefined;

export const hasPhotosLeft = (entry: QueueEntry): boolean =>
  Boolean(entry.photos?.images.length);

export const isWaiting = (entry: QueueEntry): boolean =>
  isUnsent(entry) || hasPhotosLeft(entry);

/** Whether data that was read at `readAt` still lacks this entry's effect. */
export const isMissingFrom = (entry: QueueEntry, readAt: number): boolean =>
  entry.appliedAt === undefined || entry.appliedAt >= readAt;
