import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { choose } from '../components/overlays/dialog';
import type { PickedImage } from '../device/image-types';
import { useOnline } from '../offline/connection';
import { colors } from '../theme';
import { PhotoTile } from './PhotoTile';
import { dropUpload, retryUploads, useUploadFailures } from './uploads';

/** A photo on its way to the server, or stopped there with a retry. */
export function UploadTile({ image }: { image: PickedImage }): ReactElement {
  const stopped = useUploadFailures((failures) => failures[image.id]);
  const failure = useOnline() ? stopped : 'There is no connection.';

  async function offerRetry(): Promise<void> {
    if (!failure) return;
    const choice = await choose({
      title: 'This photo was not uploaded',
      message: `${failure} The photo is kept on this device.`,
      tone: 'warning',
      choices: [
        { value: 'retry', label: 'Retry' },
        { value: 'discard', label: 'Discard photo' },
      ],
      cancelLabel: 'Later',
    });
    if (choice === 'retry') retryUploads();
    if (choice === 'discard') dropUpload(image);
  }

  return (
    <PhotoTile
      photo={image}
      label="New photo"
      caption={failure ? 'Not sent' : 'Sending'}
      onPress={offerRetry}
    >
      {failure ? (
        <RotateCw size={24} color={colors.onPrimary} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.onPrimary} />
      )}
    </PhotoTile>
  );
}
