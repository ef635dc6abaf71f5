import type { Cover, CoverKind } from '@coffee-cart/core/contracts/warranty';
import { formatDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { createCover, deleteCover, updateCover } from '../../../api/equipment';
import { Chip } from '../../../components/Chip';
import { DeleteButton } from '../../../components/DeleteButton';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { DateField } from '../../../components/form/DateField';
import { FormSheet } from '../../../components/form/FormSheet';
import { TextField } from '../../../components/form/TextField';
import { useSaveForm } from '../../../components/form/use-save-form';
import { Row } from '../../../components/Row';
import { Stack } from '../../../components/Stack';
import type { MachineSheetProps } from '../editing';
import { optionsOf } from '../looks';
import { endOf, TermFields, termValues } from '../TermFields';

const KINDS = optionsOf<CoverKind>({
  full: 'Full',
  parts: 'Parts',
  labour: 'Labour',
});

export function CoverSheet({
  machine,
  cover,
  onClose,
}: MachineSheetProps & { cover?: Cover }): ReactElement {
  const form = useSaveForm({
    defaultValues: {
      kind: cover?.kind ?? 'full',
      provider: cover?.provider ?? null,
      terms: cover?.terms ?? null,
      startDate: cover?.startDate ?? null,
      ...termValues(cover, '12'),
    },
    save: (values, { term, endDate, months, ...changes }) =>
      cover
        ? updateCover(cover, {
            ...changes,
            ...((term ?? endDate ?? months) && endOf(values)),
          })
        : createCover(machine.id, { ...changes, ...endOf(values) }),
    onSaved: onClose,
  });
  const { control } = form;
  const startDate = useWatch({ control, name: 'startDate' });
  const extendsFrom = !cover && !startDate && machine.coveredUntil;
  return (
    <FormSheet
      form={form}
      title={cover ? 'Edit cover' : 'Add cover'}
      onClose={onClose}
    >
      <ChoiceField
        control={control}
        name="kind"
        label="Covers"
        segmented
        options={KINDS}
      />
      <Stack gap="xs">
        <DateField
          control={control}
          name="startDate"
          label="Starts"
          placeholder={
            machine.purchaseDate
              ? `At purchase, ${formatDate(machine.purchaseDate)}`
              : 'At purchase'
          }
        />
        {extendsFrom && (
          <Row>
            <Chip
              label={`Extend from ${formatDate(extendsFrom)}`}
              onPress={() =>
                form.setValue('startDate', extendsFrom, { shouldDirty: true })
              }
            />
          </Row>
        )}
      </Stack>
      <FormProvider {...form}>
        <TermFields
          label="Lasts"
          startDate={startDate}
          purchaseDate={machine.purchaseDate}
        />
      </FormProvider>
      <TextField control={control} name="provider" label="Provider" nullable />
      <TextField
        control={control}
        name="terms"
        label="Terms"
        multiline
        nullable
      />
      {cover && (
        <DeleteButton
          label="Delete cover"
          question="Delete this cover?"
          message="Faults in its time will no longer show as covered by it."
          remove={() => deleteCover(cover)}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  );
}
