import { addDays, describeDay, formatDate } from '@coffee-cart/core/dates';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useRuns } from '../../api/checklists';
import { useIsOwner, useToday } from '../../auth/account';
import { addAction } from '../../components/header-actions';
import { IconButton } from '../../components/IconButton';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { RunCard } from './RunCard';
import { useNoChecklists } from './use-no-checklists';

export default function ChecklistsScreen(): ReactElement {
  const today = useToday();
  const [daysAgo, setDaysAgo] = useState(0);
  const date = addDays(today, -daysAgo);
  const runs = useRuns(date);
  const noChecklists = useNoChecklists();
  const { open } = useNav();
  const add = addAction(() => open('ChecklistForm'));

  return (
    <Screen title="Checklists" scroll={false} actions={[useIsOwner() && add]}>
      <List
        query={runs}
        items={runs.data}
        keyOf={(run) => run.templateId}
        header={
          <Row>
            <IconButton
              icon={ChevronLeft}
              variant="tinted"
              label="Previous day"
              onPress={() => setDaysAgo(daysAgo + 1)}
            />
            <Stack grow gap="none" align="center">
              <Text variant="section">{formatDate(date, 'long')}</Text>
              <Text variant="caption" tone="muted">
                {describeDay(date, today)}
              </Text>
            </Stack>
            <IconButton
              icon={ChevronRight}
              variant="tinted"
              label="Next day"
              disabled={daysAgo === 0}
              onPress={() => setDaysAgo(daysAgo - 1)}
            />
          </Row>
        }
        empty={
          daysAgo === 0
            ? noChecklists
            : {
                icon: CalendarX,
                tone: 'muted',
                title: 'Nothing was ticked on this day',
              }
        }
        renderItem={(run) => <RunCard run={run} />}
      />
    </Screen>
  );
}
