import Maximize from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { IconButton } from '../../components/IconButton';
import { PhotoImage, PhotoViewer } from '../../photos';
import { useViewer } from '../../photos/use-viewer';
import { colors, radius, space } from '../../theme';

/** The photo at full width in a window that scrolls, so that its print can be read. */
export function ReceiptPhoto({
  photoKey,
  style,
}: {
  photoKey: string;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const { open, viewing } = useViewer([photoKey]);
  return (
    <View style={[styles.window, style]}>
      <ScrollView
        nestedScrollEnabled
        tabIndex={0}
        role="group"
        aria-label="Scroll the photo"
      >
        <PhotoImage
          photo={photoKey}
          label="The receipt"
          fit="contain"
          onSize={({ width, height }) => setAspectRatio(width / height)}
          style={{ aspectRatio }}
        />
      </ScrollView>
      <View style={styles.enlarge}>
        <IconButton
          icon={Maximize}
          label="Enlarge the photo"
          variant="tinted"
          onPress={() => open(0)}
        />
      </View>
      {viewing && <PhotoViewer {...viewing} name="Receipt" />}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
  enlarge: { position: 'absolute', top: space.sm, right: space.sm },
});
