import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../components/Badge';
import { Gradient } from '../components/Gradient';
import { useIsWide } from '../components/layout';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTodayCount } from '../screens/home/use-today-count';
import { colors, radius, shadows, space } from '../theme';
import type { TabName } from './routes';
import { SLOT_ICONS, withCount } from './slots';

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const todo = useTodayCount();
  if (useIsWide()) return null;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map(({ name }, index) => {
        const Glyph = SLOT_ICONS[name as TabName];
        const chosen = index === state.index;
        const ink = chosen ? colors.primary : colors.muted;
        const count = name === 'Today' ? todo : 0;
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={chosen}
            aria-label={withCount(name, count)}
            onPress={() => navigation.navigate(name)}
            style={[styles.slot, name === 'Camera' && styles.raisedSlot]}
          >
            {name === 'Camera' ? (
              <View style={styles.ring}>
                <Gradient style={styles.disc}>
                  <Glyph size={24} color={colors.onPrimary} />
                </Gradient>
              </View>
            ) : (
              <Glyph size={24} color={ink} strokeWidth={chosen ? 2.4 : 2} />
            )}
            <Text
              variant={chosen ? 'tag' : 'caption'}
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {name}
            </Text>
            <Badge count={count} style={styles.badge} />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...shadows.bar,
    flexDirection: 'row',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  slot: {
    flex: 1,
    minHeight: 68,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingBottom: space.md,
  },
  raisedSlot: { marginTop: -20, gap: 0 },
  ring: {
    padding: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: 3, left: '50%' },
});
