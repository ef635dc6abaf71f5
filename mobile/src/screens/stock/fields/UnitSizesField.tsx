import { MOST_UNIT_SIZES } from '@coffee-cart/core/contracts/inventory';
import { formatAmount, STANDARD_UNITS } from '@coffee-cart/core/units';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Labelled } from '../../../components/inputs/Labelled';
import { ListRow } from '../../../components/ListRow';
import { DraftSizeSheet } from './SizeSheet';
import type { MeasureValues } from './values';

export function UnitSizesField(): ReactElement {
  const { control, setValue } = useFormContext<MeasureValues>();
  const [unit, sizes] = useWatch({ control, name: ['unit', 'unitSizes'] });
  const [editing, setEditing] = useState<number | null>(null);
  const isMeasure = unit !== 'each' && STANDARD_UNITS.has(unit);
  const suggested =
    isMeasure || sizes.length > 0
      ? { name: '', unit }
      : { name: unit, unit: '' };

  return (
    <Labelled
      label="Unit sizes"
      hint="Lets you count in cartons and pour in ml, or dose by the pump or shot."
    >
      {sizes.map((size, index) => {
        const text = `${formatAmount('1', size.name)} = ${formatAmount(size.quantity, size.unit)}`;
        const others = sizes.filter((other) => other !== size);
        return (
          <ListRow
            card
            key={text}
            title={text}
            onPress={() => setEditing(index)}
            actions={
              <IconButton
                icon={X}
                variant="quiet"
                label={`Remove ${text}`}
                onPress={() =>
                  setValue('unitSizes', others, { shouldDirty: true })
                }
              />
            }
          />
        );
      })}
      {sizes.length < MOST_UNIT_SIZES && (
        <Button
          variant="tinted"
          icon={Plus}
          label="Add a unit size"
          onPress={() => setEditing(sizes.length)}
        />
      )}
      {editing !== null && (
        <DraftSizeSheet
          initial={sizes[editing] ?? suggested}
          replacing={editing}
          onClose={() => setEditing(null)}
        />
      )}
    </Labelled>
  );
}
