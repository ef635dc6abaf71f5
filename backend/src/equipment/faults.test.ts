import { useServer } from '../../test/server';

const server = useServer();
const HOUR = 3_600_000;

async function machine(fields: object = {}) {
  const cart = await server.newCart({ timeZone: 'UTC' });
  const { id } = await cart.owner.post('/equipment', {
    name: 'Grinder',
    ...fields,
  });
  const path = `/equipment/${id}`;
  return { ...cart, id, path, detail: () => cart.owner.get<any>(path) };
}

it('follows a fault through its claim and repair', async () => {
  const { owner, employee, path, detail } = await machine({
    purchasePrice: '1300',
    warrantyEnd: '2026-06-15',
  });
  server.clock.set('2026-06-14T09:00:00Z');
  const fault = await employee.post(`${path}/faults`, {
    note: 'Motor hums',
    queuedMs: 3 * HOUR,
  });
  server.clock.set('2026-06-16T09:00:00Z');
  await owner.post(`${path}/status`, {
    status: 'in_repair',
    reason: 'Sent off',
  });
  server.clock.set('2026-06-20T06:00:00Z');
  const repair = await owner.post(`${path}/repairs`, {
    description: 'New capacitor',
    cost: '240.50',
  });
  const claim = `${path}/faults/${fault.id}/claim`;
  await owner.put(claim, { reference: 'RMA-7', state: 'submitted' });
  await owner.put(claim, { state: 'paid', amountRecovered: 180 });

  const after = await detail();
  expect(after).toMatchObject({
    status: 'active',
    warrantyState: 'expired',
    faults: [
      {
        date: '2026-06-14',
        coverage: { parts: true, labour: true },
        repairLogId: repair.id,
        claim: { reference: 'RMA-7', state: 'paid', amountRecovered: '180' },
      },
    ],
    statusChanges: [
      { status: 'active', reason: 'New capacitor', authorName: 'Olive Owner' },
      { status: 'in_repair', reason: 'Sent off' },
      {
        status: 'needs_repair',
        reason: 'Motor hums',
        authorName: 'Eli Employee',
      },
    ],
    downtime: { outages: 1, since: null },
    costs: { upkeep: '240.5', recovered: '180', total: '1360.5' },
  });
  expect(after.downtime.totalMs / HOUR).toBeCloseTo(6 * 24, 1);
  expect(await owner.get('/equipment/totals')).toMatchObject({
    costs: after.costs,
    costliest: [{ name: 'Grinder', upkeep: '240.5' }],
  });
  await expect(owner.put(claim, { state: 'rejected' })).rejects.toMatchObject({
    fields: { amountRecovered: expect.stringContaining('rejected') },
  });
});

it('times an outage that was written up afterwards from noon to noon', async () => {
  const { owner, path, detail } = await machine();
  await owner.post(`${path}/faults`, { date: '2026-03-14' });
  const repair = (date) =>
    owner.post(`${path}/repairs`, { date, description: 'Fixed' });
  await expect(repair('2026-03-13')).rejects.toMatchObject({
    fields: { date: 'Cannot be before the fault.' },
  });
  const { id } = await repair('2026-03-16');
  await owner.delete(`${path}/logs/${id}`);
  expect(await detail()).toMatchObject({
    downtime: { totalMs: 48 * HOUR },
    faults: [{ resolvedAt: '2026-03-16T12:00:00.000Z', repairLogId: null }],
  });
});

describe('correcting a date', () => {
  async function outage() {
    const cart = await machine();
    const { owner, path, detail } = cart;
    const fault = await owner.post(`${path}/faults`, { date: '2026-03-14' });
    await owner.post(`${path}/status`, { status: 'in_repair' });
    const repair = await owner.post(`${path}/repairs`, {
      date: '2026-03-16',
      description: 'Fixed',
    });
    return {
      ...cart,
      faultOn: (date, id = fault.id) =>
        owner.patch(`${path}/faults/${id}`, { date }),
      repairOn: (date) => owner.patch(`${path}/logs/${repair.id}`, { date }),
      hoursDown: async () =>
        Math.round((await detail()).downtime.totalMs / HOUR),
    };
  }

  it('moves the downtime, either way', async () => {
    const { faultOn, repairOn, hoursDown, detail } = await outage();
    expect(await hoursDown()).toBe(48);
    await faultOn('2026-03-11');
    expect(await hoursDown()).toBe(120);
    await repairOn('2026-03-12');
    expect(await hoursDown()).toBe(24);
    await repairOn('2026-03-25');
    await faultOn('2026-03-22');
    expect(await hoursDown()).toBe(72);
    expect(await detail()).toMatchObject({
      faults: [{ resolvedAt: '2026-03-25T12:00:00.000Z' }],
      statusChanges: [
        { status: 'active' },
        { status: 'in_repair' },
        { status: 'needs_repair' },
      ],
    });
  });

  it('never puts a repair before its fault', async () => {
    const { faultOn, repairOn, hoursDown } = await outage();
    const refusal = { status: 400, fields: { date: expect.any(String) } };
    await expect(faultOn('2026-03-17')).rejects.toMatchObject(refusal);
    await expect(repairOn('2026-03-13')).rejects.toMatchObject(refusal);
    expect(await hoursDown()).toBe(48);
  });

  it('counts no hour twice when outages come to overlap', async () => {
    const { owner, path, faultOn, hoursDown } = await outage();
    const second = await owner.post(`${path}/faults`, { date: '2026-03-20' });
    await owner.post(`${path}/repairs`, {
      date: '2026-03-21',
      description: 'Again',
    });
    await faultOn('2026-03-15', second.id);
    expect(await hoursDown()).toBe(7 * 24);
  });
});

