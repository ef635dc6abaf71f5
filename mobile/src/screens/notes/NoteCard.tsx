import type { Note } from '@coffee-cart/core/contracts/notes';
import { formatInstant } from '@coffee-cart/core/dates';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import { updateNote } from '../../api/notes';
import { useWrite } from '../../api/use-write';
import { useBusiness } from '../../auth/account';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

interface Props {
  note: Note;
  onEdit: () => void;
}

export function NoteCard({ note, onEdit }: Props): ReactElement {
  const { timeZone } = useBusiness();
  const { id, body, pinned, authorName, createdAt } = note;
  const toggle = useWrite(() => updateNote(id, { pinned: !pinned }), {
    awaitRefresh: true,
  });
  return (
    <Card stripe={pinned ? 'warning' : undefined}>
      <Text selectable>{body}</Text>
      <Row gap="xs">
        <Stack grow gap="none">
          <Text variant="label">{authorName}</Text>
          <Text variant="caption" tone="muted">
            {formatInstant(createdAt, timeZone)}
          </Text>
        </Stack>
        <Button
          compact
          variant="text"
          icon={pinned ? PinOff : Pin}
          label={pinned ? 'Unpin' : 'Pin'}
          needsConnection
          busy={toggle.isPending}
          onPress={() => toggle.mutate()}
        />
        <IconButton
          icon={Pencil}
          label="Edit note"
          needsConnection
          onPress={onEdit}
        />
      </Row>
    </Card>
  );
}
