import type { Fault } from '@coffee-cart/core/contracts/equipment';
import type { Claim } from '@coffee-cart/core/contracts/warranty';
import { CLAIM_LABELS } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { deleteClaim, saveClaim } from '../../../api/equipment';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { FormSheet } from '../../../components/form/FormSheet';
import { MoneyField } from '../../../components/form/MoneyField';
import { TextField } from '../../../components/form/TextField';
import { useSaveForm } from '../../../components/form/use-save-form';
import type { MachineSheetProps } from '../editing';
import { optionsOf } from '../looks';

export function ClaimSheet({
  fault,
  onClose,
}: MachineSheetProps & { fault: Fault }): ReactElement {
  const { claim } = fault;
  const form = useSaveForm<Claim>({
    defaultValues: claim ?? {
      reference: null,
      state: 'submitted',
      amountRecovered: null,
    },
    save: (values, changes) => saveClaim(fault, claim ? changes : values),
    onSaved: onClose,
  });
  const { control } = form;
  return (
    <FormSheet form={form} title="Warranty claim" onClose={onClose}>
      <ChoiceField
        control={control}
        name="state"
        label="State"
        options={optionsOf(CLAIM_LABELS)}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        kind="code"
        nullable
      />
      <MoneyField
        control={control}
        name="amountRecovered"
        label="Amount recovered"
        hint="Money paid back to you. It comes off the cost of ownership."
      />
      {claim && (
        <DeleteButton
          label="Delete claim"
          question="Delete this claim?"
          message="The fault stays in the history."
          remove={() => deleteClaim(fault)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
