import type { ChecklistRun } from '@coffee-cart/core/contracts/checklists';
import {
  addDays,
  formatDate,
  isCalendarDate,
  type CalendarDate,
} from '@coffee-cart/core/dates';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useChecklists, useRuns } from '../../api/checklists';
import { recordIn } from '../../api/record-in';
import { useIsOwner, useToday } from '../../auth/account';
import { Card } from '../../components/Card';
import { editAction } from '../../components/header-actions';
import { Notice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import type { RouteProps } from '../../navigation/routes';
import { useNav } from '../../navigation/use-nav';
import { useOnline } from '../../offline/connection';
import { RunSummary } from './RunSummary';
import { StepRow } from './StepRow';

function Steps({ id, date }: { id: string; date: CalendarDate }): ReactElement {
  const runs = useRuns(date, { live: useIsFocused() });
  const template = recordIn(useChecklists(), id).data;
  const today = useToday();
  const online = useOnline();
  // Yesterday's stays open for a close that runs past midnight.
  const isOver = date < addDays(today, -1);
  const isOutdated = ({ steps }: ChecklistRun): boolean =>
    date === today &&
    template !== undefined &&
    template.steps.join('\n') !== steps.join('\n');

  return (
    <QueryView query={recordIn(runs, id, 'templateId')}>
      {(run) => (
        <>
          <Card>
            <RunSummary run={run} />
          </Card>
          <Card rows>
            {run.steps.map((step, index) => (
              <StepRow
                key={step}
                templateId={id}
                name={run.name}
                date={date}
                step={step}
                {...run.ticks[index]}
                pending={!online && run.unsent.includes(step)}
                disabled={isOver}
              />
            ))}
          </Card>
          {isOutdated(run) && (
            <Notice message="The steps were edited after this run began. The new ones start tomorrow, or once every tick is cleared." />
          )}
        </>
      )}
    </QueryView>
  );
}

export default function RunScreen({
  route: { params },
}: RouteProps<'ChecklistRun'>): ReactElement {
  const { id } = params;
  const today = useToday();
  const date = isCalendarDate(params.date) ? params.date : today;
  const template = recordIn(useChecklists(), id).data;
  const { open } = useNav();
  const edit = editAction(() => open('ChecklistForm', { id }));
  return (
    <Screen
      title="Checklist"
      subtitle={formatDate(date, 'long')}
      actions={[useIsOwner() && template && edit]}
    >
      <Steps id={id} date={date} />
    </Screen>
  );
}
