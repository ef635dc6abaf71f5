import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { TONE_ICONS } from './tone-icon';
import { sharedStyle } from './shared-style';

interface Props {
  tone?: Tone;
  icon?: Icon;
  title?: string;
  message?: string;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Notice({
  tone = 'primary',
  icon: Glyph = TONE_ICONS[tone] ?? Info,
  title,
  message,
  action,
  children,
}: Props): ReactElement {
  return (
    <Row
      gap="md"
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[
        styles.notice,
        sharedStyle({ backgroundColor: tones[tone].tint }),
      ]}
    >
      <Glyph size={20} color={tones[tone].text} />
      <Stack grow gap="xs">
        {title ? (
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="small" tone={title ? undefined : tone}>
            {message}
          </Text>
        ) : null}
        {children}
        {action && (
          <Button variant="text" compact {...action} style={styles.action} />
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.md },
  action: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    backgroundColor: colors.card,
  },
});
