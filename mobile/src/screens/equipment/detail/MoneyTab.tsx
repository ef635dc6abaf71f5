import type { ValueBasis } from '@coffee-cart/core/contracts/equipment';
import { describeMonths } from '@coffee-cart/core/equipment';
import type { ReactElement } from 'react';
import { useMoney } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { EquipmentReceipts } from '../../receipts/EquipmentReceipts';
import { CostsCard } from '../CostsCard';
import type { MachineProps } from '../editing';

export function MoneyTab({
  machine,
}: Pick<MachineProps, 'machine'>): ReactElement {
  const { money } = useMoney();
  const {
    value,
    valueBasis,
    usefulLifeMonths,
    purchasePrice,
    salvageValue,
    costs,
  } = machine;
  const explanations: Record<ValueBasis, string> = {
    typed: 'Your own estimate.',
    depreciated: `Falls each whole month, from ${money(purchasePrice)} to ${money(salvageValue ?? '0')} over ${describeMonths(usefulLifeMonths ?? 0)}.`,
    purchase_price:
      'The purchase price. With a purchase date and a useful life, it would depreciate.',
  };
  return (
    <>
      <Card title="Value today">
        <Text variant="display" numeric>
          {money(value)}
        </Text>
        <Text variant="small" tone="muted">
          {valueBasis
            ? explanations[valueBasis]
            : 'Edit the machine to add a purchase price or a current value.'}
        </Text>
        {machine.status === 'retired' && (
          <Notice message="Retired, so it is left out of the insured total." />
        )}
      </Card>
      {costs && <CostsCard costs={costs} />}
      <EquipmentReceipts equipmentId={machine.id} />
    </>
  );
}
