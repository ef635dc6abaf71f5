import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { lazy, Suspense, useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../auth/account';
import { AccountProvider } from '../auth/AccountProvider';
import { layout, useIsWide } from '../components/layout';
import { Loading } from '../components/Loading';
import { useMemberData } from '../offline/member-data';
import { HomeProvider } from '../screens/home/HomeProvider';
import { colors } from '../theme';
import { linkingFor } from './linking';
import { Navigator } from './Navigator';
import { Sidebar } from './Sidebar';

const Reminders = lazy(() => import('../reminders/Reminders'));

const KeepReady = lazy(() => import('../offline/KeepReady'));

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.page,
  },
};
const TITLE_SET_BY_SCREENS = { enabled: false };
const NAVIGATOR = <Navigator />;

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Everything that a signed-in member sees. */
export default function Workspace({ member, business }: Account): ReactElement {
  const opened = useMemberData(member);
  const wide = useIsWide();
  const linking = useMemo(() => linkingFor(member.role), [member.role]);
  const [current, setCurrent] = useState('Home');
  const noteRoute = (): void =>
    setCurrent(navigationRef.getCurrentRoute()?.name ?? 'Home');
  if (!opened) return <Loading />;
  return (
    <AccountProvider member={member} business={business}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={THEME}
        documentTitle={TITLE_SET_BY_SCREENS}
        onReady={noteRoute}
        onStateChange={noteRoute}
      >
        <HomeProvider>
          <View style={styles.window}>
            {wide && (
              <Sidebar current={current} dispatch={navigationRef.dispatch} />
            )}
            <View role="main" style={layout.fill}>
              {NAVIGATOR}
            </View>
          </View>
        </HomeProvider>
        {/* Background work that fails must not take the screens with it. */}
        <ErrorBoundary fallback={null}>
          <Suspense>
            <Reminders />
            <KeepReady />
          </Suspense>
        </ErrorBoundary>
      </NavigationContainer>
    </AccountProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
});
