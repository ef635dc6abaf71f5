import { exact, type Decimal, type Exact } from '@coffee-cart/core/numbers';
import { unitLabel, type Unit } from '@coffee-cart/core/units';
import type { ReactElement } from 'react';
import { useMoney } from '../../../auth/account';
import { Figures } from '../../../components/Figures';

interface Props {
  cost: Exact | null;
  yieldQuantity: Decimal | null;
  yieldUnit: Unit;
}

export function BatchFigures({
  cost,
  yieldQuantity,
  yieldUnit,
}: Props): ReactElement {
  const { money, unitCost } = useMoney();
  const made = exact(yieldQuantity ?? '0');
  return (
    <Figures
      figures={[
        { label: 'Batch cost', value: money(cost) },
        {
          label: yieldUnit === 'each' ? 'Each' : `Per ${unitLabel(yieldUnit)}`,
          value: unitCost(made.gt(0) ? cost?.div(made) : null),
        },
      ]}
    />
  );
}
