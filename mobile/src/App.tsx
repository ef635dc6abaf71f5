import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import { queryClient } from './api/query-client';
import { Gate } from './auth/Gate';
import { restoreSession, useSession } from './auth/session';
import { Boundary } from './components/Boundary';
import { OverlayHost } from './components/overlays/OverlayHost';
import { preparePage } from './device/page';
import { clearStoresOnSignOut } from './offline/member-stores';
import { colors } from './theme';

/** Screens see to the top and bottom, which they draw behind. */
const SIDES = ['left', 'right'] as const;

export function App(): ReactElement {
  const restored = useSession((session) => session.restored);
  useEffect(() => clearStoresOnSignOut(), []);
  useEffect(() => {
    preparePage();
    restoreSession().catch(console.warn);
  }, []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="light" />
        <SafeAreaView edges={SIDES} style={styles.page}>
          <Boundary>{restored && <Gate />}</Boundary>
          <OverlayHost root />
        </SafeAreaView>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
});
