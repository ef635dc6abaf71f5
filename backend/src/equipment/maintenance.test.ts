import { useServer } from '../../test/server';

const server = useServer();
const HOUR = 3_600_000;

async function machineWith(schedule: object) {
  const cart = await server.newCart();
  const machine = await cart.owner.post('/equipment', { name: 'Grinder' });
  const path = `/equipment/${machine.id}`;
  const { id: scheduleId } = await cart.owner.post(`${path}/schedules`, {
    title: 'Clean the burrs',
    kind: 'cleaning',
    every: 1,
    period: 'month',
    mode: 'fixed',
    ...schedule,
  });
  return {
    ...cart,
    path,
    scheduleId,
    done: (date) => cart.owner.post(`${path}/logs`, { scheduleId, date }),
    due: async () =>
      (await cart.owner.list<any>(`${path}/schedules`))[0].nextDue,
  };
}

describe('a schedule', () => {
  it('counts from completion', async () => {
    const { done, due } = await machineWith({
      every: 3,
      mode: 'from_completion',
    });
    await done('2026-11-30');
    expect(await due()).toBe('2027-02-28');
  });

  it('ignores a back-dated entry, and follows a deleted or moved one', async () => {
    const { owner, path, done, due } = await machineWith({
      firstDue: '2026-04-01',
    });
    const early = await done('2026-03-31');
    expect(await due()).toBe('2026-05-01');
    const latest = await done('2026-04-29');
    expect(await due()).toBe('2026-06-01');

    await done('2026-03-20');
    await owner.patch(`${path}/logs/${latest.id}`, { description: 'Burrs' });
    expect(await due()).toBe('2026-06-01');
    await owner.delete(`${path}/logs/${latest.id}`);
    expect(await due()).toBe('2026-05-01');
    await owner.patch(`${path}/logs/${early.id}`, { date: '2026-05-02' });
    expect(await due()).toBe('2026-06-01');
  });

  it('is one task however many days were missed', async () => {
    const { employee, path, scheduleId } = await machineWith({
      period: 'day',
      firstDue: '2026-06-01',
    });
    const tasks = async () =>
      (await employee.get<any>('/equipment/upcoming')).tasks;
    server.clock.set('2026-06-06T15:00:00Z');
    expect(await tasks()).toMatchObject([{ nextDue: '2026-06-01' }]);

    expect(await employee.post(`${path}/logs`, { scheduleId })).toMatchObject({
      date: '2026-06-06',
      kind: 'cleaning',
      description: 'Clean the burrs',
      authorName: 'Eli Employee',
    });
    expect(await tasks()).toMatchObject([{ nextDue: '2026-06-07' }]);
  });

  it('forgets early turns when its calendar changes', async () => {
    const { owner, path, scheduleId, done } = await machineWith({
      firstDue: '2026-04-01',
    });
    await done('2026-03-20');
    expect(
      await owner.patch(`${path}/schedules/${scheduleId}`, {
        period: 'week',
        firstDue: '2026-03-23',
      }),
    ).toMatchObject({ nextDue: '2026-03-23' });
  });

  it('leaves its entries behind when deleted', async () => {
    const { owner, path, scheduleId, done } = await machineWith({});
    await done('2026-03-20');
    await owner.delete(`${path}/schedules/${scheduleId}`);
    expect(await owner.list(`${path}/logs`)).toMatchObject([
      { description: 'Clean the burrs', scheduleId: null },
    ]);
  });

  it('comes from a starter only once', async () => {
    const { owner, path } = await machineWith({});
    await owner.post(`${path}/schedules/starter`, { starter: 'grinder' });
    await owner.post(`${path}/schedules/starter`, { starter: 'grinder' });
    expect(await owner.list(`${path}/schedules`)).toHaveLength(3);
  });
});

describe('an entry', () => {
  it('is dated by when it was made, not by when it arrived', async () => {
    const { employee, path, scheduleId } = await machineWith({});
    server.clock.set('2026-06-06T15:00:00Z');
    expect(
      await employee.post(`${path}/logs`, { scheduleId, queuedMs: 12 * HOUR }),
    ).toMatchObject({ date: '2026-06-05' });
  });

  it('needs words, a past day and a schedule of its own machine', async () => {
    const { owner, path, scheduleId } = await machineWith({});
    const other = await owner.post('/equipment', { name: 'Fridge' });
    await expect(owner.post(`${path}/logs`, {})).rejects.toMatchObject({
      fields: { description: 'Required.' },
    });
    await expect(
      owner.post(`${path}/logs`, { scheduleId, date: '2190-01-01' }),
    ).rejects.toMatchObject({ fields: { date: 'Cannot be in the future.' } });
    await expect(
      owner.post(`/equipment/${other.id}/logs`, { scheduleId }),
    ).rejects.toMatchObject({ status: 404 });
  });

  it('can be undone by an employee only if it is theirs and just made', async () => {
    const { owner, employee, path, scheduleId } = await machineWith({});
    const log = (person) => person.post(`${path}/logs`, { scheduleId });
    const [fresh, old, owners] = [
      await log(employee),
      await log(employee),
      await log(owner),
    ];
    await server.sql(
      `update maintenance_logs set received_at = now() - interval '16 minutes' where id = '${old.id}'`,
    );

    await employee.delete(`${path}/logs/${fresh.id}`);
    for (const { id } of [old, owners]) {
      await expect(employee.delete(`${path}/logs/${id}`)).rejects.toMatchObject(
        {
          status: 403,
        },
      );
    }
    expect(await owner.list(`${path}/logs`)).toHaveLength(2);
  });

  it('is listed newest first, a page at a time', async () => {
    const { owner, path, done } = await machineWith({});
    for (let day = 0; day < 102; day++) await done(`2026-0${1 + (day % 9)}-15`);
    const dates = (await owner.list<any>(`${path}/logs`)).map(
      ({ date }) => date,
    );
    expect(dates).toHaveLength(102);
    expect(dates).toEqual(dates.toSorted().reverse());
    expect((await owner.get<any>(`${path}/logs`)).items).toHaveLength(100);
  });
});
