import { LIMITS } from '@coffee-cart/core/contracts/limits';

/** A JPEG waiting to be uploaded. It is plain JSON and outlives a restart. */
export interface PickedImage extends ImageSize {
  id: string;
  uri: string;
}

export interface ImageSize {
  width: number;
  height: number;
}

export interface CropArea extends ImageSize {
  originX: number;
  originY: number;
}

export const JPEG_QUALITY = 0.8;

/** Shrinks to the longest edge that we store, and never enlarges. */
export function uploadSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, LIMITS.photoEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
