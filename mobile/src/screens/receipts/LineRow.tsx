import { formatQuantity } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { useEquipmentList } from '../../api/equipment';
import { useInventory } from '../../api/inventory';
import { useBusiness, useMoney } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { effectOf, type Line } from './line-effect';

interface Props {
  line: Line;
  appliesToStock: boolean;
  onPress: () => void;
}

export function LineRow({
  line,
  appliesToStock,
  onPress,
}: Props): ReactElement {
  const { money, unitCost } = useMoney();
  const { currency } = useBusiness();
  const item = useInventory().data?.find(
    ({ id }) => id === line.inventoryItemId,
  );
  const machine = useEquipmentList().data?.find(
    ({ id }) => id === line.equipmentId,
  );
  const effect =
    item && appliesToStock ? effectOf(line, item, currency) : undefined;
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
      {item && (
        <Text variant="label" tone={effect?.tone ?? 'muted'}>
          {effect
            ? `${item.name}: ${effect.text}${effect.jump ? '. Check this cost' : ''}`
            : item.name}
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
