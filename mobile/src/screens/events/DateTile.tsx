import { formatDate, type CalendarDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { radius, space, tones } from '../../theme';

export function DateTile({ date }: { date: CalendarDate }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      <Text variant="tag" tone="orange">
        {formatDate(date, 'month')}
      </Text>
      <Text variant="subtitle" tone="orange">
        {Number(date.slice(-2))}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    paddingVertical: space.xs + 2,
    borderRadius: radius.md,
    backgroundColor: tones.orange.tint,
  },
});
