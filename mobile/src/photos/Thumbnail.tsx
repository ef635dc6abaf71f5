import type { ReactElement } from 'react';
import type { Icon } from '../components/icon';
import { IconTile } from '../components/IconTile';
import { colors, type Tone } from '../theme';
import { PhotoImage } from './PhotoImage';

interface Props {
  photoKey: string | null | undefined;
  /** Shown for a record without a photo. */
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function Thumbnail({
  photoKey,
  icon,
  tone,
  size = 48,
}: Props): ReactElement {
  if (!photoKey) return <IconTile icon={icon} tone={tone} size={size} />;
  return (
    <PhotoImage
      photo={photoKey}
      size="thumbnail"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: colors.inset,
      }}
    />
  );
}
