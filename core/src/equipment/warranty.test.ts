import fc from 'fast-check';
import { addDays } from '../dates';
import {
  coverageOn,
  coversThatLapse,
  describeCoverage,
  describeDaysLeft,
  lastDayOf,
  termProblem,
  warrantyOn,
} from '.';

const cover = (lastDay, kind: any = 'full', startDate: any = null) => ({
  id: `${kind} to ${lastDay}`,
  kind,
  startDate,
  lastDay,
});
const months = (lengthMonths, startDate: any = null) => ({
  startDate,
  endDate: null,
  lengthMonths,
});
const TODAY = '2026-06-01';

describe('the state of a warranty', () => {
  it.each([
    ['ends today', [cover('2026-06-01')], 'expiring'],
    ['ended yesterday', [cover('2026-05-31')], 'expired'],
    ['has no date', [], 'none'],
    ['ends on the last warning day', [cover('2026-07-01')], 'expiring'],
    ['ends a day later', [cover('2026-07-02')], 'active'],
    ['is for life', [cover('2020-01-01'), cover(null, 'parts')], 'active'],
    ['has yet to start', [cover(null, 'full', '2026-06-02')], 'none'],
  ])('that %s', (_, covers, state) => {
    expect(warrantyOn(covers, TODAY, 30).warrantyState).toBe(state);
  });

  it('runs on through an extension, but not across a gap', () => {
    const first = cover('2026-06-10');
    const next = (start) => cover('2027-03-01', 'full', start);
    expect(warrantyOn([next('2026-06-11'), first], TODAY, 30)).toEqual({
      warrantyState: 'active',
      coveredUntil: '2027-03-01',
    });
    expect(warrantyOn([first, next('2026-06-12')], TODAY, 30)).toEqual({
      warrantyState: 'expiring',
      coveredUntil: '2026-06-10',
    });
  });

  it('says covered on just the days when a fault would be', () => {
    const day = fc.integer({ min: -40, max: 40 });
    const anyCover = fc
      .tuple(day, fc.option(fc.nat(40)), fc.boolean())
      .map(([start, length, fromPurchase]) =>
        cover(
          length === null ? null : addDays(TODAY, start + length),
          'full',
          fromPurchase ? null : addDays(TODAY, start),
        ),
      );
    fc.assert(
      fc.property(fc.array(anyCover, { maxLength: 4 }), (covers) => {
        const { warrantyState } = warrantyOn(covers, TODAY, 10);
        expect(['active', 'expiring'].includes(warrantyState)).toBe(
          coverageOn(covers, TODAY).parts,
        );
      }),
    );
  });

  it('is told in days', () => {
    const told = ['2026-06-13', TODAY, '2026-05-31', null].map((lastDay) =>
      describeDaysLeft(lastDay, TODAY),
    );
    expect(told).toEqual([
      '12 days left',
      'Last day today',
      'Ended yesterday',
      'Lifetime',
    ]);
  });
});

describe('a term', () => {
  it('counts a length from its start, or else from the purchase', () => {
    expect(lastDayOf(months(36), '2025-05-01')).toBe('2028-05-01');
    expect(lastDayOf(months(12, '2026-01-01'), '2025-05-01')).toBe(
      '2027-01-01',
    );
    expect(lastDayOf(months(12), '2024-02-29')).toBe('2025-02-28');
  });

  it('needs a day to count from, and cannot end before it', () => {
    const until = { startDate: null, endDate: TODAY, lengthMonths: null };
    expect(termProblem(months(12), null)).toMatch(/purchase or start date/);
    expect(termProblem(until, '2026-06-02')).toMatch(/before the purchase/);
    expect(termProblem(until, TODAY)).toBeNull();
    expect(termProblem(until, null)).toBeNull();
  });
});

describe('what a fault is covered for', () => {
  it('includes an extension', () => {
    const covers = [
      cover(lastDayOf(months(12), '2024-01-10')),
      cover('2027-03-01'),
    ];
    expect(coverageOn(covers, TODAY).coverIds).toEqual([covers[1]!.id]);
  });

  it('tells parts from labour', () => {
    const covers = [
      cover(lastDayOf(months(24), '2025-01-10'), 'parts'),
      cover(lastDayOf(months(12), '2025-01-10'), 'labour'),
    ];
    const on = (day) => describeCoverage(coverageOn(covers, day));
    expect(on('2025-06-01')).toBe('Parts and labour covered');
    expect(on('2026-03-20')).toBe('Parts covered, labour not');
    expect(on('2027-01-11')).toBe('Not covered');
  });
});

it('warns only of the ends that leave something uncovered', () => {
  const full = cover('2026-06-10');
  const parts = cover('2027-01-01', 'parts');
  const labour = cover('2027-01-01', 'labour', '2026-06-11');
  const ended = cover('2026-05-31');
  expect(coversThatLapse([ended, full, parts], TODAY)).toEqual([full, parts]);
  expect(coversThatLapse([full, parts, labour], TODAY)).toEqual([
    parts,
    labour,
  ]);
});
