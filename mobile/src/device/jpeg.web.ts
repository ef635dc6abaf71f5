import {
  JPEG_QUALITY,
  uploadSize,
  type CropArea,
  type PickedImage,
} from './image-types';
import { newId } from './new-id';

export async function compressImage(
  uri: string,
  area?: CropArea,
): Promise<PickedImage> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { originX, originY, width, height } = area ?? {
    originX: 0,
    originY: 0,
    width: image.naturalWidth,
    height: image.naturalHeight,
  };
  const size = uploadSize({ width, height });
  const canvas = Object.assign(document.createElement('canvas'), size);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The browser could not draw the image.');

  // JPEG has no transparency, which would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  context.imageSmoothingQuality = 'high';
  // prettier-ignore
  context.drawImage(image, originX, originY, width, height, 0, 0, size.width, size.height);
  return {
    id: newId(),
    uri: canvas.toDataURL('image/jpeg', JPEG_QUALITY),
    ...size,
  };
}

export function imageFormPart({ id, uri }: PickedImage): Blob {
  const binary = atob(uri.slice(uri.indexOf(',') + 1));
  const bytes = new Uint8Array(binary.length).map((_, at) =>
    binary.charCodeAt(at),
  );
  return new File([bytes], `${id}.jpg`, { type: 'image/jpeg' });
}

// On the web an image lives in its own address, so there is no file to delete.
export function discardImage(_image: PickedImage): void {}
export function discardAbandonedImages(): void {}