it('stays down until the last of several faults is closed', async () => {
  const { owner, employee, path, detail } = await machine();
  const [first] = await Promise.all(
    ['Leaks', 'Rattles', 'Smells'].map((note) =>
      employee.post(`${path}/faults`, { note }),
    ),
  );
  const repair = { description: 'New seal', faultIds: [first!.id] };
  await owner.post(`${path}/repairs`, repair);
  expect((await detail()).statusChanges).toMatchObject([
    { status: 'needs_repair' },
  ]);
  await expect(owner.post(`${path}/repairs`, repair)).rejects.toMatchObject({
    code: 'fault_closed',
  });

  await owner.post(`${path}/status`, {
    status: 'active',
    reason: 'False alarm',
  });
  expect((await detail()).faults.filter((f) => !f.resolvedAt)).toEqual([]);
});

it('acts on a report that arrives after a later repair', async () => {
  const { owner, employee, path, detail } = await machine({
    status: 'in_repair',
  });
  await owner.post(`${path}/repairs`, { description: 'Fixed' });
  await employee.post(`${path}/faults`, { queuedMs: 5 * HOUR });
  expect((await detail()).status).toBe('needs_repair');
});

it('raises nothing for a retired machine, and gives it back as it was', async () => {
  const { owner, employee, path, detail } = await machine({
    purchasePrice: '500',
    warrantyEnd: '2190-01-01',
  });
  await owner.post(`${path}/schedules/starter`, { starter: 'grinder' });
  await employee.post(`${path}/faults`, {});
  const before = await detail();

  await owner.post(`${path}/status`, { status: 'retired' });
  expect(await owner.get('/equipment/upcoming')).toEqual({
    tasks: [],
    coverEndings: [],
  });
  expect(await owner.get('/equipment/totals')).toMatchObject({
    count: 0,
    value: '0',
  });
  await expect(employee.post(`${path}/faults`, {})).rejects.toMatchObject({
    code: 'retired',
  });

  expect(await owner.post(`${path}/restore`)).toMatchObject({
    status: 'needs_repair',
    faults: before.faults,
    schedules: before.schedules,
  });
});

describe('an employee', () => {
  it('gets no money from any route or table', async () => {
    const { owner, employee, path } = await machine({
      purchaseDate: '2025-01-01',
      purchasePrice: '7171.71',
      currentValue: '6171.71',
      salvageValue: '171.71',
      usefulLifeMonths: 60,
      warrantyMonths: 24,
    });
    const fault = await owner.post(`${path}/faults`, {});
    const log = await owner.post(`${path}/repairs`, {
      description: 'Fixed',
      cost: '271.71',
    });
    await owner.put(`${path}/faults/${fault.id}/claim`, {
      amountRecovered: '71.71',
    });

    const parts = [
      '',
      '/logs',
      `/logs/${log.id}`,
      '/faults',
      '/covers',
      '/schedules',
    ];
    const replies = await Promise.all(
      [
        '/equipment',
        '/equipment/upcoming',
        ...parts.map((part) => path + part),
      ].map((route) => employee.get(route)),
    );
    expect(JSON.stringify(replies)).not.toMatch(
      /71\.71|price|value|cost|claim|vendor|usefulLife/i,
    );
    for (const table of [
      'equipment_finances',
      'maintenance_costs',
      'warranty_claims',
    ]) {
      expect(await server.sqlAs(owner, `select * from ${table}`)).toHaveLength(
        1,
      );
      expect(await server.sqlAs(employee, `select * from ${table}`)).toEqual(
        [],
      );
    }
    for (const attempt of [
      () => employee.get('/equipment/totals'),
      () => employee.post(`${path}/logs`, { description: 'Part', cost: '5' }),
      () => employee.post(`${path}/status`, { status: 'retired' }),
      () => employee.put(`${path}/faults/${fault.id}/claim`, {}),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 403 });
    }
  });

  it('can write no status to the database but that of their own report', async () => {
    const { owner, employee, id, path } = await machine({
      status: 'in_repair',
    });
    const own = await employee.post(`${path}/faults`, {});
    const owners = await owner.post(`${path}/faults`, {});
    const insert = (status, faultId) =>
      server.sqlAs(
        employee,
        `insert into status_changes (equipment_id, status, at, reason, fault_id, member_id, author_name)
         values ('${id}', '${status}', now(), '', ${faultId ? `'${faultId}'` : null}, '${employee.member.id}', 'Eli')`,
      );
    for (const [status, faultId] of [
      ['active', own.id],
      ['needs_repair', null],
      ['needs_repair', owners.id],
    ]) {
      await expect(insert(status, faultId)).rejects.toMatchObject({
        cause: { code: '42501' },
      });
    }
    await expect(insert('needs_repair', own.id)).resolves.toEqual([]);
  });
});
