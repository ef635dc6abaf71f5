import {
  LOG_FIELDS,
  type DailyLog,
} from '@coffee-cart/core/contracts/daily-logs';
import { BLANK_LOG, clashingFields } from '@coffee-cart/core/daily-logs';
import {
  formatDate,
  formatInstant,
  isCalendarDate,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import type { ReactElement } from 'react';
import {
  deleteDailyLog,
  saveDailyLog,
  useMonthOfLogs,
} from '../../api/daily-logs';
import { hasCode } from '../../api/errors';
import { refreshQueries } from '../../api/query-client';
import { useWrite } from '../../api/use-write';
import { useBusiness, useIsOwner, useToday } from '../../auth/account';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { confirmDiscard } from '../../components/form/leave-guard';
import { TextBox } from '../../components/inputs/TextBox';
import { Notice } from '../../components/Notice';
import { toast } from '../../components/overlays/toast';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { useOnline } from '../../offline/connection';
import { Clash } from './Clash';
import { draftField, dropDraft, useLogDrafts } from './log-drafts';
import { FIELD_WORDS } from './log-fields';

/** Every keystroke goes into a draft on the device, so leaving loses nothing. */
function Log({
  date,
  log,
}: {
  date: CalendarDate;
  log?: DailyLog;
}): ReactElement {
  const { timeZone } = useBusiness();
  const isOwner = useIsOwner();
  const online = useOnline();
  const { back } = useNav();
  const draft = useLogDrafts()[date];
  const saved = log ?? BLANK_LOG;
  const clashes = log && draft ? clashingFields(log, draft) : [];

  const save = useWrite(() => saveDailyLog({ date, ...draft }), {
    onSuccess: () => {
      dropDraft(date);
      toast('Log saved', { tone: 'success' });
      back();
    },
    // A stale save brings the other version in, and the clash shows by itself.
    onError: (error) => hasCode(error, 'stale') && refreshQueries(),
  });
  const failure =
    clashes.length > 0
      ? 'Choose what to keep above, then save.'
      : !hasCode(save.error, 'stale') && save.error?.message;

  const footer = (
    <>
      {failure ? <Notice tone="danger" message={failure} /> : null}
      {!online && (
        <Text variant="small" tone="muted" align="center">
          What you write is kept on this device. Save it when you are back
          online.
        </Text>
      )}
      <Button
        label="Save"
        needsConnection
        busy={save.isPending}
        disabled={!draft || clashes.length > 0}
        onPress={() => save.mutate()}
      />
    </>
  );

  return (
    <Screen
      narrow
      title="Daily log"
      subtitle={formatDate(date, 'long')}
      footer={footer}
    >
      <Stack gap="lg">
        {LOG_FIELDS.map((field) => {
          const mine = draft?.[field] ?? saved[field];
          const base = draft?.base?.[field] ?? saved[field];
          return (
            <Stack key={field} gap="sm">
              <TextBox
                {...FIELD_WORDS[field]}
                multiline={field !== 'weather' || mine.includes('\n')}
                readOnly={save.isPending}
                value={mine}
                onChange={(text) => draftField(date, field, text, base)}
              />
              {log && clashes.includes(field) && (
                <Clash
                  editorName={log.editorName}
                  theirs={log[field]}
                  mine={mine}
                  base={base}
                  onSettled={(text) =>
                    draftField(date, field, text, log[field])
                  }
                />
              )}
            </Stack>
          );
        })}
        {log && (
          <Text variant="small" tone="muted">
            Last saved by {log.editorName},{' '}
            {formatInstant(log.updatedAt, timeZone)}
          </Text>
        )}
        {draft && (
          <Button
            variant="text"
            label="Discard draft"
            onPress={async () => (await confirmDiscard()) && dropDraft(date)}
          />
        )}
        {log && isOwner && !draft && (
          <DeleteButton
            label="Delete log"
            question="Delete this day's log?"
            remove={() => deleteDailyLog(log.id)}
            onDeleted={back}
          />
        )}
      </Stack>
    </Screen>
  );
}

export default function LogScreen({
  route,
}: RouteProps<'DailyLog'>): ReactElement {
  const today = useToday();
  const date = isCalendarDate(route.params.date) ? route.params.date : today;
  const month = useMonthOfLogs(date);
  // With no signal a blank page will do: saving it cannot overwrite anything.
  const { error, fetchStatus, refetch } = month;
  const data = month.data ?? (fetchStatus === 'paused' ? [] : undefined);
  return (
    <QueryScreen
      title="Daily log"
      query={{ data, error, fetchStatus, refetch }}
    >
      {(logs) => (
        <Log date={date} log={logs.find((log) => log.date === date)} />
      )}
    </QueryScreen>
  );
}
