import fc from 'fast-check';
import {
  blankRun,
  findRepeatedStep,
  runsOn,
  STARTER_CHECKLISTS,
  summarizeRuns,
  withTick,
} from '.';

const DAY = '2026-03-03';
const opening = { id: 'o', kind: 'open', name: 'Opening', steps: ['A', 'B'] };
const closing = { id: 'c', kind: 'close', name: 'Closing', steps: ['Z'] };
const by = (memberName, time) => ({
  memberId: memberName,
  memberName,
  at: `${DAY}T${time}:00.000Z`,
});

it('is completed by whoever ticked last, until a tick is cleared', () => {
  const half = withTick(blankRun(opening, DAY), 'B', by('Ana', '06:10'));
  expect(half).toMatchObject({ checked: [false, true], completedAt: null });
  const whole = withTick(half, 'A', by('Ben', '06:00'));
  expect(whole.completedByName).toBe('Ana');
  expect(withTick(whole, 'A', null).completedBy).toBeNull();
});

it('keeps the steps of a begun run and follows the template otherwise', () => {
  const begun = withTick(blankRun(opening, DAY), 'B', by('Ana', '06:00'));
  const edited = [closing, { ...opening, steps: ['A', 'New', 'B'] }];
  const runs = runsOn(DAY, edited, [begun]);
  expect(runs.map((run) => run.steps)).toEqual([['A', 'B'], ['Z']]);
  expect(summarizeRuns(runs)).toMatchObject({ done: 1, total: 3 });
  expect(runsOn('2026-03-04', edited, [begun])[0].steps).toHaveLength(3);
});

it('ends the same whatever the order of ticks', () => {
  const template = { ...STARTER_CHECKLISTS[0], id: 's' };
  fc.assert(
    fc.property(fc.shuffledSubarray(template.steps), (steps) => {
      const run = steps.reduce(
        (run, step) => withTick(run, step, by('Ana', '06:00')),
        blankRun(template, DAY),
      );
      expect(run.checked).toEqual(template.steps.map((s) => steps.includes(s)));
    }),
  );
});

it('finds a repeated step', () => {
  expect(findRepeatedStep(['Wipe', 'Mop', ' wipe'])).toBe(2);
  expect(findRepeatedStep(['Wipe', 'Mop'])).toBe(-1);
});
