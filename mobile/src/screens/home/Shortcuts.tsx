import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useMember } from '../../auth/account';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { tilesFor } from '../../navigation/registry';
import type { Destination, RouteName } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { space, type Tone } from '../../theme';

const ROOM_FOR_FIVE = 640;

export type TileCounts = Partial<
  Record<RouteName, { count: number; tone: Tone }>
>;

export function Shortcuts({ counts }: { counts: TileCounts }): ReactElement {
  const { open } = useNav();
  const { role } = useMember();
  const columns = useWindowDimensions().width >= ROOM_FOR_FIVE ? 5 : 3;
  return (
    <Section title="Shortcuts">
      <View style={styles.grid}>
        {tilesFor(role).map(({ title, icon, tone, route }) => {
          const badge = counts[route];
          return (
            <View
              key={route}
              style={[styles.cell, { width: `${100 / columns}%` }]}
            >
              <Card
                aria-label={
                  badge?.count ? `${title}, ${badge.count} to look at` : title
                }
                onPress={() => open(...([route] as Destination))}
                style={styles.tile}
              >
                <IconTile icon={icon} tone={tone} size={50} />
                <Text variant="label" align="center">
                  {title}
                </Text>
                {badge && <Badge {...badge} style={styles.badge} />}
              </Card>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  badge: {
    position: 'absolute',
    top: space.sm,
    left: '50%',
    marginLeft: space.md,
  },
});
