import { addDays, dateAt } from '@coffee-cart/core/dates';
import sharp from 'sharp';
import { useServer } from '../../test/server';

const server = useServer();
const inDays = (days, timeZone = 'America/Los_Angeles') =>
  addDays(dateAt(new Date(), timeZone), days);
const jpeg = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
    .jpeg()
    .toBuffer();

it.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])(
  'judges expiry by the day in %s',
  async (timeZone) => {
    const { owner } = await server.newBusiness({ timeZone });
    const statusIn = async (days) =>
      (
        await owner.post('/documents', {
          title: 'Permit',
          expiryDate: inDays(days, timeZone),
        })
      ).status;

    expect(await Promise.all([-1, 0, 10, 30, 31].map(statusIn))).toEqual([
      'expired',
      'expiring',
      'expiring',
      'expiring',
      'valid',
    ]);
    expect(await owner.post('/documents', { title: 'Lease' })).toMatchObject({
      type: 'other',
      expiryDate: null,
      status: 'valid',
    });
  },
);

it('follows the warning days, in the list and on Home', async () => {
  const { owner } = await server.newBusiness();
  for (const [title, days] of [
    ['Lapsed', -3],
    ['Soon', 10],
    ['Later', 45],
  ]) {
    await owner.post('/documents', { title, expiryDate: inDays(days) });
  }
  await owner.post('/documents', { title: 'Lease' });
  expect((await owner.get('/home')).documents).toMatchObject({
    expired: 1,
    expiring: 1,
    items: [{ title: 'Lapsed' }, { title: 'Soon' }],
  });

  await owner.patch('/business', { expiryWarnDays: 60 });

  expect((await owner.get('/home')).documents.expiring).toBe(2);
  expect(await owner.list('/documents')).toContainEqual(
    expect.objectContaining({ title: 'Later', status: 'expiring' }),
  );
});

it('refuses an expiry before the issue date, and keeps what was saved', async () => {
  const { owner } = await server.newBusiness();
  const dates = { issueDate: '2026-03-01', expiryDate: '2027-03-01' };
  const refusal = {
    status: 400,
    fields: { expiryDate: expect.stringContaining('before') },
  };
  await expect(
    owner.post('/documents', {
      title: 'Permit',
      ...dates,
      expiryDate: '2026-02-28',
    }),
  ).rejects.toMatchObject(refusal);

  const { id } = await owner.post('/documents', { title: 'Permit', ...dates });
  await expect(
    owner.patch(`/documents/${id}`, { issueDate: '2027-03-02' }),
  ).rejects.toMatchObject(refusal);
  expect(
    await owner.patch(`/documents/${id}`, { issuer: 'County' }),
  ).toMatchObject({ issuer: 'County', ...dates });
});

it('keeps a document and its images from employees and other businesses, and deletes them together', async () => {
  const { owner, employee } = await server.newCart();
  const other = await server.newBusiness();
  const { id } = await owner.post('/documents', { title: 'Permit' });
  const { storageKey } = await owner.addPhoto(
    { ownerType: 'document', ownerId: id },
    await jpeg(),
  );
  expect((await owner.get(`/documents/${id}`)).photoKey).toBe(storageKey);

  await expect(employee.get('/documents')).rejects.toMatchObject({
    status: 403,
  });
  expect(await server.sqlAs(employee, 'select * from documents')).toEqual([]);
  expect((await employee.send('GET', `/photos/${storageKey}`)).status).toBe(
    404,
  );
  await expect(other.owner.delete(`/documents/${id}`)).rejects.toMatchObject({
    status: 404,
  });

  await owner.delete(`/documents/${id}`);
  expect((await owner.send('GET', `/photos/${storageKey}`)).status).toBe(404);
});
