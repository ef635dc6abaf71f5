import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import type { EquipmentUse } from '@coffee-cart/core/contracts/receipts';
import { purchaseOf, usualPack } from '@coffee-cart/core/receipts';
import { unitLabel, unitsFor } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useEquipmentList } from '../../api/equipment';
import { useInventory } from '../../api/inventory';
import { Columns } from '../../components/Columns';
import { ChoiceField } from '../../components/form/ChoiceField';
import { NumberField } from '../../components/form/NumberField';
import { PickerField } from '../../components/form/PickerField';
import { SelectField } from '../../components/form/SelectField';
import { Notice } from '../../components/Notice';
import { useLineEffect, type Line, type OnReceipt } from './line-effect';
import { toLine, type LineValues } from './line-values';

interface Props {
  form: UseFormReturn<LineValues>;
}

const toOption = ({
  id,
  name,
}: {
  id: string;
  name: string;
}): { value: string; label: string } => ({ value: id, label: name });

function EffectNotice({
  line,
  item,
  receipt,
}: {
  line: Line;
  item: Ingredient;
  receipt: OnReceipt;
}): ReactElement {
  const { text, tone, jump } = useLineEffect(line, item, receipt);
  return (
    <Notice
      tone={tone}
      title={text}
      message={jump && `${jump} Check what one holds.`}
    />
  );
}

export function ItemFields({
  form: { control, setValue },
  receipt,
}: Props & { receipt: OnReceipt }): ReactElement {
  const items = useInventory().data ?? [];
  const line = toLine(useWatch({ control }) as LineValues);
  const item = items.find(({ id }) => id === line.inventoryItemId);

  function suggestPack(id: string | null): void {
    const chosen = items.find((each) => each.id === id);
    if (!chosen) return;
    const { quantity, unit } = usualPack(chosen);
    setValue('packQuantity', quantity, { shouldValidate: true });
    setValue('packUnit', unit);
  }

  return (
    <>
      <PickerField
        control={control}
        name="inventoryItemId"
        label="Stock item"
        required="Choose the item"
        options={items.map(toOption)}
        onChanged={suggestPack}
        validate={() =>
          item && line.pack && purchaseOf(line, item).problem
            ? 'This line cannot be added to it'
            : undefined
        }
      />
      {item && (
        <Columns>
          <NumberField
            control={control}
            name="packQuantity"
            label="One of these holds"
            required
            positive
          />
          <SelectField
            control={control}
            name="packUnit"
            label="Unit"
            options={unitsFor(item).map((unit) => ({
              value: unit,
              label: unitLabel(unit),
            }))}
          />
        </Columns>
      )}
      {item && line.pack && (
        <EffectNotice line={line} item={item} receipt={receipt} />
      )}
    </>
  );
}

const USES = [
  { value: 'purchase', label: 'The machine itself' },
  { value: 'part', label: 'A part for it' },
] as const;

const USE_HINTS: Record<EquipmentUse, string> = {
  purchase: 'Sets its purchase price, if it has none.',
  part: 'Counts as a repair cost in its history.',
};

export function MachineFields({ form: { control } }: Props): ReactElement {
  const machines = useEquipmentList().data ?? [];
  const use = useWatch({ control, name: 'equipmentUse' });
  return (
    <>
      <PickerField
        control={control}
        name="equipmentId"
        label="Machine"
        required="Choose the machine"
        options={machines.map(toOption)}
      />
      <ChoiceField
        control={control}
        name="equipmentUse"
        label="What did this line buy?"
        required="Choose the machine itself, or a part"
        options={USES}
        hint={use ? USE_HINTS[use] : undefined}
      />
    </>
  );
}
