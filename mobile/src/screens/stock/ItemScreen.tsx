import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactElement } from 'react';
import { useItem, useMovements } from '../../api/inventory';
import { useIsOwner } from '../../auth/account';
import { editAction } from '../../components/header-actions';
import { List } from '../../components/List';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { PhotoStrip } from '../../photos';
import { WhereUsed } from '../menu/WhereUsed';
import { CostSection } from './CostSection';
import { LevelCard } from './LevelCard';
import { MovementRow } from './MovementRow';

function Item({
  item,
  readAt,
}: {
  item: InventoryItem;
  readAt: number;
}): ReactElement {
  const { id } = item;
  const movements = useMovements(id);
  const isOwner = useIsOwner();
  const { open } = useNav();
  const edit = editAction(() => open('StockItemForm', { id }));
  return (
    <Screen
      title={item.name}
      subtitle={item.category || undefined}
      scroll={false}
      actions={isOwner ? [edit] : []}
    >
      <List
        query={movements}
        items={movements.data}
        header={
          <Stack>
            <LevelCard item={item} readAt={readAt} />
            {item.photoKey && (
              <PhotoStrip
                owner={{ ownerType: 'inventory', ownerId: id }}
                editable={isOwner}
              />
            )}
            {isOwner && <CostSection item={item} />}
            <WhereUsed inventoryItemId={id} />
            <Section title="Movements" />
          </Stack>
        }
        empty={{
          icon: ArrowUpDown,
          tone: 'muted',
          title: 'No movements yet',
          message: 'Every tap, count and delivery is listed here.',
        }}
        renderItem={(movement) => <MovementRow movement={movement} />}
        onEndReached={() => {
          if (movements.hasNextPage && !movements.isFetching)
            void movements.fetchNextPage();
        }}
      />
    </Screen>
  );
}

export default function ItemScreen({
  route,
}: RouteProps<'StockItem'>): ReactElement {
  const query = useItem(route.params.id);
  return (
    <QueryScreen title="Item" query={query}>
      {(item) => <Item item={item} readAt={query.dataUpdatedAt} />}
    </QueryScreen>
  );
}
