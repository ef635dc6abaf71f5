import type { Page } from '@playwright/test';
import { signInThroughLink } from '../scripts/support/sign-in';
import type { ServerProcess } from '../scripts/support/server-process';
import { expect, expectAccessible, test } from './support/fixtures';
import { choosePhotos, plainPhoto } from './support/photos';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function pick(page: Page, opener: string | RegExp, name: string) {
  await button(page, opener).click();
  const sheet = page.getByRole('dialog').last();
  await sheet.getByLabel('Search', { exact: true }).fill(name);
  await sheet
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .first()
    .click();
}

async function startBusiness(page: Page, server: ServerProcess, email: string) {
  await page.goto('');
  await field(page, 'E-mail').fill(email);
  await expectAccessible(page);
  await button(page, 'Send code').click();
  await expect(page.getByText('Look in the server’s terminal')).toBeVisible();
  await field(page, 'Six-digit code').fill(
    (await server.lastMessage(email)).code,
  );
  await field(page, 'Your name').fill('Ana Reyes');
  await field(page, 'Business name').fill('Corner Cart');
  await expect(button(page, 'Time zone: Los Angeles')).toBeVisible();
  await expect(button(page, 'Currency: USD')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Create business').click();
  await expect(page.getByText('First steps')).toBeVisible();
}

test('acceptance 1: a fresh address becomes the owner of an empty business', async ({
  newDevice,
  server,
}) => {
  const page = await newDevice();
  await startBusiness(page, server, 'fresh@example.com');
  await expectAccessible(page);

  await tab(page, 'Account').click();
  await expect(page.getByText('Owner · Corner Cart')).toBeVisible();
  await expectAccessible(page);
  await tab(page, 'Stock').click();
  await expect(button(page, 'Add an item')).toBeVisible();
  const owner = await server.signIn('fresh@example.com');
  for (const list of ['/inventory', '/equipment', '/menu-items', '/vendors']) {
    expect(await owner.list(list)).toEqual([]);
  }
});

test('a working day, from the first sign-in to a restart', async ({
  newDevice,
  server,
}) => {
  const owner = await newDevice();
  await startBusiness(owner, server, 'ana@example.com');

  await test.step('the owner adds beans and milk', async () => {
    await tab(owner, 'Stock').click();
    for (const [name, unit, cost] of [
      ['Beans', 'g', '0.03'],
      ['Milk', 'ml', '0.002'],
    ]) {
      await button(owner, 'Add').click();
      await field(owner, 'Name').fill(name);
      await pick(owner, /^Unit: /, unit);
      await field(owner, 'Quantity').fill('1001');
      await field(owner, 'Reorder level').fill('1000');
      await owner.getByRole('textbox', { name: /cost/i }).fill(cost);
      await button(owner, 'Save').click();
      await expect(button(owner, new RegExp(`^${name}`))).toBeVisible();
    }
  });

  await test.step('builds a latte', async () => {
    await tab(owner, 'Home').click();
    await button(owner, /^Cost a drink/).click();
    await field(owner, 'Name').fill('Latte');
    await field(owner, 'Price').fill('4');
    for (const [name, quantity] of [
      ['Beans', '18'],
      ['Milk', '200'],
    ]) {
      await pick(owner, 'Add ingredient', name);
      await field(owner, `Quantity of ${name}`).fill(quantity);
    }
    await expect(
      owner.getByRole('group', { name: 'Cost: $0.94' }),
    ).toBeVisible();
    await expect(
      owner.getByRole('group', { name: 'Margin: 76.5%' }),
    ).toBeVisible();
    await button(owner, 'Save').click();
    await expect(owner.getByRole('heading', { name: 'Latte' })).toBeVisible();
    await button(owner, 'Back').click();
  });

  await test.step('registers the espresso machine', async () => {
    await button(owner, /^Register your equipment/).click();
    await field(owner, 'Name').fill('Espresso machine');
    await choosePhotos(
      owner,
      await plainPhoto('red'),
      await plainPhoto('blue'),
    );
    await expect(owner.locator('img[src^="data:"]')).toHaveCount(2);
    await button(owner, 'Save').click();
    await button(owner, 'Add log').click();
    await owner
      .getByRole('dialog')
      .getByRole('textbox')
      .first()
      .fill('New gasket');
    await button(owner, 'Save').click();
    await expect(owner.getByRole('dialog')).toBeHidden();
    await button(owner, 'Back').click();
  });

  await test.step('sets up checklists and invites a barista', async () => {
    await button(owner, /^Set up checklists/).click();
    await button(owner, 'Use the starter lists').click();
    await expect(button(owner, /^Opening/)).toBeVisible();
    await button(owner, 'Back').click();
    await button(owner, /^Invite your team/).click();
    await field(owner, 'Name').fill('Ben Cole');
    await field(owner, 'E-mail').fill('ben@example.com');
    await button(owner, 'Send invite').click();
    await button(owner, 'OK').click();
    await expect(button(owner, 'Send invite')).toBeHidden();
  });

  await test.step('the barista opens, uses milk and writes the log', async () => {
    const barista = await newDevice();
    await signInThroughLink(
      barista,
      (await server.lastMessage('ben@example.com')).link,
    );
    await tab(barista, 'Today').click();
    await button(barista, /^Opening/).click();
    await expect(barista.getByRole('checkbox')).toHaveCount(10);
    for (const step of await barista.getByRole('checkbox').all())
      await step.click();
    await button(barista, 'Back').click();
    await tab(barista, 'Stock').click();
    await button(barista, /^Take .* from Milk/).click();
    await tab(barista, 'Today').click();
    await expectAccessible(barista);
    await button(barista, /^Write today’s log/).click();
    await field(barista, 'Weather').fill('Fog');
    await button(barista, 'Save').click();
    await expect(barista.getByText('Log saved')).toBeVisible();
  });

  await server.halt();
  await server.launch();

  await owner.goto('');
  await expect(
    owner.getByText('Opening done · Daily log written'),
  ).toBeVisible();
  await expect(owner.getByText('1 item low on stock')).toBeVisible();
  await expect(owner.getByText('First steps')).toBeHidden();
  await expectAccessible(owner);
  const api = await server.signIn('ana@example.com');
  const [{ id }] = await api.list<{ id: string }>('/equipment');
  expect(await api.list(`/equipment/${id}/logs`)).toMatchObject([
    { description: 'New gasket' },
  ]);
  expect(
    await api.list(`/photos?ownerType=equipment&ownerId=${id}`),
  ).toHaveLength(2);
  expect(await api.list('/menu-items')).toMatchObject([{ cost: '0.94' }]);
});
