import { formatInstant } from '@coffee-cart/core/dates';
import { countOf } from '@coffee-cart/core/text';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useBusiness } from '../auth/account';
import { Button } from '../components/Button';
import { IconButton } from '../components/IconButton';
import { List } from '../components/List';
import { ListRow } from '../components/ListRow';
import { Notice } from '../components/Notice';
import { confirm } from '../components/overlays/dialog';
import { Sheet } from '../components/Sheet';
import { checkConnection, useOnline } from './connection';
import { discardEntry, sendWaiting, useOutbox, useWaiting } from './outbox';
import { isUnsent, type QueueEntry } from './queue-entry';

const WORKS_OFFLINE =
  'Stock taps, checklist ticks, fault reports and care logs are kept on this device, and sent in order when the server is back in reach. Other edits need a connection.';

async function askToDiscard(entry: QueueEntry): Promise<void> {
  const sure = await confirm({
    tone: 'danger',
    title: 'Discard this change?',
    message: `“${entry.label}” will not be sent.`,
    confirmLabel: 'Discard',
  });
  if (sure) discardEntry(entry);
}

export function WaitingSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { timeZone } = useBusiness();
  const online = useOnline();
  const problem = useOutbox((outbox) => outbox.problem);
  const describe = (entry: QueueEntry): string =>
    isUnsent(entry)
      ? formatInstant(new Date(entry.queuedAt).toISOString(), timeZone)
      : `Saved; ${countOf(entry.photos?.images.length ?? 0, 'photo')} to send`;
  return (
    <Sheet
      title="Waiting to send"
      onClose={onClose}
      scroll={false}
      footer={
        <Button
          label="Try now"
          variant="tinted"
          onPress={() => checkConnection().then(sendWaiting)}
        />
      }
    >
      <List
        items={useWaiting()}
        header={
          online && problem ? (
            <Notice tone="warning" message={problem} />
          ) : (
            <Notice message={WORKS_OFFLINE} />
          )
        }
        empty={{
          icon: CloudCheck,
          tone: 'success',
          title: 'Nothing is waiting',
        }}
        renderItem={(entry) => (
          <ListRow
            title={entry.label}
            subtitle={describe(entry)}
            actions={
              <IconButton
                icon={Trash}
                variant="quiet"
                label={`Discard ${entry.label}`}
                onPress={() => askToDiscard(entry)}
              />
            }
          />
        )}
      />
    </Sheet>
  );
}
