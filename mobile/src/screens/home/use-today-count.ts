import { useHome } from '../../api/home';
import { useChecklistProgress } from './use-checklist-progress';

/** Unfinished checklists, care that is due and low items. */
export function useTodayCount(): number {
  const home = useHome().data;
  const { lists } = useChecklistProgress();
  if (!home) return 0;
  const unfinished = lists.filter(({ done, total }) => done < total);
  return (
    unfinished.length + home.equipment.careDue.length + home.stock.lowCount
  );
}
