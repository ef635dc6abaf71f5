import { useServer } from '../../test/server';

const server = useServer();
const HOUR_MS = 3_600_000;
const STEPS = ['Water', 'Power', 'Grinder'];

async function opening(profile?) {
  const cart = await server.newCart(profile);
  const template = { kind: 'open', name: 'Opening', steps: STEPS };
  const { id } = await cart.owner.post('/checklists', template);
  const path = `/checklists/${id}`;
  return {
    ...cart,
    path,
    tick: (person, step, more?) =>
      person.post(`${path}/ticks`, { step, checked: true, ...more }),
    runs: (date?) =>
      cart.employee.list<any>(`/checklist-runs${date ? `?date=${date}` : ''}`),
  };
}

it('keeps simultaneous ticks, and completes on the last', async () => {
  const { owner, employee, tick, runs } = await opening();
  await Promise.all([tick(owner, 'Water'), tick(employee, 'Grinder')]);
  expect(await runs()).toMatchObject([
    { checked: [true, false, true], completedAt: null },
  ]);
  expect(await tick(employee, 'Power')).toMatchObject({
    completedBy: employee.member.id,
  });
  expect(await tick(owner, 'Water', { checked: false })).toMatchObject({
    checked: [false, true, true],
    completedBy: null,
  });
});

it('leaves earlier runs alone when a template is edited or deleted', async () => {
  const { owner, employee, path, tick, runs } = await opening();
  const { date } = await tick(employee, 'Power');
  await owner.patch(path, { steps: ['Permit', ...STEPS] });
  server.clock.advance(25 * HOUR_MS);
  expect(await runs()).toMatchObject([
    { checked: [false, false, false, false] },
  ]);

  await owner.delete(path);
  expect(await runs()).toEqual([]);
  expect(await runs(date)).toMatchObject([
    { steps: STEPS, checked: [false, true, false] },
  ]);
});

it('lands a queued tick on its own step and day', async () => {
  server.clock.set('2026-03-04T17:00:00Z');
  const { owner, employee, path, tick } = await opening();
  await owner.patch(path, { steps: ['Permit', 'Water', 'Power'] });
  expect(
    await tick(employee, 'Power', { queuedMs: 24 * HOUR_MS }),
  ).toMatchObject({ date: '2026-03-03', checked: [false, false, true] });
  await expect(tick(employee, 'Grinder')).rejects.toMatchObject({
    status: 409,
    code: 'step_removed',
  });
});

it.each([
  ['America/Los_Angeles', '2026-03-04T01:30:00Z', '2026-03-03'],
  ['Australia/Sydney', '2026-03-03T18:00:00Z', '2026-03-04'],
])('dates the checklist and the log in %s', async (timeZone, now, date) => {
  server.clock.set(now);
  const { employee, tick } = await opening({ timeZone });
  expect(await tick(employee, 'Water')).toMatchObject({ date });
  expect(await employee.post('/daily-logs', { weather: 'Fine' })).toMatchObject(
    { date },
  );
});

it('refuses empty or repeated steps, and edits by an employee', async () => {
  const { owner, employee, path } = await opening();
  await expect(owner.patch(path, { steps: [] })).rejects.toMatchObject({
    fields: { steps: 'Add a step.' },
  });
  await expect(
    owner.patch(path, { steps: ['Mop', 'mop'] }),
  ).rejects.toMatchObject({ fields: { 'steps.1': expect.any(String) } });
  await expect(employee.patch(path, { name: 'Mine' })).rejects.toMatchObject({
    status: 403,
  });
});
