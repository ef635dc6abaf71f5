import type { Batch } from '@coffee-cart/core/contracts/menu';
import { formatAmount } from '@coffee-cart/core/units';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactElement } from 'react';
import { useBatches } from '../../../api/menu';
import { useIsOwner, useMoney } from '../../../auth/account';
import { addAction } from '../../../components/header-actions';
import { List } from '../../../components/List';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { useNav } from '../../../navigation/use-nav';
import { StandingPill } from '../StandingPill';

export default function BatchesScreen(): ReactElement {
  const { open } = useNav();
  const { money } = useMoney();
  const isOwner = useIsOwner();
  const query = useBatches();
  const batches = query.data
    ?.filter(({ archived }) => isOwner || !archived)
    .sort((a, b) => Number(a.archived) - Number(b.archived));
  const add = addAction(() => open('BatchForm'));
  const pillFor = ({ archived, cost }: Batch): ReactElement | false =>
    archived ? (
      <Pill label="Archived" />
    ) : (
      cost === null && <StandingPill standing="incomplete" />
    );

  return (
    <Screen title="Batches" scroll={false} actions={[isOwner && add]}>
      <List
        query={query}
        items={batches}
        empty={{
          icon: FlaskConical,
          tone: 'purple',
          title: 'No batches yet',
          message:
            'A batch is made ahead and used in other recipes: cold brew, a syrup, espresso shots.',
          action: isOwner ? { ...add, label: 'Add a batch' } : undefined,
        }}
        renderItem={(batch) => (
          <ListRow
            card
            icon={FlaskConical}
            tone="purple"
            title={batch.name}
            subtitle={`Makes ${formatAmount(batch.yieldQuantity, batch.yieldUnit)}${batch.cost ? ` for ${money(batch.cost)}` : ''}`}
            trailing={pillFor(batch)}
            onPress={() => open('Batch', { id: batch.id })}
          />
        )}
      />
    </Screen>
  );
}
