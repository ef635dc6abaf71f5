import type { Fault } from '@coffee-cart/core/contracts/equipment';
import { coverageOn, describeCoverage } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { updateFault } from '../../../api/equipment';
import { useToday } from '../../../auth/account';
import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useSaveForm } from '../../../components/form/use-save-form';
import { PhotoStrip } from '../../../photos';
import type { MachineSheetProps } from '../editing';

export function FaultSheet({
  machine,
  fault,
  onClose,
}: MachineSheetProps & { fault: Fault }): ReactElement {
  const today = useToday();
  const form = useSaveForm({
    defaultValues: { note: fault.note, date: fault.date },
    save: (_, changes) => updateFault(fault, changes),
    onSaved: onClose,
  });
  const { control } = form;
  const coverage = coverageOn(
    machine.covers,
    useWatch({ control, name: 'date' }),
  );
  return (
    <FormSheet form={form} title="Edit fault" onClose={onClose}>
      <TextField
        control={control}
        name="note"
        label="What is wrong?"
        multiline
      />
      <DateField
        control={control}
        name="date"
        label="Day it happened"
        required
        max={today}
        hint={`On that day: ${describeCoverage(coverage).toLowerCase()}.`}
      />
      <PhotoStrip owner={{ ownerType: 'fault', ownerId: fault.id }} />
    </FormSheet>
  );
}
