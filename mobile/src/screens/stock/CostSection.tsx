import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { formatQuantity } from '@coffee-cart/core/numbers';
import { formatCostPer, unitCostOf } from '@coffee-cart/core/stock';
import { conversion, describeMissing } from '@coffee-cart/core/units';
import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import { useEffect, useState, type ReactElement } from 'react';
import { usePrices } from '../../api/inventory';
import { useVendors } from '../../api/vendors';
import { useBusiness } from '../../auth/account';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { PriceImpact } from '../menu/PriceImpact';
import { ContactButtons } from '../vendors/ContactButtons';
import { noteChange, useLastChange } from './last-change';
import { PriceHistory } from './PriceHistory';
import { PriceSheet } from './PriceSheet';

function UnitCost({ item }: { item: InventoryItem }): ReactElement {
  const { currency } = useBusiness();
  const { open } = useNav();
  const { id, unit, pack, yieldPercent } = item;
  const cost = unitCostOf(item);
  const gap = pack && conversion(pack.unit, unit, item);
  if (gap?.missing) {
    return (
      <Notice
        tone="warning"
        message={`The unit cost needs ${describeMissing(gap)}.`}
        action={{
          label: `Add the ${gap.missing}`,
          needsConnection: true,
          onPress: () => open('StockItemForm', { id }),
        }}
      />
    );
  }
  if (!cost)
    return (
      <Text tone="muted">
        No price yet. Add one to cost the recipes that use it.
      </Text>
    );
  const usable = formatCostPer(cost.mul(100).div(yieldPercent), unit, currency);
  return (
    <Stack gap="none">
      <Text variant="title" numeric>
        {formatCostPer(cost, unit, currency)}
      </Text>
      {yieldPercent !== '100' && (
        <Text variant="small" tone="muted">
          {usable} after waste, at {formatQuantity(yieldPercent)}% yield
        </Text>
      )}
    </Stack>
  );
}

/** For owners: what the item costs, what it has cost, and who sells it. */
export function CostSection({ item }: { item: InventoryItem }): ReactElement {
  const prices = usePrices(item.id);
  const vendor = useVendors().data?.find(({ id }) => id === item.vendorId);
  const [pricing, setPricing] = useState(false);
  const change = useLastChange();
  useEffect(() => () => noteChange(null), [item.id]);
  return (
    <Section
      title="Cost"
      action={{
        label: 'New price',
        icon: Plus,
        needsConnection: true,
        onPress: () => setPricing(true),
      }}
    >
      {change?.after.id === item.id && <PriceImpact {...change} />}
      <Card>
        <UnitCost item={item} />
        {item.pack && (
          <QueryView query={prices}>
            {(history) => <PriceHistory item={item} prices={history} />}
          </QueryView>
        )}
      </Card>
      {vendor && (
        <ListRow
          card
          icon={Truck}
          tone="teal"
          title={vendor.name}
          subtitle="Vendor"
          actions={<ContactButtons contact={vendor} />}
        />
      )}
      {pricing && <PriceSheet item={item} onClose={() => setPricing(false)} />}
    </Section>
  );
}
