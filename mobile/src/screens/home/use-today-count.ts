import { useHome } from '../../api/home';

/** Unfinished checklists, care that is due and low items. */
export function useTodayCount(): number {
  const home = useHome().data;
  if (!home) return 0;
  const unfinished = home.checklists.lists.filter(
    ({ done, total }) => done < total,
  );
  return (
    unfinished.length + home.equipment.careDue.length + home.stock.lowCount
  );
}
