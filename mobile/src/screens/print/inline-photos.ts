import type { PhotoSize } from '@coffee-cart/core/contracts/photos';
import type { InlinePhotos } from '@coffee-cart/core/reports';
import { ApiError } from '../../api/errors';
import { fetchInlinePhoto } from '../../api/photos';

export interface Building {
  /** Aborts when the preview is left. */
  signal: AbortSignal;
  onPhoto: (done: number, total: number) => void;
}

const DOWNLOADS_AT_ONCE = 4;
const PROGRESS_STEPS = 25;

/**
 * A photo deleted meanwhile is left out. Any other failure stops the page,
 * so that nobody sends one with photos missing.
 */
export async function inlinePhotos(
  storageKeys: readonly string[],
  size: PhotoSize,
  { signal, onPhoto }: Building,
): Promise<InlinePhotos> {
  const photos = new Map<string, string>();
  const waiting = [...storageKeys];
  const step = Math.ceil(storageKeys.length / PROGRESS_STEPS);
  let done = 0;

  async function download(): Promise<void> {
    for (let key; (key = waiting.shift());) {
      try {
        photos.set(key, await fetchInlinePhoto(key, size, signal));
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 404)) {
          waiting.length = 0;
          throw error;
        }
      }
      if (++done % step === 0) onPhoto(done, storageKeys.length);
    }
  }

  onPhoto(done, storageKeys.length);
  await Promise.all(Array.from({ length: DOWNLOADS_AT_ONCE }, download));
  return photos;
}
