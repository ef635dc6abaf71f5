import type { Goal } from '@coffee-cart/core/contracts/goals';
import { describeDay, formatDate } from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import { useToday } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';

interface Props {
  goal: Goal;
  onEdit: () => void;
}

export function GoalCard({ goal, onEdit }: Props): ReactElement {
  const { title, targetDate, progress, done } = goal;
  const today = useToday();
  const isOverdue = !done && targetDate !== null && targetDate < today;
  const when =
    targetDate &&
    [formatDate(targetDate), !done && describeDay(targetDate, today)]
      .filter(Boolean)
      .join(', ');
  return (
    <ListRow
      card
      title={title}
      subtitle={when ?? 'No target date'}
      onPress={onEdit}
      leading={
        <ProgressRing
          size={54}
          label="Progress"
          fraction={progress / 100}
          tone={done ? 'success' : 'primary'}
        >
          <Text variant="tag">{progress}%</Text>
        </ProgressRing>
      }
    >
      {done && <Pill tone="success" label="Done" />}
      {isOverdue && <Pill tone="warning" label="Overdue" />}
    </ListRow>
  );
}
