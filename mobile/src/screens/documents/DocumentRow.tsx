import type { BusinessDocument } from '@coffee-cart/core/contracts/documents';
import { describeDay, expiryState, formatDate } from '@coffee-cart/core/dates';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { Thumbnail } from '../../photos';
import { STATUS_PILLS, TYPE_LABELS } from './document-looks';

export function DocumentRow({
  document,
}: {
  document: BusinessDocument;
}): ReactElement {
  const { id, title, type, issuer, expiryDate, photoKey } = document;
  const { open } = useNav();
  const today = useToday();
  // Judged here, because a list kept offline can be days old.
  const status = expiryState(expiryDate, today, useBusiness().expiryWarnDays);
  const pill = STATUS_PILLS[status];
  const when =
    expiryDate &&
    (status === 'valid'
      ? `until ${formatDate(expiryDate)}`
      : describeDay(expiryDate, today));
  return (
    <ListRow
      card
      stripe={status === 'valid' ? undefined : pill.tone}
      title={title}
      subtitle={[TYPE_LABELS[type], issuer].filter(Boolean).join(' · ')}
      leading={<Thumbnail photoKey={photoKey} icon={FileText} />}
      onPress={() => open('DocumentForm', { id })}
    >
      <Row wrap>
        <Pill {...pill} />
        <Text variant="small" tone="muted">
          {when ?? 'no expiry date'}
        </Text>
      </Row>
    </ListRow>
  );
}
