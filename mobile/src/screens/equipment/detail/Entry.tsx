import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ButtonProps } from '../../../components/Button';
import type { Icon } from '../../../components/icon';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { colors, space, type Tone } from '../../../theme';

interface EntryProps {
  icon: Icon;
  tone: Tone;
  title: string;
  caption: string;
  action?: ReactNode;
  children?: ReactNode;
}

/** One happening on the timeline's thread. */
export function Entry({
  icon,
  tone,
  title,
  caption,
  action,
  children,
}: EntryProps): ReactElement {
  return (
    <Row gap="md" align="stretch">
      <Stack align="center" gap="xs">
        <IconTile icon={icon} tone={tone} size={36} round />
        <View style={styles.thread} />
      </Stack>
      <Stack grow gap="xs" style={styles.words}>
        <Row align="flex-start">
          <Stack grow gap="none">
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="muted">
              {caption}
            </Text>
          </Stack>
          {action}
        </Row>
        {children}
      </Stack>
    </Row>
  );
}

export function EditButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>): ReactElement {
  return (
    <IconButton
      label={label}
      icon={Pencil}
      variant="quiet"
      needsConnection
      onPress={onPress}
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  thread: {
    flex: 1,
    width: 2,
    marginBottom: -space.sm,
    backgroundColor: colors.border,
  },
  words: { paddingBottom: space.sm },
  action: { marginVertical: -space.xs },
});
