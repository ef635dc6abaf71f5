import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../theme';
import { IconButton } from './IconButton';
import { layout, useIsWide } from './layout';
import { OverlayHost } from './overlays/OverlayHost';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
  /** False makes the sheet tall, for a child that scrolls by itself. */
  scroll?: boolean;
}

/** A panel from the bottom, or centred when wide. Render it to open it. */
export function Sheet({
  title,
  onClose,
  children,
  footer,
  scroll = true,
}: SheetProps): ReactElement {
  const wide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <View
          style={[
            styles.place,
            wide && styles.centred,
            { paddingTop: top + space.xl },
          ]}
        >
          <View
            style={[
              styles.panel,
              wide && styles.floating,
              !scroll && styles.tall,
              { paddingBottom: bottom },
            ]}
          >
            <Row spread style={styles.header}>
              <Text variant="subtitle" role="heading" aria-level={2}>
                {title}
              </Text>
              <IconButton
                icon={X}
                label="Close"
                variant="quiet"
                onPress={onClose}
              />
            </Row>
            {scroll ? (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={layout.fill}>{children}</View>
            )}
            {footer ? (
              <Stack gap="sm" style={styles.content}>
                {footer}
              </Stack>
            ) : null}
          </View>
          {/* Last, so that the keyboard's focus starts in the panel. */}
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
        </View>
      </KeyboardAvoidingView>
      <OverlayHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  place: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  floating: { borderRadius: radius.xl },
  tall: { height: 680 },
  header: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.sm,
  },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
