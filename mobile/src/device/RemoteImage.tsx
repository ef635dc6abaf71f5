import { Image } from 'expo-image';

/** Draws from memory or disk when it can, and sends headers on the web too. */
export const RemoteImage = Image;

export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
