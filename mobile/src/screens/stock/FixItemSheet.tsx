import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import type { CostProblem } from '@coffee-cart/core/contracts/menu';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { updateItem, useItem } from '../../api/inventory';
import { FormSheet } from '../../components/form/FormSheet';
import { useSaveForm } from '../../components/form/use-save-form';
import { DensityField } from './fields/DensityField';
import { SizeSheet } from './fields/SizeSheet';
import { PriceSheet } from './PriceSheet';

/** Asks for the one thing that an item lacks, without leaving the recipe. */
export function FixItemSheet({
  problem,
  onClose,
}: {
  problem: CostProblem;
  onClose: () => void;
}): ReactElement | null {
  const { data: item } = useItem(problem.inventoryItemId ?? undefined);
  if (!item) return null;
  if (problem.kind === 'needs_size') {
    return (
      <SizeSheet
        item={item}
        initial={{
          name: problem.unit,
          unit: problem.unit === item.unit ? '' : item.unit,
        }}
        onSave={(unitSizes) => updateItem(item.id, { unitSizes })}
        onClose={onClose}
      />
    );
  }
  return problem.kind === 'needs_density' ? (
    <DensitySheet item={item} onClose={onClose} />
  ) : (
    <PriceSheet item={item} title={item.name} onClose={onClose} />
  );
}

function DensitySheet({
  item: { id, name, unit, densityGPerMl, unitSizes },
  onClose,
}: {
  item: InventoryItem;
  onClose: () => void;
}): ReactElement {
  const form = useSaveForm({
    defaultValues: { name, unit, densityGPerMl, unitSizes },
    save: (values) => updateItem(id, { densityGPerMl: values.densityGPerMl }),
    onSaved: onClose,
  });
  return (
    <FormProvider {...form}>
      <FormSheet form={form} title={name} onClose={onClose}>
        <DensityField />
      </FormSheet>
    </FormProvider>
  );
}
