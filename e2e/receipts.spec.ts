import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { drawMarketReceipt } from '../backend/test/market-receipt';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

async function choosePhoto(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  await (
    await chooser
  ).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
  await expect(button(page, 'Use photo')).toBeVisible();
}

async function linkToItem(page: Page, name: string) {
  await page.getByRole('radio', { name: 'Stock' }).click();
  await button(page, /^Stock item/).click();
  await button(page, name).click();
}

test('a photo is cropped, read, linked and saved, and the margin moves', async ({
  cart: { owner },
  open,
}) => {
  const milk = await owner.post('/inventory', {
    name: 'Whole milk',
    unit: 'ml',
    pack: { quantity: 1, unit: 'gal', price: 3.5 },
    priceDate: '2025-01-01',
  });
  await owner.post('/menu-items', {
    name: 'Steamer',
    price: 4,
    lines: [{ inventoryItemId: milk.id, quantity: 300 }],
  });
  const page = await open(owner, 'receipts/add');
  await expect(button(page, 'Take a photo')).toBeVisible();
  await expectAccessible(page);

  const onCounter = sharp(await drawMarketReceipt()).extend({
    right: 400,
    background: '#543',
  });
  await choosePhoto(page, await onCounter.toBuffer());
  await page.getByTestId('crop-bottom-right').hover();
  const corner = (await page.getByTestId('crop-bottom-right').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(corner.x + 24 - 100, corner.y + 24, { steps: 4 });
  await page.mouse.up();
  await expectAccessible(page);
  await button(page, 'Use photo').click();

  await expect(page.getByLabel('Total', { exact: true })).toHaveValue('11.53', {
    timeout: 35_000,
  });
  await button(page, /WHOLE ?MILK/).click();
  await linkToItem(page, 'Whole milk');
  await expect(page.getByText('+7,570.82 ml, $0.00113/ml')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expectAccessible(page);
  await button(page, 'Save receipt').click();

  await expect(
    page
      .getByRole('dialog', { name: 'Receipt saved' })
      .getByText('Steamer')
      .first(),
  ).toBeVisible();
  expect(await owner.get(`/inventory/${milk.id}`)).toMatchObject({
    quantity: '7570.823568',
  });
  const [{ imageKey }] = await owner.list<any>('/receipts');
  const stored = await (
    await owner.send('GET', `/photos/${imageKey}`)
  ).arrayBuffer();
  expect((await sharp(stored).metadata()).width).toBeLessThan(800);
});

test('check 8: with extraction offline the receipt is failed, and lines are typed', async ({
  cart: { owner },
  open,
}) => {
  const page = await open(owner, 'receipts');
  await page.route('**/extract', (route) => route.abort());
  await button(page, 'Add a receipt').click();
  await choosePhoto(page, await drawMarketReceipt());
  await button(page, 'Use photo').click();

  await expect(page.getByText('The receipt could not be read')).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'The receipt', exact: true }),
  ).toBeVisible();
  await button(page, 'Add line').click();
  await page.getByLabel('Description').fill('Milk');
  await page.getByLabel('Quantity').fill('2');
  await page.getByLabel('Unit price').fill('4.29');
  await button(page, 'Done').click();
  await page.getByLabel('Total', { exact: true }).fill('8.58');
  await button(page, 'Save receipt').click();

  await expect(button(page, /1 line.*\$8\.58/)).toBeVisible();
  await expectAccessible(page);
  expect(await owner.list('/receipts')).toMatchObject([
    { extractStatus: 'failed', total: '8.58', imageKey: expect.any(String) },
  ]);
});

test('check 9: a line of 5 takes an item from 2 to 7, and deleting the receipt takes it back', async ({
  cart: { owner },
  open,
}) => {
  const item = await owner.post('/inventory', {
    name: 'Lemons',
    unit: 'each',
    quantity: 2,
    unitCost: 0.5,
  });
  const quantity = async () =>
    (await owner.get<any>(`/inventory/${item.id}`)).quantity;
  const page = await open(owner, 'receipts');
  await button(page, 'Add a receipt').click();
  await button(page, 'Enter by hand').click();
  await button(page, 'Add line').click();
  await page.getByLabel('Quantity').fill('5');
  await page.getByLabel('Unit price').fill('0.60');
  await linkToItem(page, 'Lemons');
  await button(page, 'Done').click();
  await page.getByLabel('Total', { exact: true }).fill('3');
  await button(page, 'Save receipt').click();
  await expect.poll(quantity).toBe('7');

  await button(page, /1 line.*\$3\.00/).click();
  await button(page, 'Delete receipt').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No receipts yet')).toBeVisible();
  expect(await quantity()).toBe('2');
});

test('offline, the photo waits on the device and is sent on reconnecting', async ({
  cart: { owner },
  open,
}) => {
  const page = await open(owner, 'receipts');
  await button(page, 'Add a receipt').click();
  await choosePhoto(page, await drawMarketReceipt());
  await page.context().setOffline(true);
  await button(page, 'Use photo').click();
  await expect(page.getByText('1 photo waiting on this device')).toBeVisible();
  expect(await owner.list('/receipts')).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText('To review')).toBeVisible();
  await expect(page.getByText('1 photo waiting on this device')).toBeHidden();
  expect(await owner.list('/receipts')).toMatchObject([
    { extractStatus: 'pending', imageKey: expect.any(String) },
  ]);
});
