import { formatDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { useCostHistory } from '../../../api/menu';
import { useMoney } from '../../../auth/account';
import { Card } from '../../../components/Card';
import { LineChart } from '../../../components/charts/LineChart';
import { Text } from '../../../components/Text';

/** Appears once a price in the drink has moved. */
export function CostHistory({
  id,
  sizeIndex,
}: {
  id: string;
  sizeIndex: number;
}): ReactElement | null {
  const { money } = useMoney();

  const { data: history = [] } = useCostHistory(id);
  const known = history.flatMap(({ date, costs, estimated }) => {
    const cost = costs[sizeIndex];
    return cost ? { date, cost, estimated } : [];
  });
  const last = known.at(-1);
  if (!last || known.length < 2) return null;

  const firstSure = known.find(({ estimated }) => !estimated) ?? last;
  return (
    <Card title="Cost over time">
      <LineChart
        label="Cost over time"
        points={known.map(({ date, cost }) => ({
          date,
          value: Number(cost),
          text: money(cost),
        }))}
      />
      <Text variant="small" tone="muted">
        Today’s recipe at past prices.
        {firstSure !== known[0] &&
          ` Before ${formatDate(firstSure.date)}, an ingredient with no price yet counts at its first one.`}
      </Text>
    </Card>
  );
}
