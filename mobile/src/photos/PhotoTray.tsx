import { LIMITS } from '@coffee-cart/core/contracts/limits';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import {
  pickImages,
  type ImageSource,
  type PickedImage,
} from '../device/images';
import { colors, radius, space } from '../theme';
import { TILE_SIZE } from './PhotoTile';

const SOURCES = [
  {
    source: 'camera',
    icon: Camera,
    word: 'Camera',
    label: 'Take a photo with the camera',
  },
  {
    source: 'library',
    icon: Images,
    word: 'Library',
    label: 'Choose from the photo library',
  },
] as const;

const MOST = LIMITS.photosPerRecord;

interface Props {
  label: string;
  count: number;

  /** Without it, nothing can be added. */
  onPicked?: (images: PickedImage[]) => void;
  children: ReactNode;
}

/** Photo tiles under a label, then the two ways to add more. */
export function PhotoTray({
  label,
  count,
  onPicked,
  children,
}: Props): ReactElement {
  const [picking, setPicking] = useState<ImageSource | null>(null);

  async function pick(source: ImageSource): Promise<void> {
    setPicking(source);
    const images = await pickImages(source, MOST - count);
    setPicking(null);
    if (images.length > 0) onPicked?.(images);
  }

  return (
    <Stack gap="sm" role="group" aria-label={label}>
      <Row spread>
        <Text variant="label">{label}</Text>
        {count > 0 && (
          <Text
            variant="small"
            tone="muted"
            numeric
          >{`${count} of ${MOST}`}</Text>
        )}
      </Row>
      <Row wrap>
        {children}
        {onPicked &&
          count < MOST &&
          SOURCES.map(({ source, icon: Glyph, word, label: action }) => (
            <Touchable
              key={source}
              aria-label={action}
              disabled={picking !== null}
              onPress={() => pick(source)}
              style={styles.add}
            >
              {picking === source ? (
                <ActivityIndicator aria-hidden color={colors.primary} />
              ) : (
                <Glyph size={22} color={colors.primary} />
              )}
              <Text variant="tag" tone="primary">
                {word}
              </Text>
            </Touchable>
          ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  add: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.primaryTint,
  },
});
