import { formatDate, wallClockAt } from '@coffee-cart/core/dates';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBusiness, useMember, useToday } from '../../auth/account';
import { Gradient } from '../../components/Gradient';
import { layout, useIsWide } from '../../components/layout';
import { Mark } from '../../components/Mark';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useRefreshControl } from '../../components/use-refresh-control';
import { usePageTitle } from '../../navigation/use-page-title';
import { OfflineBanner } from '../../offline/OfflineBanner';
import { colors, radius, space } from '../../theme';

function greetingIn(timeZone: string): string {
  const { time } = wallClockAt(new Date(), timeZone);
  if (time < '12:00') return 'Good morning';
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

/** The gradient band, and the rounded sheet that scrolls under it. */
export function HomeFrame({ children }: { children: ReactNode }): ReactElement {
  const business = useBusiness();
  const [firstName] = useMember().name.split(' ');
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();
  usePageTitle('Home');
  return (
    <View style={layout.fill}>
      <Gradient style={[styles.band, { paddingTop: top }]}>
        <Row style={[layout.column, styles.greeting]}>
          {!wide && (
            <>
              <Mark size={42} />
              <View style={styles.rule} />
            </>
          )}
          <Stack grow gap="none">
            <Text
              variant="subtitle"
              role="heading"
              aria-level={1}
              color={colors.onPrimary}
              numberOfLines={1}
            >
              {`${greetingIn(business.timeZone)}, ${firstName}`}
            </Text>
            <Text
              variant="small"
              color={colors.onPrimaryMuted}
              numberOfLines={1}
            >
              {`${formatDate(useToday(), 'weekday')} · ${business.name}`}
            </Text>
          </Stack>
        </Row>
      </Gradient>
      <View style={styles.sheet}>
        <OfflineBanner />
        <ScrollView
          refreshControl={useRefreshControl()}
          contentContainerStyle={[layout.column, layout.scrollEnd]}
        >
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { paddingBottom: radius.xl },
  greeting: { paddingVertical: space.lg },
  rule: {
    width: 2,
    height: 34,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimaryVeil,
  },
  sheet: {
    flex: 1,
    marginTop: -radius.xl,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.page,
    overflow: 'hidden',
  },
});
