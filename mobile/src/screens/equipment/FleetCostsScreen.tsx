import { countOf } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { useFleetTotals } from '../../api/equipment';
import { useMoney } from '../../auth/account';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { CostsCard } from './CostsCard';

export default function FleetCostsScreen(): ReactElement {
  const totals = useFleetTotals();
  const { money } = useMoney();
  const { open } = useNav();
  return (
    <Screen title="Equipment value and costs">
      <QueryView query={totals}>
        {({ count, value, unvaluedCount, costs, costliest }) => (
          <>
            <Card title="Value today">
              <Text variant="display" numeric>
                {money(value)}
              </Text>
              <Text variant="small" tone="muted">
                {countOf(count, 'machine')} in service. Retired ones count only
                in the costs below.
              </Text>
              {unvaluedCount > 0 && (
                <Notice
                  tone="warning"
                  message={`Left out: ${countOf(unvaluedCount, 'machine')} with no price or value.`}
                />
              )}
            </Card>
            <CostsCard costs={costs} />
            {costliest.length > 0 && (
              <Card title="Most upkeep" rows>
                {costliest.map(({ id, name, upkeep }) => (
                  <ListRow
                    key={id}
                    title={name}
                    trailing={<Text numeric>{money(upkeep)}</Text>}
                    onPress={() => open('EquipmentDetail', { id })}
                  />
                ))}
              </Card>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
