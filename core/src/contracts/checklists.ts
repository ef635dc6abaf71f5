import type { CalendarDate, Instant } from '../dates';
import type { Queued } from './common';

export const CHECKLIST_KINDS = ['open', 'close'] as const;
export type ChecklistKind = (typeof CHECKLIST_KINDS)[number];

export const MOST_STEPS = 100;

export interface SaveChecklistTemplate {
  kind: ChecklistKind;
  name: string;
  /** No two alike: a tick names its step by these words. */
  steps: string[];
}

export interface ChecklistTemplate extends SaveChecklistTemplate {
  id: string;
}

export interface Tick {
  memberId: string;
  memberName: string;
  at: Instant;
}

/** One day's pass through a template, with the steps that it had then. */
export interface ChecklistRun extends SaveChecklistTemplate {
  templateId: string;
  date: CalendarDate;
  checked: boolean[];
  ticks: (Tick | null)[];
  completedBy: string | null;
  completedByName: string | null;
  completedAt: Instant | null;
}

export interface TickStep extends Queued {
  step: string;
  checked: boolean;
  /** The business's day when the tick was made, unless given. */
  date?: CalendarDate;
}

export interface ChecklistProgress {
  templateId: string;
  kind: ChecklistKind;
  name: string;
  done: number;
  total: number;
}

/** Today's steps, in all and by list. */
export interface ChecklistSummary {
  done: number;
  total: number;
  lists: ChecklistProgress[];
}
