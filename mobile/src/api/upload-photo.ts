import type { Photo, PhotoOwner } from '@coffee-cart/core/contracts/photos';
import type { PickedImage } from '../device/image-types';
import { imageFormPart } from '../device/jpeg';
import { http, UPLOAD } from './http';

/** Safe to repeat. The caller discards the local copy afterwards. */
export async function uploadPhoto(
  { ownerType, ownerId }: PhotoOwner,
  image: PickedImage,
): Promise<Photo> {
  const form = new FormData();
  form.append('ownerType', ownerType);
  form.append('ownerId', ownerId);
  form.append('image', imageFormPart(image));
  const { data } = await http.post<Photo>('/photos', form, {
    ...UPLOAD,
    headers: { ...UPLOAD.headers, 'Idempotency-Key': image.id },
  });
  return data;
}
