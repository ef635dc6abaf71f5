import { useServer } from '../../test/server';
import type { MemberClient } from '../client/api-client';

const server = useServer();
const GALLON = { quantity: '1', unit: 'gal' };
let owner: MemberClient;
let employee: MemberClient;

beforeAll(async () => ({ owner, employee } = await server.newCart()));

const itemOf = ({ id }: { id: string }) => owner.get<any>(`/inventory/${id}`);
const machineOf = ({ id }: { id: string }) =>
  owner.get<any>(`/equipment/${id}`);
const addItem = (fields: object) =>
  owner.post('/inventory', { name: crypto.randomUUID(), ...fields });
const draft = async () => (await owner.post('/receipts', {})).id;
const save = (id: string, lines: object[], fields = {}) =>
  owner.post<any>(`/receipts/${id}/save`, {
    total: 10,
    applyToStock: true,
    lines,
    ...fields,
  });

describe('a line linked to an item', () => {
  test('5 units join the 2 in stock, and set the cost', async () => {
    const item = await addItem({ unit: 'each', quantity: 2, unitCost: 1 });
    await save(await draft(), [
      {
        description: 'Lemons',
        qty: 5,
        unitPrice: 2,
        lineTotal: 10,
        inventoryItemId: item.id,
      },
    ]);
    expect(await itemOf(item)).toMatchObject({ quantity: '7', unitCost: '2' });
  });

  test('2 × 1 gal goes in as millilitres, and names the drinks whose margin moved', async () => {
    const milk = await addItem({ unit: 'ml', unitCost: '0.001' });
    await owner.post('/menu-items', {
      name: 'Steamer',
      price: 4,
      lines: [{ inventoryItemId: milk.id, quantity: 200 }],
    });
    const saved = await save(await draft(), [
      { qty: 2, unitPrice: 4.29, inventoryItemId: milk.id, pack: GALLON },
    ]);

    const { quantity, unitCost } = await itemOf(milk);
    expect(quantity).toBe('7570.823568');
    expect(Number(unitCost).toFixed(7)).toBe('0.0011333');
    expect(saved.lines).toMatchObject([{ lineTotal: '8.58', pack: GALLON }]);
    expect(saved.costChanges).toMatchObject([
      { name: 'Steamer', before: { cost: '0.2' } },
    ]);
  });

  test('saved twice it counts once; edited, the difference; deleted, it is reversed', async () => {
    const item = await addItem({ unit: 'each', quantity: 2, unitCost: 1 });
    const id = await draft();
    const line = { qty: 5, unitPrice: 2, inventoryItemId: item.id };
    await Promise.all([save(id, [line]), save(id, [line])]);
    expect((await itemOf(item)).quantity).toBe('7');

    await employee.post(`/inventory/${item.id}/adjust`, { delta: -1 });
    await save(id, [{ ...line, qty: 3, unitPrice: 2.5 }]);
    expect(await itemOf(item)).toMatchObject({
      quantity: '4',
      unitCost: '2.5',
    });

    await owner.delete(`/receipts/${id}`);
    expect(await itemOf(item)).toMatchObject({ quantity: '1', unitCost: '1' });
    await expect(owner.get(`/receipts/${id}`)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a free sample adds stock and leaves the cost', async () => {
    const item = await addItem({ unit: 'each', unitCost: 3 });
    await save(await draft(), [
      { qty: 1, unitPrice: 0, inventoryItemId: item.id },
    ]);
    expect(await itemOf(item)).toMatchObject({ quantity: '1', unitCost: '3' });
  });

  test('an older receipt adds stock and leaves the later price current', async () => {
    const item = await addItem({ unit: 'each' });
    const line = { qty: 1, inventoryItemId: item.id };
    await save(await draft(), [{ ...line, unitPrice: 6 }], {
      date: '2025-06-01',
    });
    await save(await draft(), [{ ...line, unitPrice: 3 }], {
      date: '2025-03-01',
    });
    expect(await itemOf(item)).toMatchObject({ quantity: '2', unitCost: '6' });
  });

  test('changes nothing unless that is chosen', async () => {
    const item = await addItem({ unit: 'each', quantity: 2, unitCost: 1 });
    await save(
      await draft(),
      [{ qty: 5, unitPrice: 2, inventoryItemId: item.id }],
      { applyToStock: false },
    );
    expect(await itemOf(item)).toMatchObject({ quantity: '2', unitCost: '1' });
  });

  test("an edit after the item's unit changed keeps the amount bought", async () => {
    const beans = await addItem({ unit: 'g' });
    const id = await draft();
    await save(id, [{ qty: 2000, unitPrice: 0.03, inventoryItemId: beans.id }]);
    await owner.patch(`/inventory/${beans.id}`, { unit: 'kg' });
    await owner.patch(`/receipts/${id}`, { total: 60 });
    expect(await itemOf(beans)).toMatchObject({
      quantity: '2',
      unitCost: '30',
    });
  });

  test('deleting the item keeps the line', async () => {
    const item = await addItem({ unit: 'each' });
    const id = await draft();
    await save(id, [
      { description: 'Lids', lineTotal: 10, inventoryItemId: item.id },
    ]);
    await owner.delete(`/inventory/${item.id}`);
    expect(await owner.get(`/receipts/${id}`)).toMatchObject({
      lines: [{ description: 'Lids', inventoryItemId: null }],
    });
    await owner.delete(`/receipts/${id}`);
  });

  test('a line that cannot be converted is refused by its field, and nothing is saved', async () => {
    const [cups, beans] = [
      await addItem({ unit: 'each' }),
      await addItem({ unit: 'g' }),
    ];
    const id = await draft();
    const lines = [
      { qty: 5, unitPrice: 1, inventoryItemId: cups.id },
      { qty: 1, unitPrice: 5, inventoryItemId: beans.id, pack: GALLON },
    ];
    await expect(save(id, lines)).rejects.toMatchObject({
      status: 400,
      fields: { 'lines.1.pack': expect.stringContaining('a density') },
    });
    expect((await itemOf(cups)).quantity).toBe('0');
    expect(await owner.get(`/receipts/${id}`)).toMatchObject({
      savedAt: null,
      lines: [],
    });
  });
});

describe('a line linked to a machine', () => {
  test('a purchase sets an empty price only, and the receipt shows on the machine', async () => {
    const grinder = await owner.post('/equipment', { name: 'Grinder' });
    const fridge = await owner.post('/equipment', {
      name: 'Fridge',
      purchasePrice: 500,
    });
    const id = await draft();
    await save(id, [
      { lineTotal: 900, equipmentId: grinder.id },
      { lineTotal: 450, equipmentId: fridge.id },
    ]);
    expect((await machineOf(grinder)).purchasePrice).toBe('900');
    expect((await machineOf(fridge)).purchasePrice).toBe('500');
    expect(
      await owner.list(`/receipts?equipmentId=${grinder.id}`),
    ).toMatchObject([{ id, lineCount: 2 }]);

    await owner.delete(`/receipts/${id}`);
    expect((await machineOf(grinder)).purchasePrice).toBeNull();
    expect((await machineOf(fridge)).purchasePrice).toBe('500');
  });

  test('a 12.00 gasket is a repair cost, counted once', async () => {
    const machine = await owner.post('/equipment', {
      name: 'Espresso machine',
    });
    const id = await draft();
    const lines = [
      {
        description: 'Gasket',
        lineTotal: 12,
        equipmentId: machine.id,
        equipmentUse: 'part',
      },
    ];
    await save(id, lines);
    await save(id, lines);
    expect((await machineOf(machine)).purchasePrice).toBeNull();
    expect(await owner.list(`/equipment/${machine.id}/logs`)).toMatchObject([
      { description: expect.stringContaining('Gasket'), cost: '12' },
    ]);
  });
});

test("receipts are closed to employees, and to another business's owner", async () => {
  const id = await draft();
  const item = await addItem({ unit: 'each' });
  const machine = await owner.post('/equipment', { name: 'Kettle' });
  await save(id, [{ lineTotal: 10, inventoryItemId: item.id }]);
  await expect(employee.get('/receipts')).rejects.toMatchObject({
    status: 403,
  });
  for (const table of ['receipts', 'receipt_lines', 'receipt_links']) {
    expect(await server.sqlAs(employee, `select * from ${table}`)).toEqual([]);
  }

  const { owner: stranger } = await server.newCart();
  await expect(stranger.post(`/receipts/${id}/extract`)).rejects.toMatchObject({
    status: 404,
  });
  const theirs = await stranger.post('/receipts', {});
  for (const link of [
    { inventoryItemId: item.id },
    { equipmentId: machine.id },
  ]) {
    const lines = [{ lineTotal: 1, ...link }];
    await expect(
      stranger.post(`/receipts/${theirs.id}/save`, { lines }),
    ).rejects.toMatchObject({ status: 404 });
  }
});
