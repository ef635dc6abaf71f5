import type { EventPeriod } from '@coffee-cart/core/contracts/events';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useEvents } from '../../api/events';
import { useIsOwner } from '../../auth/account';
import { addAction } from '../../components/header-actions';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import type { Option } from '../../components/option';
import { useNav } from '../../navigation/use-nav';
import { EventRow } from './EventRow';

const PERIODS: Option<EventPeriod>[] = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

export default function EventsScreen(): ReactElement {
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const events = useEvents(period);
  const isOwner = useIsOwner();
  const { open } = useNav();
  const add = addAction(() => open('EventForm'));
  const nextStep = isOwner
    ? {
        message: 'Plan a market or a booking, and see who can work it.',
        action: { ...add, label: 'Add an event' },
      }
    : { message: 'Events show here once an owner assigns you to them.' };
  return (
    <Screen title="Events" scroll={false} actions={[isOwner && add]}>
      <List
        query={events}
        items={events.data}
        header={
          <Segmented
            label="Show"
            options={PERIODS}
            value={period}
            onChange={setPeriod}
          />
        }
        empty={{
          icon: CalendarDays,
          tone: 'orange',
          title: `No ${period} events`,
          ...nextStep,
        }}
        renderItem={(event) => <EventRow event={event} />}
      />
    </Screen>
  );
}
