import { PgPreparedQuery } from 'drizzle-orm/pg-core';
import { latteCart } from '../../test/latte-cart';
import { useServer } from '../../test/server';

const server = useServer();

async function nestedCart() {
  const cart = await latteCart(server);
  const { owner, beans } = cart;
  const shot = await owner.post('/batches', {
    name: 'Shot',
    yieldQuantity: 30,
    yieldUnit: 'ml',
    lines: [{ inventoryItemId: beans.id, quantity: 9 }],
  });
  const base = await owner.post('/batches', {
    name: 'Base',
    yieldQuantity: 1,
    yieldUnit: 'l',
    unitSizes: [{ name: 'pump', quantity: 10, unit: 'ml' }],
    lines: [{ batchId: shot.id, quantity: 600 }],
  });
  const frappe = await owner.post('/menu-items', {
    name: 'Frappe',
    price: 5,
    lines: [{ batchId: base.id, quantity: 10, unit: 'pump' }],
  });
  return { ...cart, shot, base, frappe };
}

it('costs batches within batches', async () => {
  const { owner, frappe } = await nestedCart();
  expect(await owner.list('/batches')).toMatchObject([
    { name: 'Base', cost: '5.4', lines: [{ name: 'Shot', unit: 'ml' }] },
    { name: 'Shot', cost: '0.27' },
  ]);
  expect(frappe).toMatchObject({ cost: '0.54' });
});

it('refuses a loop by name, even one made by two saves at once', async () => {
  const { owner, shot, base } = await nestedCart();
  const use = (outer: { id: string }, inner: { id: string }) =>
    owner.patch(`/batches/${outer.id}`, {
      lines: [{ batchId: inner.id, quantity: 1 }],
    });

  await expect(use(shot, base)).rejects.toThrow(
    'Shot uses Base, which uses Shot',
  );
  await expect(use(shot, shot)).rejects.toMatchObject({
    status: 409,
    code: 'batch_loop',
  });

  const a = await owner.post('/batches', { name: 'A' });
  const b = await owner.post('/batches', { name: 'B' });
  const saves = await Promise.allSettled([use(a, b), use(b, a)]);
  expect(saves.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

it('keeps a batch usable by the recipes that use it', async () => {
  const { owner, shot, base, frappe } = await nestedCart();

  await expect(owner.delete(`/batches/${shot.id}`)).rejects.toThrow(
    'Shot is used in Base.',
  );
  await expect(
    owner.patch(`/batches/${base.id}`, { unitSizes: [] }),
  ).rejects.toThrow('as it is in Frappe');
  await owner.patch(`/batches/${base.id}`, {
    yieldQuantity: 500,
    yieldUnit: 'ml',
    archived: true,
  });
  expect(await owner.get(`/menu-items/${frappe.id}`)).toMatchObject({
    cost: '1.08',
  });
  await expect(
    owner.patch(`/batches/${base.id}`, { name: 'Late', version: 1 }),
  ).rejects.toMatchObject({
    code: 'stale',
    current: { yieldQuantity: '500' },
  });

  await owner.delete(`/menu-items/${frappe.id}`);
  await owner.delete(`/batches/${base.id}`);
  expect(await owner.list('/batches?includeArchived=true')).toMatchObject([
    { name: 'Shot' },
  ]);
});

it('tries a price through batches without saving it', async () => {
  const { owner, beans, latte } = await nestedCart();
  const tried = await owner.post('/menu-items/what-if', {
    prices: [{ inventoryItemId: beans.id, percent: 12 }],
  });

  expect(tried).toMatchObject({
    items: [
      { name: 'Frappe', before: { cost: '0.54' }, after: { cost: '0.6048' } },
      {
        name: 'Latte',
        before: { marginPercent: '76.5' },
        after: { cost: '1.0048', marginPercent: '74.88' },
      },
    ],
  });
  expect(await owner.get(`/menu-items/${latte.id}`)).toEqual(latte);
});

it('charts past prices, and keeps the latest one current', async () => {
  const { owner, beans, frappe } = await nestedCart();
  for (const [date, price] of [
    ['2020-06-01', 20],
    ['2020-03-01', 10],
  ]) {
    await owner.post(`/inventory/${beans.id}/prices`, {
      date,
      pack: { quantity: 1, unit: 'kg', price },
    });
  }

  expect(
    await owner.list(`/menu-items/${frappe.id}/cost-history`),
  ).toMatchObject([
    { date: '2020-03-01', costs: ['0.18'] },
    { date: '2020-06-01', costs: ['0.36'] },
    { costs: ['0.54'] },
  ]);
  expect(await owner.get(`/menu-items/${frappe.id}`)).toMatchObject({
    cost: '0.54',
  });
});

it('costs the menu in as many queries however large it grows', async () => {
  const { owner, base } = await nestedCart();
  async function queriesForMenu() {
    const sent = jest.spyOn(PgPreparedQuery.prototype as any, 'queryWithCache');
    await owner.get('/menu-items');
    const { length } = sent.mock.calls;
    sent.mockRestore();
    return length;
  }
  const few = await queriesForMenu();

  for (let count = 0, inner = base; count < 10; count++) {
    const item = await owner.post('/inventory', { name: `Item ${count}` });
    const lines = [
      { batchId: inner.id, quantity: 1 },
      { inventoryItemId: item.id, quantity: 1 },
    ];
    inner = await owner.post('/batches', { name: `Batch ${count}`, lines });
    await owner.post('/menu-items', {
      name: `Drink ${count}`,
      sizes: [
        { name: 'S', lines },
        { name: 'L', lines },
      ],
    });
  }

  expect(few).toBeGreaterThan(0);
  expect(few).toBeLessThanOrEqual(8);
  expect(await queriesForMenu()).toBe(few);
});
