import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { stockState, stockValue } from '@coffee-cart/core/stock';
import { formatAmount } from '@coffee-cart/core/units';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { useLevel } from '../../api/inventory';
import { useIsOwner, useMoney } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Figures } from '../../components/Figures';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { useOnline } from '../../offline/connection';
import { CountSheet } from './CountSheet';
import { Stepper } from './Stepper';
import { STOCK_LOOKS } from './stock-look';

export function LevelCard(props: {
  item: InventoryItem;
  readAt: number;
}): ReactElement {
  const { item, waiting } = useLevel(props.item, props.readAt);
  const [counting, setCounting] = useState(false);
  const online = useOnline();
  const { money } = useMoney();
  const look = STOCK_LOOKS[stockState(item)];
  const figures = [
    { label: 'Reorder at', value: formatAmount(item.reorderLevel, item.unit) },
    { label: 'One tap', value: formatAmount(item.adjustStep, item.unit) },
    ...(useIsOwner()
      ? [{ label: 'Worth', value: money(stockValue(item)) }]
      : []),
  ];
  return (
    <Card stripe={look.tone}>
      <Row spread>
        <Pill {...look} />
        {waiting && !online && <Pill icon={CloudOff} label="Pending" />}
      </Row>
      <Stepper item={item} large />
      <Figures figures={figures} />
      <Button
        variant="tinted"
        icon={ListChecks}
        label="Count"
        needsConnection
        onPress={() => setCounting(true)}
      />
      {counting && (
        <CountSheet item={item} onClose={() => setCounting(false)} />
      )}
    </Card>
  );
}
