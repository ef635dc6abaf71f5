import type { EquipmentDetail } from '@coffee-cart/core/contracts/equipment';
import type { Cover } from '@coffee-cart/core/contracts/warranty';
import {
  addMonths,
  daysBetween,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../auth/account';
import { colors, radius, space, tones, type Tone } from '../../../theme';

/** The days that all of a machine's cover bars are drawn across. */
export interface Axis {
  from: CalendarDate;
  days: number;
}

const LEAST_DAYS = 90;

export function axisOf(
  { covers, purchaseDate }: EquipmentDetail,
  today: CalendarDate,
): Axis {
  const days = covers.flatMap(({ startDate, lastDay }) => [
    startDate ?? purchaseDate ?? addMonths(lastDay ?? today, -12),
    lastDay ?? addMonths(today, 24),
  ]);
  const [from = today, ...later] = [today, ...days].sort();
  return {
    from,
    days: Math.max(daysBetween(from, later.pop() ?? today), LEAST_DAYS),
  };
}

interface Props {
  cover: Cover;
  axis: Axis;
  tone: Tone;
}

/** A cover's span, with a mark at today. The words beside it say the same. */
export function CoverBar({ cover, axis, tone }: Props): ReactElement {
  const today = useToday();
  const percent = (day: CalendarDate): number =>
    (100 * daysBetween(axis.from, day)) / axis.days;
  const start = cover.startDate ? percent(cover.startDate) : 0;
  const end = cover.lastDay ? percent(cover.lastDay) : 100;
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[
          styles.span,
          {
            left: `${start}%`,
            width: `${end - start}%`,
            backgroundColor: tones[tone].bright,
          },
        ]}
      />
      <View style={[styles.today, { left: `${percent(today)}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    marginVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.inset,
  },
  span: { height: 8, minWidth: 8, borderRadius: radius.pill },
  today: {
    position: 'absolute',
    top: -4,
    width: 3,
    height: 16,
    marginLeft: -1.5,
    borderRadius: radius.pill,
    backgroundColor: colors.navy,
  },
});
