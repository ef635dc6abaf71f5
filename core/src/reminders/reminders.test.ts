import fc from 'fast-check';
import { addDays } from '../dates';
import { MOST_PENDING_REMINDERS, planReminders } from '.';

const business = { timeZone: 'America/Los_Angeles', expiryWarnDays: 30 };
const fiveAm = new Date('2027-03-01T13:00:00Z');
const noon = new Date('2027-03-01T20:00:00Z');
const deadline = (kind, date, name = 'Permit', recordId = 'a') => ({
  kind,
  date,
  name,
  recordId,
});

test('a document is announced at the warning, a week before and on its last day, by the local clock', () => {
  const plan = planReminders(
    [deadline('document', '2027-04-10')],
    business,
    noon,
  );
  expect(plan.map(({ at, body }) => [at, body])).toEqual([
    ['2027-03-11T15:00:00.000Z', 'Permit ends in 30 days'],
    ['2027-04-03T14:00:00.000Z', 'Permit ends in 7 days'],
    ['2027-04-10T14:00:00.000Z', 'Permit ends today'],
  ]);
  expect(plan[0].target).toEqual({ kind: 'document', recordId: 'a' });
});

test('a short warning period is not announced earlier than asked, or twice', () => {
  const plan = planReminders(
    [deadline('cover', '2027-04-10')],
    { ...business, expiryWarnDays: 0 },
    noon,
  );
  expect(plan.map(({ id }) => id)).toEqual(['2027-04-10:cover']);
});

test('what has ended is not announced', () => {
  expect(
    planReminders([deadline('cover', '2027-02-28')], business, noon),
  ).toEqual([]);
});

test('overdue care joins the next morning, in one reminder', () => {
  const care = [
    deadline('care', '2027-02-20', 'Descale', 'a'),
    deadline('care', '2027-03-01', 'Brush burrs', 'b'),
  ];
  expect(planReminders(care, business, fiveAm)).toEqual([
    {
      id: '2027-03-01:care',
      at: '2027-03-01T15:00:00.000Z',
      title: '2 care tasks due',
      body: 'Descale and Brush burrs',
      target: { kind: 'care', recordId: null },
    },
  ]);
  expect(planReminders(care, business, noon)[0].id).toBe('2027-03-02:care');
});

test('past the limit, the soonest are kept', () => {
  const days = Array.from({ length: 200 }, (_, n) => addDays('2027-03-02', n));
  const plan = planReminders(
    [...days].reverse().map((day) => deadline('care', day)),
    business,
    noon,
  );
  expect(plan.map(({ id }) => id.slice(0, 10))).toEqual(
    days.slice(0, MOST_PENDING_REMINDERS),
  );
});

test('any plan is in the future, in order, without repeats and within the limit', () => {
  const anyDeadline = fc
    .tuple(
      fc.constantFrom('care', 'cover', 'document'),
      fc.integer({ min: -50, max: 400 }),
    )
    .map(([kind, days]) => deadline(kind, addDays('2027-03-01', days)));
  fc.assert(
    fc.property(
      fc.array(anyDeadline, { maxLength: 120, size: 'max' }),
      fc.nat(24 * 60),
      (deadlines, minutes) => {
        const now = new Date(noon.getTime() + minutes * 60_000);
        const plan = planReminders(deadlines, business, now);
        const times = plan.map(({ at }) => at);
        expect(times.every((at) => at > now.toISOString())).toBe(true);
        expect(times).toEqual([...times].sort());
        expect(new Set(plan.map(({ id }) => id)).size).toBe(plan.length);
        expect(plan.length).toBeLessThanOrEqual(MOST_PENDING_REMINDERS);
      },
    ),
    { numRuns: 30 },
  );
});
