import type { PhotoOwner } from '@coffee-cart/core/contracts/photos';
import { useEffect } from 'react';
import { create } from 'zustand';
import { hasCode, messageOf } from '../api/errors';
import { addPhoto } from '../api/photos';
import { refreshQueries } from '../api/query-client';
import { onSignOut } from '../auth/session';
import { toast } from '../components/overlays/toast';
import type { PickedImage } from '../device/image-types';
import { discardAbandonedImages, discardImage } from '../device/jpeg';
import { useOnline } from '../offline/connection';
import { getDraft, setDraft, useDraft } from '../offline/drafts';

export interface Upload {
  owner: PhotoOwner;
  image: PickedImage;
}

const DRAFT = 'photo-uploads';

/** Why each stopped upload stopped, by image id. A restart tries them afresh. */
export const useUploadFailures = create<Record<string, string>>(() => ({}));

const saved = (): Upload[] => getDraft<Upload[]>(DRAFT) ?? [];

let sending = false;

async function send({ owner, image }: Upload): Promise<void> {
  try {
    await addPhoto(owner, image);
    void refreshQueries();
  } catch (error) {
    // A photo of a record that has been deleted has nowhere to go.
    if (!hasCode(error, 'not_found')) {
      useUploadFailures.setState({ [image.id]: messageOf(error) });
      toast('A photo was not uploaded. It is kept on this device.', {
        tone: 'warning',
        action: { label: 'Retry', onPress: retryUploads },
      });
      return;
    }
  }
  dropUpload(image);
}

/** One at a time, so that photos arrive in the order they were picked. */
async function sendWaiting(): Promise<void> {
  if (sending) return;
  sending = true;
  const isWaiting = ({ image }: Upload): boolean =>
    !(image.id in useUploadFailures.getState());
  try {
    for (let next; (next = saved().find(isWaiting));) await send(next);
  } finally {
    sending = false;
  }
}

/** Uploads in the background. Each photo stays on the device until it arrives. */
export function attachPhotos(
  owner: PhotoOwner,
  images: readonly PickedImage[],
): void {
  if (images.length === 0) return;
  setDraft(DRAFT, [...saved(), ...images.map((image) => ({ owner, image }))]);
  void sendWaiting();
}

export function retryUploads(): void {
  useUploadFailures.setState({}, true);
  void sendWaiting();
}

export function dropUpload(image: PickedImage): void {
  const rest = saved().filter((upload) => upload.image.id !== image.id);
  setDraft(DRAFT, rest.length > 0 ? rest : null);
  discardImage(image);
}

export function useUploads(): readonly Upload[] {
  return useDraft<Upload[]>(DRAFT) ?? [];
}

/** Carries on after a restart, and whenever the server is back in reach. */
export function useResumeUploads(): void {
  const online = useOnline();
  useEffect(discardAbandonedImages, []);
  useEffect(() => {
    if (online) retryUploads();
  }, [online]);
}

onSignOut((ending) => {
  void import('../device/RemoteImage').then(({ clearImageCache }) =>
    clearImageCache(),
  );
  if (ending !== 'signed-out' && ending !== 'deactivated') return;
  for (const { image } of saved()) discardImage(image);
});
