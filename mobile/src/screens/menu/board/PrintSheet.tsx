import type { MenuItem } from '@coffee-cart/core/contracts/menu';
import { countOf } from '@coffee-cart/core/text';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Sheet } from '../../../components/Sheet';
import { useMenuPrinting } from '../use-menu-printing';
import { useRecipeBook } from '../use-recipe-book';

interface Props {
  /** Those that the search and filters leave. */
  drinks: MenuItem[];
  onClose: () => void;
}

export function PrintSheet({ drinks, onClose }: Props): ReactElement {
  const { printCards, printCostingSheet } = useMenuPrinting();
  const byName = [...drinks].sort((a, b) => a.name.localeCompare(b.name));
  return (
    <Sheet title={`Print ${countOf(drinks.length, 'drink')}`} onClose={onClose}>
      <QueryView query={useRecipeBook()}>
        {(book) => (
          <>
            <ListRow
              icon={BookOpenText}
              title="Recipe cards"
              subtitle="For the bar: quantities and method, no costs"
              onPress={() => {
                onClose();
                printCards({ drinks: byName, options: book.options });
              }}
            />
            <ListRow
              icon={Calculator}
              title="Costing sheet"
              subtitle="Each size’s cost and margin, line by line"
              onPress={() => {
                onClose();
                printCostingSheet({ ...book, drinks: byName });
              }}
            />
          </>
        )}
      </QueryView>
    </Sheet>
  );
}
