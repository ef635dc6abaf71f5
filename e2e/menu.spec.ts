import type { Page } from '@playwright/test';
import { latteCart } from '../backend/test/latte-cart';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const figure = (page: Page, name: string) =>
  page.getByRole('group', { name, exact: true });
const sheet = (page: Page) => page.getByRole('dialog').last();

async function pick(page: Page, opener: string | RegExp, name: string) {
  await button(page, opener).click();
  await sheet(page).getByLabel('Search', { exact: true }).fill(name);
  await sheet(page)
    .getByRole('button', { name: new RegExp(`^(Add “)?${name}`) })
    .first()
    .click();
}

async function addLine(page: Page, name: string, quantity: string) {
  await pick(page, 'Add ingredient', name);
  await field(page, `Quantity of ${name}`).fill(quantity);
}

test('acceptance 3: the editor shows a cost of 0.94 and a margin of 76.5%', async ({
  cart: { owner },
  open,
}) => {
  await owner.post('/inventory', { name: 'Beans', unit: 'g', unitCost: 0.03 });
  await owner.post('/inventory', { name: 'Milk', unit: 'ml', unitCost: 0.002 });
  const page = await open(owner, 'menu');

  await button(page, 'Add a drink').click();
  await field(page, 'Name').fill('Latte');
  await field(page, 'Price').fill('4.00');
  await addLine(page, 'Beans', '18');
  await addLine(page, 'Milk', '200');

  await expect(figure(page, 'Cost: $0.94')).toBeVisible();
  await expect(figure(page, 'Margin: 76.5%')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Latte' })).toBeVisible();
  expect(await owner.list('/menu-items')).toMatchObject([
    { cost: '0.94', marginPercent: '76.5' },
  ]);
});

test('from a pack price, through a syrup, sizes and a swap, to a new menu price', async ({
  cart: { owner },
  open,
}) => {
  test.slow();
  await owner.patch('/business', { targetMarginPercent: 70, priceStep: 0.05 });
  await owner.post('/inventory', { name: 'Sugar', unit: 'g', unitCost: 0.002 });
  await owner.post('/inventory', { name: 'Milk', unit: 'ml', unitCost: 0.002 });
  await owner.post('/inventory', { name: 'Oat', unit: 'ml', unitCost: 0.004 });
  const page = await open(owner, 'batches/edit');

  await field(page, 'Name').fill('Syrup');
  await field(page, 'Makes').fill('750');
  await addLine(page, 'Sugar', '500');
  await expect(figure(page, 'Batch cost: $1.00')).toBeVisible();
  await button(page, 'Save').click();
  await field(page, 'Amount wanted').fill('1500');
  await expect(page.getByText('1,000 g')).toBeVisible();
  await expectAccessible(page);

  await page.goto('menu-options/edit');
  await field(page, 'Name').fill('Oat milk');
  await field(page, 'Upcharge').fill('0.70');
  await pick(page, /^Instead of: /, 'Milk');
  await pick(page, /^Use: /, 'Oat');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(field(page, 'Upcharge')).toBeHidden();

  await page.goto('menu/edit');
  await field(page, 'Name').fill('Latte');
  await field(page, 'Price').fill('4.50');
  await pick(page, 'Add ingredient', 'Beans');
  await page.getByRole('radio', { name: 'As you buy it' }).click();
  await field(page, 'Size').fill('5');
  await pick(page, /^Pack unit: /, 'lb');
  await field(page, 'Price paid').fill('62.50');
  await button(page, 'Add item').click();
  await field(page, 'Quantity of Beans').fill('18');
  await expect(figure(page, 'Cost: $0.50')).toBeVisible();
  await addLine(page, 'Milk', '240');
  await addLine(page, 'Syrup', '30');

  await button(page, 'Add a size').click();
  await field(page, 'Name of size 1').fill('12 oz');
  await field(page, 'Name of size 2').fill('16 oz');
  await field(page, 'Price, 16 oz').fill('5');
  await field(page, 'Quantity of Milk, 16 oz').fill('330');
  await expect(figure(page, 'Margin, 12 oz: 77.4%')).toBeVisible();
  await expect(figure(page, 'Margin, 16 oz: 76.1%')).toBeVisible();
  await button(page, 'Method, options and target').click();
  await page.getByRole('checkbox', { name: /Oat milk/ }).click();
  await button(page, 'Save').click();

  await expect(figure(page, 'Oat milk, 12 oz')).toContainText(
    /71\.2%.*Covered/,
  );
  await expect(figure(page, 'Oat milk, 16 oz')).toContainText(
    /67\.4%.*Below target/,
  );
  await expectAccessible(page);

  await button(page, /^Beans/).click();
  await button(page, 'New price').click();
  await field(page, 'Price paid').fill('110');
  await button(page, 'Save price').click();
  await expect(button(page, 'Save price')).toBeHidden();
  await expect(page.getByText('Margin 77.4% → 69.0%')).toBeVisible();
  await button(page, /^Latte, 12 oz/).click();
  await button(page, 'Set the price to $4.65').click();
  await expect(figure(page, 'Margin: 70.0%')).toBeVisible();
  expect(await owner.list('/menu-items')).toMatchObject([
    { sizes: [{ price: '4.65' }, { price: '5' }] },
  ]);

  await page.goto('./');
  await button(page, /below target/i)
    .first()
    .click();
  await expect(page.getByText('68.5%', { exact: true })).toBeVisible();
  await expectAccessible(page);
});

test('a stale save shows both versions, and loses neither', async ({
  server,
  open,
}) => {
  const { owner, latte } = await latteCart(server);
  const page = await open(owner, `menu/edit/${latte.id}`);
  await field(page, 'Quantity of Beans').fill('20');
  await owner.patch(`/menu-items/${latte.id}`, { price: 4.25 });

  await button(page, 'Save').click();
  await expect(sheet(page)).toContainText(
    /Theirs.*\$4\.25.*18 g Beans.*Yours.*\$4\.00.*20 g Beans/,
  );
  await button(page, 'Save mine instead').click();

  await expect
    .poll(() => owner.get(`/menu-items/${latte.id}`))
    .toMatchObject({ price: '4', cost: '1' });
});

test('an employee reads the recipe, and no cost', async ({ server, open }) => {
  const { employee } = await latteCart(server);
  const page = await open(employee, 'menu');

  await button(page, /^Latte/).click();

  await expect(page.getByText('200 ml')).toBeVisible();
  await expect(page.getByText(/0\.94|76\.5|margin|cost/i)).toHaveCount(0);
  await expectAccessible(page);
});
