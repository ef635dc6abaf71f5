import { describePricing } from '@coffee-cart/core/costing';
import Coffee from 'lucide-react-native/icons/coffee';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Printer from 'lucide-react-native/icons/printer';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useDrinks } from '../../../api/menu';
import { useIsOwner } from '../../../auth/account';
import { Button } from '../../../components/Button';
import { addAction } from '../../../components/header-actions';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { SearchBox } from '../../../components/SearchBox';
import { useFoundRows } from '../../../components/use-found-rows';
import type { RouteProps } from '../../../navigation/routes';
import { useNav } from '../../../navigation/use-nav';
import { usePricing } from '../use-recipe-book';
import { boardSearch, ranked, type BoardView } from './board';
import { BoardFilters } from './BoardFilters';
import { MarginRow, PriceRow } from './DrinkRow';
import { MenuTools } from './MenuTools';
import { PrintSheet } from './PrintSheet';

export default function MenuScreen({
  route,
}: RouteProps<'Menu'>): ReactElement {
  const { open } = useNav();
  const isOwner = useIsOwner();
  const pricing = usePricing();
  const query = useDrinks();
  const [view, setView] = useState<BoardView>({ show: route.params?.show });
  const [isPrinting, setPrinting] = useState(false);
  const change = useCallback(
    (part: BoardView) => setView((before) => ({ ...before, ...part })),
    [],
  );

  const drinks = useMemo(() => ranked(query.data ?? []), [query.data]);
  const find = useMemo(() => boardSearch(drinks), [drinks]);
  const shown = useFoundRows(view.search ?? '', (search) =>
    find({ ...view, search }),
  );
  const hasAny = drinks.some(({ archived }) => isOwner || !archived);

  const add = addAction(() => open('DrinkForm'));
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
              add,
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
        reuseRows
        renderItem={(drink) => <Row drink={drink} />}
        header={
          <>
            {isOwner && <MenuTools />}
            {hasAny && (
              <>
                <SearchBox
                  label="Search the menu"
                  value={view.search ?? ''}
                  onChange={(search) => change({ search })}
                />
                <BoardFilters
                  drinks={drinks}
                  category={view.category}
                  show={view.show}
                  onChange={change}
                />
              </>
            )}
          </>
        }
        empty={
          hasAny
            ? {
                icon: SearchX,
                tone: 'muted',
                title: 'No drink matches',
                action: {
                  label: 'Show all',
                  variant: 'tinted',
                  onPress: () => setView({}),
                },
              }
            : {
                icon: Coffee,
                tone: 'orange',
                title: 'Nothing on the menu yet',
                message: isOwner
                  ? 'Add a drink to see what it costs and what it earns.'
                  : 'Recipes appear here once an owner adds them.',
                action: isOwner ? { ...add, label: 'Add a drink' } : undefined,
                children: isOwner && (
                  <Button
                    label="Import a spreadsheet"
                    variant="text"
                    needsConnection
                    onPress={() => open('Import', { kind: 'menu' })}
                  />
                ),
              }
        }
      />
      {isPrinting && (
        <PrintSheet
          view={view}
          count={shown.length}
          onClose={() => setPrinting(false)}
        />
      )}
    </Screen>
  );
}
