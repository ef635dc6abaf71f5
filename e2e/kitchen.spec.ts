import { expect, expectAccessible, test } from './support/fixtures';
import { reloadWhenStored } from './support/reload';

const POLL_MS = 10_000;

test.afterEach(({ clover }) => {
  clover.orders = [];
  clover.trouble = null;
});

test('once Clover is linked, an order shows within ten seconds', async ({
  cart,
  open,
  clover,
}) => {
  const page = await open(cart.owner, 'kitchen');
  await expect(page.getByText('Not connected')).toBeVisible();
  await page.getByRole('button', { name: 'Connect Clover' }).click();
  await page.getByLabel('Region').selectOption('sandbox');
  await page.getByLabel('Merchant ID').fill(clover.account.merchantId);
  await page.getByLabel('API token').fill('mistyped');
  await page.getByRole('button', { name: 'Connect Clover' }).click();
  await expect(page.getByText(/^Clover refused these details/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('API token').fill(clover.account.token);
  await page.getByRole('button', { name: 'Connect Clover' }).click();
  await page.getByRole('button', { name: 'Open the kitchen display' }).click();
  await expect(page.getByText('No orders waiting')).toBeVisible();

  // Stopping the page's clock shows that ten of its seconds are enough.
  await page.clock.install();
  await page.reload();
  await expect(page.getByText('No orders waiting')).toBeVisible();
  const jumped = page.waitForResponse('**/pos/orders');
  await page.clock.pauseAt(Date.now() + 60_000);
  await (await jumped).finished();
  // A round trip lets the page take that reply in.
  await page.evaluate(() => fetch('/health').then(() => null));
  clover.ringUp([{ name: 'Latte', modifiers: ['Oat milk'] }], {
    title: 'Robin',
    state: 'open',
  });
  const polled = page.waitForResponse('**/pos/orders');
  await page.clock.runFor(POLL_MS);
  await polled;
  await page.clock.resume();
  await expect(page.getByTestId('order')).toContainText(
    /Robin.*1×LatteOat milk/,
  );
  await expectAccessible(page);
});

test('done survives a reload, and tiles outlast an outage', async ({
  cart,
  open,
  clover,
}) => {
  await cart.owner.post('/pos/link', clover.account);
  clover.ringUp(['Mocha'], { title: 'Dana' });
  clover.ringUp(['Latte'], {
    title: 'Robin',
    createdTime: Date.now() - 7 * 60_000,
  });
  const page = await open(cart.employee, 'kitchen', {
    viewport: { width: 1024, height: 768 },
  });
  const tiles = page.getByTestId('order');
  await expect(tiles).toHaveText([/Robin7 min/, /DanaJust now/]);

  await page.getByRole('button', { name: 'Done: Robin' }).click();
  await expect(tiles).toHaveText([/Dana/]);
  await page.clock.install();
  await reloadWhenStored(page);
  await expect(tiles).toHaveText([/Dana/]);
  await page.getByRole('radio', { name: 'Done (1)' }).click();
  await page.getByRole('button', { name: 'Undo: Robin' }).click();
  await page.getByRole('radio', { name: 'To make (2)' }).click();

  const poll = async () => {
    const answered = page.waitForEvent('requestfinished', (request) =>
      request.url().endsWith('/pos/orders'),
    );
    await page.clock.fastForward(POLL_MS);
    await answered;
    await page.evaluate('new Promise((resolve) => setTimeout(resolve, 100))');
  };
  const banner = page.getByText('Reconnecting');
  clover.trouble = { status: 500 };
  await poll();
  await poll();
  await expect(banner).toBeHidden();
  await poll();
  await expect(banner).toBeVisible();
  await expect(tiles).toHaveCount(2);
  clover.trouble = null;
  await poll();
  await expect(banner).toBeHidden();
});

test('the newest of many orders is reached by scrolling', async ({
  cart,
  open,
  clover,
}) => {
  await cart.owner.post('/pos/link', clover.account);
  for (let number = 1; number <= 30; number++) {
    clover.ringUp(['Latte'], {
      title: `Guest ${number}`,
      createdTime: Date.now() - (31 - number) * 60_000,
    });
  }
  const page = await open(cart.employee, 'kitchen');
  const last = page.getByTestId('order').last();
  await expect(async () => {
    await last.scrollIntoViewIfNeeded();
    expect(await last.textContent()).toContain('Guest 30');
  }).toPass({ intervals: [100] });
});
