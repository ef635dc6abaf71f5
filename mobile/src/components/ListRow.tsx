import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space, type Tone } from '../theme';
import { Card } from './Card';
import type { Icon } from './icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  /** Cuts a long title short, where buttons leave it little room. */
  titleLines?: number;
  subtitle?: string | null;
  icon?: Icon;
  tone?: Tone;
  /** In place of the icon: a photo or an avatar. */
  leading?: ReactNode;
  /** A pill, badge or figure at the end. */
  trailing?: ReactNode;
  /** Buttons at the end, outside the part that `onPress` covers. */
  actions?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Draws its own card, for use directly in a `List`. */
  card?: boolean;
  stripe?: Tone;
  'aria-label'?: string;
  'aria-expanded'?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  titleLines,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  children,
  onPress,
  card = false,
  stripe,
  testID,
  ...rest
}: Props): ReactElement {
  const Main = onPress ? Touchable : Row;
  const row = (
    <Row gap="xs" testID={testID}>
      <Main {...rest} {...(onPress && { onPress })} style={styles.main}>
        {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
        <Stack grow gap="none" style={styles.words}>
          <Text variant="strong" numberOfLines={titleLines}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="muted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </Stack>
        {trailing}
        {onPress && !actions && <ChevronRight size={20} color={colors.muted} />}
      </Main>
      {actions}
    </Row>
  );
  return card ? (
    <Card rows stripe={stripe}>
      {row}
    </Card>
  ) : (
    row
  );
}

const styles = StyleSheet.create({
  main: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm,
  },
  words: { gap: 2 },
});
