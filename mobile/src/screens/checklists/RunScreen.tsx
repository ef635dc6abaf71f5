import { addDays, formatDate, isCalendarDate } from '@coffee-cart/core/dates';
import { useIsFocused } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import {
  tickStep,
  useChecklists,
  useRuns,
  type LiveRun,
} from '../../api/checklists';
import { recordIn } from '../../api/record-in';
import { useIsOwner, useToday } from '../../auth/account';
import { Card } from '../../components/Card';
import { CheckRow } from '../../components/CheckRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { useOnline } from '../../offline/connection';
import { RunSummary } from './RunSummary';
import { Ticker } from './Ticker';

function Run({ run }: { run: LiveRun }): ReactElement {
  const { templateId: id, date, steps, ticks, unsent } = run;
  const today = useToday();
  const online = useOnline();
  const { open } = useNav();
  const template = useChecklists().data?.find((each) => each.id === id);
  const isOutdated =
    date === today &&
    template &&
    template.steps.join('\n') !== steps.join('\n');
  // Yesterday's stays open for a close that runs past midnight.
  const isOver = date < addDays(today, -1);
  const edit = {
    label: 'Edit',
    icon: Pencil,
    showLabel: true,
    needsConnection: true,
    onPress: () => open('ChecklistForm', { id }),
  };

  return (
    <Screen
      title={run.name}
      subtitle={formatDate(date, 'long')}
      actions={useIsOwner() && template ? [edit] : []}
    >
      <Card>
        <RunSummary run={run} />
      </Card>
      <Card rows>
        {steps.map((step, index) => {
          const tick = ticks[index];
          return (
            <CheckRow
              key={step}
              label={step}
              checked={Boolean(tick)}
              disabled={isOver}
              trailing={
                <Ticker
                  tick={tick}
                  pending={!online && unsent.includes(step)}
                />
              }
              onChange={(checked) => tickStep(run, step, checked)}
            />
          );
        })}
      </Card>
      {isOutdated && (
        <Notice message="The steps were edited after this run began. The new ones start tomorrow, or once every tick is cleared." />
      )}
    </Screen>
  );
}

export default function RunScreen({
  route,
}: RouteProps<'ChecklistRun'>): ReactElement {
  const { id, date } = route.params;
  const today = useToday();
  const runs = useRuns(isCalendarDate(date) ? date : today, {
    live: useIsFocused(),
  });
  const query = recordIn(runs, id, 'templateId');
  return (
    <QueryScreen title="Checklist" query={query}>
      {(run) => <Run run={run} />}
    </QueryScreen>
  );
}
