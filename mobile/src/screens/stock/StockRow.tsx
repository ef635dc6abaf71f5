import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { stockState } from '@coffee-cart/core/stock';
import Package from 'lucide-react-native/icons/package';
import { memo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useLevel, type Level } from '../../api/inventory';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { useOnline } from '../../offline/connection';
import { Thumbnail } from '../../photos';
import { Stepper } from './Stepper';
import { STOCK_LOOKS } from './stock-look';

/** On a narrower phone the name needs the space. */
const ROOM_FOR_A_PICTURE = 380;

interface Props {
  /** From `useInventory`, with that query's `dataUpdatedAt`. */
  item: InventoryItem;
  readAt: number;
}

/** Split in two, so that a refresh redraws only the rows that it changed. */
export function StockRow({ item, readAt }: Props): ReactElement {
  return <LevelRow {...useLevel(item, readAt)} />;
}

const LevelRow = memo(function LevelRow({
  item,
  waiting,
}: Level): ReactElement {
  const { open } = useNav();
  const online = useOnline();
  const roomy = useWindowDimensions().width >= ROOM_FOR_A_PICTURE;
  const { label, tone } = STOCK_LOOKS[stockState(item)];
  return (
    <ListRow
      card
      stripe={tone}
      title={item.name}
      titleLines={3}
      leading={
        roomy && (
          <Thumbnail
            photoKey={item.photoKey}
            icon={Package}
            tone={tone}
            size={36}
          />
        )
      }
      onPress={() => open('StockItem', { id: item.id })}
      actions={<Stepper item={item} />}
    >
      <Text variant="tag" tone={tone}>
        {label}
        {waiting && !online && (
          <Text variant="caption" tone="muted">
            {' · Pending'}
          </Text>
        )}
      </Text>
    </ListRow>
  );
});
