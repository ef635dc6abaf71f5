import type { ChecklistRun } from '@coffee-cart/core/contracts/checklists';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { useNav } from '../../navigation/use-nav';
import { RunSummary } from './RunSummary';

export function RunCard({ run }: { run: ChecklistRun }): ReactElement {
  const { open } = useNav();
  return (
    <Card
      onPress={() =>
        open('ChecklistRun', { id: run.templateId, date: run.date })
      }
    >
      <RunSummary run={run} />
    </Card>
  );
}
