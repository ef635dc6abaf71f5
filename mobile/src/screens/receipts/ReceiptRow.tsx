import type { ReceiptSummary } from '@coffee-cart/core/contracts/receipts';
import { formatDate } from '@coffee-cart/core/dates';
import { countOf } from '@coffee-cart/core/text';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import type { ReactElement } from 'react';
import { useMoney } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { Thumbnail } from '../../photos';

export function ReceiptRow({
  receipt,
  card,
}: {
  receipt: ReceiptSummary;
  card?: boolean;
}): ReactElement {
  const { id, date, vendorName, lineCount, imageKey, savedAt, total } = receipt;
  const { money } = useMoney();
  const { open } = useNav();
  return (
    <ListRow
      card={card}
      leading={
        <Thumbnail photoKey={imageKey} icon={ReceiptIcon} tone="success" />
      }
      title={vendorName ?? 'Receipt'}
      subtitle={
        savedAt
          ? `${formatDate(date)} · ${countOf(lineCount, 'line')}`
          : formatDate(date)
      }
      trailing={
        savedAt ? (
          <Text variant="strong" numeric>
            {money(total)}
          </Text>
        ) : (
          <Pill tone="warning" label="To review" />
        )
      }
      onPress={() => open('Receipt', { id })}
    />
  );
}
