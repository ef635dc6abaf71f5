import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { reloadWhenStored } from './support/reload';

const hasFetched = (page: Page, part: string) =>
  page.waitForFunction(
    (part) =>
      performance
        .getEntriesByType('resource')
        .some(({ name }) => name.includes(part)),
    part,
  );

const savedOnDevice = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('taps made offline survive a reload and a lost reply, and count once', async ({
  cart: { owner, employee },
  open,
}) => {
  const { id } = await owner.post('/inventory', { name: 'Lids', quantity: 10 });
  await owner.post('/checklists', {
    kind: 'open',
    name: 'Opening',
    steps: ['Fill the tank', 'Dial in'],
  });
  const page = await open(employee, undefined, { serviceWorkers: 'allow' });
  const context = page.context();
  const button = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true });
  const level = (lids: number) =>
    page.getByRole('status', { name: `Lids: ${lids} each`, exact: true });

  // Only Home has been opened: the rest must have been saved unasked.
  await hasFetched(page, '/menu-items');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.waitForTimeout(1000);
  await context.setOffline(true);
  await page.reload();

  await expect(button(/^Offline/)).toBeVisible();
  await button(/Opening: 2 steps to go/).click();
  await button(/^Opening/).click();
  await page.getByRole('checkbox').first().press('Space');
  await button('Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(button(/Opening: 1 step to go/)).toBeVisible();
  await page.getByRole('tab', { name: 'Stock' }).click();
  await button('Take 1 each from Lids').click({ clickCount: 3 });
  await expect(level(7)).toBeVisible();
  await expect(button(/4 changes waiting/)).toBeVisible();
  await expectAccessible(page);

  await reloadWhenStored(page);
  await expect(level(7)).toBeVisible();
  expect(await owner.get(`/inventory/${id}`)).toMatchObject({ quantity: '10' });

  let sends = 0;
  await context.route('**/adjust', async (route) => {
    if (++sends > 1) return route.continue();
    const request = route.request();
    await fetch(request.url(), {
      method: 'POST',
      headers: request.headers(),
      body: request.postData(),
    });
    await route.abort();
  });
  await context.setOffline(false);

  await expect(button(/waiting/)).toBeHidden();
  await expect.poll(() => sends).toBe(4);
  await page.reload();
  await expect(level(7)).toBeVisible();
  expect(await owner.get(`/inventory/${id}`)).toMatchObject({ quantity: '7' });
  expect(await owner.get('/home')).toMatchObject({ checklists: { done: 1 } });
});

test('without a service worker, unvisited screens open once the signal goes', async ({
  cart: { owner, employee },
  open,
}) => {
  await owner.post('/inventory', { name: 'Lids', quantity: 10 });
  const page = await open(employee);
  await hasFetched(page, '/ChecklistsScreen');
  await page.context().setOffline(true);

  await page.getByRole('tab', { name: 'Stock' }).click();
  await expect(
    page.getByRole('status', { name: 'Lids: 10 each' }),
  ).toBeVisible();
});

test('a deactivation clears the device, even before the screens have loaded', async ({
  cart: { owner, employee },
  open,
  server,
}) => {
  await owner.post('/inventory', { name: 'House blend', quantity: 10 });
  const page = await open(employee, 'stock');
  await expect.poll(() => savedOnDevice(page)).toContain('House blend');
  await page.goto(`${server.url}/health`);
  await owner.post(`/members/${employee.member.id}/deactivate`);

  await page.route('**/Workspace-*', () => {});
  await page.goto('stock', { waitUntil: 'commit' });
  await expect(page.getByText('Account deactivated')).toBeVisible();
  await expect.poll(() => savedOnDevice(page)).not.toContain('House blend');
});
