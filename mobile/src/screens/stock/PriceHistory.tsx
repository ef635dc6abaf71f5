import type {
  InventoryItem,
  ItemPrice,
} from '@coffee-cart/core/contracts/inventory';
import { formatDate } from '@coffee-cart/core/dates';
import { formatPercent, type Exact } from '@coffee-cart/core/numbers';
import { formatCostPer, formatPack, unitCostOf } from '@coffee-cart/core/stock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { deletePrice } from '../../api/inventory';
import { useWrite } from '../../api/use-write';
import { useVendors } from '../../api/vendors';
import { useBusiness } from '../../auth/account';
import { Button } from '../../components/Button';
import { LineChart } from '../../components/charts/LineChart';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/dialog';
import { Pill } from '../../components/Pill';
import { Stack } from '../../components/Stack';
import { noteChange } from './last-change';

const FIRST_SHOWN = 3;
const MORE_SHOWN = 20;

function Change({
  cost,
  before,
}: {
  cost: Exact | null;
  before?: Exact | null;
}): ReactElement | null {
  if (!cost || !before?.gt(0) || cost.equals(before)) return null;
  const percent = cost.div(before).sub(1).mul(100);
  const rose = percent.gt(0);
  return (
    <Pill
      dot={false}
      tone={rose ? 'danger' : 'success'}
      label={`${rose ? '+' : ''}${formatPercent(percent)}`}
    />
  );
}

interface Props {
  item: InventoryItem;
  /** The current one first. */
  prices: ItemPrice[];
}

export function PriceHistory({ item, prices }: Props): ReactElement {
  const { currency } = useBusiness();
  const vendors = useVendors().data;
  const [shown, setShown] = useState(FIRST_SHOWN);
  const removal = useWrite(deletePrice, { onSuccess: () => noteChange(null) });
  const costs = prices.map(({ pack }) => unitCostOf({ ...item, pack }));
  const points = prices
    .flatMap(({ date }, index) => {
      const cost = costs[index];
      return cost
        ? {
            date,
            value: cost.valueOf(),
            text: formatCostPer(cost, item.unit, currency),
          }
        : [];
    })
    .reverse();

  async function remove(price: ItemPrice): Promise<void> {
    const message = `${formatPack(price.pack, currency)}, paid ${formatDate(price.date)}.`;
    const sure = await confirm({
      tone: 'danger',
      title: 'Remove this price?',
      message,
      confirmLabel: 'Remove',
    });
    if (sure) removal.mutate(price);
  }

  return (
    <Stack gap="xs">
      {points[0]?.date !== points.at(-1)?.date && (
        <LineChart label="Unit cost over time" points={points} />
      )}
      {prices.slice(0, shown).map((price, index) => (
        <ListRow
          key={price.id}
          title={formatPack(price.pack, currency)}
          subtitle={[
            formatDate(price.date),
            vendors?.find(({ id }) => id === price.vendorId)?.name,
            price.receiptId && 'from a receipt',
          ]
            .filter(Boolean)
            .join(' · ')}
          trailing={
            <Change cost={costs[index] ?? null} before={costs[index + 1]} />
          }
          actions={
            !price.receiptId && (
              <IconButton
                icon={Trash}
                variant="quiet"
                label={`Remove the price of ${formatDate(price.date)}`}
                needsConnection
                onPress={() => remove(price)}
              />
            )
          }
        />
      ))}
      {prices.length > shown && (
        <Button
          variant="text"
          label="Show earlier prices"
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Stack>
  );
}
