import { createSearch } from '@coffee-cart/core/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useInventory } from '../../api/inventory';
import { useIsOwner } from '../../auth/account';
import type { EmptyStateProps } from '../../components/EmptyState';
import { addAction } from '../../components/header-actions';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useFoundRows } from '../../components/use-found-rows';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { categoryOptions } from './categories';
import { StockFilters } from './StockFilters';
import { StockRow } from './StockRow';
import { useLowFilter } from './use-low-filter';

const ALL = { value: '', label: 'All' };

export default function StockScreen({
  route,
}: RouteProps<'Stock'>): ReactElement {
  const inventory = useInventory();
  const { data: items, dataUpdatedAt } = inventory;
  const isOwner = useIsOwner();
  const { open } = useNav();
  const [typed, setTyped] = useState('');
  const [chosen, setCategory] = useState(ALL.value);
  const lowOnly = route.params?.show === 'low';

  const search = useMemo(
    () => createSearch(items ?? [], ({ name, category }) => [name, category]),
    [items],
  );
  const categories = useMemo(() => [ALL, ...categoryOptions(items)], [items]);
  const category = categories.some(({ value }) => value === chosen)
    ? chosen
    : ALL.value;
  const passesLowFilter = useLowFilter(lowOnly);
  const shown = useFoundRows(typed, (text) =>
    search(text).filter(
      (item) =>
        passesLowFilter(item) && (!category || item.category === category),
    ),
  );

  const add = addAction(() => open('StockItemForm'));

  function whyEmpty(): EmptyStateProps {
    if (!items?.length) {
      return isOwner
        ? {
            icon: Package,
            title: 'No stock yet',
            message:
              'Add beans, milk and cups to track what is left and what it costs.',
            action: { ...add, label: 'Add an item' },
          }
        : {
            icon: Package,
            title: 'No stock yet',
            message: 'Items appear here once an owner adds them.',
          };
    }
    return lowOnly && !typed && !category
      ? {
          icon: CircleCheck,
          tone: 'success',
          title: 'Nothing is low',
          message: 'Every item is above its reorder level.',
        }
      : {
          icon: SearchX,
          tone: 'muted',
          title: 'No item matches',
          message: 'Try another word, or clear a filter.',
        };
  }

  const filters = (
    <>
      <SearchBox label="Search stock" value={typed} onChange={setTyped} />
      <StockFilters
        categories={categories}
        category={category}
        onCategory={setCategory}
        lowOnly={lowOnly}
      />
    </>
  );

  return (
    <Screen title="Stock" scroll={false} actions={isOwner ? [add] : []}>
      <List
        query={inventory}
        items={shown}
        reuseRows
        header={Boolean(items?.length) && filters}
        empty={whyEmpty()}
        renderItem={(item) => <StockRow item={item} readAt={dataUpdatedAt} />}
      />
    </Screen>
  );
}
