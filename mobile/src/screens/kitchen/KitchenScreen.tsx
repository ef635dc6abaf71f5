import { useIsFocused } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOwner } from '../../auth/account';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useKeepAwake } from '../../device/keep-awake';
import { useNav } from '../../navigation/use-nav';
import { space } from '../../theme';
import { OrderWall } from './OrderWall';
import { useSortedOrders } from './done-marks';
import { useLiveOrders, type LiveOrders } from './use-live-orders';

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

const RECONNECTING = {
  tone: 'warning',
  title: 'Reconnecting',
  message: 'New orders may be missing. Check the till.',
} as const;

function Orders({
  query,
  now,
}: Pick<LiveOrders, 'query' | 'now'>): ReactElement {
  const orders = useSortedOrders(query.data?.items);
  const [shown, setShown] = useState<'open' | 'done'>('open');
  const tabs = [
    { value: 'open', label: `To make (${orders.open.length})` },
    { value: 'done', label: `Done (${orders.done.length})` },
  ] as const;
  return (
    <QueryView query={query}>
      {() => (
        <>
          <View style={styles.above}>
            <Segmented
              label="Show"
              options={tabs}
              value={shown}
              onChange={setShown}
            />
          </View>
          {orders[shown].length === 0 ? (
            <EmptyState {...EMPTY[shown]} />
          ) : (
            <OrderWall
              key={shown}
              orders={orders[shown]}
              now={now}
              done={shown === 'done'}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

export default function KitchenScreen(): ReactElement {
  const watching = useIsFocused();
  useKeepAwake(watching);
  const { query, reconnecting, revoked, now } = useLiveOrders(watching);
  const isOwner = useIsOwner();
  const { open } = useNav();
  const nextStep = isOwner
    ? 'Connect Clover to see its orders here.'
    : 'Ask an owner to connect Clover in Settings.';
  const notConnected = {
    icon: Unplug,
    tone: revoked ? 'danger' : 'muted',
    title: 'Not connected',
    message: revoked ?? nextStep,
    action: isOwner
      ? { label: 'Connect Clover', onPress: () => open('PosSettings') }
      : undefined,
  } as const;

  // Drinks that were ordered before the token failed still have to be made.
  if (
    query.data?.connected === false ||
    (revoked && !query.data?.items.length)
  ) {
    return (
      <Screen title="Kitchen">
        <EmptyState {...notConnected} />
      </Screen>
    );
  }
  return (
    <Screen title="Kitchen" scroll={false} fullWidth>
      {(revoked !== null || reconnecting) && (
        <View style={styles.above}>
          <Notice {...(revoked ? notConnected : RECONNECTING)} />
        </View>
      )}
      <Orders query={query} now={now} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingTop: space.md },
});
