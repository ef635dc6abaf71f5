import {
  attentionFirst,
  describeDuration,
  downtimeOf,
  matchesFilter,
  statusBeforeRetiring,
  timelineOf,
  withSameSerial,
} from '.';

const HOUR = 3_600_000;
const at = (hour) => new Date(Date.UTC(2026, 5, 1, hour)).toISOString();
const history = (...steps): any[] =>
  steps.map(([hour, status]) => ({ at: at(hour), status })).reverse();

describe('downtime', () => {
  it('runs from the fault, through the repair, until it works', () => {
    const changes = history(
      [1, 'needs_repair'],
      [2, 'in_repair'],
      [5, 'active'],
      [20, 'needs_repair'],
    );
    expect(downtimeOf(changes, at(22))).toEqual({
      totalMs: 6 * HOUR,
      outages: 2,
      since: at(20),
    });
  });

  it('stops at retirement, whose undoing brings the fault back', () => {
    const changes = history([1, 'needs_repair'], [3, 'retired']);
    expect(downtimeOf(changes, at(99)).totalMs).toBe(2 * HOUR);
    expect(statusBeforeRetiring(changes)).toBe('needs_repair');
    expect(statusBeforeRetiring(history([1, 'retired']))).toBe('active');
  });

  it('is one outage when the machine comes back still broken', () => {
    const changes = history(
      [1, 'needs_repair'],
      [3, 'retired'],
      [10, 'needs_repair'],
    );
    expect(downtimeOf(changes, at(11))).toEqual({
      totalMs: 3 * HOUR,
      outages: 1,
      since: at(1),
    });
  });

  it('is told in its two largest units', () => {
    expect(
      [0, 0.75, 3, 3.5, 24, 52.5].map((h) => describeDuration(h * HOUR)),
    ).toEqual([
      'under 1 min',
      '45 min',
      '3 h',
      '3 h 30 min',
      '1 day',
      '2 days 4 h',
    ]);
  });
});

describe('the timeline', () => {
  const machine: any = {
    purchaseDate: '2025-01-10',
    covers: [
      { id: 'main', startDate: null, lastDay: '2026-01-10' },
      { id: 'extension', startDate: '2026-01-11', lastDay: '2027-01-10' },
    ],
    faults: [{ id: 'fault', date: '2026-05-31', reportedAt: at(1) }],
    statusChanges: [
      { id: 'sent away', at: at(2), faultId: null },
      { id: 'reported', at: at(1), faultId: 'fault' },
    ],
  };
  const logs: any = [
    { id: 'repair', date: '2026-06-01', createdAt: at(12) },
    { id: 'service', date: '2026-03-01', createdAt: at(13) },
  ];
  const timeline = (hasMore) =>
    timelineOf(
      machine,
      { logs, hasMore },
      '2026-06-01',
      'Pacific/Honolulu',
    ).map(({ date, key }) => `${date} ${key}`);

  it('joins all that has happened, on the business’s days', () => {
    expect(timeline(false)).toEqual([
      '2026-06-01 repair',
      '2026-05-31 sent away',
      '2026-05-31 fault',
      '2026-03-01 service',
      '2026-01-11 cover_start:extension',
      '2026-01-10 cover_end:main',
      '2025-01-10 purchase',
    ]);
  });

  it('stops where older logs have yet to load', () => {
    expect(timeline(true)).toEqual(timeline(false).slice(0, 4));
  });
});

describe('a fleet', () => {
  const TODAY = '2026-06-01';
  const fleet: any[] = [
    { id: 'retired', status: 'retired', warrantyState: 'expiring' },
    { id: 'fine', location: 'Café cart', serial: 'AB-12 34' },
    { id: 'expiring', warrantyState: 'expiring', endingCover: {} },
    { id: 'due', nextCare: { nextDue: TODAY } },
    { id: 'away', status: 'in_repair' },
    { id: 'broken', status: 'needs_repair' },
  ].map((machine) => ({
    status: 'active',
    nextCare: null,
    endingCover: null,
    ...machine,
  }));
  const ids = (machines) => machines.map(({ id }) => id).join(' ');
  const filtered = (filter) =>
    ids(fleet.filter((machine) => matchesFilter(machine, filter, TODAY)));

  it('lists what needs attention first', () => {
    expect(ids(attentionFirst(fleet, TODAY))).toBe(
      'broken away due expiring fine retired',
    );
  });

  it('filters by status, warranty, location and care', () => {
    expect(filtered({ status: 'down' })).toBe('away broken');
    expect(filtered({ status: 'active', warrantyState: 'expiring' })).toBe(
      'expiring',
    );
    expect(filtered({ location: 'cafe CART' })).toBe('fine');
    expect(filtered({ careDue: true })).toBe('due');
    expect(filtered({ coverEnding: true })).toBe('expiring');
  });

  it('finds a repeated serial however it was typed, but no blank one', () => {
    expect(ids(withSameSerial(fleet, { serial: 'ab1234' }))).toBe('fine');
    expect(withSameSerial(fleet, { id: 'fine', serial: 'ab1234' })).toEqual([]);
    expect(withSameSerial(fleet, { serial: ' ' })).toEqual([]);
  });
});
