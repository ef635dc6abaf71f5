import type { CalendarDate } from '../dates';

export interface Goal {
  id: string;
  title: string;
  targetDate: CalendarDate | null;
  /** From 0 to 100. */
  progress: number;
  done: boolean;
}

export type CreateGoal = Pick<Goal, 'title'> & UpdateGoal;

export type UpdateGoal = Partial<Omit<Goal, 'id'>>;
