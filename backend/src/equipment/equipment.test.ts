import { randomUUID } from 'node:crypto';
import { addDays } from '@coffee-cart/core/dates';
import { useServer } from '../../test/server';
import { EquipmentService } from './equipment.service';
import { EquipmentPurchasesService } from './purchases.service';

const server = useServer();

it('gives each machine its own cover across pages', async () => {
  const count = 1150;
  const { owner } = await server.newBusiness();
  await server.sqlAs(
    owner,
    `with added as (
       insert into equipment (name) select n from generate_series(1, ${count}) n returning id, name)
     insert into warranty_covers (equipment_id, end_date, is_main)
     select id, date '2100-01-01' + name::int, true from added`,
  );
  const machines = await owner.list<any>('/equipment');
  expect(machines).toHaveLength(count);
  expect(
    machines.filter(
      (m) => m.warrantyEnd !== addDays('2100-01-01', Number(m.name)),
    ),
  ).toEqual([]);
});

const refusedOn = (field: string, words: RegExp) => ({
  status: 400,
  fields: { [field]: expect.stringMatching(words) },
});

/** Runs a service as the cart's owner, as another feature would. */
const asOwner = ({ owner, business }, work) =>
  server.database.asMember(owner.member.id, 'write', (tx) => {
    const now = new Date().toISOString();
    const today = now.slice(0, 10);
    return work({
      tx,
      member: owner.member,
      business,
      isOwner: true,
      now,
      today,
    });
  });

describe('a machine', () => {
  it('needs only a name, and an edit changes only what it sends', async () => {
    const { owner } = await server.newCart();
    const machine = await owner.post('/equipment', { name: 'Grinder' });
    expect(machine).toMatchObject({
      status: 'active',
      warrantyState: 'none',
      value: null,
      nextCare: null,
    });

    const path = `/equipment/${machine.id}`;
    await owner.patch(path, { serial: 'G-1', purchasePrice: 899.5 });
    await owner.patch(path, { warrantyEnd: '2090-01-01' });
    expect(await owner.patch(path, { location: 'Cart 1' })).toMatchObject({
      name: 'Grinder',
      serial: 'G-1',
      warrantyEnd: '2090-01-01',
      value: '899.5',
      valueBasis: 'purchase_price',
    });
  });

  it.each(['Pacific/Honolulu', 'Pacific/Tongatapu'])(
    'keeps its purchase date in %s',
    async (timeZone) => {
      const { owner } = await server.newBusiness({ timeZone });
      await owner.post('/equipment', {
        name: 'Urn',
        purchaseDate: '2020-10-07',
      });
      expect(await owner.list('/equipment')).toMatchObject([
        { purchaseDate: '2020-10-07' },
      ]);
    },
  );

  it('has one value in the list, the detail and the totals', async () => {
    const { owner } = await server.newCart();
    const { id } = await owner.post('/equipment', {
      name: 'Espresso machine',
      purchaseDate: '2022-08-14',
      purchasePrice: '1300',
      salvageValue: '100',
      usefulLifeMonths: 12,
    });
    for (const [asOf, value] of [
      ['2022-09-13', '1300'],
      ['2022-09-14', '1200'],
    ]) {
      expect(await owner.get(`/equipment/${id}?asOf=${asOf}`)).toMatchObject({
        value,
      });
      expect(await owner.list(`/equipment?asOf=${asOf}`)).toMatchObject([
        { value },
      ]);
    }
    expect(await owner.get('/equipment/totals')).toMatchObject({
      value: '100',
    });
    await expect(
      owner.patch(`/equipment/${id}`, { purchasePrice: '99' }),
    ).rejects.toMatchObject(refusedOn('salvageValue', /more than/));
  });

  it('is deleted while it has no history, and retired once it has', async () => {
    const { owner } = await server.newCart();
    const typo = await owner.post('/equipment', {
      name: 'A',
      status: 'in_repair',
    });
    const used = await owner.post('/equipment', { name: 'B' });
    await owner.post(`/equipment/${used.id}/logs`, { description: 'Wiped' });

    await owner.delete(`/equipment/${typo.id}`);
    await owner.delete(`/equipment/${used.id}`);

    expect(await owner.list('/equipment')).toMatchObject([
      { name: 'B', status: 'retired' },
    ]);
  });

  it('does not exist for another business', async () => {
    const { owner } = await server.newCart();
    const { owner: other } = await server.newCart();
    const path = `/equipment/${(await owner.post('/equipment', { name: 'A' })).id}`;
    const care = { title: 'Wipe', every: 1, period: 'day' };
    for (const attempt of [
      () => other.get(path),
      () => other.get(`${path}/logs`),
      () => other.patch(path, { name: 'Mine' }),
      () => other.delete(path),
      () => other.post(`${path}/status`, { status: 'retired' }),
      () => other.post(`${path}/logs`, { description: 'Wiped' }),
      () => other.post(`${path}/faults`, {}),
      () => other.post(`${path}/covers`, { lifetime: true }),
      () => other.post(`${path}/schedules`, care),
    ]) {
      await expect(attempt()).rejects.toMatchObject({ status: 404 });
    }
  });
});

