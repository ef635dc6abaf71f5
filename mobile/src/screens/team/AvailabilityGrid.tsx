import type { Slot } from '@coffee-cart/core/contracts/availability';
import { formatTime } from '@coffee-cart/core/dates';
import {
  describeSlot,
  MINUTES_A_DAY,
  minutesOf,
  slotsOn,
  WEEKDAY_NAMES,
} from '@coffee-cart/core/scheduling';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAvailability } from '../../api/members';
import { Card } from '../../components/Card';
import { QueryView } from '../../components/QueryView';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { layout } from '../../components/layout';
import { colors, radius, sizes, space } from '../../theme';
import { DaySheet, MONDAY_FIRST, type Weekday } from './DaySheet';

const MARKS = ['06:00', '12:00', '18:00'];
const DAY_WIDTH = 88;
const ARROW_SIZE = 20;

const percentOfDay = (minutes: number): `${number}%` =>
  `${(minutes / MINUTES_A_DAY) * 100}%`;

function HourLabels(): ReactElement {
  return (
    <View aria-hidden style={styles.labels}>
      <View style={layout.fill} />
      {MARKS.map((time) => (
        <Text
          key={time}
          variant="caption"
          tone="muted"
          align="center"
          numberOfLines={1}
          style={styles.label}
        >
          {formatTime(time).replace(/:00(?=\s)/, '')}
        </Text>
      ))}
      <View style={layout.fill} />
    </View>
  );
}

function DayRow({
  name,
  slots,
  onPress,
}: {
  name: string;
  slots: Slot[];
  onPress: () => void;
}): ReactElement {
  const hours = slots.length > 0 ? slots.map(describeSlot) : ['Not available'];
  return (
    <Touchable
      aria-label={`${name}: ${hours.join(', ')}`}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="strong" style={styles.name}>
        {name}
      </Text>
      <Stack grow gap="xs">
        <View style={styles.track}>
          {MARKS.map((time) => (
            <View
              key={time}
              style={[styles.mark, { left: percentOfDay(minutesOf(time)) }]}
            />
          ))}
          {slots.map(({ startTime, endTime }) => (
            <View
              key={startTime}
              style={[
                styles.hours,
                {
                  left: percentOfDay(minutesOf(startTime)),
                  width: percentOfDay(
                    minutesOf(endTime) - minutesOf(startTime),
                  ),
                },
              ]}
            />
          ))}
        </View>
        <Text variant="small" tone={slots.length > 0 ? undefined : 'muted'}>
          {hours.join('\n')}
        </Text>
      </Stack>
      <ChevronRight size={ARROW_SIZE} color={colors.muted} />
    </Touchable>
  );
}

/** A member's week as a bar for each day. Tapping a day edits it. */
export function AvailabilityGrid({
  memberId,
}: {
  memberId: string;
}): ReactElement {
  const availability = useAvailability(memberId);
  const [editing, setEditing] = useState<Weekday | null>(null);
  return (
    <QueryView query={availability}>
      {({ slots }) => (
        <Card rows>
          <HourLabels />
          {MONDAY_FIRST.map((weekday) => (
            <DayRow
              key={weekday}
              name={WEEKDAY_NAMES[weekday]}
              slots={slotsOn(slots, weekday)}
              onPress={() => setEditing(weekday)}
            />
          ))}
          {editing !== null && (
            <DaySheet
              memberId={memberId}
              weekday={editing}
              slots={slotsOn(slots, editing)}
              onClose={() => setEditing(null)}
            />
          )}
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  labels: {
    flexDirection: 'row',
    marginTop: space.md,
    marginLeft: DAY_WIDTH + space.sm,
    marginRight: ARROW_SIZE + space.sm,
  },
  label: { flex: 2 },
  day: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
  },
  name: { minWidth: DAY_WIDTH },
  track: {
    height: 16,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.inset,
  },
  mark: {
    position: 'absolute',
    width: 1,
    height: '100%',
    backgroundColor: colors.border,
  },
  hours: {
    position: 'absolute',
    height: '100%',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
});
