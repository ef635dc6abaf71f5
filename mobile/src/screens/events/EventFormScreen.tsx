import type { CartEvent } from '@coffee-cart/core/contracts/events';
import type { ReactElement } from 'react';
import { createEvent, updateEvent, useEvent } from '../../api/events';
import { useBusiness, useToday } from '../../auth/account';
import { QueryScreen } from '../../components/QueryScreen';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSaveForm } from '../../components/form/use-save-form';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { StaffPicker } from './StaffPicker';
import { TimesField } from './TimesField';
import { blankValues, spanOf, valuesOf } from './event-values';
import { useOverrides } from './use-overrides';

function EventForm({ event }: { event?: CartEvent }): ReactElement {
  const { timeZone } = useBusiness();
  const today = useToday();
  const { back, replace } = useNav();
  const overrides = useOverrides();
  const form = useSaveForm({
    defaultValues: event ? valuesOf(event, timeZone) : blankValues(today),
    save: ({ times, ...values }, { times: newTimes, ...changes }) => {
      const span = spanOf(times, timeZone);
      return overrides.save(span, (overrideIds) =>
        event
          ? updateEvent(event.id, {
              ...changes,
              ...(newTimes && span),
              overrideIds,
            })
          : createEvent({ ...values, ...span, overrideIds }),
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
