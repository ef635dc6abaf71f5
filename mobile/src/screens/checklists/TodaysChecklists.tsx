import type { ReactElement } from 'react';
import { useRuns } from '../../api/checklists';
import { useToday } from '../../auth/account';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { RunCard } from './RunCard';
import { useNoChecklists } from './use-no-checklists';

export function TodaysChecklists(): ReactElement {
  const empty = useNoChecklists();
  return (
    <QueryView query={useRuns(useToday())}>
      {(runs) =>
        runs.length > 0 ? (
          runs.map((run) => <RunCard key={run.templateId} run={run} />)
        ) : (
          <Card>
            <EmptyState {...empty} />
          </Card>
        )
      }
    </QueryView>
  );
}
