import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { refreshQueries } from '../api/query-client';
import { useOnline } from '../offline/connection';
import { colors } from '../theme';

/** Pull down to read again whatever is on screen. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const [pulled, setPulled] = useState(false);
  const online = useOnline();
  const refresh = (): void => {
    setPulled(true);
    void refreshQueries().finally(() => setPulled(false));
  };
  return (
    <RefreshControl
      refreshing={pulled && online}
      onRefresh={refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
    />
  );
}
