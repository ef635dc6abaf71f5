import { addDays, dateAt } from '@coffee-cart/core/dates';
import { expect, expectAccessible, test } from './support/fixtures';
import { choosePhotos, plainPhoto } from './support/photos';

const AMBER = 'rgb(146, 64, 14)';

test('check 4: a document that expires in 10 days is amber, and counted on Home', async ({
  cart,
  open,
}) => {
  const page = await open(cart.owner, 'documents');
  await page.getByRole('button', { name: 'Add a document' }).click();
  await page.getByLabel('Title').fill('Food permit');
  await page.getByRole('button', { name: /^Expiry date/ }).click();
  await page
    .getByLabel('Type a date')
    .fill(addDays(dateAt(new Date(), cart.business.timeZone), 10));
  await choosePhotos(page, await plainPhoto('red'), await plainPhoto('blue'));
  await expect(page.getByText('2 of 10')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  const row = page
    .getByRole('button', { name: /Food permit.*in 10 days/ })
    .filter({ visible: true });
  await expect(row.getByText('Expiring', { exact: true })).toHaveCSS(
    'color',
    AMBER,
  );
  await expect(row.locator('img')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Contract' }).click();
  await expect(page.getByText('None of this type')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(
    page.getByRole('button', { name: 'Documents, 1 to look at' }),
  ).toBeVisible();
});

test('check 6: documents and reports are hidden from an employee', async ({
  cart,
  open,
}) => {
  await cart.owner.post('/documents', {
    title: 'Lease',
    expiryDate: '2020-01-01',
  });
  const page = await open(cart.employee);
  await expect(page.getByText('Shortcuts')).toBeVisible();
  await expect(page.getByText(/Documents|Reports|Lease/)).toHaveCount(0);

  await page.goto('documents');
  await expect(
    page.getByRole('heading', { name: 'Not available' }),
  ).toBeVisible();
  await expect(cart.employee.get('/documents')).rejects.toMatchObject({
    status: 403,
  });
});
