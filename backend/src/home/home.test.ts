import { addDays } from '@coffee-cart/core/dates';
import { useServer } from '../../test/server';

const server = useServer();

async function busyCart() {
  const cart = await server.newCart();
  const { owner } = cart;
  const { date } = await owner.get('/home');
  const milk = await owner.post('/inventory', {
    name: 'Milk',
    unit: 'ml',
    quantity: 100,
    reorderLevel: 500,
    unitCost: '0.01',
  });
  await owner.post('/menu-items', {
    name: 'Steamer',
    price: 3,
    lines: [{ inventoryItemId: milk.id, quantity: 200 }],
  });
  const grinder = await owner.post('/equipment', { name: 'Grinder' });
  await owner.post(`/equipment/${grinder.id}/schedules`, {
    title: 'Brush the burrs',
    every: 1,
    period: 'week',
    mode: 'fixed',
    firstDue: date,
  });
  await owner.post('/documents', {
    title: 'Permit',
    type: 'permit',
    expiryDate: addDays(date, 10),
  });
  await owner.post('/notes', { body: 'Ask about the rent', pinned: true });
  return cart;
}

it('gives an owner every part in one reply', async () => {
  const { owner } = await busyCart();
  expect(await owner.get('/home')).toMatchObject({
    stock: { itemCount: 1, lowCount: 1, low: [{ name: 'Milk' }] },
    menu: { drinkCount: 1, belowTarget: [{ name: 'Steamer' }] },
    equipment: { count: 1, careDue: [{ title: 'Brush the burrs' }] },
    documents: { expired: 0, expiring: 1 },
    notes: { pinned: [{ body: 'Ask about the rent' }] },
    dailyLog: { log: null },
    events: { next: null },
    memberCount: 2,
  });
});

it('follows every change that moves a margin', async () => {
  const { owner } = await server.newBusiness();
  const milk = await owner.post('/inventory', {
    name: 'Milk',
    unit: 'ml',
    unitCost: '0.01',
  });
  const foam = await owner.post('/batches', {
    name: 'Foam',
    lines: [{ inventoryItemId: milk.id, quantity: 100 }],
  });
  const drink = await owner.post('/menu-items', {
    name: 'Steamer',
    price: 2,
    lines: [{ batchId: foam.id, quantity: 1 }],
  });
  const [item, batch, menuItem] = [
    `/inventory/${milk.id}`,
    `/batches/${foam.id}`,
    `/menu-items/${drink.id}`,
  ];
  const pack = { quantity: 1, unit: 'l', price: 12 };
  const steps = [
    [() => owner.post(`${item}/adjust`, { delta: 1 }), '50'],
    [() => owner.post(`${item}/prices`, { pack }), '40'],
    [() => owner.patch(item, { yieldPercent: 50 }), '-20'],
    [() => owner.patch(batch, { yieldQuantity: 2 }), '40'],
    [() => owner.patch(menuItem, { price: 3 }), '60'],
    [() => owner.patch('/business', { targetMarginPercent: 55 }), undefined],
    [() => owner.patch(menuItem, { targetMarginPercent: 65 }), '60'],
    [() => owner.delete(menuItem), undefined],
  ] as const;
  for (const [change, margin] of steps) {
    await change();
    const { menu } = await owner.get('/home');
    expect(menu.belowTarget[0]?.marginPercent).toBe(margin);
  }
});

it('gives an employee the work, without margins, documents or notes', async () => {
  const { employee } = await busyCart();
  const home = await employee.get('/home');
  expect(home).toMatchObject({
    stock: { lowCount: 1 },
    equipment: { careDue: [{ title: 'Brush the burrs' }] },
    menu: { belowTargetCount: 0, belowTarget: [] },
    documents: { expiring: 0, items: [] },
    notes: { pinned: [] },
  });
  expect(home).not.toHaveProperty('memberCount');
});
