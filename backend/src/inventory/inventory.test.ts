import { randomUUID } from 'node:crypto';
import { useServer } from '../../test/server';
import { InventoryService } from './inventory.service';
import { PurchasesService } from './purchases.service';

const server = useServer();

let owner;
beforeAll(async () => ({ owner } = await server.newBusiness()));

const pack = (quantity, unit, price) => ({ quantity, unit, price });

async function added(fields) {
  const item = await owner.post('/inventory', { name: 'Beans', ...fields });
  return { ...item, path: `/inventory/${item.id}` };
}

function asOwner({ member }, work) {
  const now = server.clock.now().toISOString();
  const today = now.slice(0, 10);
  return server.database.asMember(member.id, 'write', (tx) =>
    work({ tx, member, isOwner: true, now, today }),
  );
}

describe('an item', () => {
  it('needs only a name, and has no cost until it has a price', async () => {
    expect(await owner.post('/inventory', { name: 'Lids' })).toEqual({
      id: expect.any(String),
      name: 'Lids',
      category: '',
      unit: 'each',
      quantity: '0',
      reorderLevel: '0',
      adjustStep: '1',
      densityGPerMl: null,
      unitSizes: [],
      yieldPercent: '100',
      isPackaging: false,
      photoKey: null,
      pack: null,
      unitCost: null,
      vendorId: null,
      updatedAt: expect.stringMatching(/^\d{4}-.+\.\d{3}Z$/),
    });
  });

  it('is costed from its pack once the size of its unit is known', async () => {
    const oat = await added({
      unit: 'Carton',
      pack: { ...pack(384, 'fl oz', '42.00'), count: 12 },
    });
    expect(oat).toMatchObject({ unit: 'carton', unitCost: null });
    const unitSizes = [{ name: 'carton', quantity: 32, unit: 'fl_oz' }];
    expect(await owner.patch(oat.path, { unitSizes })).toMatchObject({
      unitCost: '3.5',
      pack: { quantity: '384', unit: 'fl_oz', price: '42', count: 12 },
    });
  });

  it.each([
    [{ quantity: -1 }, 'quantity'],
    [{ adjustStep: 0 }, 'adjustStep'],
    [{ yieldPercent: 101 }, 'yieldPercent'],
    [{ pack: pack(0, 'g', 1) }, 'pack.quantity'],
    [{ unitCost: 1, priceDate: '2099-01-01' }, 'priceDate'],
    [
      { unitSizes: [{ name: 'kg', quantity: 2, unit: 'g' }] },
      'unitSizes.0.unit',
    ],
    [{ vendorId: randomUUID() }, 'vendorId'],
  ])('refuses %j', async (fields, field) => {
    const failure = await added(fields).catch((error) => error);
    expect(Object.keys(failure.fields)).toEqual([field]);
  });
});

describe('changing the unit', () => {
  const beans = { unit: 'g', quantity: 2000, unitCost: 0.03 };

  it('converts stock, levels and cost', async () => {
    const { path } = await added({
      ...beans,
      reorderLevel: 500,
      adjustStep: 250,
    });
    expect(await owner.patch(path, { unit: 'kg' })).toMatchObject({
      quantity: '2',
      reorderLevel: '0.5',
      adjustStep: '0.25',
      unitCost: '30',
    });
  });

  it('asks for the size of a piece', async () => {
    const { path } = await added(beans);
    await expect(owner.patch(path, { unit: 'each' })).rejects.toMatchObject({
      status: 409,
      fields: { unit: expect.stringContaining('the size of one piece') },
    });
    const unitSizes = [{ name: 'each', quantity: 250, unit: 'g' }];
    expect(await owner.patch(path, { unit: 'each', unitSizes })).toMatchObject({
      quantity: '8',
      unitCost: '7.5',
    });
  });

  it('is free when everything is given again in the new unit', async () => {
    const { path } = await added(beans);
    const restated = { unit: 'bag', quantity: 3, unitCost: 20 };
    expect(await owner.patch(path, restated)).toMatchObject({
      quantity: '3',
      unitCost: '20',
    });
  });
});

describe('prices', () => {
  it("keeps June's current when March's is entered later", async () => {
    const vendor = await owner.post('/vendors', { name: 'Roaster' });
    const { path } = await added({ unit: 'kg', vendorId: vendor.id });
    const paid = (date, price) =>
      owner.post(`${path}/prices`, { date, pack: pack(1, 'kg', price) });
    await paid('2025-06-01', 32);
    expect(await paid('2025-03-01', 28)).toMatchObject({ unitCost: '32' });

    const [june, march] = await owner.list(`${path}/prices`);
    expect(march).toMatchObject({ date: '2025-03-01', vendorId: vendor.id });
    await owner.delete(`${path}/prices/${june.id}`);
    expect(await owner.get(path)).toMatchObject({ unitCost: '28' });
  });

  it('gains nothing when an edit sends the same price back', async () => {
    const item = await added({ unit: 'g', pack: pack(5, 'lb', 62.5) });
    await owner.patch(item.path, { unitCost: item.unitCost });
    await owner.patch(item.path, { pack: item.pack });
    expect(await owner.list(`${item.path}/prices`)).toHaveLength(1);
    await owner.patch(item.path, { unitCost: '0.03' });
    expect(await owner.get(item.path)).toMatchObject({ unitCost: '0.03' });
  });
});

describe('a receipt', () => {
  async function bought() {
    const item = await added({
      unit: 'g',
      quantity: 200,
      unitCost: 0.02,
      priceDate: '2025-01-01',
    });
    const receiptId = randomUUID();
    const line = (quantity) => ({
      inventoryItemId: item.id,
      date: '2025-02-01',
      vendorId: null,
      quantity,
      pack: pack('1', 'kg', '30'),
    });
    const save = async (...quantities) => {
      await asOwner(owner, (scope) =>
        server.app
          .get(PurchasesService)
          .applyPurchases(scope, receiptId, quantities.map(line)),
      );
      const { quantity, unitCost } = await owner.get(item.path);
      return [quantity, unitCost];
    };
    return { path: item.path, save };
  }

  it('is counted once, corrected, and reversed across a unit change', async () => {
    const { path, save } = await bought();
    await save('1000');
    expect(await save('1000')).toEqual(['1200', '0.03']);
    expect(await save('1000', '2000')).toEqual(['3200', '0.03']);
    await owner.patch(path, { unit: 'kg' });
    expect(await save()).toEqual(['0.2', '20']);
  });

  it('leaves a later count standing when it is deleted', async () => {
    const { path, save } = await bought();
    await save('1000');
    server.clock.advance(1000);
    await owner.post(`${path}/count`, { quantity: 700 });
    expect(await save()).toEqual(['700', '0.02']);
  });
});

it('saves items in bulk, pages them and names the lowest', async () => {
  const { owner } = await server.newBusiness();
  const inventory = server.app.get(InventoryService);
  const create = Array.from({ length: 1001 }, (_, index) => ({
    name: `Item ${String(index).padStart(4, '0')}`,
    quantity: String(1000 - index),
    reorderLevel: '9',
    unitCost: '2',
  }));
  await asOwner(owner, (scope) => inventory.saveMany(scope, { create }));

  const names = (await owner.list<any>('/inventory')).map(({ name }) => name);
  expect(names).toEqual(create.map(({ name }) => name));
  const summary: any = await asOwner(owner, (s) => inventory.summary(s));
  expect(summary).toMatchObject({ itemCount: 1001, lowCount: 10 });
  expect(summary.low.map((item) => item.quantity).join()).toBe('0,1,2,3,4');
});
