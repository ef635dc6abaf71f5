import type { ChecklistSummary } from '@coffee-cart/core/contracts/checklists';
import { countOf } from '@coffee-cart/core/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { ProgressRing } from '../../components/ProgressRing';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { colors } from '../../theme';

interface Props {
  checklists: ChecklistSummary;
  logWritten: boolean;
}

function headline({ lists }: ChecklistSummary): string {
  if (lists.length === 0) return 'No checklists yet';
  const next = lists.find(({ done, total }) => done < total);
  return next
    ? `${next.name}: ${countOf(next.total - next.done, 'step')} to go`
    : 'All done for today';
}

export function DayCard({ checklists, logWritten }: Props): ReactElement {
  const { done, total, lists } = checklists;
  const { open } = useNav();
  const finished = lists.filter((list) => list.done === list.total);
  const tone = total > 0 && done === total ? 'success' : 'primary';
  const lines = [
    ...(done < total ? finished.map(({ name }) => `${name} done`) : []),
    logWritten ? 'Daily log written' : 'Daily log not written yet',
  ];
  return (
    <Card onPress={() => open('Today')}>
      <Row gap="lg">
        <ProgressRing
          fraction={done / total}
          tone="success"
          label={`${done} of ${total} checklist steps done`}
        >
          <Text variant="title" tone={tone} numeric maxFontSizeMultiplier={1.2}>
            {done}
          </Text>
          <Text
            variant="caption"
            tone="muted"
            numeric
            maxFontSizeMultiplier={1.2}
          >
            of {total}
          </Text>
        </ProgressRing>
        <Stack grow gap="xs">
          <Text variant="tag" tone="muted">
            TODAY’S CHECKLISTS
          </Text>
          <Text variant="section" tone={tone}>
            {headline(checklists)}
          </Text>
          <Text variant="small" tone="muted">
            {lines.join(' · ')}
          </Text>
        </Stack>
        <ChevronRight size={20} color={colors.muted} />
      </Row>
    </Card>
  );
}
