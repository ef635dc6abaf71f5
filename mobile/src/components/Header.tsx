import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme';
import { Button } from './Button';
import type { Icon } from './icon';
import { IconButton } from './IconButton';
import { columnFor, type ColumnWidth } from './layout';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export interface HeaderAction {
  label: string;
  icon: Icon;
  onPress: () => void;
  /** Shows the label beside the icon, for the screen's main action. */
  showLabel?: boolean;
  needsConnection?: boolean;
  disabled?: boolean;
}

export interface HeaderProps extends ColumnWidth {
  title: string;
  subtitle?: string;
  /** False entries are skipped, so `isOwner && {…}` works. */
  actions?: readonly (HeaderAction | false | null | undefined)[];
}

export function Header({
  title,
  subtitle,
  actions = [],
  onBack,
  ...width
}: HeaderProps & { onBack?: () => void }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <Row style={[columnFor(width), styles.bar]}>
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            variant="onPrimary"
            onPress={onBack}
            style={styles.back}
          />
        )}
        <Stack grow gap="none">
          <Text
            variant="subtitle"
            role="heading"
            aria-level={1}
            color={colors.onPrimary}
            numberOfLines={subtitle ? 1 : 2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="small"
              color={colors.onPrimaryMuted}
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        {actions.map((action) => {
          if (!action) return null;
          const { showLabel, ...button } = action;
          return showLabel ? (
            <Button
              key={button.label}
              {...button}
              variant="onPrimary"
              compact
            />
          ) : (
            <IconButton key={button.label} {...button} variant="onPrimary" />
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.primary },
  bar: {
    minHeight: sizes.target + 2 * space.sm,
    paddingVertical: space.sm,
    gap: space.sm,
  },
  back: {
    marginLeft: -space.md,
    marginRight: -space.xs,
    backgroundColor: 'transparent',
  },
});
