import { LIMITS } from '@coffee-cart/core/contracts/limits';
import type { PhotoSize } from '@coffee-cart/core/contracts/photos';
import { NotAnImageError } from './photos.errors';

const FORMATS = ['jpeg', 'png', 'webp'];
const MOST_PIXELS = 100_000_000;

/** Re-encodes an upload upright as JPEG, which drops its location data. */
export async function cleanImage(
  upload: Buffer,
): Promise<Record<PhotoSize, Buffer>> {
  const { default: sharp } = await import('sharp');
  // No image is opened twice, so a cache would only hold memory.
  sharp.cache(false);
  const fitted = (
    image: Buffer,
    edge: number,
    quality: number,
  ): Promise<Buffer> =>
    sharp(image, { limitInputPixels: MOST_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(edge, edge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality })
      .toBuffer();

  try {
    const { format } = await sharp(upload).metadata();
    if (!FORMATS.includes(format)) throw new NotAnImageError();
    const full = await fitted(upload, LIMITS.photoEdge, 88);
    return { full, thumbnail: await fitted(full, LIMITS.thumbnailEdge, 72) };
  } catch {
    throw new NotAnImageError();
  }
}
