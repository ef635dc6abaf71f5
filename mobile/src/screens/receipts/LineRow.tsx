import type { Ingredient } from '@coffee-cart/core/contracts/inventory';
import { formatQuantity } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { useEquipmentList } from '../../api/equipment';
import { useInventory } from '../../api/inventory';
import { useMoney } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useLineEffect, type Line, type OnReceipt } from './line-effect';

interface Props {
  line: Line;
  receipt: OnReceipt;
  appliesToStock: boolean;
  onPress: () => void;
}

function StockEffect({
  line,
  item,
  receipt,
}: Pick<Props, 'line' | 'receipt'> & { item: Ingredient }): ReactElement {
  const { text, tone, jump } = useLineEffect(line, item, receipt);
  return (
    <Text variant="label" tone={tone}>
      {`${item.name}: ${text}${jump ? '. Check this cost' : ''}`}
    </Text>
  );
}

export function LineRow({
  line,
  receipt,
  appliesToStock,
  onPress,
}: Props): ReactElement {
  const { money, unitCost } = useMoney();
  const item = useInventory().data?.find(
    ({ id }) => id === line.inventoryItemId,
  );
  const machine = useEquipmentList().data?.find(
    ({ id }) => id === line.equipmentId,
  );
  return (
    <ListRow
      title={line.description || 'No description'}
      subtitle={
        line.qty === '1'
          ? null
          : `${formatQuantity(line.qty)} × ${unitCost(line.unitPrice)}`
      }
      trailing={
        <Text variant="strong" numeric>
          {money(line.lineTotal)}
        </Text>
      }
      onPress={onPress}
    >
      {item && appliesToStock && (
        <StockEffect line={line} item={item} receipt={receipt} />
      )}
      {item && !appliesToStock && (
        <Text variant="label" tone="muted">
          {item.name}
        </Text>
      )}
      {machine && (
        <Text variant="label" tone="primary">
          {`${line.equipmentUse === 'part' ? 'Part for' : 'Purchase of'} ${machine.name}`}
        </Text>
      )}
    </ListRow>
  );
}
