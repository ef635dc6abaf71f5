import { addMonths, dateAt } from '@coffee-cart/core/dates';
import { insurancePage } from '@coffee-cart/core/insurance';
import { useServer } from '../../test/server';

const server = useServer();

it('values what the business holds, and lists what it cannot value', async () => {
  const { owner, business } = await server.newBusiness();
  const today = dateAt(new Date(), business.timeZone);
  const vendor = await owner.post('/vendors', { name: 'Brass & Steam' });
  const grinder = await owner.post('/equipment', {
    name: 'Grinder',
    purchasePrice: 1300,
    salvageValue: 100,
    usefulLifeMonths: 12,
    purchaseDate: addMonths(today, -1),
    vendorId: vendor.id,
  });
  await owner.post('/equipment', {
    name: '<b>x</b>',
    purchasePrice: 900,
    currentValue: 500,
  });
  await owner.post('/equipment', { name: 'Kettle' });
  await owner.post('/equipment', {
    name: 'Old fridge',
    purchasePrice: 700,
    status: 'retired',
  });
  await owner.post('/inventory', {
    name: 'Sugar',
    unit: 'g',
    quantity: 200,
    pack: { quantity: 200, unit: 'g', price: '0.89' },
  });
  await owner.post('/inventory', { name: 'Napkins', quantity: 50 });

  const report = await owner.get('/reports/insurance');

  expect(report).toMatchObject({
    asOf: today,
    equipment: {
      lines: [
        { name: '<b>x</b>', value: '500', valueBasis: 'typed' },
        {
          name: 'Grinder',
          value: '1200',
          valueBasis: 'depreciated',
          vendorName: 'Brass & Steam',
        },
        { name: 'Kettle', value: null },
      ],
      subtotal: '1700',
      unvaluedCount: 1,
    },
    inventory: {
      lines: [
        { name: 'Napkins', value: null },
        { name: 'Sugar', value: '0.89' },
      ],
      subtotal: '0.89',
      unvaluedCount: 1,
    },
    total: '1700.89',
  });
  expect((await owner.get(`/equipment/${grinder.id}`)).value).toBe('1200');
  expect((await owner.get('/equipment/totals')).value).toBe('1700');

  const page = insurancePage(report, business, new Map());
  expect(page).toContain('1,700.89');
  expect(page).toContain('leave out 2 records');
  expect(page).not.toContain('<b>x</b>');
});

it('gives a machine one value in the list, detail, totals, export and report', async () => {
  const { owner, business } = await server.newBusiness();
  server.clock.set('2026-10-20T20:00:00Z');
  const { id } = await owner.post('/equipment', {
    name: 'Grinder',
    purchasePrice: '2499.99',
    salvageValue: 150,
    usefulLifeMonths: 84,
    purchaseDate: '2025-11-20',
  });
  // 2499.99 less 11/84 of 2349.99.
  const value = '2192.253214285714';
  const report = await owner.get('/reports/insurance');
  expect([
    (await owner.list('/equipment'))[0],
    await owner.get(`/equipment/${id}`),
    await owner.get('/equipment/totals'),
    report.equipment.lines[0],
  ]).toMatchObject(Array(4).fill({ value }));
  expect(insurancePage(report, business, new Map())).toContain('$2,192.25');
  const csv = await (await owner.send('GET', '/exports/equipment')).text();
  expect(csv).toContain(',2192.25,');
});

it('is empty for a new business, and closed to employees', async () => {
  const { owner, employee } = await server.newCart();
  expect(await owner.get('/reports/insurance')).toMatchObject({
    equipment: { lines: [] },
    inventory: { lines: [] },
    total: '0',
  });
  await expect(employee.get('/reports/insurance')).rejects.toMatchObject({
    status: 403,
  });
});
