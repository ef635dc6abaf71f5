import type { Note } from '@coffee-cart/core/contracts/notes';
import { dateAt, describeDay } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { useBusiness, useToday } from '../../auth/account';
import { Card } from '../../components/Card';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';

const MOST_SHOWN = 3;

export function PinnedNotes({ notes }: { notes: Note[] }): ReactElement | null {
  const { timeZone } = useBusiness();
  const today = useToday();
  const { open } = useNav();
  if (notes.length === 0) return null;
  const openNotes = (): void => open('Notes');
  return (
    <Section
      title="Pinned notes"
      action={
        notes.length > MOST_SHOWN
          ? { label: `See all ${notes.length}`, onPress: openNotes }
          : undefined
      }
    >
      {notes.slice(0, MOST_SHOWN).map(({ id, body, authorName, createdAt }) => (
        <Card key={id} stripe="warning" onPress={openNotes}>
          <Stack gap="xs">
            <Text numberOfLines={4}>{body}</Text>
            <Text
              variant="caption"
              tone="muted"
            >{`${authorName} · ${describeDay(dateAt(createdAt, timeZone), today)}`}</Text>
          </Stack>
        </Card>
      ))}
    </Section>
  );
}
