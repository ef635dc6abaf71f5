import { useServer } from '../../test/server';

const server = useServer();

it('shares notes among owners and keeps them from employees', async () => {
  const { owner, employee } = await server.newCart();
  const partner = await server.addMember(owner, { role: 'owner' });
  const { id } = await owner.post('/notes', { body: 'Call the market' });
  await partner.patch(`/notes/${id}`, { pinned: true });
  expect(await partner.list('/notes')).toMatchObject([
    { body: 'Call the market', pinned: true, authorName: 'Olive Owner' },
  ]);

  await expect(employee.get('/notes')).rejects.toMatchObject({ status: 403 });
  expect(await server.sqlAs(employee, 'select * from notes')).toEqual([]);
  await owner.delete(`/notes/${id}`);
  expect(await partner.list('/notes')).toEqual([]);
});

it('tracks a goal from 0 to 100', async () => {
  const { owner, employee } = await server.newCart();
  const goal = await owner.post('/goals', { title: 'Second cart' });
  expect(goal).toMatchObject({ targetDate: null, progress: 0, done: false });

  const path = `/goals/${goal.id}`;
  const changes = { targetDate: '2027-05-01', progress: 100, done: true };
  expect(await owner.patch(path, changes)).toMatchObject(changes);
  await expect(owner.patch(path, { progress: 101 })).rejects.toMatchObject({
    fields: { progress: expect.stringContaining('0 to 100') },
  });
  await expect(employee.get(path)).rejects.toMatchObject({ status: 403 });
});
