import type { LogField } from '@coffee-cart/core/contracts/daily-logs';

export const FIELD_WORDS: Record<
  LogField,
  { label: string; placeholder: string }
> = {
  weather: { label: 'Weather', placeholder: 'Sunny, cold, rain after 10' },
  salesNotes: {
    label: 'Sales notes',
    placeholder: 'How busy it was, and what sold',
  },
  highlights: { label: 'Highlights', placeholder: 'What went well' },
  issues: { label: 'Issues', placeholder: 'What the next shift should know' },
};
