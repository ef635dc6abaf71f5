import {
  conversion,
  describeMissing,
  unitLabel,
  type Unit,
} from '@coffee-cart/core/units';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { DensityField } from './DensityField';
import { DraftSizeSheet } from './SizeSheet';
import type { MeasureValues } from './values';

/** Asks for the size or density that a conversion lacks, if it lacks one. */
export function MeasureQuestion({
  from,
  to,
}: {
  from: Unit;
  to: Unit;
}): ReactElement {
  const { control } = useFormContext<MeasureValues>();
  const [densityGPerMl, unitSizes] = useWatch({
    control,
    name: ['densityGPerMl', 'unitSizes'],
  });
  const [asking, setAsking] = useState<'size' | 'density' | null>(null);
  const close = (): void => setAsking(null);
  const gap = conversion(from, to, { densityGPerMl, unitSizes });

  return (
    <>
      {gap.missing && (
        <Notice
          tone="warning"
          message={`Converting ${unitLabel(from)} to ${unitLabel(to)} needs ${describeMissing(gap)}.`}
          action={{
            label: `Add the ${gap.missing}`,
            onPress: () => setAsking(gap.missing),
          }}
        />
      )}
      {asking === 'size' && gap.missing === 'size' && (
        <DraftSizeSheet
          initial={{ name: gap.unit, unit: gap.unit === from ? to : from }}
          onClose={close}
        />
      )}
      {asking === 'density' && (
        <Sheet
          title="Density"
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
        >
          <DensityField />
        </Sheet>
      )}
    </>
  );
}
