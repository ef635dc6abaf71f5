import type { CartEvent, EventStaff } from '@coffee-cart/core/contracts/events';
import { dateAt, formatDate, weekdayOf } from '@coffee-cart/core/dates';
import { describeHours, WEEKDAY_NAMES } from '@coffee-cart/core/scheduling';
import type { ReactElement } from 'react';
import { deleteEvent, useEvent } from '../../api/events';
import { useBusiness, useIsOwner } from '../../auth/account';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { DeleteButton } from '../../components/DeleteButton';
import { editAction } from '../../components/header-actions';
import { Pill } from '../../components/Pill';
import { QueryScreen } from '../../components/QueryScreen';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { layout } from '../../components/layout';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { STATUS_PILLS } from '../team/member-labels';
import { AddToCalendar } from './AddToCalendar';
import { DateTile } from './DateTile';
import { PlaceCard } from './PlaceCard';

function StaffCard({ staff }: { staff: EventStaff[] }): ReactElement {
  return (
    <Card title="Staff">
      {staff.length === 0 && (
        <Text tone="muted">
          No one is assigned. Edit the event to pick staff.
        </Text>
      )}
      {staff.map(({ id, name, status }) => (
        <Row key={id} gap="md">
          <Avatar name={name} size={36} />
          <Text variant="strong" style={layout.fill}>
            {name}
          </Text>
          {status !== 'active' && <Pill {...STATUS_PILLS[status]} />}
        </Row>
      ))}
    </Card>
  );
}

function EventDetail({ event }: { event: CartEvent }): ReactElement {
  const { timeZone } = useBusiness();
  const isOwner = useIsOwner();
  const { open, backTo } = useNav();
  const date = dateAt(event.start, timeZone);
  const edit = editAction(() => open('EventForm', { id: event.id }));
  return (
    <Screen title="Event" narrow actions={[isOwner && edit]}>
      <Card>
        <Row gap="md" align="flex-start">
          <DateTile date={date} />
          <Stack grow gap="none">
            <Text variant="subtitle">{event.title}</Text>
            <Text>{`${WEEKDAY_NAMES[weekdayOf(date)]}, ${formatDate(date)}`}</Text>
            <Text tone="muted">{describeHours(event, timeZone)}</Text>
          </Stack>
        </Row>
        <AddToCalendar event={event} />
      </Card>
      {(event.address !== '' || event.lat !== null) && (
        <PlaceCard event={event} />
      )}
      {event.notes !== '' && (
        <Card title="Notes">
          <Text selectable>{event.notes}</Text>
        </Card>
      )}
      {event.staff && <StaffCard staff={event.staff} />}
      {isOwner && (
        <DeleteButton
          label="Delete event"
          question={`Delete ${event.title}?`}
          message="Its staff will no longer see it. Copies in calendars stay."
          remove={() => deleteEvent(event.id)}
          onDeleted={() => backTo('Events')}
        />
      )}
    </Screen>
  );
}

export default function EventScreen({
  route,
}: RouteProps<'Event'>): ReactElement {
  return (
    <QueryScreen title="Event" query={useEvent(route.params.id)}>
      {(event) => <EventDetail event={event} />}
    </QueryScreen>
  );
}
