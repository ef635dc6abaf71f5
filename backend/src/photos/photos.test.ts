import { randomUUID } from 'node:crypto';
import { existsSync, rmSync } from 'node:fs';
import { DAY_MS } from '@coffee-cart/core/dates';
import sharp from 'sharp';
import { useServer } from '../../test/server';
import { MediaStorage } from '../storage/media-storage';
import { Sweeper } from '../upkeep/sweeper';

const server = useServer();

const picture = (width = 40, height = 30) =>
  sharp({ create: { width, height, channels: 3, background: 'tan' } });

async function cartWithItem() {
  const cart = await server.newCart();
  const { id } = await cart.owner.post('/inventory', { name: 'Beans' });
  const record = { ownerType: 'inventory', ownerId: id } as const;
  return { ...cart, record, small: await picture().png().toBuffer() };
}

async function download(client, path) {
  const reply = await client.send('GET', path);
  return sharp(Buffer.from(await reply.arrayBuffer())).metadata();
}

it('stores a photo upright, within 2000 px and without its location', async () => {
  const { owner, employee, record } = await cartWithItem();
  const sideways = await picture(3000, 1500)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .jpeg()
    .toBuffer();
  const { storageKey } = await owner.addPhoto(record, sideways);

  const full = await download(employee, `/photos/${storageKey}`);
  expect(full).toMatchObject({ format: 'jpeg', width: 1000, height: 2000 });
  expect(full.exif).toBeUndefined();
  expect(
    await download(employee, `/photos/${storageKey}?size=thumbnail`),
  ).toMatchObject({ height: 320 });
});

it('judges a file by its content and size', async () => {
  const { owner, record } = await cartWithItem();
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  );
  for (const file of [svg, Buffer.from('plain text'), Buffer.alloc(0)]) {
    await expect(owner.addPhoto(record, file)).rejects.toMatchObject({
      code: 'not_an_image',
    });
  }
  await expect(owner.addPhoto(record, Buffer.alloc(16e6))).rejects.toThrow(
    'larger than 15 MB',
  );
});

it('holds ten a record, even when uploads race, and counts a repeat once', async () => {
  const { owner, record, small } = await cartWithItem();
  const key = { 'Idempotency-Key': randomUUID() };
  expect(await owner.addPhoto(record, small, key)).toEqual(
    await owner.addPhoto(record, small, key),
  );

  const results = await Promise.allSettled(
    Array.from({ length: 12 }, () => owner.addPhoto(record, small)),
  );
  expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(
    9,
  );
});

it('answers 404 for a photo whose file is gone', async () => {
  const { owner, record, small } = await cartWithItem();
  const { storageKey } = await owner.addPhoto(record, small);
  rmSync(`${server.dataDir}/media/${storageKey}.full.jpg`);
  expect((await owner.send('GET', `/photos/${storageKey}`)).status).toBe(404);
});

it('reorders, and the first is always the cover', async () => {
  const { owner, record, small } = await cartWithItem();
  const keys: string[] = [];
  for (let count = 0; count < 3; count++)
    keys.push((await owner.addPhoto(record, small)).storageKey);

  const { items } = await owner.put<any>('/photos/order', {
    ...record,
    storageKeys: [keys[2], keys[0]],
  });
  expect(items.map(({ storageKey }) => storageKey)).toEqual([
    keys[2],
    keys[0],
    keys[1],
  ]);

  const cover = async () =>
    (await owner.get<any>(`/inventory/${record.ownerId}`)).photoKey;
  expect(await cover()).toBe(keys[2]);
  await owner.delete(`/photos/${keys[2]}`);
  expect(await cover()).toBe(keys[0]);
});

it('shows a photo only to those who may read its record', async () => {
  const { owner, employee, record, small } = await cartWithItem();
  const stranger = (await server.newBusiness()).owner;
  const permit = await owner.post('/documents', {
    title: 'Permit',
    type: 'permit',
  });
  const secret = await owner.addPhoto(
    { ownerType: 'document', ownerId: permit.id },
    small,
  );
  const shared = await owner.addPhoto(record, small);
  const status = async (client, method, { storageKey }) =>
    (await client.send(method, `/photos/${storageKey}`)).status;

  expect(await status(employee, 'GET', secret)).toBe(404);
  expect(await status(stranger, 'GET', shared)).toBe(404);
  expect(await status(server.anyone, 'GET', shared)).toBe(401);
  expect(await status(employee, 'DELETE', shared)).toBe(403);
  await expect(employee.addPhoto(record, small)).rejects.toMatchObject({
    status: 403,
  });
  await expect(stranger.addPhoto(record, small)).rejects.toMatchObject({
    status: 404,
  });
});

it("clears away a deleted record's files, and no others", async () => {
  const [gone, kept] = [await cartWithItem(), await cartWithItem()];
  const files: string[] = [];
  for (const { owner, record, small } of [gone, kept]) {
    const { storageKey } = await owner.addPhoto(record, small);
    files.push(server.app.get(MediaStorage).pathOf(storageKey));
  }

  await gone.owner.delete(`/inventory/${gone.record.ownerId}`);
  server.clock.advance(2 * DAY_MS);
  await server.app.get(Sweeper).sweep();

  expect(files.map((file) => existsSync(file))).toEqual([false, true]);
});
