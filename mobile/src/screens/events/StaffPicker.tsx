import type { CartEvent } from '@coffee-cart/core/contracts/events';
import { describeObstacle, endsAfterStart } from '@coffee-cart/core/scheduling';
import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useStaffAvailability } from '../../api/events';
import { useBusiness } from '../../auth/account';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Pill } from '../../components/Pill';
import { QueryView } from '../../components/QueryView';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { STATUS_PILLS } from '../team/member-labels';
import { spanOf, type EventValues } from './event-values';
import type { Overrides } from './use-overrides';

interface Props {
  control: Control<EventValues>;
  event?: CartEvent;
  overrides: Overrides;
}

const VERDICTS = {
  available: { label: 'Available', tone: 'success' },
  unavailable: { label: 'Unavailable', tone: 'danger' },
} as const;

export function StaffPicker({
  control,
  event,
  overrides,
}: Props): ReactElement {
  const { timeZone } = useBusiness();
  const span = spanOf(useWatch({ control, name: 'times' }), timeZone);
  const hasSpan = endsAfterStart(span);
  const team = useStaffAvailability(
    hasSpan ? { ...span, exceptEventId: event?.id } : null,
  );
  const { field } = useController({ control, name: 'memberIds' });

  // Until the answer is for these very times, no verdict is shown.
  const isCurrent = !team.isPlaceholderData;
  const former =
    event?.staff?.filter(({ status }) => status === 'deactivated') ?? [];

  async function pick(
    id: string,
    name: string,
    picked: boolean,
    reason: string | null,
  ): Promise<void> {
    const question = {
      title: `${name} is not available`,
      message: `${reason}.`,
    };
    if (picked && reason && !(await overrides.ask(question, [id], span)))
      return;
    const others = field.value.filter((other) => other !== id);
    field.onChange(picked ? [...others, id] : others);
  }

  const row = (
    id: string,
    name: string,
    mark: ReactNode,
    reason: string | null = null,
  ): ReactElement => (
    <CheckRow
      key={id}
      label={name}
      detail={reason}
      checked={field.value.includes(id)}
      onChange={(picked) => pick(id, name, picked, reason)}
      trailing={mark}
    />
  );

  return (
    <Section title="Staff">
      {hasSpan ? (
        <QueryView query={team}>
          {(verdicts) => (
            <Card rows>
              {verdicts.map(({ memberId, name, obstacle }) =>
                isCurrent
                  ? row(
                      memberId,
                      name,
                      <Pill
                        {...VERDICTS[obstacle ? 'unavailable' : 'available']}
                      />,
                      obstacle && describeObstacle(obstacle, timeZone),
                    )
                  : row(memberId, name, <Pill label="Checking" />),
              )}
              {former.map(({ id, name }) =>
                row(id, name, <Pill {...STATUS_PILLS.deactivated} />),
              )}
            </Card>
          )}
        </QueryView>
      ) : (
        <Text tone="muted">
          Set an end after the start to see who is available.
        </Text>
      )}
    </Section>
  );
}
