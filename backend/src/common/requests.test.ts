import { randomUUID } from 'node:crypto';
import { useServer } from '../../test/server';
import { Amount } from './fields';
import { parse } from './validation.pipe';

const server = useServer();

describe('an Idempotency-Key', () => {
  it('makes simultaneous repeats one write with one reply', async () => {
    const { owner } = await server.newBusiness();
    const key = { 'Idempotency-Key': randomUUID() };
    const replies = await Promise.all(
      Array.from({ length: 8 }, () =>
        owner.post('/vendors', { name: 'Dairy' }, key),
      ),
    );

    expect(await owner.list('/vendors')).toEqual([replies[0]]);
    expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
    await expect(
      owner.post('/vendors', { name: 'Other' }, key),
    ).rejects.toMatchObject({ code: 'key_reused' });
  });

  it('repeats a delete, and is not used up by a refusal', async () => {
    const { owner } = await server.newBusiness();
    const { id } = await owner.post('/vendors', { name: 'Dairy' });
    const key = { 'Idempotency-Key': randomUUID() };
    const remove = async (id) =>
      (await owner.send('DELETE', `/vendors/${id}`, undefined, key)).status;

    expect([
      await remove(randomUUID()),
      await remove(id),
      await remove(id),
    ]).toEqual([404, 204, 204]);
  });
});

it('pages a long list without gaps or repeats', async () => {
  const { owner, business } = await server.newBusiness();
  await server.sql(
    `insert into vendors (business_id, name) select '${business.id}', 'Vendor É' || n % 7 from generate_series(1, 2100) n`,
  );
  expect((await owner.get<any>('/vendors')).items).toHaveLength(1000);
  const all = await owner.list<any>('/vendors');
  expect([all.length, new Set(all.map(({ id }) => id)).size]).toEqual([
    2100, 2100,
  ]);
});

it('refuses a body that it would otherwise ignore', async () => {
  const { owner } = await server.newBusiness();
  const reply = await owner.send(
    'PATCH',
    '/business',
    { name: 'New' },
    { 'Content-Type': 'text/plain' },
  );
  expect(reply.status).toBe(415);
});

describe('an amount', () => {
  class Priced {
    @Amount() price!: string;
  }

  it.each([
    [4.5, '4.5'],
    [1299, '1299'],
    [1e-7, '0.0000001'],
    [0.1 + 0.2, '0.3'],
    ['1.299', '1.299'],
    ['1.299,00', '1299'],
    ['$4.50', '4.5'],
  ])('reads %j as %s', (price, expected) => {
    expect(parse(Priced, { price }).price).toBe(expected);
  });

  it.each([
    ['1,299', 'Could be 1299 or 1.299'],
    [-1, '0 or more'],
    [1e15, 'or less'],
    [[], 'Must be a number'],
  ])('refuses %j', (price, reason) => {
    expect(() => parse(Priced, { price })).toThrow(reason);
  });
});
