import type { CartEvent } from '@coffee-cart/core/contracts/events';
import { useState, type ReactElement } from 'react';
import {
  createEvent,
  fetchEvent,
  updateEvent,
  useEvent,
} from '../../api/events';
import { useBusiness, useToday } from '../../auth/account';
import { QueryScreen } from '../../components/QueryScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { StaffPicker } from './StaffPicker';
import { TimesField } from './TimesField';
import {
  blankValues,
  mergeStaff,
  spanOf,
  staffIdsOf,
  valuesOf,
} from './event-values';
import { useOverrides } from './use-overrides';

function EventForm({ event }: { event?: CartEvent }): ReactElement {
  const { timeZone } = useBusiness();
  const today = useToday();
  const { back, replace } = useNav();
  const overrides = useOverrides();
  const [initial] = useState(() =>
    event ? valuesOf(event, timeZone) : blankValues(today),
  );
  const form = useSaveForm({
    defaultValues: initial,
    save: async ({ times, ...values }, { times: newTimes, ...changes }) => {
      const span = spanOf(times, timeZone);
      if (!event) {
        return overrides.save(span, (overrideIds) =>
          createEvent({ ...values, ...span, overrideIds }),
        );
      }
      // Another owner may have changed the staff since this form was opened.
      const memberIds =
        changes.memberIds &&
        mergeStaff(
          initial.memberIds,
          changes.memberIds,
          staffIdsOf(await fetchEvent(event.id)),
        );
      return overrides.save(span, (overrideIds) =>
        updateEvent(event.id, {
          ...changes,
          ...(newTimes && span),
          memberIds,
          overrideIds,
        }),
      );
    },
    onSaved: ({ id }) => (event ? back() : replace('Event', { id })),
  });
  const { control } = form;
  return (
    <FormScreen form={form} title={event ? 'Edit event' : 'New event'}>
      <TextField control={control} name="title" label="Title" required />
      <TimesField control={control} />
      <StaffPicker control={control} event={event} overrides={overrides} />
      <TextField
        control={control}
        name="address"
        label="Address"
        placeholder="Street, town, state"
        hint="For the exact pitch, paste coordinates or a plus code too."
      />
      <TextField control={control} name="notes" label="Notes" multiline />
    </FormScreen>
  );
}

function EditEvent({ id }: { id: string }): ReactElement {
  return (
    <QueryScreen title="Edit event" query={useEvent(id)}>
      {(event) => <EventForm event={event} />}
    </QueryScreen>
  );
}

export default function EventFormScreen({
  route,
}: RouteProps<'EventForm'>): ReactElement {
  return route.params?.id ? <EditEvent id={route.params.id} /> : <EventForm />;
}
