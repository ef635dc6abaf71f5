import type { CartEvent, EventStaff } from '@coffee-cart/core/contracts/events';
import { dateAt } from '@coffee-cart/core/dates';
import { describeSpan } from '@coffee-cart/core/scheduling';
import { listNames } from '@coffee-cart/core/text';
import type { ReactElement } from 'react';
import { useBusiness } from '../../auth/account';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useNav } from '../../navigation/use-nav';
import { DateTile } from './DateTile';

function StaffLine({ staff }: { staff: EventStaff[] }): ReactElement {
  const names = staff.map(({ name, status }) =>
    status === 'deactivated' ? `${name} (deactivated)` : name,
  );
  return (
    <Text variant="label" tone={names.length > 0 ? 'primary' : 'warning'}>
      {listNames(names) || 'No staff assigned'}
    </Text>
  );
}

export function EventRow({ event }: { event: CartEvent }): ReactElement {
  const { timeZone } = useBusiness();
  const { open } = useNav();
  return (
    <ListRow
      card
      leading={<DateTile date={dateAt(event.start, timeZone)} />}
      title={event.title}
      subtitle={describeSpan(event, timeZone)}
      onPress={() => open('Event', { id: event.id })}
    >
      {event.address !== '' && (
        <Text variant="small" tone="muted" numberOfLines={1}>
          {event.address}
        </Text>
      )}
      {event.staff && <StaffLine staff={event.staff} />}
    </ListRow>
  );
}
