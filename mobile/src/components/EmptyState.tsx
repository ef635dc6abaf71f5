import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" style={styles.state}>
      <IconTile icon={icon} tone={tone} size={68} round />
      <Text variant="subtitle" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" align="center">
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: {
    alignSelf: 'center',
    maxWidth: 420,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
});
