import {
  LONGEST_INTERVAL,
  type CareSchedule,
  type Period,
  type ScheduleMode,
} from '@coffee-cart/core/contracts/maintenance';
import { LOG_LABELS } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  createSchedule,
  deleteSchedule,
  updateSchedule,
} from '../../../api/equipment';
import { useToday } from '../../../auth/account';
import { Columns } from '../../../components/Columns';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { NumberField } from '../../../components/form/NumberField';
import { SelectField } from '../../../components/form/SelectField';
import { TextField } from '../../../components/form/TextField';
import { useSaveForm } from '../../../components/form/use-save-form';
import type { MachineSheetProps } from '../editing';
import { optionsOf } from '../looks';

const PERIOD_OPTIONS = optionsOf<Period>({
  day: 'Days',
  week: 'Weeks',
  month: 'Months',
});
const MODE_OPTIONS = optionsOf<ScheduleMode>({
  fixed: 'Fixed dates',
  from_completion: 'When last done',
});

const MODE_HINTS: Record<ScheduleMode, string> = {
  fixed: 'Doing it early or late does not move the dates after it.',
  from_completion: 'The wait starts again each time it is done.',
};

export function ScheduleSheet({
  machine,
  schedule,
  onClose,
}: MachineSheetProps & { schedule?: CareSchedule }): ReactElement {
  const today = useToday();
  const form = useSaveForm({
    defaultValues: {
      title: schedule?.title ?? '',
      kind: schedule?.kind ?? 'cleaning',
      every: String(schedule?.every ?? 1),
      period: schedule?.period ?? 'week',
      mode: schedule?.mode ?? 'fixed',
      firstDue: schedule?.firstDue ?? today,
      instructions: schedule?.instructions ?? null,
    },
    save: (values, { every, ...changes }) =>
      schedule
        ? updateSchedule(schedule, {
            ...changes,
            ...(every && { every: Number(every) }),
          })
        : createSchedule(machine.id, {
            ...values,
            every: Number(values.every),
          }),
    onSaved: onClose,
  });
  const { control } = form;
  const mode = useWatch({ control, name: 'mode' });
  return (
    <FormSheet
      form={form}
      title={schedule ? 'Edit schedule' : 'Add schedule'}
      onClose={onClose}
    >
      <TextField control={control} name="title" label="Task" required />
      <Columns>
        <NumberField
          control={control}
          name="every"
          label="Every"
          required
          whole
          positive
          max={String(LONGEST_INTERVAL)}
        />
        <SelectField
          control={control}
          name="period"
          label="Period"
          options={PERIOD_OPTIONS}
        />
      </Columns>
      <ChoiceField
        control={control}
        name="mode"
        label="Counted from"
        segmented
        options={MODE_OPTIONS}
        hint={MODE_HINTS[mode]}
      />
      {(mode === 'fixed' || !schedule?.lastDone) && (
        <DateField
          control={control}
          name="firstDue"
          label="First due"
          required
        />
      )}
      <ChoiceField
        control={control}
        name="kind"
        label="Logged as"
        segmented
        options={optionsOf(LOG_LABELS)}
      />
      <TextField
        control={control}
        name="instructions"
        label="Instructions"
        multiline
        nullable
      />
      {schedule && (
        <DeleteButton
          label="Delete schedule"
          question="Delete this schedule?"
          message="What was logged for it stays in the history."
          remove={() => deleteSchedule(schedule)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
