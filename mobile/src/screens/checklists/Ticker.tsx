import type { Tick } from '@coffee-cart/core/contracts/checklists';
import { formatTime, wallClockAt } from '@coffee-cart/core/dates';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBusiness } from '../../auth/account';
import { Text } from '../../components/Text';

interface Props {
  tick: Tick | null | undefined;
  pending: boolean;
}

/** Who ticked a step, and when. */
export const Ticker = memo(function Ticker({ tick, pending }: Props) {
  const { timeZone } = useBusiness();
  const time = tick && formatTime(wallClockAt(tick.at, timeZone).time);
  return (
    <View style={styles.column}>
      <Text variant="caption" tone="muted" align="right" numberOfLines={1}>
        {tick?.memberName}
      </Text>
      <Text
        variant="caption"
        tone={pending ? 'warning' : 'muted'}
        align="right"
      >
        {pending ? 'Pending' : time}
      </Text>
    </View>
  );
});

// The room is kept while empty, so a tick never moves the next step.
const styles = StyleSheet.create({ column: { width: 64, minHeight: 32 } });
