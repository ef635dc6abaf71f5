import type {
  CareSchedule,
  MaintenanceLog,
} from '@coffee-cart/core/contracts/maintenance';
import { isDown, LOG_LABELS } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { deleteLog, updateLog } from '../../../api/equipment';
import { useToday } from '../../../auth/account';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSheet } from '../../../components/form/FormSheet';
import { PickerField } from '../../../components/form/PickerField';
import { useSaveForm } from '../../../components/form/use-save-form';
import { Notice } from '../../../components/Notice';
import type { MachineSheetProps } from '../editing';
import { optionsOf } from '../looks';
import { logCare } from '../queued';
import { EntryFields, entryValues } from './EntryFields';

interface Props extends MachineSheetProps {
  log?: MaintenanceLog;
  /** The schedule that a new entry is for. */
  schedule?: CareSchedule;
}

export function LogSheet({
  machine,
  log,
  schedule,
  onClose,
}: Props): ReactElement {
  const today = useToday();
  const form = useSaveForm({
    defaultValues: {
      ...entryValues(today, log),
      ...(schedule && { description: schedule.title }),
      kind: (log ?? schedule)?.kind ?? 'service',
      scheduleId: log?.scheduleId ?? schedule?.id ?? null,
    },
    worksOffline: !log,
    save: async ({ images, ...entry }, changes) =>
      log ? updateLog(log, changes) : logCare(machine, entry, images),
    onSaved: onClose,
  });
  const { control } = form;
  const isRepair = useWatch({ control, name: 'kind' }) === 'repair';
  return (
    <FormSheet
      form={form}
      title={log ? 'Edit entry' : 'Add log'}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Kind"
        segmented
        options={optionsOf(LOG_LABELS)}
      />
      {isRepair && !log && isDown(machine.status) && (
        <Notice
          tone="warning"
          message="This entry leaves the machine marked as down. An owner closes its faults with “Log repair”."
        />
      )}
      <FormProvider {...form}>
        <EntryFields savedId={log?.id} />
      </FormProvider>
      {machine.schedules.length > 0 && (
        <PickerField
          control={control}
          name="scheduleId"
          label="Counts as scheduled care"
          placeholder="No"
          options={machine.schedules.map(({ id, title }) => ({
            value: id,
            label: title,
          }))}
        />
      )}
      {log && (
        <DeleteButton
          label="Delete entry"
          question="Delete this entry?"
          message="Its cost and photos go with it, and care that it counted for may fall due again."
          remove={() => deleteLog(log)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
