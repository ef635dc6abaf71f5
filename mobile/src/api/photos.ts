import type {
  Photo,
  PhotoOwner,
  PhotoSize,
} from '@coffee-cart/core/contracts/photos';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PickedImage } from '../device/image-types';
import { api } from './client';
import { http } from './http';
import { queryClient } from './query-client';
import { uploadPhoto } from './upload-photo';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const photosKey = ({ ownerType, ownerId }: PhotoOwner): string[] => [
  'photos',
  ownerType,
  ownerId,
];

export const photoPath = (storageKey: string, size: PhotoSize): string =>
  `/photos/${storageKey}?size=${size}`;

/** A record's photos, the cover first. */
export function usePhotos(owner: PhotoOwner): UseQueryResult<Photo[]> {
  return useQuery({
    queryKey: photosKey(owner),
    queryFn: () => api.list<Photo>('/photos', { ...owner }),
  });
}

/** Shows the photo in its record's list without waiting for a refresh. */
export async function addPhoto(
  owner: PhotoOwner,
  image: PickedImage,
): Promise<void> {
  const photo = await uploadPhoto(owner, image);
  queryClient.setQueryData<Photo[]>(
    photosKey(owner),
    (known) => known && [...known.filter(({ id }) => id !== photo.id), photo],
  );
}

export async function orderPhotos(
  owner: PhotoOwner,
  storageKeys: string[],
): Promise<void> {
  await api.put('/photos/order', { ...owner, storageKeys });
}

export const deletePhoto = (storageKey: string): Promise<void> =>
  api.delete(`/photos/${storageKey}`);

/** The photo as a `data:` address, which is how a printed page holds it. */
export async function fetchInlinePhoto(
  storageKey: string,
  size: PhotoSize,
  signal: AbortSignal,
): Promise<string> {
  const { data } = await http.get<Blob>(photoPath(storageKey, size), {
    responseType: 'blob',
    timeout: DOWNLOAD_TIMEOUT_MS,
    signal,
  });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(data);
  });
}
