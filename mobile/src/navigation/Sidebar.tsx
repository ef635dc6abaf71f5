import { CommonActions, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBusiness, useMember } from '../auth/account';
import { Badge } from '../components/Badge';
import { Gradient } from '../components/Gradient';
import { layout } from '../components/layout';
import { Mark } from '../components/Mark';
import { Row } from '../components/Row';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useTodayCount } from '../screens/home/use-today-count';
import { colors, radius, sizes, space } from '../theme';
import type { Tile } from './area';
import { areaOf, tilesFor } from './registry';
import { isTab, type TabName } from './routes';
import { SLOT_ICONS, withCount } from './slots';
import { toTab } from './use-nav';

interface Props {
  current: string;
  dispatch: (action: NavigationAction) => void;
}

type Entry = Omit<Tile, 'tone'>;

const slot = (route: TabName): Entry => ({
  title: route,
  icon: SLOT_ICONS[route],
  route,
});

/** Goes back to an area that is already open, so the stack stays short. */
const toArea = (name: string): NavigationAction =>
  CommonActions.navigate(name, undefined, { pop: true });

export function Sidebar({ current, dispatch }: Props): ReactElement {
  const { top } = useSafeAreaInsets();
  const todo = useTodayCount();
  const entries = [
    slot('Home'),
    slot('Today'),
    ...tilesFor(useMember().role),
    slot('Camera'),
  ];
  const highlighted = isTab(current)
    ? current
    : (areaOf(current)?.tile?.route ??
      (areaOf(current) === areaOf('Account') ? 'Account' : null));

  function link({ title, icon: Glyph, route }: Entry): ReactElement {
    const chosen = route === highlighted;
    const ink = chosen ? colors.onPrimary : colors.onPrimaryMuted;
    const count = route === 'Today' ? todo : 0;
    return (
      <Touchable
        key={route}
        role="link"
        aria-label={withCount(title, count)}
        aria-current={chosen ? 'page' : undefined}
        onPress={() => dispatch(isTab(route) ? toTab(route) : toArea(route))}
        style={[styles.link, chosen && styles.chosen]}
      >
        <Glyph size={20} color={ink} />
        <Text
          variant={chosen ? 'strong' : 'body'}
          color={ink}
          style={layout.fill}
        >
          {title}
        </Text>
        <Badge count={count} />
      </Touchable>
    );
  }

  return (
    <Gradient role="navigation" style={[styles.sidebar, { paddingTop: top }]}>
      <Row gap="md" style={styles.brand}>
        <Mark size={36} />
        <Text variant="section" color={colors.onPrimary} numberOfLines={2}>
          {useBusiness().name}
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {entries.map(link)}
      </ScrollView>
      <View style={[styles.links, styles.foot]}>{link(slot('Account'))}</View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: sizes.sidebar },
  brand: { minHeight: 64, paddingHorizontal: space.lg + space.xs },
  links: { paddingHorizontal: space.md, paddingVertical: space.sm },
  foot: {
    borderTopWidth: 1,
    borderColor: colors.onPrimaryVeil,
    // Links fade into it, which shows that there are more below.
    boxShadow: `0 -20px 24px ${colors.primary}`,
  },
  link: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  chosen: { backgroundColor: colors.onPrimaryVeil },
});
