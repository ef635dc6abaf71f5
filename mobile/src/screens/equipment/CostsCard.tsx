import type { OwnershipCosts } from '@coffee-cart/core/contracts/equipment';
import { formatDate } from '@coffee-cart/core/dates';
import { exact } from '@coffee-cart/core/numbers';
import type { ReactElement } from 'react';
import { useMoney } from '../../auth/account';
import { Card } from '../../components/Card';
import { BarChart } from '../../components/charts/BarChart';
import { Divider } from '../../components/Divider';
import { KeyValue } from '../../components/KeyValue';
import { Text } from '../../components/Text';

/** Cost of ownership, for one machine or for all. */
export function CostsCard({ costs }: { costs: OwnershipCosts }): ReactElement {
  const { money } = useMoney();
  const { purchase, upkeep, recovered, total, upkeepByMonth } = costs;
  const bars = upkeepByMonth.map(({ month, amount }) => ({
    label: formatDate(month, 'month'),
    value: Number(amount),
    text: money(amount),
  }));
  return (
    <>
      <Card title="Cost of ownership">
        <KeyValue
          label="Purchase"
          value={purchase ? money(purchase) : 'Not recorded'}
        />
        <KeyValue label="Upkeep" value={money(upkeep)} />
        {recovered !== '0' && (
          <KeyValue
            label="Recovered by claims"
            value={money(exact(recovered).neg())}
            tone="success"
          />
        )}
        <Divider />
        <KeyValue label={purchase ? 'Total' : 'Total without purchase'}>
          <Text variant="subtitle" numeric>
            {money(total)}
          </Text>
        </KeyValue>
      </Card>
      <Card title="Upkeep by month">
        {bars.some(({ value }) => value > 0) ? (
          <BarChart label="Upkeep in the last twelve months" bars={bars} />
        ) : (
          <Text tone="muted">No costs logged in the last twelve months.</Text>
        )}
      </Card>
    </>
  );
}
