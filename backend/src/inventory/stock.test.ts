import { randomUUID } from 'node:crypto';
import { useServer } from '../../test/server';

const server = useServer();
const HOUR_MS = 3_600_000;

let cart;
beforeAll(async () => (cart = await server.newCart()));

async function stocked(fields) {
  const item = await cart.owner.post('/inventory', { name: 'Milk', ...fields });
  const path = `/inventory/${item.id}`;
  return {
    path,
    adjust: (body, headers?) =>
      cart.employee.post(`${path}/adjust`, body, headers),
    quantity: async () => (await cart.owner.get(path)).quantity,
    movements: () => cart.employee.list(`${path}/movements`),
  };
}

it('reaches exactly zero and records what it could not take', async () => {
  const milk = await stocked({ quantity: 1, adjustStep: 0.1 });
  for (let taps = 0; taps < 9; taps++) await milk.adjust({ delta: -0.1 });
  expect(await milk.quantity()).toBe('0.1');
  expect(await milk.adjust({ delta: '-0.5' })).toMatchObject({ quantity: '0' });
  expect((await milk.movements())[0]).toMatchObject({
    reason: 'adjustment',
    memberName: 'Eli Employee',
    asked: '-0.5',
    applied: '-0.1',
    quantityAfter: '0',
  });
});

it('applies a replayed adjustment once', async () => {
  const milk = await stocked({ quantity: 10 });
  const key = { 'Idempotency-Key': randomUUID() };
  await milk.adjust({ delta: -2, queuedMs: 0 }, key);
  await milk.adjust({ delta: -2, queuedMs: 9000 }, key);
  expect(await milk.quantity()).toBe('8');
});

it('loses none of 50 simultaneous adjustments', async () => {
  const milk = await stocked({ quantity: 3 });
  await Promise.all(
    Array.from({ length: 50 }, () => milk.adjust({ delta: 1 })),
  );
  expect(await milk.quantity()).toBe('53');
  const balances = (await milk.movements()).map((m) => Number(m.quantityAfter));
  expect(balances).toEqual(Array.from({ length: 51 }, (_, i) => 53 - i));
});

it('keeps what staff took while the owner had the form open', async () => {
  const milk = await stocked({ quantity: 10 });
  await milk.adjust({ delta: -3 });
  expect(await cart.owner.patch(milk.path, { name: 'Whole' })).toMatchObject({
    name: 'Whole',
    quantity: '7',
  });
});

it('lets a count supersede only the adjustments made before it', async () => {
  const milk = await stocked({ quantity: 13 });
  await milk.adjust({ delta: -3, queuedMs: 3 * HOUR_MS });
  expect(await milk.quantity()).toBe('10');

  await cart.employee.post(`${milk.path}/count`, { quantity: 7 });
  server.clock.advance(HOUR_MS);
  await milk.adjust({ delta: -3, queuedMs: 4 * HOUR_MS });
  expect(await milk.quantity()).toBe('7');
  expect((await milk.movements())[0]).toMatchObject({
    superseded: true,
    applied: '0',
  });

  await milk.adjust({ delta: -1, queuedMs: HOUR_MS / 2 });
  expect(await milk.quantity()).toBe('6');
});

it('converts a tap that was queued before the unit changed', async () => {
  const beans = await stocked({ unit: 'g', quantity: 2000 });
  await cart.owner.patch(beans.path, { unit: 'kg' });
  await beans.adjust({ delta: -250, unit: 'g', queuedMs: HOUR_MS });
  expect(await beans.quantity()).toBe('1.75');
  await expect(beans.adjust({ delta: -1, unit: 'bag' })).rejects.toMatchObject({
    code: 'unit_not_convertible',
  });
});

it('shows an employee no money and lets them rewrite no history', async () => {
  const { employee } = cart;
  const milk = await stocked({ quantity: 2, unitCost: '0.5' });
  const replies = [
    await milk.adjust({ delta: 1 }),
    await employee.get(milk.path),
    await employee.get('/inventory'),
  ];
  expect(JSON.stringify(replies)).not.toMatch(/"(unitCost|pack|vendorId)"/);
  for (const refused of [
    () => employee.get(`${milk.path}/prices`),
    () => employee.patch(milk.path, { name: 'Mine' }),
    () => employee.delete(milk.path),
  ]) {
    await expect(refused()).rejects.toMatchObject({ status: 403 });
  }
  for (const statement of [
    'select * from item_prices',
    'select * from item_costs',
    `update inventory_items set name = 'Mine' returning id`,
    'delete from stock_movements returning id',
  ]) {
    expect(await server.sqlAs(employee, statement)).toEqual([]);
  }
});

it("does not find another business's item", async () => {
  const { path } = await stocked({ quantity: 2 });
  const { owner } = await server.newBusiness();
  for (const missed of [
    () => owner.post(`${path}/adjust`, { delta: 1 }),
    () => owner.patch(path, { name: 'Mine' }),
    () => owner.get(`${path}/movements`),
    () => owner.get(`${path}/prices`),
    () => owner.delete(path),
  ]) {
    await expect(missed()).rejects.toMatchObject({ status: 404 });
  }
});
