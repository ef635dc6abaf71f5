import fc from 'fast-check';
import {
  addDays,
  addMonths,
  dateAt,
  daysBetween,
  expiryState,
  formatDate,
  instantAt,
  isCalendarDate,
  wallClockAt,
} from '.';

it("finds the business's own day", () => {
  expect(dateAt('2026-03-04T01:30:00Z', 'America/Los_Angeles')).toBe(
    '2026-03-03',
  );
  expect(dateAt('2026-03-03T18:00:00Z', 'Australia/Sydney')).toBe('2026-03-04');
  expect(wallClockAt('2026-03-03T00:05:00Z', 'UTC').time).toBe('00:05');
});

it('follows the wall clock across a daylight-saving change', () => {
  const at = (date) => instantAt({ date, time: '08:00' }, 'America/New_York');
  expect(at('2026-03-07')).toBe('2026-03-07T13:00:00.000Z');
  expect(at('2026-03-08')).toBe('2026-03-08T12:00:00.000Z');
});

it('stops at the end of a shorter month', () => {
  expect(addMonths('2026-11-30', 3)).toBe('2027-02-28');
  expect(addMonths('2024-01-31', 1)).toBe('2024-02-29');
});

it('accepts only real days', () => {
  expect(isCalendarDate('2024-02-29')).toBe(true);
  for (const bad of ['2023-02-29', '2023-13-01', '1/2/2023', '', 20230101]) {
    expect(isCalendarDate(bad)).toBe(false);
  }
});

it('counts the last day as not yet expired', () => {
  const state = (lastDay) => expiryState(lastDay, '2026-06-01', 30);
  expect(state('2026-05-31')).toBe('expired');
  expect(state('2026-06-01')).toBe('expiring');
  expect(state('2026-07-01')).toBe('expiring');
  expect(state('2026-07-02')).toBe('valid');
  expect(state(null)).toBe('valid');
});

it('shows a date as that day', () => {
  expect(formatDate('2020-10-07')).toBe('Oct 7, 2020');
});

it('measures what it added', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      expect(daysBetween('2026-03-08', addDays('2026-03-08', days))).toBe(days);
    }),
  );
});
