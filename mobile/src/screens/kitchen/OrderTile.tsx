import type { Order, OrderLine } from '@coffee-cart/core/contracts/pos';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { layout } from '../../components/layout';
import { radius, space, tones, type Tone } from '../../theme';
import { setDone } from './done-marks';

const SLOW_MINUTES = 5;
const LATE_MINUTES = 10;

interface Props {
  order: Order;
  minutes: number;
  done: boolean;
}

function describeWait(minutes: number): string {
  if (minutes < 1) return 'Just now';
  return minutes < 60
    ? `${minutes} min`
    : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

function toneOf(minutes: number): Tone {
  if (minutes >= LATE_MINUTES) return 'danger';
  return minutes >= SLOW_MINUTES ? 'warning' : 'success';
}

function Line({ line }: { line: OrderLine }): ReactElement {
  return (
    <Row align="flex-start">
      <Text variant="subtitle" tone="primary" numeric>{`${line.qty}×`}</Text>
      <Stack grow gap="none">
        <Text variant="subtitle">{line.name}</Text>
        {line.modifiers && (
          <Text variant="strong">{line.modifiers.join(' · ')}</Text>
        )}
        {line.note && (
          <Text variant="strong" tone="orange">
            {line.note}
          </Text>
        )}
      </Stack>
    </Row>
  );
}

export const OrderTile = memo(function OrderTile({
  order,
  minutes,
  done,
}: Props): ReactElement {
  const name = order.title ?? `Order ${order.id.slice(-4)}`;
  const tone = done ? 'muted' : toneOf(minutes);
  const action = done
    ? ({ label: 'Undo', icon: Undo2, variant: 'tinted' } as const)
    : { label: 'Done', icon: Check };
  return (
    <Card stripe={tone} style={styles.tile} testID="order">
      <Row>
        <Text variant="title" style={layout.fill}>
          {name}
        </Text>
        {order.test && <Pill label="Test" dot={false} />}
        <View style={[styles.wait, { backgroundColor: tones[tone].tint }]}>
          <Text variant="subtitle" tone={tone} numeric>
            {describeWait(minutes)}
          </Text>
        </View>
      </Row>
      <Divider />
      <Stack style={styles.tile}>
        {order.lines.map((line, index) => (
          <Line key={index} line={line} />
        ))}
        {order.note && (
          <Text variant="strong" tone="orange" style={styles.note}>
            {order.note}
          </Text>
        )}
      </Stack>
      <Button
        {...action}
        aria-label={`${action.label}: ${name}`}
        onPress={() => setDone(order, !done)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  wait: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  note: {
    padding: space.sm,
    borderRadius: radius.sm,
    backgroundColor: tones.orange.tint,
  },
});
