import {
  addMonths,
  formatDate,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { createContext, use, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import Calendar from 'react-native-calendars/src/calendar';
import { useToday } from '../auth/account';
import { deviceLocale } from '../device/locale';
import { colors, radius, sizes, tones } from '../theme';
import { IconButton } from './IconButton';
import { layout } from './layout';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface MonthCalendarProps {
  selected?: CalendarDate | null;
  onSelect: (date: CalendarDate) => void;
  /** Days that get a dot, and what a screen reader says the dot means. */
  marked?: readonly CalendarDate[];
  markLabel?: string;
  min?: CalendarDate;
  max?: CalendarDate;
  /** Gets the first day of the month that is turned to. */
  onMonthChange?: (firstDay: CalendarDate) => void;
  yearSteps?: boolean;
}

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const { firstWeekday } = deviceLocale;
const WEEK = [
  ...WEEKDAYS.slice(firstWeekday),
  ...WEEKDAYS.slice(0, firstWeekday),
];
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const DayContext = createContext<MonthCalendarProps | null>(null);
const NoHeader = (): null => null;

function Day({ date: day }: { date?: DateData }): ReactElement | null {
  const calendar = use(DayContext);
  const today = useToday();
  if (!calendar || !day) return null;
  const {
    selected,
    marked,
    markLabel = 'has an entry',
    min,
    max,
    onSelect,
  } = calendar;
  const date = day.dateString;
  const chosen = date === selected;
  const dotted = marked?.includes(date);
  return (
    <Touchable
      aria-label={[
        formatDate(date, 'long'),
        dotted && markLabel,
        chosen && 'selected',
      ]
        .filter(Boolean)
        .join(', ')}
      testID={`day-${date}`}
      disabled={
        (min !== undefined && date < min) || (max !== undefined && date > max)
      }
      onPress={() => onSelect(date)}
      style={[
        styles.day,
        date === today && styles.today,
        chosen && styles.chosen,
      ]}
    >
      <Text
        variant={chosen || date === today ? 'strong' : 'body'}
        color={chosen ? colors.onPrimary : colors.text}
        maxFontSizeMultiplier={1.4}
      >
        {day.day}
      </Text>
      {dotted && <View style={[styles.dot, chosen && styles.chosenDot]} />}
    </Touchable>
  );
}

export default function MonthGrid(props: MonthCalendarProps): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(
    `${(props.selected ?? today).slice(0, 7)}-01`,
  );
  const turn = (months: number) => (): void => {
    const next = addMonths(month, months);
    setMonth(next);
    props.onMonthChange?.(next);
  };
  return (
    <DayContext value={props}>
      <View>
        <Row gap="none">
          {props.yearSteps && (
            <IconButton
              icon={ChevronsLeft}
              label="Previous year"
              onPress={turn(-12)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            label="Previous month"
            onPress={turn(-1)}
          />
          <Text
            variant="section"
            align="center"
            aria-live="polite"
            style={layout.fill}
          >
            {formatDate(month, 'monthAndYear')}
          </Text>
          <IconButton
            icon={ChevronRight}
            label="Next month"
            onPress={turn(1)}
          />
          {props.yearSteps && (
            <IconButton
              icon={ChevronsRight}
              label="Next year"
              onPress={turn(12)}
            />
          )}
        </Row>
        <Row gap="none" aria-hidden style={styles.week}>
          {WEEK.map((name) => (
            <Text
              key={name}
              variant="caption"
              tone="muted"
              align="center"
              style={layout.fill}
            >
              {name}
            </Text>
          ))}
        </Row>
        <Calendar
          key={month}
          current={month}
          firstDay={firstWeekday}
          hideExtraDays
          customHeader={NoHeader}
          dayComponent={Day}
          theme={THEME}
          style={styles.grid}
        />
      </View>
    </DayContext>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: 6 },
  grid: { minHeight: 6 * sizes.target, paddingLeft: 0, paddingRight: 0 },
  day: {
    alignSelf: 'stretch',
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  today: { backgroundColor: colors.primaryTint },
  chosen: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 5,
    width: 7,
    height: 7,
    borderRadius: radius.pill,
    backgroundColor: tones.success.text,
  },
  chosenDot: { backgroundColor: colors.onPrimary },
});
