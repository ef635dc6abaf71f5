import { useServer } from '../../test/server';

const server = useServer();
const date = '2026-03-03';

it('makes one log of two that are saved at once', async () => {
  const { owner, employee } = await server.newCart();
  await Promise.all([
    owner.post('/daily-logs', { date, weather: 'Fog', issues: '' }),
    employee.post('/daily-logs', { date, weather: '', issues: 'No ice' }),
  ]);
  expect(await owner.list('/daily-logs')).toMatchObject([
    { date, weather: 'Fog', issues: 'No ice' },
  ]);
});

it('refuses to overwrite words that the writer has not seen', async () => {
  const { owner, employee } = await server.newCart();
  const { id } = await owner.post('/daily-logs', { date, issues: 'No ice' });
  const stale = {
    status: 409,
    code: 'stale',
    current: { issues: 'No ice', editorName: 'Olive Owner' },
  };
  const path = `/daily-logs/${id}`;
  await expect(
    employee.post('/daily-logs', { date, issues: 'Late' }),
  ).rejects.toMatchObject(stale);
  await expect(
    employee.patch(path, { issues: 'Late', base: { issues: '' } }),
  ).rejects.toMatchObject(stale);

  const both = { issues: 'No ice\nLate', base: { issues: 'No ice' } };
  expect(await employee.patch(path, both)).toMatchObject({
    issues: both.issues,
    authorName: 'Olive Owner',
    editorName: 'Eli Employee',
  });
});

it('lists a range of days, and lets only owners delete', async () => {
  const { owner, employee } = await server.newCart();
  for (const date of ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01']) {
    await employee.post('/daily-logs', { date, weather: 'Fine' });
  }
  const march = () =>
    employee.list<any>('/daily-logs?from=2026-03-01&to=2026-03-31');
  const [last] = await march();
  expect(last.date).toBe('2026-03-31');
  await expect(employee.delete(`/daily-logs/${last.id}`)).rejects.toMatchObject(
    { status: 403 },
  );
  await owner.delete(`/daily-logs/${last.id}`);
  expect(await march()).toMatchObject([{ date: '2026-03-01' }]);
});
