import type { CalendarDate, Instant } from '../dates';

export const LOG_FIELDS = [
  'weather',
  'salesNotes',
  'highlights',
  'issues',
] as const;
export type LogField = (typeof LOG_FIELDS)[number];
export type LogText = Record<LogField, string>;

export interface DailyLog extends LogText {
  id: string;
  date: CalendarDate;
  authorId: string;
  authorName: string;
  /** Who saved it last. */
  editorName: string;
  updatedAt: Instant;
}

export interface UpdateDailyLog extends Partial<LogText> {
  /**
   * What the sent fields said when the writer began. If someone has changed
   * one of them since, the save is refused as `stale`.
   */
  base?: Partial<LogText>;
}

/** Adds to the day's log if it has one; a field's `base` is empty by default. */
export interface SaveDailyLog extends UpdateDailyLog {
  /** Today unless given. */
  date?: CalendarDate;
}

export interface DailyLogSummary {
  date: CalendarDate;
  /** Null until today's log is written. */
  log: DailyLog | null;
}
