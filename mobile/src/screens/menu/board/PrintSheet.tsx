import { countOf } from '@coffee-cart/core/text';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Calculator from 'lucide-react-native/icons/calculator';
import type { ReactElement } from 'react';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { useNav } from '../../../navigation/use-nav';
import type { BoardView } from './board';

interface Props {
  view: BoardView;
  /** How many drinks the view leaves. */
  count: number;
  onClose: () => void;
}

export function PrintSheet({ view, count, onClose }: Props): ReactElement {
  const { open } = useNav();

  function print(sheet: 'cards' | 'costing'): void {
    onClose();
    open('MenuPdf', { ...view, sheet });
  }

  return (
    <Sheet title={`Print ${countOf(count, 'drink')}`} onClose={onClose}>
      <ListRow
        icon={BookOpenText}
        title="Recipe cards"
        subtitle="For the bar: quantities and method, no costs"
        onPress={() => print('cards')}
      />
      <ListRow
        icon={Calculator}
        title="Costing sheet"
        subtitle="Each size’s cost and margin, line by line"
        onPress={() => print('costing')}
      />
    </Sheet>
  );
}
