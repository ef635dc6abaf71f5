import type { PhotoSize } from '@coffee-cart/core/contracts/photos';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { photoPath } from '../api/photos';
import { serverUrl } from '../api/server-url';
import { useSession } from '../auth/session';
import type { ImageSize, PickedImage } from '../device/image-types';
import { RemoteImage } from '../device/RemoteImage';
import { useOnline } from '../offline/connection';
import { colors } from '../theme';

/** A saved photo's storage key, or an image that is still on the device. */
export type Shown = string | PickedImage;

export const idOf = (photo: Shown): string =>
  typeof photo === 'string' ? photo : photo.id;

interface Props {
  photo: Shown;
  size?: PhotoSize;
  /** For a screen reader. Leave it out when words beside the photo name it. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** Keeps every pixel, however small it is drawn. */
  zoomable?: boolean;
  onSize?: (size: ImageSize) => void;
  style?: StyleProp<ViewStyle>;
}

/** With no signal, a photo that was never opened shows as its thumbnail. */
export function PhotoImage({
  photo,
  size = 'full',
  label,
  fit = 'cover',
  zoomable,
  onSize,
  style,
}: Props): ReactElement {
  const token = useSession((session) => session.token);
  const online = useOnline();
  const [failed, setFailed] = useState<string[]>([]);
  const attempt = (tried: PhotoSize): string =>
    `${idOf(photo)} ${tried} ${online}`;
  const best = [size, 'thumbnail' as const].find(
    (each) => !failed.includes(attempt(each)),
  );

  const source = useMemo(
    () =>
      typeof photo === 'string'
        ? best && {
            uri: serverUrl() + photoPath(photo, best),
            headers: { Authorization: `Bearer ${token}` },
          }
        : { uri: photo.uri },
    [photo, best, token],
  );
  return (
    <View aria-hidden={!label} style={[styles.frame, style]}>
      {best ? (
        <RemoteImage
          source={source}
          recyclingKey={idOf(photo)}
          accessible={Boolean(label)}
          accessibilityLabel={label ?? ''}
          contentFit={fit}
          cachePolicy="memory-disk"
          // Lists already mount only what is near, and a browser's laziness shows.
          loading="eager"
          allowDownscaling={!zoomable}
          onLoad={(loaded) => onSize?.(loaded.source)}
          onError={() => setFailed((before) => [...before, attempt(best)])}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          accessible
          role="img"
          aria-label={`${label ?? 'Photo'}: could not be loaded`}
        >
          <ImageOff size={24} color={colors.outline} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
