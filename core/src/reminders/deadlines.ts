import type { BusinessDocument } from '../contracts/documents';
import type { EquipmentUpcoming } from '../contracts/equipment';
import type { CalendarDate } from '../dates';
import { COVER_LABELS } from '../equipment';

export type DeadlineKind = 'care' | 'cover' | 'document';

/** A day that someone should hear about before it passes. */
export interface Deadline {
  kind: DeadlineKind;
  /** The machine or the document to open. */
  recordId: string;
  name: string;
  /** When care is next due, or the last day of a cover or a document. */
  date: CalendarDate;
}

export function deadlinesOf(
  { tasks, coverEndings }: EquipmentUpcoming,
  documents: readonly BusinessDocument[],
): Deadline[] {
  return [
    ...tasks.map((task): Deadline => ({
      kind: 'care',
      recordId: task.equipmentId,
      name: `${task.title} (${task.equipmentName})`,
      date: task.nextDue,
    })),
    ...coverEndings.map((cover): Deadline => ({
      kind: 'cover',
      recordId: cover.equipmentId,
      name: `${COVER_LABELS[cover.kind]} on ${cover.equipmentName}`,
      date: cover.lastDay,
    })),
    ...documents.flatMap(({ id, title, expiryDate }): Deadline[] =>
      expiryDate
        ? [{ kind: 'document', recordId: id, name: title, date: expiryDate }]
        : [],
    ),
  ];
}
