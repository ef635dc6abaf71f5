import { summarizeRuns } from '@coffee-cart/core/checklists';
import type { ChecklistSummary } from '@coffee-cart/core/contracts/checklists';
import { TICK, useRuns } from '../../api/checklists';
import { useHome } from '../../api/home';
import { useToday } from '../../auth/account';
import { useQueued } from '../../offline/outbox';

/** Home's own figures, unless this device knows of newer ticks or a newer day. */
export function useChecklistProgress(): ChecklistSummary {
  const today = useToday();
  const home = useHome();
  const ticked = useQueued(TICK, home).length > 0;
  const runs = useRuns(today, { enabled: false }).data;
  if (home.data?.date === today && !(ticked && runs))
    return home.data.checklists;
  if (runs) return summarizeRuns(runs);
  const lists = home.data?.checklists.lists.map((list) => ({
    ...list,
    done: 0,
  }));
  return {
    done: 0,
    total: home.data?.checklists.total ?? 0,
    lists: lists ?? [],
  };
}
