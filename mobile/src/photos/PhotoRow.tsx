import type { ReactElement } from 'react';
import { Row } from '../components/Row';
import { idOf, type Shown } from './PhotoImage';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';
import { useViewer } from './use-viewer';

interface Props {
  /** Storage keys, or the images of a write that is still queued. */
  photoKeys: readonly Shown[];
  name: string;
}

/** Thumbnails that open the viewer and change nothing. */
export function PhotoRow({ photoKeys, name }: Props): ReactElement | null {
  const { open, viewing } = useViewer(photoKeys);
  if (photoKeys.length === 0) return null;
  return (
    <Row wrap>
      {photoKeys.map((photo, at) => (
        <PhotoTile
          key={idOf(photo)}
          photo={photo}
          label={`${name}, photo ${at + 1}`}
          onPress={() => open(at)}
        />
      ))}
      {viewing && <PhotoViewer {...viewing} name={name} />}
    </Row>
  );
}
