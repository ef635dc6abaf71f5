import type { PhotoOwner } from '@coffee-cart/core/contracts/photos';
import type { ReactElement } from 'react';
import { deletePhoto, orderPhotos, usePhotos } from '../api/photos';
import { useWrite } from '../api/use-write';
import { Button } from '../components/Button';
import { confirm } from '../components/overlays/dialog';
import { useOnline } from '../offline/connection';
import { ArrangeButtons, moved } from './ArrangeButtons';
import { PhotoTile } from './PhotoTile';
import { PhotoTray } from './PhotoTray';
import { PhotoViewer } from './PhotoViewer';
import { attachPhotos, useUploads } from './uploads';
import { UploadTile } from './UploadTile';
import { useViewer } from './use-viewer';

interface Props {
  owner: PhotoOwner;
  label?: string;
  editable?: boolean;
}

/** A saved record's photos. Each change is saved as it is made. */
export function PhotoStrip({
  owner,
  label = 'Photos',
  editable = true,
}: Props): ReactElement | null {
  const online = useOnline();
  const photos = usePhotos(owner);
  const keys = photos.data?.map(({ storageKey }) => storageKey) ?? [];
  const uploads = useUploads().filter(
    (upload) => upload.owner.ownerId === owner.ownerId,
  );
  const { open, viewing } = useViewer(keys);
  const reorder = useWrite((order: string[]) => orderPhotos(owner, order), {
    awaitRefresh: true,
  });
  const remove = useWrite(deletePhoto, { awaitRefresh: true });

  async function askToDelete(key: string | undefined): Promise<void> {
    const sure = await confirm({
      title: 'Delete this photo?',
      message: 'This cannot be undone.',
      tone: 'danger',
      confirmLabel: 'Delete photo',
    });
    if (sure && key) remove.mutate(key);
  }

  if (!editable && keys.length === 0) return null;
  return (
    <>
      <PhotoTray
        label={label}
        count={keys.length + uploads.length}

        onPicked={
          editable ? (images) => attachPhotos(owner, images) : undefined
        }
      >
        {keys.map((key, at) => (
          <PhotoTile
            key={key}
            photo={key}
            label={`Photo ${at + 1}`}
            caption={at === 0 && keys.length > 1 ? 'Cover' : undefined}
            onPress={() => open(at)}
          />
        ))}
        {uploads.map(({ image }) => (
          <UploadTile key={image.id} image={image} />
        ))}
        {photos.isLoadingError && (
          <Button
            label="Reload photos"
            variant="text"
            compact
            onPress={photos.refetch}
          />
        )}
      </PhotoTray>
      {viewing && (
        <PhotoViewer {...viewing} name={label}>
          {editable && (
            <ArrangeButtons
              index={viewing.index}
              count={keys.length}
              disabled={!online || reorder.isPending || remove.isPending}
              onMove={(to) => reorder.mutate(moved(keys, viewing.index, to))}
              onDelete={() => askToDelete(keys[viewing.index])}
            />
          )}
        </PhotoViewer>
      )}
    </>
  );
}
