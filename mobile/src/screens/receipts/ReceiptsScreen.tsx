import { countOf } from '@coffee-cart/core/text';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptIcon from 'lucide-react-native/icons/receipt';
import { useMemo, type ReactElement } from 'react';
import { useReceipts, useWaitingCaptures } from '../../api/receipts';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useNav } from '../../navigation/use-nav';
import { ReceiptRow } from './ReceiptRow';

export default function ReceiptsScreen(): ReactElement {
  const receipts = useReceipts();
  const waiting = useWaitingCaptures().length;
  const { open } = useNav();
  const add = {
    label: 'Add',
    icon: Plus,
    onPress: () => open('ReceiptCapture'),
  };
  const draftsFirst = useMemo(() => {
    const all = receipts.data ?? [];
    return [
      ...all.filter(({ savedAt }) => !savedAt),
      ...all.filter(({ savedAt }) => savedAt),
    ];
  }, [receipts.data]);

  return (
    <Screen
      title="Receipts"
      scroll={false}
      actions={[{ ...add, showLabel: true }]}
    >
      <List
        query={receipts}
        items={draftsFirst}
        header={
          waiting > 0 && (
            <Notice
              icon={CloudUpload}
              title={`${countOf(waiting, 'photo')} waiting on this device`}
              message="Each is sent when there is a connection, and then appears here to review."
            />
          )
        }
        empty={{
          icon: ReceiptIcon,
          tone: 'success',
          title: 'No receipts yet',
          message:
            'Photograph one, and its lines are read into your stock and costs.',
          action: { ...add, label: 'Add a receipt' },
        }}
        renderItem={(receipt) => <ReceiptRow card receipt={receipt} />}
      />
    </Screen>
  );
}
