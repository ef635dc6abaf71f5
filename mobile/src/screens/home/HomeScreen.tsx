import type { Home } from '@coffee-cart/core/contracts/home';
import { describeSpan } from '@coffee-cart/core/scheduling';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useBusiness, useIsOwner } from '../../auth/account';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { useNav } from '../../navigation/use-nav';
import { AttentionCard } from './AttentionCard';
import { DayCard } from './DayCard';
import { FirstSteps } from './FirstSteps';
import { HomeFrame } from './HomeFrame';
import { useCurrentHome } from './HomeProvider';
import { PinnedNotes } from './PinnedNotes';
import { Shortcuts, type TileCounts } from './Shortcuts';

function countsOf({ equipment, stock, documents, menu }: Home): TileCounts {
  return {
    Equipment:
      equipment.down.length > 0
        ? { count: equipment.down.length, tone: 'danger' }
        : { count: equipment.careDue.length, tone: 'warning' },
    Menu: { count: menu.belowTargetCount, tone: 'warning' },
    Stock: { count: stock.lowCount, tone: 'warning' },
    Documents: {
      count: documents.expired + documents.expiring,
      tone: documents.expired > 0 ? 'danger' : 'warning',
    },
  };
}

function Overview({ home }: { home: Home }): ReactElement {
  const { open } = useNav();
  const { timeZone } = useBusiness();

  const isOwner = useIsOwner();
  const {
    checklists,
    dailyLog,
    equipment,
    stock,
    documents,
    events: { next },
    notes,
  } = home;

  const hasThingsToWatch =
    stock.itemCount + equipment.count + documents.items.length > 0;
  return (
    <>
      {isOwner && <FirstSteps home={home} />}
      <DayCard checklists={checklists} logWritten={dailyLog.log !== null} />

      {equipment.count > 0 && (
        <Button
          label="Report a fault"
          icon={TriangleAlert}
          variant="tinted"
          onPress={() => open('ReportFault')}
        />
      )}
      {hasThingsToWatch && <AttentionCard home={home} />}
      {next && (
        <Section title="Next event">
          <ListRow
            card
            icon={CalendarDays}
            tone="orange"
            title={next.title}
            subtitle={describeSpan(next, timeZone)}
            onPress={() => open('Event', { id: next.id })}
          />
        </Section>
      )}
      <PinnedNotes notes={notes.pinned} />
    </>
  );
}

export default function HomeScreen(): ReactElement {
  const query = useCurrentHome();
  return (
    <HomeFrame>
      <QueryView query={query}>{(home) => <Overview home={home} />}</QueryView>
      <Shortcuts counts={query.data ? countsOf(query.data) : {}} />
    </HomeFrame>
  );
}
