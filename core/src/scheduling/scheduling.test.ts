import fc from 'fast-check';
import { instantAt } from '../dates';
import {
  describeHours,
  describeObstacle,
  describeSlot,
  findObstacle,
  mergeSlots,
} from '.';

const ZONE = 'America/Los_Angeles';
const MONDAY = '2027-01-11';

const slot = (startTime, endTime, weekday = 1) => ({
  weekday,
  startTime,
  endTime,
});
const span = (from, to, date = MONDAY, lastDate = date) => ({
  start: instantAt({ date, time: from }, ZONE),
  end: instantAt({ date: lastDate, time: to }, ZONE),
});
const verdict = (event, slots, bookings = [], zone = ZONE) =>
  findObstacle(event, { slots, bookings }, zone)?.kind ?? 'available';
const plain = (text) => text.replace(/\s/g, ' ');

describe('who is available', () => {
  const mondays = [slot('07:00', '15:00')];

  test.each([
    ['08:00', '12:00', 'available'],
    ['07:00', '15:00', 'available'],
    ['08:00', '16:00', 'outside_hours'],
    ['06:59', '12:00', 'outside_hours'],
    ['08:00', '15:01', 'outside_hours'],
  ])('Mondays 07–15, an event %s–%s: %s', (from, to, expected) => {
    expect(verdict(span(from, to), mondays)).toBe(expected);
  });

  test('slots that touch count as one, and a gap does not', () => {
    const event = span('08:00', '12:00');
    const early = slot('07:00', '11:00');
    expect(verdict(event, [slot('11:00', '15:00'), early])).toBe('available');
    expect(verdict(event, [early, slot('11:01', '15:00')])).toBe(
      'outside_hours',
    );
  });

  test('another event blocks only while it overlaps', () => {
    const booked = [{ title: 'Market', ...span('08:00', '12:00') }];
    expect(verdict(span('12:00', '14:00'), mondays, booked)).toBe('available');
    expect(verdict(span('11:00', '13:00'), mondays, booked)).toBe('booked');
  });

  test('a day off differs from having set no hours', () => {
    const tuesday = span('08:00', '12:00', '2027-01-12');
    expect(verdict(tuesday, mondays)).toBe('day_off');
    expect(verdict(tuesday, [])).toBe('no_hours');
  });

  test('an event may end at midnight but not cross it', () => {
    const always = [slot('00:00', '24:00'), slot('00:00', '24:00', 2)];
    const until = (time) => span('20:00', time, MONDAY, '2027-01-12');
    expect(verdict(until('00:00'), always)).toBe('available');
    expect(verdict(until('00:01'), always)).toBe('overnight');
    expect(verdict(until('22:00'), always)).toBe('overnight');
  });

  test("the weekday is the business's, not UTC's", () => {
    const event = { start: '2027-01-10T21:00Z', end: '2027-01-11T01:00Z' };
    expect(verdict(event, mondays, [], 'Australia/Sydney')).toBe('available');
    expect(verdict(event, mondays, [], 'UTC')).toBe('overnight');
  });

  test.each([
    ['2027-03-14T14:00Z', '2027-03-14T22:00Z', 'available'],
    ['2027-03-14T15:00Z', '2027-03-14T23:00Z', 'outside_hours'],
    ['2027-11-07T15:00Z', '2027-11-07T23:00Z', 'available'],
    ['2027-11-07T14:00Z', '2027-11-07T22:00Z', 'outside_hours'],
  ])('on a daylight-saving day, %s to %s: %s', (start, end, expected) => {
    expect(verdict({ start, end }, [slot('07:00', '15:00', 0)])).toBe(expected);
  });

  test('someone is available exactly when every hour is in a slot', () => {
    const clock = (hour) => `${String(hour).padStart(2, '0')}:00`;
    const hours = fc
      .uniqueArray(fc.nat(23), { minLength: 2, maxLength: 2 })
      .map((pair) => pair.sort((a, b) => a - b));
    fc.assert(
      fc.property(fc.array(hours), hours, (free, [from, to]) => {
        const slots = free.map(([a, b]) => slot(clock(a), clock(b)));
        const worked = Array.from({ length: to - from }, (_, i) => from + i);
        expect(
          verdict(span(clock(from), clock(to)), slots) === 'available',
        ).toBe(worked.every((h) => free.some(([a, b]) => a <= h && h < b)));
        expect(mergeSlots(mergeSlots(slots))).toEqual(mergeSlots(slots));
      }),
    );
  });
});

describe('in words', () => {
  test('the reason names the hours or the other event', () => {
    const reason = (bookings) =>
      plain(
        describeObstacle(
          findObstacle(
            span('08:00', '16:00'),
            { slots: [slot('07:00', '15:00')], bookings },
            ZONE,
          ),
          ZONE,
        ),
      );
    expect(reason([])).toBe('Mondays only 7:00 AM – 3:00 PM');
    expect(reason([{ title: 'Market', ...span('09:00', '10:00') }])).toBe(
      'Working Market, Mon, Jan 11, 9:00 AM – 10:00 AM',
    );
  });

  test('hours past midnight name their day', () => {
    const late = span('20:00', '01:00', MONDAY, '2027-01-12');
    expect(plain(describeHours(late, ZONE))).toBe(
      '8:00 PM – Tue, Jan 12, 1:00 AM',
    );
    expect(describeSlot(slot('00:00', '24:00'))).toBe('All day');
  });
});
