import fc from 'fast-check';
import { PERIODS, SCHEDULE_MODES } from '../contracts/maintenance';
import { addDays } from '../dates';
import {
  addIntervals,
  complete,
  describeDue,
  nextDue,
  starterSchedules,
  suggestStarter,
} from '.';

const fixed = (period, firstDue, every = 1): any => ({
  every,
  period,
  mode: 'fixed',
  firstDue,
});

/** Logs each day in turn, as the server does, and gives the due date. */
function dueAfter(schedule, days: string[]) {
  let latest: any = null;
  for (const day of days) {
    const done = complete(schedule, latest, day);
    if (!latest || day >= latest.date) latest = done;
  }
  return nextDue(schedule, latest);
}

describe('the next due date', () => {
  it('counts from completion, stopping at the end of a short month', () => {
    const schedule = {
      ...fixed('month', '2026-10-01', 3),
      mode: 'from_completion',
    };
    expect(dueAfter(schedule, ['2026-11-30'])).toBe('2027-02-28');
  });

  it('returns to the 31st after February', () => {
    const schedule = fixed('month', '2026-01-31');
    expect(dueAfter(schedule, ['2026-01-31'])).toBe('2026-02-28');
    expect(dueAfter(schedule, ['2026-01-31', '2026-02-28'])).toBe('2026-03-31');
  });

  it.each([
    ['a day early', ['2026-03-31'], '2026-05-01'],
    ['weeks late', ['2026-04-25'], '2026-05-01'],
    ['early twice running', ['2026-03-31', '2026-04-29'], '2026-06-01'],
    ['early, then repeated', ['2026-03-25', '2026-03-26'], '2026-05-01'],
    ['early, then on the day', ['2026-03-25', '2026-04-01'], '2026-05-01'],
    ['again soon after', ['2026-04-01', '2026-04-03'], '2026-05-01'],
    ['long before the first turn', ['2025-12-01'], '2026-04-01'],
  ])('of a fixed turn on Apr 1, done %s', (_, days, due) => {
    expect(dueAfter(fixed('month', '2026-04-01'), days)).toBe(due);
  });

  it('makes one task of five missed days', () => {
    const daily = fixed('day', '2026-06-01');
    expect(describeDue(dueAfter(daily, []), '2026-06-06')).toBe(
      '5 days overdue',
    );
    expect(dueAfter(daily, ['2026-06-06'])).toBe('2026-06-07');
  });
});

describe('any schedule', () => {
  const day = fc.nat(900).map((offset) => addDays('2024-01-01', offset));
  const days = fc.array(day, { minLength: 1, maxLength: 8 });
  const schedule = fc.record({
    every: fc.integer({ min: 1, max: 6 }),
    period: fc.constantFrom(...PERIODS),
    mode: fc.constantFrom(...SCHEDULE_MODES),
    firstDue: day,
  });
  const latestOf = (done: string[]) => [...done].sort().pop()!;

  it('is next due after it was last done', () => {
    fc.assert(
      fc.property(
        schedule,
        days,
        (s, done) => dueAfter(s, done) > latestOf(done),
      ),
    );
  });

  it('is not moved by a back-dated or repeated entry', () => {
    fc.assert(
      fc.property(schedule, days, fc.nat(60), (s, done, back) => {
        const extra = addDays(latestOf(done), -back);
        expect(dueAfter(s, [...done, extra])).toBe(dueAfter(s, done));
      }),
    );
  });

  it('never leaves its calendar when fixed', () => {
    fc.assert(
      fc.property(schedule, days, (s, done) => {
        const due = dueAfter({ ...s, mode: 'fixed' }, done);
        let turn = 0;
        while (addIntervals(s.firstDue, s, turn) < due) turn += 1;
        expect(addIntervals(s.firstDue, s, turn)).toBe(due);
      }),
    );
  });

  it('skips no turn when done on each due date', () => {
    fc.assert(
      fc.property(schedule, fc.nat(14), (s, count) => {
        const turns = Array.from({ length: count + 1 }, (_, turn) =>
          addIntervals(s.firstDue, s, turn),
        );
        const due = turns.pop();
        expect(dueAfter({ ...s, mode: 'fixed' }, turns)).toBe(due);
      }),
    );
  });
});

describe('starter schedules', () => {
  it.each([
    ['Espresso machine', 'espresso_machine'],
    ['Espresso grinder', 'grinder'],
    ['Under-counter REFRIGERATOR', 'fridge'],
    ['Card reader', undefined],
  ])('are suggested for %s', (name, starter) => {
    expect(suggestStarter(name)).toBe(starter);
  });

  it('start daily care today and the rest an interval on', () => {
    const starts = starterSchedules('fridge', '2026-06-01');
    expect(starts.map(({ firstDue }) => firstDue)).toEqual([
      '2026-06-01',
      '2026-06-08',
      '2026-09-01',
    ]);
  });
});
