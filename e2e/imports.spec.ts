import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function chooseFile(page: Page, content: string | Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Choose a file');
  await (
    await chooser
  ).setFiles({
    name: 'list.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(content),
  });
}

async function download(page: Page, button: string) {
  const started = page.waitForEvent('download');
  await press(page, button);
  return readFile(await (await started).path());
}

test('an empty business gets a costed menu by import alone', async ({
  cart,
  open,
}) => {
  const page = await open(cart.owner, 'imports');
  await press(page, /^Stock and prices/);
  await expectAccessible(page);
  await chooseFile(page, await download(page, 'Get the template'));
  await press(page, 'Import 5 items');
  await expect(page.getByText('5 items imported')).toBeVisible();

  await press(page, 'Import menu and recipes');
  await chooseFile(
    page,
    [
      'Our drinks',
      'Getränk;Price;Ingredient;Qty',
      'Flat white;4,00 €;Espresso beans;18 grams',
      ';;Whole milk;200',
      'Mocha;4,50 €;Chocolate;20',
    ].join('\r\n'),
  );
  await press(page, /3 of 4 columns used/);
  await page.getByLabel('Getränk').selectOption({ label: 'Menu item' });
  await expectAccessible(page);
  await press(page, 'Done');
  await expect(page.getByText('4 of 4 columns used')).toBeVisible();
  await expect(
    page.getByText(/No stock item or batch is called “Chocolate”/),
  ).toBeVisible();
  await expectAccessible(page);
  await page
    .getByRole('checkbox', { name: 'Leave out 1 recipe with errors' })
    .click();
  await press(page, 'Import 1 recipe');
  await press(page, 'Open the menu');
  // 18 g of 5 lb for 62.50, and 200 ml of a gallon for 4.29.
  await expect(page.getByText('81.9%').first()).toBeVisible();

  await page.goto('imports/inventory');
  await chooseFile(page, 'Product,Size,Price\nEspresso beans,5 lb,$70.00');
  await expect(
    page.getByText('Price: 5 lb for $62.50 → 5 lb for $70.00'),
  ).toBeVisible();
  await expect(page.getByText(/80\.4%/)).toBeVisible();

  await page.goto('imports');
  await expectAccessible(page);
  const exported = await download(page, 'Export recipes');
  await press(page, /^Menu and recipes/);
  await chooseFile(page, exported);
  await expect(
    page.getByRole('button', { name: 'Already up to date' }),
  ).toBeDisabled();
});
