import {
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import type { Account } from '../auth/account';
import { AccountProvider } from '../auth/AccountProvider';
import { deferred } from '../components/deferred';
import { layout, useIsWide } from '../components/layout';
import { Loading } from '../components/Loading';
import { useMemberData } from '../offline/member-data';
import { HomeProvider } from '../screens/home/HomeProvider';
import { colors } from '../theme';
import { linkingFor } from './linking';
import { Navigator } from './Navigator';
import { preloadScreen } from './registry';
import { Sidebar } from './Sidebar';

const Reminders = deferred(() => import('../reminders/Reminders'), null);
const KeepReady = deferred(() => import('../offline/KeepReady'), null);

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

export const preloadHome = (): Promise<void> => preloadScreen('Home');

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
            <View role="main" tabIndex={-1} style={layout.fill}>
              {NAVIGATOR}
            </View>
          </View>
        </HomeProvider>
        {/* Background work that fails must not take the screens with it. */}
        <ErrorBoundary fallback={null}>
          <Reminders />
          <KeepReady />
        </ErrorBoundary>
      </NavigationContainer>
    </AccountProvider>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
});
