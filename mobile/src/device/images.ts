import { countOf } from '@coffee-cart/core/text';
import * as ImagePicker from 'expo-image-picker';
import { toast } from '../components/overlays/toast';
import type { CropArea, PickedImage } from './image-types';
import { compressImage, discardImage } from './jpeg';
import { ensurePermission } from './permissions';

export type { CropArea, PickedImage };
export { discardImage };

export type ImageSource = 'camera' | 'library';

const SOURCES = {
  camera: {
    permission: 'camera',
    request: () => ImagePicker.requestCameraPermissionsAsync(),
    open: () => ImagePicker.launchCameraAsync(),
    failure: 'The camera could not be opened. Choose a saved photo instead.',
  },
  library: {
    permission: 'photos',
    request: () => ImagePicker.requestMediaLibraryPermissionsAsync(),
    open: (limit: number) =>
      ImagePicker.launchImageLibraryAsync({
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        orderedSelection: true,
      }),
    failure: 'That could not be opened as a photo. Choose a JPEG or PNG.',
  },
} as const;

async function compressAll(uris: string[]): Promise<PickedImage[]> {
  const images: PickedImage[] = [];
  // One at a time: a decoded photo can take 200 MB.
  for (const uri of uris) {
    await compressImage(uri).then(
      (image) => images.push(image),
      () => toast(SOURCES.library.failure, { tone: 'danger' }),
    );
  }
  return images;
}

/** Empty when cancelled, denied or failed; the user has then been told why. */
export async function pickImages(
  source: ImageSource,
  limit = 1,
): Promise<PickedImage[]> {
  const { permission, request, open, failure } = SOURCES[source];
  try {
    if (!(await ensurePermission(permission, request))) return [];
    const assets = (await open(limit)).assets ?? [];
    if (assets.length > limit) {
      toast(`There was room for only ${countOf(limit, 'more photo')}.`, {
        tone: 'warning',
      });
    }
    return await compressAll(assets.slice(0, limit).map(({ uri }) => uri));
  } catch {
    toast(failure, { tone: 'danger' });
    return [];
  }
}

/** A new image of part of one. The original stays until it is discarded. */
export function cropImage(
  image: PickedImage,
  area: CropArea,
): Promise<PickedImage> {
  return compressImage(image.uri, area);
}
