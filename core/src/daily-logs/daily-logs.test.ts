import fc from 'fast-check';
import { BLANK_LOG, clashingFields, keepBoth, withEdit } from '.';

const saved = { ...BLANK_LOG, weather: 'Fog', issues: 'Grinder jammed' };

it('clashes only where both wrote something different', () => {
  const edit = { weather: 'Fog', issues: 'Out of oat', highlights: 'Busy' };
  expect(clashingFields(saved, { ...edit, base: BLANK_LOG })).toEqual([
    'issues',
  ]);
});

it('leaves a field that the writer did not touch', () => {
  const edit = { ...BLANK_LOG, highlights: 'Busy', base: BLANK_LOG };
  expect(clashingFields(saved, edit)).toEqual([]);
  expect(withEdit(saved, edit)).toEqual({ ...saved, highlights: 'Busy' });
});

it('joins two additions without repeating the start', () => {
  expect(keepBoth('Slow. Rain at 9', 'Slow. Sold out', 'Slow.')).toBe(
    'Slow. Rain at 9\nSold out',
  );
});

it('loses no word of either writer', () => {
  const text = fc
    .array(fc.constantFrom('rain ', 'sun ', 'wind\n', 'fog\n'))
    .map((words) => words.join(''));
  fc.assert(
    fc.property(text, text, text, (theirs, mine, base) => {
      const joined = keepBoth(theirs, mine, base);
      for (const word of `${theirs} ${mine}`.split(/\s+/)) {
        expect(joined).toContain(word);
      }
    }),
  );
});
