import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radius, space } from '../../theme';
import { Button } from '../Button';
import { IconTile } from '../IconTile';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { TONE_ICONS } from '../tone-icon';
import type { OpenDialog } from './dialog';

export function DialogCard({ dialog }: { dialog: OpenDialog }): ReactElement {
  const { title, message, tone, choices, cancelLabel, answer } = dialog;
  const main = tone === 'danger' && cancelLabel ? 'danger' : 'primary';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(null)}
    >
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.centre}>
        <Stack gap="lg" style={styles.card}>
          <Stack gap="sm" align="center">
            <IconTile
              icon={TONE_ICONS[tone] ?? Info}
              tone={tone}
              size={68}
              round
            />
            <Text
              variant="subtitle"
              role="heading"
              aria-level={2}
              align="center"
            >
              {title}
            </Text>
            {message ? (
              <Text tone="muted" align="center">
                {message}
              </Text>
            ) : null}
          </Stack>
          <Stack gap="sm">
            {choices.map(({ value, label }, index) => (
              <Button
                key={value}
                label={label}
                variant={index === 0 ? main : 'tinted'}
                onPress={() => answer(value)}
              />
            ))}
            {cancelLabel && (
              <Button
                label={cancelLabel}
                variant="text"
                onPress={() => answer(null)}
              />
            )}
          </Stack>
        </Stack>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
  },
  card: {
    width: '100%',
    maxWidth: 360,
    padding: space.xl,
    borderRadius: radius.xl,
    backgroundColor: colors.card,
  },
});
