import type { CartEvent } from '@coffee-cart/core/contracts/events';

export type CalendarEntry = Pick<
  CartEvent,
  'id' | 'title' | 'start' | 'end' | 'address' | 'notes'
> & { timeZone: string };

export type CalendarOutcome =
  'added' | 'already_there' | 'downloaded' | 'denied' | 'no_calendar';
