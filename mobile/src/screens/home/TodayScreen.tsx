import { formatDate } from '@coffee-cart/core/dates';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useInventory } from '../../api/inventory';
import { useToday } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useNav } from '../../navigation/use-nav';
import { TodaysChecklists } from '../checklists/TodaysChecklists';
import { DueCare } from '../equipment/DueCare';
import { StockRow } from '../stock/StockRow';
import { useLowFilter } from '../stock/use-low-filter';
import { useCurrentHome } from './HomeProvider';

const MOST_LOW_ITEMS = 8;

function LowStock(): ReactElement {
  const { open } = useNav();
  const inventory = useInventory();
  const low = (inventory.data ?? []).filter(useLowFilter());
  const seeAll = {
    label: `See all ${low.length}`,
    onPress: () => open('Stock', { show: 'low' }),
  };
  return (
    <Section
      title="Low stock"
      action={low.length > MOST_LOW_ITEMS ? seeAll : undefined}
    >
      <QueryView query={inventory}>
        {() =>
          low.length === 0 ? (
            <ListRow
              card
              icon={CircleCheck}
              tone="success"
              title="Nothing is running low"
            />
          ) : (
            low
              .slice(0, MOST_LOW_ITEMS)
              .map((item) => (
                <StockRow
                  key={item.id}
                  item={item}
                  readAt={inventory.dataUpdatedAt}
                />
              ))
          )
        }
      </QueryView>
    </Section>
  );
}

function TodaysLog(): ReactElement {
  const { open } = useNav();
  const date = useToday();
  const log = useCurrentHome().data?.dailyLog.log;
  return (
    <Section title="Daily log">
      <ListRow
        card
        icon={NotebookPen}
        tone={log ? 'success' : 'purple'}
        title={log ? 'Add to today’s log' : 'Write today’s log'}
        subtitle={
          log
            ? `Last saved by ${log.editorName}`
            : 'Weather, sales, highlights and issues'
        }
        onPress={() => open('DailyLog', { date })}
      />
    </Section>
  );
}

export default function TodayScreen(): ReactElement {
  return (
    <Screen title="Today" subtitle={formatDate(useToday(), 'long')}>
      <TodaysChecklists />
      <DueCare />
      <LowStock />
      <TodaysLog />
    </Screen>
  );
}
