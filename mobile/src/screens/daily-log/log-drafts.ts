import type {
  LogField,
  UpdateDailyLog,
} from '@coffee-cart/core/contracts/daily-logs';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { getDraft, setDraft, useDraft } from '../../offline/drafts';

/** For each day, the fields that were typed in and what they said before. */
type Drafts = Record<CalendarDate, UpdateDailyLog>;

const KEY = 'daily-logs';

const current = (): Drafts => getDraft<Drafts>(KEY) ?? {};

export const useLogDrafts = (): Drafts => useDraft<Drafts>(KEY) ?? {};

export function dropDraft(date: CalendarDate): void {
  const { [date]: _, ...others } = current();
  setDraft(KEY, others);
}

/** A field that is back to its `base` leaves the draft, and follows the log again. */
export function draftField(
  date: CalendarDate,
  field: LogField,
  text: string,
  base: string,
): void {
  const { base: bases, ...texts } = current()[date] ?? {};
  const draft = { ...texts, [field]: text, base: { ...bases, [field]: base } };
  if (text === base) {
    delete draft[field];
    delete draft.base[field];
  }
  if (Object.keys(draft.base).length === 0) dropDraft(date);
  else setDraft(KEY, { ...current(), [date]: draft });
}
