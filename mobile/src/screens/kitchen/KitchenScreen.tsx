import { useIsFocused } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsOwner } from '../../auth/account';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { useIsWide } from '../../components/layout';
import { useKeepAwake } from '../../device/keep-awake';
import { useNav } from '../../navigation/use-nav';
import { sizes, space } from '../../theme';
import { OrderTile } from './OrderTile';
import { useSortedOrders } from './done-marks';
import { useLiveOrders } from './use-live-orders';

const NARROWEST_TILE = 300;
const MINUTE_MS = 60_000;

const EMPTY = {
  open: {
    icon: Coffee,
    tone: 'success',
    title: 'No orders waiting',
    message: 'New ones show here within ten seconds.',
  },
  done: {
    icon: Coffee,
    tone: 'muted',
    title: 'Nothing marked done',
    message: 'Orders that you mark done stay here for a while.',
  },
} as const;

/** As many tiles as fit side by side. */
function useColumns(): number {
  const width = useWindowDimensions().width - (useIsWide() ? sizes.sidebar : 0);
  return Math.max(1, Math.floor((width - space.lg) / NARROWEST_TILE));
}

function NotConnected({ reason }: { reason: string | null }): ReactElement {
  const isOwner = useIsOwner();
  const { open } = useNav();
  const nextStep = isOwner
    ? 'Connect Clover to see its orders here.'
    : 'Ask an owner to connect Clover in Settings.';
  return (
    <Screen title="Kitchen">
      <EmptyState
        icon={Unplug}
        tone={reason ? 'danger' : 'muted'}
        title="Not connected"
        message={reason ?? nextStep}
        action={
          isOwner
            ? { label: 'Connect Clover', onPress: () => open('PosSettings') }
            : undefined
        }
      />
    </Screen>
  );
}

export default function KitchenScreen(): ReactElement {
  const watching = useIsFocused();
  useKeepAwake(watching);
  const { query, reconnecting, revoked, now } = useLiveOrders(watching);
  const orders = useSortedOrders(query.data?.items);
  const [shown, setShown] = useState<'open' | 'done'>('open');
  const columns = useColumns();

  // Drinks that were ordered before the token failed still have to be made.
  if (
    query.data?.connected === false ||
    (revoked && orders.open.length === 0)
  ) {
    return <NotConnected reason={revoked} />;
  }
  const tabs = [
    { value: 'open', label: `To make (${orders.open.length})` },
    { value: 'done', label: `Done (${orders.done.length})` },
  ] as const;
  return (
    <Screen title="Kitchen" scroll={false} fullWidth>
      <Stack gap="sm" style={styles.top}>
        {revoked && (
          <Notice tone="danger" title="Not connected" message={revoked} />
        )}
        {reconnecting && (
          <Notice
            tone="warning"
            title="Reconnecting"
            message="New orders may be missing. Check the till."
          />
        )}
        <Segmented
          label="Show"
          options={tabs}
          value={shown}
          onChange={setShown}
        />
      </Stack>
      <List
        key={columns}
        query={query}
        items={orders[shown]}
        numColumns={columns}
        contentContainerStyle={styles.wall}
        empty={EMPTY[shown]}
        renderItem={(order) => (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <OrderTile
              order={order}
              minutes={Math.floor(
                (now - Date.parse(order.createdAt)) / MINUTE_MS,
              )}
              done={shown === 'done'}
            />
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  top: { paddingHorizontal: space.lg, paddingTop: space.md },
  wall: {
    maxWidth: '100%',
    paddingTop: space.md,
    paddingHorizontal: space.lg - space.md / 2,
  },
  cell: { paddingHorizontal: space.md / 2 },
});
