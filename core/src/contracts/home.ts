import type { CalendarDate } from '../dates';
import type { ChecklistSummary } from './checklists';
import type { DailyLogSummary } from './daily-logs';
import type { DocumentsSummary } from './documents';
import type { EquipmentSummary } from './equipment';
import type { EventsSummary } from './events';
import type { StockSummary } from './inventory';
import type { MenuSummary } from './menu';
import type { NotesSummary } from './notes';

/** `GET /home`. What is for owners only comes empty to an employee. */
export interface Home {
  /** The business's day when this was read. */
  date: CalendarDate;
  checklists: ChecklistSummary;
  dailyLog: DailyLogSummary;
  stock: StockSummary;
  equipment: EquipmentSummary;
  menu: MenuSummary;
  documents: DocumentsSummary;
  events: EventsSummary;
  notes: NotesSummary;
  /** Invited members count too. Absent for employees. */
  memberCount?: number;
}
