import type { Order } from '@coffee-cart/core/contracts/pos';
import { useDeferredValue, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native';
import { layout, useIsWide } from '../../components/layout';
import { sizes, space } from '../../theme';
import { OrderTile } from './OrderTile';

const SMALLEST_TILE = { width: 300, height: 180 };
const MINUTE_MS = 60_000;

interface Props {
  orders: Order[];
  now: number;
  done: boolean;
}

/**
 * As many tiles side by side as fit, drawn a screenful at a time. A `List` with
 * columns keys its rows, so taking one order out would rebuild every tile.
 */
export function OrderWall({ orders, now, done }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const room = width - (useIsWide() ? sizes.sidebar : 0) - space.lg;
  const columns = Math.max(1, Math.floor(room / SMALLEST_TILE.width));
  const screenful = columns * Math.ceil(height / SMALLEST_TILE.height);
  const [extra, setExtra] = useState(0);
  // The tile that takes a finished one's place is out of sight, so it can wait.
  const justLeft = useDeferredValue(orders.length) > orders.length ? 1 : 0;
  const drawn = orders.slice(0, screenful + extra - justLeft);

  function drawAhead({ contentOffset, contentSize }: NativeScrollEvent): void {
    const nearsEnd = contentOffset.y + 2 * height > contentSize.height;
    if (nearsEnd && drawn.length < orders.length) setExtra(extra + screenful);
  }

  return (
    <ScrollView
      contentContainerStyle={[styles.wall, layout.scrollEnd]}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => drawAhead(nativeEvent)}
    >
      {drawn.map((order) => (
        <View
          key={order.id}
          style={[styles.cell, { width: `${100 / columns}%` }]}
        >
          <OrderTile
            order={order}
            minutes={Math.floor(
              (now - Date.parse(order.createdAt)) / MINUTE_MS,
            )}
            done={done}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wall: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingTop: space.md / 2,
    paddingHorizontal: space.lg - space.md / 2,
  },
  cell: { padding: space.md / 2 },
});
