import { describePricing, STANDING_LABELS } from '@coffee-cart/core/costing';
import { createSearch } from '@coffee-cart/core/text';
import Coffee from 'lucide-react-native/icons/coffee';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Plus from 'lucide-react-native/icons/plus';
import Printer from 'lucide-react-native/icons/printer';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { useDrinks } from '../../../api/menu';
import { useIsOwner } from '../../../auth/account';
import { Chip } from '../../../components/Chip';
import { Chips } from '../../../components/Chips';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { usePricing } from '../use-recipe-book';
import { categoriesOf, passes, ranked, type Filter } from './board';
import { MarginRow, PriceRow } from './DrinkRow';
import { MenuTools } from './MenuTools';
import { PrintSheet } from './PrintSheet';

const FILTERS: [Filter, string][] = [
  ['below_target', STANDING_LABELS.below_target],
  ['incomplete', STANDING_LABELS.incomplete],
  ['archived', 'Archived'],
];

export default function MenuScreen({
  route,
}: RouteProps<'Menu'>): ReactElement {
  const { open } = useNav();
  const isOwner = useIsOwner();
  const pricing = usePricing();
  const query = useDrinks();
  const [typed, setTyped] = useState('');
  const [category, setCategory] = useState('');
  const [filter, setFilter] = useState<Filter | undefined>(route.params?.show);
  const [isPrinting, setPrinting] = useState(false);

  const drinks = useMemo(() => ranked(query.data ?? []), [query.data]);
  const search = useMemo(
    () => createSearch(drinks, (drink) => [drink.name, drink.category]),
    [drinks],
  );
  const shown = search(typed).filter(
    (drink) =>
      passes(drink, filter) && (!category || drink.category === category),
  );

  const filterChips = FILTERS.map(([value, label]) => {
    const { length } = drinks.filter((drink) => passes(drink, value));
    const selected = filter === value;
    return (
      (length > 0 || selected) && (
        <Chip
          key={value}
          label={`${label} (${length})`}
          selected={selected}
          onPress={() => setFilter(selected ? undefined : value)}
        />
      )
    );
  });
  const add = {
    label: 'Add',
    icon: Plus,
    needsConnection: true,
    onPress: () => open('DrinkForm'),
  };
  const Row = isOwner ? MarginRow : PriceRow;

  return (
    <Screen
      title="Menu"
      subtitle={isOwner ? describePricing(pricing) : undefined}
      scroll={false}
      actions={
        isOwner
          ? [
              shown.length > 0 && {
                label: 'Print',
                icon: Printer,
                onPress: () => setPrinting(true),
              },
              { ...add, showLabel: true },
            ]
          : [
              {
                label: 'Batches',
                icon: FlaskConical,
                showLabel: true,
                onPress: () => open('Batches'),
              },
            ]
      }
    >
      <List
        query={query}
        items={shown}
        renderItem={(drink) => <Row drink={drink} />}
        header={
          <>
            {isOwner && <MenuTools />}
            {drinks.length > 0 && (
              <>
                <SearchBox
                  label="Search the menu"
                  value={typed}
                  onChange={setTyped}
                />
                <Chips
                  scroll
                  label="Category"
                  leading={isOwner && filterChips}
                  options={[
                    { value: '', label: 'All' },
                    ...categoriesOf(
                      drinks.filter(
                        (drink) => drink.archived === (filter === 'archived'),
                      ),
                    ),
                  ]}
                  value={category}
                  onChange={setCategory}
                />
              </>
            )}
          </>
        }
        empty={
          drinks.length > 0
            ? {
                icon: SearchX,
                tone: 'muted',
                title: 'No drink matches',
                message: 'Try another word or filter.',
              }
            : {
                icon: Coffee,
                tone: 'orange',
                title: 'Nothing on the menu yet',
                message: isOwner
                  ? 'Add a drink to see what it costs and what it earns.'
                  : 'Recipes appear here once an owner adds them.',
                action: isOwner ? { ...add, label: 'Add a drink' } : undefined,
              }
        }
      />
      {isPrinting && (
        <PrintSheet drinks={shown} onClose={() => setPrinting(false)} />
      )}
    </Screen>
  );
}
