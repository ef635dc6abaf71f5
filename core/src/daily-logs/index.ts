import {
  LOG_FIELDS,
  type LogField,
  type LogText,
  type UpdateDailyLog,
} from '../contracts/daily-logs';

export const BLANK_LOG: LogText = {
  weather: '',
  salesNotes: '',
  highlights: '',
  issues: '',
};

export const isBlankLog = (log: LogText): boolean =>
  LOG_FIELDS.every((field) => log[field].trim() === '');

/** The fields where a save would overwrite words that its writer never saw. */
export function clashingFields(
  saved: LogText,
  edit: UpdateDailyLog,
): LogField[] {
  return LOG_FIELDS.filter((field) => {
    const [mine, base] = [edit[field], edit.base?.[field]];
    if (mine === undefined || base === undefined || mine === base) return false;
    return saved[field] !== base && saved[field] !== mine;
  });
}

/** A field that is sent just as the writer found it is left alone. */
export function withEdit(saved: LogText, edit: UpdateDailyLog): LogText {
  const text = { ...BLANK_LOG };
  for (const field of LOG_FIELDS) {
    const mine = edit[field];
    const isChanged = mine !== undefined && mine !== edit.base?.[field];
    text[field] = isChanged ? mine : saved[field];
  }
  return text;
}

/** Both writers' words, without repeating the lines that they began from. */
export function keepBoth(theirs: string, mine: string, base: string): string {
  const kept = new Set(theirs.split('\n'));
  const added =
    base !== '' && mine.startsWith(base) && theirs.includes(base)
      ? [mine.slice(base.length).trim()]
      : mine.split('\n').filter((line) => !kept.has(line));
  return [theirs, ...added].join('\n').trim();
}
