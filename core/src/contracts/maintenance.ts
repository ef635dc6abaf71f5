import type { CalendarDate, Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Queued } from './common';

export const LOG_KINDS = [
  'cleaning',
  'service',
  'repair',
  'inspection',
] as const;
export type LogKind = (typeof LOG_KINDS)[number];

/** How long an employee may take back an entry of their own. */
export const UNDO_MINUTES = 15;

export interface MaintenanceLog {
  id: string;
  equipmentId: string;
  kind: LogKind;
  date: CalendarDate;
  description: string;
  scheduleId: string | null;
  memberId: string;
  authorName: string;
  createdAt: Instant;
  photoKeys: string[];
  cost?: Decimal | null;
  vendorId?: string | null;
  vendorName?: string | null;
}

export interface UpdateLog {
  kind?: LogKind;
  date?: CalendarDate;
  description?: string;
  scheduleId?: string | null;
  cost?: Decimal | null;
  vendorId?: string | null;
}

/** The date defaults to the day it was made; a schedule lends title and kind. */
export interface CreateLog extends UpdateLog, Queued {
  /** Chosen by the device, so that photos and an undo can queue behind it. */
  id?: string;
}

export const PERIODS = ['day', 'week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export const SCHEDULE_MODES = ['fixed', 'from_completion'] as const;
export type ScheduleMode = (typeof SCHEDULE_MODES)[number];

/** The most days, weeks or months between two turns. */
export const LONGEST_INTERVAL = 365;

export interface Recurrence {
  every: number;
  period: Period;
  mode: ScheduleMode;
  firstDue: CalendarDate;
}

export interface CareSchedule extends Recurrence {
  id: string;
  equipmentId: string;
  title: string;
  kind: LogKind;
  instructions: string | null;
  lastDone: CalendarDate | null;
  /** Null while the machine is retired. */
  nextDue: CalendarDate | null;
}

export interface CreateSchedule extends Partial<Recurrence> {
  title: string;
  every: number;
  period: Period;
  kind?: LogKind;
  instructions?: string | null;
}

export type UpdateSchedule = Partial<CreateSchedule>;

/** The next turn of a schedule. */
export interface CareTask extends Recurrence {
  scheduleId: string;
  equipmentId: string;
  equipmentName: string;
  title: string;
  instructions: string | null;
  lastDone: CalendarDate | null;
  nextDue: CalendarDate;
}

export const STARTER_KINDS = [
  'espresso_machine',
  'grinder',
  'water_filter',
  'fridge',
  'generator',
] as const;
export type StarterKind = (typeof STARTER_KINDS)[number];

export interface AddStarterSchedules {
  starter: StarterKind;
}
