import type { EquipmentStatus } from '@coffee-cart/core/contracts/equipment';
import { STATUS_LABELS } from '@coffee-cart/core/equipment';
import { countOf } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { changeStatus, restoreEquipment } from '../../../api/equipment';
import { useWrite } from '../../../api/use-write';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useSaveForm } from '../../../components/form/use-save-form';
import { Notice } from '../../../components/Notice';
import { toast } from '../../../components/overlays/toast';
import type { MachineSheetProps } from '../editing';
import { optionsOf } from '../looks';

export function StatusSheet({
  machine,
  status,
  onClose,
}: MachineSheetProps & { status: EquipmentStatus }): ReactElement {
  const restore = useWrite(() => restoreEquipment(machine.id));
  const form = useSaveForm({
    defaultValues: { status, reason: '' },
    save: (change) => changeStatus(machine.id, change),
    onSaved: (saved) => {
      onClose();
      if (saved.status !== 'retired') return;
      toast(`${machine.name} is retired`, {
        action: { label: 'Undo', onPress: () => restore.mutate() },
      });
    },
  });
  const { control } = form;
  const chosen = useWatch({ control, name: 'status' });
  const openCount = machine.faults.filter(
    ({ resolvedAt }) => !resolvedAt,
  ).length;
  return (
    <FormSheet form={form} title="Change status" onClose={onClose}>
      <ChoiceField
        control={control}
        name="status"
        label="New status"
        options={optionsOf(STATUS_LABELS).filter(
          ({ value }) => value !== machine.status,
        )}
      />
      {chosen === 'active' && openCount > 0 && (
        <Notice
          tone="warning"
          message={`This closes ${countOf(openCount, 'open fault')} without a repair entry.`}
        />
      )}
      {chosen === 'retired' && (
        <Notice message="Its history is kept, its reminders stop and it leaves the insured total. You can bring it back." />
      )}
      <TextField control={control} name="reason" label="Why" multiline />
    </FormSheet>
  );
}
