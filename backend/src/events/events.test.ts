import { useServer } from '../../test/server';

const server = useServer();
let owner, employee, eli;

/** Monday 2031-01-13 in Los Angeles. */
const monday = (from, to) => ({
  start: new Date(`2031-01-13T${from}-08:00`).toISOString(),
  end: new Date(`2031-01-13T${to}-08:00`).toISOString(),
});
const plan = (span, more = {}) =>
  owner.post('/events', { title: 'Market', ...span, ...more });
const verdict = async (query) => {
  const { items } = await owner.get(
    `/staff-availability?${new URLSearchParams(query)}`,
  );
  return items.find(({ memberId }) => memberId === eli);
};

beforeEach(async () => {
  ({ owner, employee } = await server.newCart());
  eli = employee.member.id;
  await employee.put(`/members/${eli}/availability`, {
    slots: [
      { weekday: 1, startTime: '07:00', endTime: '11:00' },
      { weekday: 1, startTime: '11:00', endTime: '15:00' },
    ],
  });
});

describe('who is available', () => {
  test('follows their hours, in the business time zone', async () => {
    expect(await verdict(monday('08:00', '12:00'))).toMatchObject({
      available: true,
      obstacle: null,
    });
    expect(await verdict(monday('08:00', '16:00'))).toMatchObject({
      available: false,
      obstacle: { kind: 'outside_hours' },
    });
    await owner.patch('/business', { timeZone: 'America/New_York' });
    expect((await verdict(monday('08:00', '13:00'))).available).toBe(false);
  });

  test('follows their other events, but not the one being edited', async () => {
    const { id } = await plan(monday('08:00', '12:00'), { memberIds: [eli] });
    expect((await verdict(monday('12:00', '14:00'))).available).toBe(true);
    expect((await verdict(monday('11:00', '13:00'))).obstacle).toMatchObject({
      booking: { title: 'Market' },
    });
    expect(
      (await verdict({ ...monday('11:00', '13:00'), exceptEventId: id }))
        .available,
    ).toBe(true);
  });

  test('leaves out the deactivated, who stay on their events', async () => {
    const { id } = await plan(monday('08:00', '09:00'), { memberIds: [eli] });
    await owner.post(`/members/${eli}/deactivate`);
    expect(await verdict(monday('10:00', '11:00'))).toBeUndefined();
    await expect(
      plan(monday('10:00', '11:00'), { memberIds: [eli] }),
    ).rejects.toMatchObject({ status: 404 });
    expect(
      (await owner.patch(`/events/${id}`, monday('08:00', '10:00'))).staff,
    ).toEqual([{ id: eli, name: 'Eli Employee', status: 'deactivated' }]);
  });
});

describe('assigning', () => {
  test('someone unavailable takes an override, and a refusal saves nothing', async () => {
    const late = monday('08:00', '16:00');
    await expect(plan(late, { memberIds: [eli] })).rejects.toMatchObject({
      status: 409,
      code: 'staff_unavailable',
      fields: { [eli]: expect.stringContaining('Eli Employee: Mondays only') },
    });
    expect(await owner.list('/events')).toEqual([]);
    const { id } = await plan(late, {
      memberIds: [eli, eli],
      overrideIds: [eli],
    });
    expect(
      (await owner.patch(`/events/${id}`, { title: 'Fair' })).staff,
    ).toHaveLength(1);
  });

  test('new times check the staff again', async () => {
    const { id, end } = await plan(monday('08:00', '12:00'), {
      memberIds: [eli],
    });
    await expect(
      owner.patch(`/events/${id}`, monday('08:00', '16:00')),
    ).rejects.toMatchObject({ code: 'staff_unavailable' });
    expect((await owner.get(`/events/${id}`)).end).toBe(end);
  });

  test('two bookings at once cannot both take one person', async () => {
    const outcomes = await Promise.allSettled(
      [1, 2, 3].map(() => plan(monday('08:00', '12:00'), { memberIds: [eli] })),
    );
    expect(
      outcomes.filter(({ status }) => status === 'fulfilled'),
    ).toHaveLength(1);
  });

  test("another business's member cannot be assigned", async () => {
    const { id } = (await server.newBusiness()).owner.member;
    await expect(
      plan(monday('08:00', '12:00'), { memberIds: [id], overrideIds: [id] }),
    ).rejects.toMatchObject({ status: 404 });
  });

  test('an employee sees only their own events, in the database too', async () => {
    const mine = await plan(monday('08:00', '12:00'), { memberIds: [eli] });
    const other = await plan(monday('06:00', '07:00'));
    const { staff, ...shown } = mine;
    expect(await employee.list('/events')).toEqual([shown]);
    expect(await server.sqlAs(employee, 'select id from events')).toEqual([
      { id: mine.id },
    ]);
    await expect(employee.get(`/events/${other.id}`)).rejects.toMatchObject({
      status: 404,
    });
    await expect(
      server.sqlAs(
        employee,
        `insert into event_assignments (event_id, member_id) values ('${other.id}', '${eli}')`,
      ),
    ).rejects.toMatchObject({ cause: { code: '42501' } });

    await owner.patch(`/events/${mine.id}`, { memberIds: [] });
    expect(await employee.list('/events')).toEqual([]);
  });
});

describe('an event', () => {
  test('must end after it starts', async () => {
    const refusal = {
      status: 400,
      fields: { end: 'The end must be after the start.' },
    };
    await expect(plan(monday('08:00', '08:00'))).rejects.toMatchObject(refusal);
    const { id, end } = await plan(monday('08:00', '09:00'));
    await expect(
      owner.patch(`/events/${id}`, { start: end }),
    ).rejects.toMatchObject(refusal);
  });

  test('has a pin that follows its address', async () => {
    const event = await plan(monday('08:00', '09:00'), {
      address: 'Zilker Park, Austin, TX',
    });
    const edit = (changes) => owner.patch(`/events/${event.id}`, changes);
    expect(event).toMatchObject({
      lat: expect.closeTo(30.27),
      precision: 'town',
      place: 'Austin, TX',
    });
    expect(event.landmarks[0].name).toBe('Austin');

    const spot = { lat: 30.2669, lng: -97.7729 };
    await edit(spot);
    expect(
      await edit({ address: event.address, notes: 'Gate B' }),
    ).toMatchObject({ ...spot, precision: 'exact' });
    await expect(edit({ lat: 30 })).rejects.toMatchObject({ status: 400 });
    await expect(edit({ lat: 91, lng: 0 })).rejects.toMatchObject({
      status: 400,
    });
    expect(await edit({ address: 'The usual corner' })).toMatchObject({
      lat: null,
      lng: null,
      place: null,
      landmarks: [],
    });
  });

  test('is upcoming until it ends, and can be deleted with its staff', async () => {
    const late = await plan(monday('12:00', '14:00'), { memberIds: [eli] });
    const early = await plan(monday('08:00', '09:00'));
    const gone = await plan({
      start: '2020-01-01T08:00Z',
      end: '2020-01-01T09:00Z',
    });
    const underWay = await plan({ start: '2020-01-01T08:00Z', end: early.end });
    const ids = async (period) =>
      (await owner.list(`/events?period=${period}`)).map(({ id }) => id);
    expect(await ids('upcoming')).toEqual([underWay.id, early.id, late.id]);
    expect(await ids('past')).toEqual([gone.id]);

    await owner.delete(`/events/${late.id}`);
    expect((await verdict(monday('12:00', '14:00'))).available).toBe(true);
  });
});
