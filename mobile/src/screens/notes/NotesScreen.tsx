import type { Goal } from '@coffee-cart/core/contracts/goals';
import type { Note } from '@coffee-cart/core/contracts/notes';
import Flag from 'lucide-react-native/icons/flag';
import Pin from 'lucide-react-native/icons/pin';
import { useState, type ReactElement } from 'react';
import { useGoals } from '../../api/goals';
import { useNotes } from '../../api/notes';
import { addAction } from '../../components/header-actions';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import type { RouteProps } from '../../navigation/routes';
import { GoalCard } from './GoalCard';
import { GoalSheet } from './GoalSheet';
import { NoteCard } from './NoteCard';
import { NoteSheet } from './NoteSheet';

const TABS = [
  { value: 'notes', label: 'Notes' },
  { value: 'goals', label: 'Goals' },
] as const;

export default function NotesScreen({
  route,
}: RouteProps<'Notes'>): ReactElement {
  const [tab, setTab] = useState<'notes' | 'goals'>(
    route.params?.show === 'goals' ? 'goals' : 'notes',
  );
  const [editing, setEditing] = useState<{ note?: Note; goal?: Goal } | null>(
    null,
  );
  const notes = useNotes();
  const goals = useGoals();
  const add = addAction(() => setEditing({}));
  const tabs = (
    <Segmented label="Show" options={TABS} value={tab} onChange={setTab} />
  );
  const Editor = tab === 'notes' ? NoteSheet : GoalSheet;

  return (
    <Screen title="Notes and goals" scroll={false} actions={[add]}>
      {tab === 'notes' ? (
        <List
          query={notes}
          items={notes.data}
          header={tabs}
          empty={{
            icon: Pin,
            title: 'No notes yet',
            message: 'Leave word for your partner. Pinned notes show on Home.',
            action: { ...add, label: 'Write a note' },
          }}
          renderItem={(note) => (
            <NoteCard note={note} onEdit={() => setEditing({ note })} />
          )}
        />
      ) : (
        <List
          query={goals}
          items={goals.data}
          header={tabs}
          empty={{
            icon: Flag,
            title: 'No goals yet',
            message:
              'Set a milestone with a date, and track how far along it is.',
            action: { ...add, label: 'Set a goal' },
          }}
          renderItem={(goal) => (
            <GoalCard goal={goal} onEdit={() => setEditing({ goal })} />
          )}
        />
      )}
      {editing && <Editor {...editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
