import type { CalendarEntry, CalendarOutcome } from './calendar-entry';
import { shareFile } from './share';

/** A browser has no calendar, so the event is downloaded as a file. */
export async function addToCalendar(
  entry: CalendarEntry,
): Promise<CalendarOutcome> {
  const { ICalCalendar } = await import('ical-generator');
  const calendar = new ICalCalendar({ prodId: '//Coffee Cart//Events//EN' });
  calendar.createEvent({
    id: entry.id,
    summary: entry.title,
    start: new Date(entry.start),
    end: new Date(entry.end),
    location: entry.address || null,
    description: entry.notes || null,
  });
  await shareFile({
    name: `${entry.title}.ics`,
    mimeType: 'text/calendar',
    content: `${calendar}\r\n`,
  });
  return 'downloaded';
}
