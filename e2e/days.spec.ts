import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { reloadWhenStored } from './support/reload';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const box = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

test('acceptance 11: a log saved for the 3rd gets a dot and reopens', async ({
  cart,
  open,
}) => {
  const page = await open(cart.employee, 'log');
  await button(page, /^\w+, \w+ 3$/).click();
  await box(page, 'Weather').fill('Fog');
  await box(page, 'Issues').fill('Out of ice');
  await reloadWhenStored(page);
  await expect(box(page, 'Issues')).toHaveValue('Out of ice');
  await button(page, 'Save').click();
  await expect(page.getByText('Log saved')).toBeVisible();

  await page.goto('log');
  const third = button(page, /^\w+, \w+ 3, has an entry$/);
  await expect(third).toBeVisible();
  await expectAccessible(page);
  await third.click();
  await expect(box(page, 'Weather')).toHaveValue('Fog');

  const [{ id }] = await cart.owner.list<{ id: string }>('/daily-logs');
  await box(page, 'Issues').fill('Out of ice\nNo change');
  // The owner's save lands just before this one, so no background read sees it.
  await page.route(
    '**/daily-logs',
    async (route) => {
      await cart.owner.patch(`/daily-logs/${id}`, {
        issues: 'Out of ice\nLate',
      });
      await route.continue();
    },
    { times: 1 },
  );
  await button(page, 'Save').click();
  await expect(page.getByText(/Olive Owner saved this/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Keep both').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => cart.owner.list('/daily-logs'))
    .toMatchObject([{ weather: 'Fog', issues: 'Out of ice\nLate\nNo change' }]);
});

test('an owner edits the starter list, and a barista completes it', async ({
  cart,
  open,
}) => {
  const owner = await open(cart.owner, 'checklists');
  await button(owner, 'Use the starter lists').click();
  await button(owner, /^Opening/).click();
  await button(owner, 'Edit').click();
  const long = box(owner, 'Step 2');
  await expect(long).toHaveJSProperty(
    'scrollHeight',
    await long.evaluate((step) => step.clientHeight),
  );
  await box(owner, 'Step 10').press('Enter');
  await expect(box(owner, 'Step 11')).toBeFocused();
  await owner.keyboard.type('Water the plant');
  await button(owner, 'Move step 11 up').click();
  await expectAccessible(owner);
  await button(owner, 'Save').click();
  await expect(owner.getByRole('checkbox').nth(9)).toHaveText(
    'Water the plant',
  );

  const barista = await open(cart.employee, 'checklists');
  await button(barista, /^Opening/).click();
  await expect(barista.getByRole('checkbox')).toHaveCount(11);
  for (const step of await barista.getByRole('checkbox').all())
    await step.click();
  await expect(barista.getByText('Complete').last()).toBeVisible();
  await expectAccessible(barista);
  await expect
    .poll(() => cart.owner.list('/checklist-runs'))
    .toMatchObject([
      { completedByName: 'Eli Employee' },
      { completedAt: null },
    ]);
});

test('an owner pins a note and moves a goal along', async ({ cart, open }) => {
  const page = await open(cart.owner, 'notes');
  await button(page, 'Write a note').click();
  await box(page, 'Note').fill('Call the market');
  await button(page, 'Save').click();
  await button(page, 'Pin').click();
  await expect(button(page, 'Unpin')).toBeVisible();

  await page.getByRole('radio', { name: 'Goals' }).click();
  await button(page, 'Set a goal').click();
  await box(page, 'Title').fill('Second cart');
  await page.getByRole('slider').click();
  await button(page, 'More progress').click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('55%', { exact: true })).toBeVisible();
  await expectAccessible(page);
});
