import {
  LOG_FIELDS,
  type DailyLog,
} from '@coffee-cart/core/contracts/daily-logs';
import { isBlankLog } from '@coffee-cart/core/daily-logs';
import { formatDate, type CalendarDate } from '@coffee-cart/core/dates';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState, type ReactElement } from 'react';
import { useMonthOfLogs } from '../../api/daily-logs';
import { useToday } from '../../auth/account';
import { Card } from '../../components/Card';
import { layout } from '../../components/layout';
import { List } from '../../components/List';
import { ListRow } from '../../components/ListRow';
import { MonthCalendar } from '../../components/MonthCalendar';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { useLogDrafts } from './log-drafts';
import { FIELD_WORDS } from './log-fields';

function LogCard({
  log,
  onPress,
}: {
  log: DailyLog;
  onPress: () => void;
}): ReactElement {
  return (
    <Card onPress={onPress}>
      <Row>
        <Text variant="section">{formatDate(log.date, 'weekday')}</Text>
        <Text
          variant="small"
          tone="muted"
          align="right"
          numberOfLines={1}
          style={layout.fill}
        >
          {log.authorName}
        </Text>
      </Row>
      <Stack gap="xs">
        {LOG_FIELDS.filter((field) => log[field]).map((field) => (
          <Text key={field} variant="small" numberOfLines={2}>
            <Text
              variant="label"
              tone={field === 'issues' ? 'warning' : 'muted'}
            >
              {FIELD_WORDS[field].label}
              {': '}
            </Text>
            {log[field]}
          </Text>
        ))}
      </Stack>
    </Card>
  );
}

function Drafts({
  onOpen,
}: {
  onOpen: (date: CalendarDate) => void;
}): ReactElement[] {
  return Object.keys(useLogDrafts()).map((date) => (
    <ListRow
      card
      key={date}
      icon={PencilLine}
      tone="warning"
      title={`Draft for ${formatDate(date, 'weekday')}`}
      subtitle="Only on this device until you save it"
      onPress={() => onOpen(date)}
    />
  ));
}

export default function CalendarScreen(): ReactElement {
  const today = useToday();
  const [month, setMonth] = useState(today);
  const query = useMonthOfLogs(month);
  const logs = query.data?.filter((log) => !isBlankLog(log));
  const { open } = useNav();
  const openDay = (date: CalendarDate): void => open('DailyLog', { date });

  return (
    <Screen
      title="Daily log"
      scroll={false}
      actions={[
        {
          label: 'Today',
          icon: NotebookPen,
          showLabel: true,
          onPress: () => openDay(today),
        },
      ]}
    >
      <List
        query={query}
        items={logs}
        header={
          <Stack>
            <Drafts onOpen={openDay} />
            <Card>
              <MonthCalendar
                marked={logs?.map(({ date }) => date)}
                onSelect={openDay}
                onMonthChange={setMonth}
              />
            </Card>
          </Stack>
        }
        empty={{
          icon: NotebookPen,
          tone: 'purple',
          title: `No logs in ${formatDate(month, 'monthAndYear')}`,
          message: 'Tap a day to write its log.',
        }}
        renderItem={(log) => (
          <LogCard log={log} onPress={() => openDay(log.date)} />
        )}
      />
    </Screen>
  );
}
