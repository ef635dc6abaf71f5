import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const level = (page: Page, name: string) =>
  page.getByRole('status', { name, exact: true });

async function pick(page: Page, field: string, option: string) {
  await button(page, new RegExp(`^${field}: `)).click();
  await page.getByRole('dialog').last().getByLabel('Search').fill(option);
  await button(page, new RegExp(`^(Add “)?${option}`))
    .first()
    .click();
}

test('acceptance 2: three taps of − on 2 leave 0, with − disabled', async ({
  cart,
  open,
}) => {
  const { id } = await cart.owner.post('/inventory', {
    name: 'Lids',
    quantity: 2,
  });
  const page = await open(cart.employee, 'stock');
  const minus = button(page, 'Take 1 each from Lids');

  await minus.click({ clickCount: 3 });

  await expect(level(page, 'Lids: 0 each')).toBeVisible();
  await expect(minus).toBeDisabled();
  await expect
    .poll(() => cart.owner.get(`/inventory/${id}`))
    .toMatchObject({ quantity: '0' });
  await expectAccessible(page);

  await button(page, /^Lids/).click();
  await button(page, 'Count').click();
  await page.getByLabel('How much is there?').fill('7');
  await button(page, 'Save count').click();
  await expect(level(page, 'Lids: 7 each')).toBeVisible();
  await expect(page.getByText('Counted by Eli Employee')).toBeVisible();
  await expect(page.getByText('Worth')).toHaveCount(0);
});

test('an owner enters a case as it is bought, reprices it and changes its unit', async ({
  cart,
  open,
}) => {
  const page = await open(cart.owner, 'stock');
  await button(page, 'Add an item').click();
  await page.getByLabel('Name').fill('Oat milk');
  await pick(page, 'Unit', 'carton');
  await page.getByLabel('Quantity').fill('8');
  await page.getByRole('radio', { name: 'As you buy it' }).click();
  await page.getByLabel('How many').fill('12');
  await page.getByLabel('Size', { exact: true }).fill('32');
  await pick(page, 'Pack unit', 'fl oz');
  await page.getByLabel('Price paid').fill('42');
  await button(page, 'Add the size').click();
  await page.getByLabel('Holds').fill('32');
  await button(page, 'Done').click();
  await expect(page.getByText('$3.50/carton')).toBeVisible();
  await pick(page, 'Vendor', 'Valley Dairy');
  await expect(button(page, 'Vendor: Valley Dairy')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Save').click();

  await button(page, /^Oat milk/).click();
  await expect(page.getByText('12 × 32 fl oz for $42.00')).toBeVisible();
  await button(page, 'New price').click();
  await page.getByLabel('Price paid').fill('48');
  await button(page, 'Save price').click();
  await expect(page.getByText('+14.3%')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Edit').click();
  await pick(page, 'Unit', 'gal');
  await expect(page.getByLabel('Quantity')).toHaveValue('2');
  const [{ id }] = await cart.owner.list<{ id: string }>('/inventory');
  await cart.employee.post(`/inventory/${id}/adjust`, { delta: -2 });
  await button(page, 'Save').click();
  await expect(level(page, 'Oat milk: 1.5 gal')).toBeVisible();
  await expect(page.getByText('$16.00/gal')).toBeVisible();
});

test('a vendor is added, with call and e-mail buttons', async ({
  cart,
  open,
}) => {
  const page = await open(cart.owner, 'vendors');
  await button(page, 'Add a vendor').click();
  await page.getByLabel('Name').fill('Hill Roasters');
  await page.getByLabel('Phone').fill('555 0100');
  await page.getByLabel('E-mail').fill('orders@hill.example');
  await button(page, 'Save').click();
  await expect(button(page, 'Call Hill Roasters')).toBeVisible();
  await expect(button(page, 'E-mail Hill Roasters')).toBeVisible();
  await expectAccessible(page);
});
