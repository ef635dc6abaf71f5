import type { Receipt } from '@coffee-cart/core/contracts/receipts';
import { useEffect, useState, type ReactElement } from 'react';
import {
  extractReceipt,
  useReceipt,
  useWaitingCaptures,
} from '../../api/receipts';
import { useWrite } from '../../api/use-write';
import { Loading } from '../../components/Loading';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useOnline } from '../../offline/connection';
import { Progress } from './Progress';
import { ReceiptForm } from './ReceiptForm';

/** Has an unread photo read first, unless the owner would sooner type. */
function Review({ receipt }: { receipt: Receipt }): ReactElement {
  const { id, imageKey } = receipt;
  const online = useOnline();
  const uploading = useWaitingCaptures().some(
    ({ recordId }) => recordId === id,
  );
  const [reading, setReading] = useState(
    receipt.extractStatus === 'pending' && (uploading || imageKey !== null),
  );
  const [read, setRead] = useState<Receipt>();
  const finish = (result: Receipt): void => {
    setRead(result);
    setReading(false);
  };
  const { mutate: extract, isPending } = useWrite(() => extractReceipt(id), {
    onSuccess: (result) => reading && finish(result),
    onError: () => reading && finish({ ...receipt, extractStatus: 'failed' }),
  });

  const canStart = reading && online && !uploading && !isPending;
  useEffect(() => {
    if (canStart) extract();
  }, [canStart, extract]);

  if (reading) {
    return (
      <Progress
        photo={imageKey}
        title={online ? 'Reading the receipt' : 'Waiting for a connection'}
        message={
          online
            ? 'This usually takes a few seconds.'
            : 'It will be read as soon as you are back online.'
        }
        action={{ label: 'Enter by hand', onPress: () => setReading(false) }}
      />
    );
  }
  return (
    <ReceiptForm
      receipt={read ?? receipt}
      onReadAgain={() => setReading(true)}
    />
  );
}

function StoredReceipt({ id }: { id: string }): ReactElement {
  const query = useReceipt(id);
  // A form takes its values once, so it must not start from an old copy.
  const [ready, setReady] = useState(false);
  if (!ready && !query.isFetching) setReady(true);
  if (!ready) {
    return (
      <Screen title="Receipt">
        <Loading />
      </Screen>
    );
  }
  return (
    <QueryScreen title="Receipt" query={query}>
      {(receipt) => <Review receipt={receipt} />}
    </QueryScreen>
  );
}

export default function ReceiptScreen({
  route,
}: RouteProps<'Receipt'>): ReactElement {
  const id = route.params?.id;
  return id ? <StoredReceipt key={id} id={id} /> : <ReceiptForm />;
}
