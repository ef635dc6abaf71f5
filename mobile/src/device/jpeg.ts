import { DAY_MS } from '@coffee-cart/core/dates';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  JPEG_QUALITY,
  uploadSize,
  type CropArea,
  type PickedImage,
} from './image-types';
import { newId } from './new-id';

const ABANDONED_AFTER_DAYS = 90;

// Not the cache, which the system may empty before there is a signal.
const folder = (): Directory => new Directory(Paths.document, 'picked-images');

// Found by id, because iOS moves the app's folder with each update.
const fileOf = (id: string): File => new File(folder(), `${id}.jpg`);

export async function compressImage(
  uri: string,
  area?: CropArea,
): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(uri);
  if (area) context.crop(area);
  const original = await context.renderAsync();
  const resized = await context.resize(uploadSize(original)).renderAsync();
  const saved = await resized.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  for (const bitmap of [original, resized, context]) bitmap.release();

  const id = newId();
  folder().create({ idempotent: true });
  await new File(saved.uri).move(fileOf(id));
  return { id, uri: fileOf(id).uri, width: saved.width, height: saved.height };
}

/** The image as `FormData` takes it on this platform. */
export function imageFormPart({ id }: PickedImage): Blob {
  const part = { uri: fileOf(id).uri, name: `${id}.jpg`, type: 'image/jpeg' };
  return part as unknown as Blob;
}

export function discardImage({ id }: PickedImage): void {
  const file = fileOf(id);
  if (file.exists) file.delete();
}

/** Clears out photos that were picked in a form that was never saved. */
export function discardAbandonedImages(): void {
  if (!folder().exists) return;
  const oldest = Date.now() - ABANDONED_AFTER_DAYS * DAY_MS;
  for (const file of folder().list()) {
    if (file instanceof File && (file.creationTime ?? oldest) < oldest)
      file.delete();
  }
}
