import {
  MOST_SLOTS,
  type Slot,
} from '@coffee-cart/core/contracts/availability';
import {
  END_AFTER_START,
  END_OF_DAY,
  WEEKDAY_NAMES,
} from '@coffee-cart/core/scheduling';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { saveHours } from '../../api/members';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { FormSheet } from '../../components/form/FormSheet';
import { TimeField } from '../../components/form/TimeField';
import { useSaveForm } from '../../components/form/use-save-form';
import { Labelled } from '../../components/inputs/Labelled';
import { space } from '../../theme';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof MONDAY_FIRST)[number];

type Span = Omit<Slot, 'weekday'>;

interface Values {
  spans: Span[];
  weekdays: number[];
}

interface Props {
  memberId: string;
  weekday: Weekday;
  /** That day's hours. */
  slots: Slot[];
  onClose: () => void;
}

const MOST_SPANS = Math.floor(MOST_SLOTS / WEEKDAY_NAMES.length);
const FIRST_SPAN: Span = { startTime: '07:00', endTime: '15:00' };

const spanAfter = (last?: Span): Span =>
  last && last.endTime < END_OF_DAY
    ? { startTime: last.endTime, endTime: END_OF_DAY }
    : FIRST_SPAN;

export function DaySheet({
  memberId,
  weekday,
  slots,
  onClose,
}: Props): ReactElement {
  const form = useSaveForm<Values>({
    defaultValues: { spans: slots, weekdays: [weekday] },
    save: ({ spans, weekdays }) => saveHours(memberId, weekdays, spans),
    onSaved: onClose,
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'spans' });
  const { field: days } = useController({ control, name: 'weekdays' });
  const toggle = (day: number): void =>
    days.onChange(
      days.value.includes(day)
        ? days.value.filter((other) => other !== day)
        : [...days.value, day],
    );

  return (
    <FormSheet form={form} title={WEEKDAY_NAMES[weekday]} onClose={onClose}>
      {fields.length === 0 && (
        <Text tone="muted">Not available on this day.</Text>
      )}
      {fields.map(({ id }, index) => (
        <Row key={id} align="flex-start">
          <Stack grow>
            <TimeField
              control={control}
              name={`spans.${index}.startTime`}
              label="From"
            />
          </Stack>
          <Stack grow>
            <TimeField
              control={control}
              name={`spans.${index}.endTime`}
              label="Until"
              endOfDay
              validate={(endTime, { spans }) =>
                endTime > (spans[index]?.startTime ?? '')
                  ? undefined
                  : END_AFTER_START
              }
            />
          </Stack>
          <View style={styles.underLabel}>
            <IconButton
              label="Remove these hours"
              icon={X}
              variant="quiet"
              onPress={() => remove(index)}
            />
          </View>
        </Row>
      ))}
      <Button
        label="Add hours"
        icon={Plus}
        variant="tinted"
        disabled={fields.length >= MOST_SPANS}
        onPress={() =>
          append(spanAfter(form.getValues('spans')[fields.length - 1]))
        }
      />
      <Labelled label="The same on">
        <Row wrap gap="xs">
          {MONDAY_FIRST.filter((day) => day !== weekday).map((day) => (
            <Chip
              key={day}
              label={WEEKDAY_NAMES[day].slice(0, 3)}
              selected={days.value.includes(day)}
              onPress={() => toggle(day)}
            />
          ))}
        </Row>
      </Labelled>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ underLabel: { marginTop: space.xl } });
