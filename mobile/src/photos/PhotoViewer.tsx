import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { deferred } from '../components/deferred';
import { IconButton } from '../components/IconButton';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { Row } from '../components/Row';
import { Stack } from '../components/Stack';
import { Text } from '../components/Text';
import type { ImageSize } from '../device/image-types';
import { useKeys } from '../device/keys';
import { colors, space } from '../theme';
import type { StageProps } from './PhotoStage';
import { clamp } from './zoom';

// The gesture library is large, and nothing else needs it at start.
const PhotoStage = deferred(() => import('./PhotoStage'), null);

interface Props extends StageProps {
  onClose: () => void;
  /** Buttons that act on the shown photo. */
  children?: ReactNode;
}

/** The whole screen, on black. Render it to open it. */
export function PhotoViewer({
  onClose,
  children,
  ...stage
}: Props): ReactElement {
  const { photos, index, onIndex, name } = stage;
  const { top, bottom } = useSafeAreaInsets();
  const [frame, setFrame] = useState<ImageSize>();
  const turn = (pages: number): void =>
    onIndex(clamp(index + pages, 0, photos.length - 1));
  useKeys({ ArrowLeft: () => turn(-1), ArrowRight: () => turn(1) });

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={`Photos of ${name}`}
      onRequestClose={onClose}
    >
      <View style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.bar}>
          <IconButton
            icon={X}
            label="Close"
            variant="onPrimary"
            onPress={onClose}
          />
          <Stack grow gap="none">
            <Text variant="strong" color={colors.onPrimary} numberOfLines={1}>
              {name}
            </Text>
            <Text
              variant="small"
              color={colors.onPrimaryMuted}
              aria-live="polite"
            >{`${index + 1} of ${photos.length}`}</Text>
          </Stack>
          {photos.length > 1 && (
            <>
              <IconButton
                icon={ChevronLeft}
                label="Previous photo"
                variant="onPrimary"
                disabled={index === 0}
                onPress={() => turn(-1)}
              />
              <IconButton
                icon={ChevronRight}
                label="Next photo"
                variant="onPrimary"
                disabled={index === photos.length - 1}
                onPress={() => turn(1)}
              />
            </>
          )}
        </Row>
        <View
          testID="photo-frame"
          style={styles.frame}
          onLayout={({ nativeEvent: { layout } }) =>
            setFrame({ width: layout.width, height: layout.height })
          }
        >
          {frame && <PhotoStage {...stage} frame={frame} />}
        </View>
        {children ? (
          <Row wrap style={[styles.bar, styles.actions]}>
            {children}
          </Row>
        ) : null}
      </View>
      <OverlayHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.stage },
  bar: { padding: space.md },
  frame: { flex: 1, overflow: 'hidden' },
  actions: { justifyContent: 'center' },
});
