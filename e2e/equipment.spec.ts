import { addDays, dateAt } from '@coffee-cart/core/dates';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, test } from './support/fixtures';
import { pdfImages, pdfText, printToPdf } from './support/pdf';
import { choosePhotos, plainPhoto } from './support/photos';

const day = (fromToday: number) =>
  addDays(dateAt(new Date(), 'America/Los_Angeles'), fromToday);

const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const shown = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();

test('a fault is reported, claimed and repaired', async ({
  cart: { owner, employee },
  open,
}) => {
  const { id } = await owner.post('/equipment', {
    name: 'Grinder',
    serial: 'GR-77',
    purchaseDate: day(-450),
    purchasePrice: '1300',
    warrantyMonths: 12,
  });
  const path = `/equipment/${id}`;
  await owner.post(`${path}/covers`, { kind: 'parts', lengthMonths: 24 });
  await owner.post(`${path}/faults`, { date: day(-9) });
  await owner.post(`${path}/repairs`, {
    date: day(-7),
    description: 'Freed a stone',
    cost: '60',
  });

  for (let week = 2; week < 20; week++) {
    await owner.post(`${path}/logs`, {
      date: day(-7 * week),
      description: 'Brushed',
    });
  }

  const barista = await open(employee);
  await press(barista, 'Report a fault');
  await press(barista, /^Grinder/);
  await press(barista, 'Jammed');
  await choosePhotos(barista, await plainPhoto('red'));
  await expect(barista.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await expectAccessible(barista);
  await press(barista, 'Send report');
  await expect
    .poll(async () => (await owner.get<any>(path)).faults[0].photoKeys)
    .toHaveLength(1);

  const page = await open(owner);
  await page.getByText('Grinder: needs repair').click();
  await shown(page, 'Parts covered, labour not');
  await expectAccessible(page);
  await press(page, 'Claim PDF');
  const pdf = await printToPdf(page);
  expect(pdfText(pdf)).toMatch(/GR-77[^]*Freed a stone/);
  expect(pdfText(pdf)).toContain('Jammed.');
  expect(pdfImages(pdf)).toHaveLength(1);
  await press(page, 'Back');

  await press(page, 'Track claim');
  await page.getByRole('radio', { name: 'Paid' }).click();
  await page.getByLabel('Amount recovered').fill('180');
  await press(page, 'Save');
  await shown(page, 'Claim paid · $180.00 recovered');
  await press(page, 'Mark in repair');
  await page.getByLabel('Why').fill('At the workshop');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'In repair' })).toBeVisible();
  await press(page, 'Log repair');
  await page.getByLabel('What was done').fill('New motor');
  await page.getByRole('textbox', { name: 'Cost' }).fill('240,50');
  await expectAccessible(page);
  await press(page, 'Save and mark as working');
  await expect(page.getByRole('heading', { name: 'Working' })).toBeVisible();

  await page.getByRole('radio', { name: 'History' }).click();
  // Noon to noon, give or take a change of the clocks.
  await expect(
    page.getByLabel(/^Downtime: (2 days( 1 h)?|1 day 23 h)$/),
  ).toBeVisible();
  await expect(page.getByLabel('Times down: 2')).toBeVisible();
  await expectAccessible(page);
  await expect(async () => {
    await page.mouse.move(200, 500);
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Bought', { exact: true })).toBeVisible({
      timeout: 500,
    });
  }).toPass({ timeout: 15_000 });
  await page.getByRole('radio', { name: 'Costs' }).click();
  for (const figure of ['$300.50', '−$180.00', '$1,420.50'])
    await shown(page, figure);

  await barista.goto(`equipment/${id}`);
  await shown(barista, 'New motor');
  await expect(barista.locator('body')).not.toContainText('$');
});

test('a new machine gets a warranty and care, which one tap logs', async ({
  cart: { owner },
  open,
}) => {
  await owner.post('/equipment', { name: 'Café urn', serial: 'NL-27' });
  const page = await open(owner, 'equipment');
  await press(page, 'Add');
  await page.getByRole('textbox', { name: 'Name' }).fill('Milk fridge');
  await page.getByLabel('Serial number').fill('nl 27');
  await shown(page, 'Same serial number as Café urn');
  await page
    .getByRole('combobox', { name: 'Warranty' })
    .selectOption('3 years');
  await press(page, 'Save');
  await shown(page, 'Check the marked fields.');
  await press(page, /^Purchase date/);
  await page.getByLabel('Type a date').fill('2025-05-01');
  await shown(page, 'Ends May 1, 2028');
  await expect(page.getByText('Check the marked fields.')).toBeHidden();
  await expectAccessible(page);
  await press(page, 'Save');

  await shown(page, 'until May 1, 2028');
  await press(page, 'Add fridge care');
  const done = 'Done: Check the temperature, Milk fridge';
  await press(page, done);
  await shown(page, 'Due tomorrow');
  await press(page, 'Undo');
  await shown(page, 'Due today');

  await press(page, 'Back');
  await page.getByRole('checkbox', { name: 'Care due: 1' }).click();
  await expect(page.getByText('Café urn')).toBeHidden();
  await press(page, 'Clear filters');
  await page.getByLabel('Search equipment').fill('CAFE');
  await shown(page, 'Café urn');
  await expect(page.getByText('Milk fridge')).toBeHidden();
  await expectAccessible(page);

  // On Today a logged task keeps its place, so a second tap logs nothing else.
  await page.goto('today');
  await press(page, done);
  await expect
    .poll(
      async () =>
        (await owner.get<any>('/equipment/upcoming')).tasks[0].lastDone,
    )
    .toBe(day(0));
  await shown(page, 'Done today');
});
