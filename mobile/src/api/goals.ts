import type {
  CreateGoal,
  Goal,
  UpdateGoal,
} from '@coffee-cart/core/contracts/goals';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from './client';

const SOME_DAY = '9999';

const soonestFirst = (goals: Goal[]): Goal[] =>
  [...goals].sort(
    (a, b) =>
      Number(a.done) - Number(b.done) ||
      (a.targetDate ?? SOME_DAY).localeCompare(b.targetDate ?? SOME_DAY),
  );

export const useGoals = (): UseQueryResult<Goal[]> =>
  useQuery({
    queryKey: ['goals'],
    queryFn: () => api.list<Goal>('/goals'),
    select: soonestFirst,
  });

export const createGoal = (goal: CreateGoal): Promise<Goal> =>
  api.post('/goals', goal);

export const updateGoal = (id: string, changes: UpdateGoal): Promise<Goal> =>
  api.patch(`/goals/${id}`, changes);

export const deleteGoal = (id: string): Promise<void> =>
  api.delete(`/goals/${id}`);
