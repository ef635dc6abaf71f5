import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import type { CalendarEntry, CalendarOutcome } from './calendar-entry';
import { ensurePermission } from './permissions';

async function chooseCalendar(): Promise<Calendar.Calendar | undefined> {
  // iOS rejects when it has no default calendar.
  if (Platform.OS === 'ios')
    return Calendar.getDefaultCalendarAsync().catch(() => undefined);
  const calendars = await Calendar.getCalendarsAsync(
    Calendar.EntityTypes.EVENT,
  );
  // An event in a hidden calendar would be neither seen nor found again.
  const writable = calendars.filter(
    (each) => each.allowsModifications && each.isVisible,
  );
  return writable.find((each) => each.isPrimary) ?? writable[0];
}

export async function addToCalendar(
  entry: CalendarEntry,
): Promise<CalendarOutcome> {
  if (
    !(await ensurePermission(
      'calendar',
      Calendar.requestCalendarPermissionsAsync,
    ))
  )
    return 'denied';
  const calendar = await chooseCalendar();
  if (!calendar) return 'no_calendar';

  const startDate = new Date(entry.start);
  const endDate = new Date(entry.end);
  const others = await Calendar.getEventsAsync(
    [calendar.id],
    startDate,
    endDate,
  );
  const isThere = others.some(
    (other) =>
      other.title === entry.title &&
      +new Date(other.startDate) === +startDate &&
      +new Date(other.endDate) === +endDate,
  );
  if (isThere) return 'already_there';

  await Calendar.createEventAsync(calendar.id, {
    title: entry.title,
    startDate,
    endDate,
    timeZone: entry.timeZone,
    location: entry.address,
    notes: entry.notes,
  });
  return 'added';
}