describe('a warranty', () => {
  it('turns on the business’s own day', async () => {
    const { owner } = await server.newCart();
    const { id } = await owner.post('/equipment', {
      name: 'Fridge',
      warrantyEnd: '2026-06-01',
    });
    const stateAt = async (moment) => {
      server.clock.set(moment);
      return (await owner.get<any>(`/equipment/${id}`)).warrantyState;
    };
    expect(await stateAt('2026-04-01T12:00:00Z')).toBe('active');
    expect(await stateAt('2026-06-02T06:00:00Z')).toBe('expiring');
    expect(await stateAt('2026-06-02T08:00:00Z')).toBe('expired');
  });

  it('given as a length follows the purchase date', async () => {
    const { owner } = await server.newCart();
    const machine = await owner.post('/equipment', {
      name: 'Fridge',
      purchaseDate: '2025-05-01',
      warrantyMonths: 36,
    });
    const path = `/equipment/${machine.id}`;
    expect(machine).toMatchObject({ warrantyEnd: '2028-05-01' });
    expect(
      await owner.patch(path, { purchaseDate: '2025-06-01' }),
    ).toMatchObject({
      warrantyEnd: '2028-06-01',
    });
    await expect(
      owner.patch(path, { purchaseDate: null }),
    ).rejects.toMatchObject(refusedOn('purchaseDate', /count from/));
    expect(await owner.patch(path, { warrantyEnd: null })).toMatchObject({
      warrantyState: 'none',
      covers: [],
    });
  });

  it('keeps an extension beside the main cover', async () => {
    const { owner } = await server.newCart();
    const { id } = await owner.post('/equipment', {
      name: 'Grinder',
      purchaseDate: '2024-01-10',
      warrantyMonths: 12,
    });
    const covers = `/equipment/${id}/covers`;
    const extension = await owner.post(covers, { endDate: '2027-03-01' });
    await owner.patch(`${covers}/${extension.id}`, { provider: 'CareCo' });
    await owner.patch(`/equipment/${id}`, { name: 'Main grinder' });

    expect(await owner.get(`/equipment/${id}?asOf=2026-06-01`)).toMatchObject({
      warrantyState: 'active',
      coveredUntil: '2027-03-01',
      covers: [
        { lastDay: '2025-01-10', isMain: true },
        { id: extension.id, lastDay: '2027-03-01', provider: 'CareCo' },
      ],
    });
    for (const [term, words] of [
      [{}, /end date, a length or lifetime/],
      [{ lengthMonths: 3, lifetime: true }, /not several/],
      [{ endDate: '2023-01-01' }, /before the purchase/],
    ] as const) {
      await expect(owner.post(covers, term)).rejects.toMatchObject(
        refusedOn('endDate', words),
      );
    }
  });
});

it('saves many machines at once, with their statuses and covers', async () => {
  const cart = await server.newCart();
  const { id } = await cart.owner.post('/equipment', {
    name: 'Old',
    make: 'Acme',
  });
  const create = Array.from({ length: 1000 }, (_, index) => ({
    name: `Machine ${index}`,
    warrantyEnd: '2090-01-01',
  }));

  await asOwner(cart, (scope) =>
    server.app
      .get(EquipmentService)
      .saveMany(scope, { create, update: [{ id, status: 'retired' }] }),
  );

  const machines = await cart.owner.list<any>('/equipment');
  expect(machines.filter((m) => m.warrantyState === 'active')).toHaveLength(
    1000,
  );
  expect(machines[1000]).toMatchObject({ make: 'Acme', status: 'retired' });
});

it('takes back what a receipt filled in, but not what an owner typed', async () => {
  const cart = await server.newCart();
  const { id } = await cart.owner.post('/equipment', { name: 'Grinder' });
  const path = `/equipment/${id}`;
  const receiptId = randomUUID();
  const apply = (...lines) =>
    asOwner(cart, (scope) =>
      server.app.get(EquipmentPurchasesService).applyReceipt(
        scope,
        receiptId,
        lines.map(([kind, amount]) => ({
          equipmentId: id,
          kind,
          amount,
          date: '2026-03-01',
          description: kind,
          vendorId: null,
        })),
      ),
    );

  await apply(['purchase', '900'], ['part', '12']);
  const [part] = await cart.owner.list<any>(`${path}/logs`);
  await apply(['purchase', '950'], ['part', '14']);
  expect(await cart.owner.list(`${path}/logs`)).toMatchObject([
    { id: part.id, kind: 'repair', cost: '14' },
  ]);
  expect(await cart.owner.get(path)).toMatchObject({
    purchaseDate: '2026-03-01',
    costs: { total: '964' },
  });

  await cart.owner.patch(path, { purchaseDate: '2026-02-27' });
  await apply();
  expect(await cart.owner.get(path)).toMatchObject({
    purchasePrice: null,
    purchaseDate: '2026-02-27',
    costs: { total: '0' },
  });
});
