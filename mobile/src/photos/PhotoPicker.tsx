import type { ReactElement } from 'react';
import { discardImage, type PickedImage } from '../device/images';
import { ArrangeButtons, moved } from './ArrangeButtons';
import { PhotoTile } from './PhotoTile';
import { PhotoTray } from './PhotoTray';
import { PhotoViewer } from './PhotoViewer';
import { useViewer } from './use-viewer';

interface Props {
  value: readonly PickedImage[];
  onChange: (images: PickedImage[]) => void;
  label?: string;
}

/** Photos for a record that does not exist yet. Once it does, `attachPhotos`. */
export function PhotoPicker({
  value,
  onChange,
  label = 'Photos',
}: Props): ReactElement {
  const { open, viewing } = useViewer(value);

  function remove(index: number): void {
    const image = value[index];
    onChange(value.filter((other) => other !== image));
    if (image) discardImage(image);
  }

  return (
    <>
      <PhotoTray
        label={label}
        count={value.length}

        onPicked={(images) => onChange([...value, ...images])}
      >
        {value.map((image, at) => (
          <PhotoTile
            key={image.id}
            photo={image}
            label={`Photo ${at + 1}`}
            caption={at === 0 && value.length > 1 ? 'Cover' : undefined}
            onPress={() => open(at)}
          />
        ))}
      </PhotoTray>
      {viewing && (
        <PhotoViewer {...viewing} name={label}>
          <ArrangeButtons
            index={viewing.index}
            count={value.length}
            onMove={(to) => onChange(moved(value, viewing.index, to))}
            onDelete={() => remove(viewing.index)}
          />
        </PhotoViewer>
      )}
    </>
  );
}
