import { useServer } from '../../test/server';

const server = useServer();

it('keeps a vendor, and changes only the fields that an edit sends', async () => {
  const { owner } = await server.newCart();
  const { id } = await owner.post('/vendors', {
    name: ' Hill  Roasters ',
    email: ' Orders@Hill.example ',
    phone: '555 0100',
  });

  await owner.patch(`/vendors/${id}`, { phone: '' });

  expect(await owner.get('/vendors')).toEqual({
    items: [
      {
        id,
        name: 'Hill Roasters',
        email: 'orders@hill.example',
        phone: null,
        notes: null,
        archived: false,
      },
    ],
    next: null,
  });
  await owner.delete(`/vendors/${id}`);
  expect(await owner.list('/vendors')).toEqual([]);
});

it('names each bad field', async () => {
  const { owner } = await server.newCart();
  await expect(
    owner.post('/vendors', { email: 'nope', colour: 'red' }),
  ).rejects.toMatchObject({
    status: 400,
    code: 'invalid',
    fields: {
      name: 'Required.',
      email: expect.stringContaining('e-mail'),
      colour: 'Unknown field.',
    },
  });
  const { id } = await owner.post('/vendors', { name: 'Dairy' });
  await expect(
    owner.patch(`/vendors/${id}`, { name: null }),
  ).rejects.toMatchObject({ fields: { name: 'Required.' } });
});

it('is closed to employees and to other businesses', async () => {
  const { owner, employee } = await server.newCart();
  const other = await server.newCart();
  const { id } = await owner.post('/vendors', { name: 'Dairy' });

  await expect(employee.get('/vendors')).rejects.toMatchObject({ status: 403 });
  await expect(other.owner.get(`/vendors/${id}`)).rejects.toMatchObject({
    status: 404,
  });
  expect(await server.sqlAs(employee, 'select * from vendors')).toEqual([]);
});
