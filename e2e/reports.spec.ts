import { expect, expectAccessible, test } from './support/fixtures';
import { pdfImages, pdfText, printToPdf } from './support/pdf';
import { colourOf, plainPhoto } from './support/photos';

test('check 10: the insurance report prints both machines with their photos, and the total', async ({
  cart: { owner },
  open,
}) => {
  const machines = [
    [
      'red',
      {
        name: 'Espresso machine',
        serial: 'EM-1042',
        purchasePrice: '8975.00',
        purchaseDate: '2020-10-07',
      },
    ],
    [
      'green',
      { name: 'Grinder <b>x</b>', purchasePrice: 1300, currentValue: '900.50' },
    ],
    ['blue', { name: 'Old fridge', purchasePrice: 700, status: 'retired' }],
  ] as const;
  for (const [colour, machine] of machines) {
    const { id } = await owner.post('/equipment', machine);
    await owner.addPhoto(
      { ownerType: 'equipment', ownerId: id },
      await plainPhoto(colour),
    );
  }
  await owner.post('/inventory', {
    name: 'Beans',
    unit: 'g',
    quantity: 2000,
    unitCost: '0.03',
  });
  await owner.post('/inventory', { name: 'Napkins', quantity: 50 });

  const page = await open(owner, 'reports', { timezoneId: 'Pacific/Honolulu' });
  await expect(page.getByText('1 record not valued')).toBeVisible();
  await expectAccessible(page);

  await page.route('**/photos/*', (route) => route.abort());
  await page.getByRole('button', { name: 'Make the PDF' }).click();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await page.unroute('**/photos/*');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.frameLocator('iframe').getByText('EM-1042')).toBeVisible();
  await page.reload();

  const pdf = await printToPdf(page);
  const text = pdfText(pdf);
  for (const line of [
    'Espresso machine EM-1042 $8,975.00 $8,975.00',
    'Oct 7, 2020 Purchase price',
    'Grinder <b>x</b> — $1,300.00 $900.50',
    'Equipment subtotal $9,875.50',
    'Beans 2,000 g $0.03/g $60.00',
    'Napkins 50 each — Not valued',
    'Total value $9,935.50',
  ]) {
    expect(text).toContain(line);
  }
  expect(text).not.toContain('Old fridge');
  expect(await Promise.all(pdfImages(pdf).map(colourOf))).toEqual([
    'red',
    'green',
  ]);
});

test('a claim holds the serial, the covers, the fault with its photo and the service history', async ({
  cart: { owner, employee },
  open,
}) => {
  const { id } = await owner.post('/equipment', {
    name: 'Grinder',
    serial: 'GR-77',
    purchasePrice: 1300,
    purchaseDate: '2025-01-10',
  });
  await owner.post(`/equipment/${id}/covers`, {
    kind: 'parts',
    provider: 'Burr & Co',
    lifetime: true,
  });
  await owner.post(`/equipment/${id}/covers`, {
    kind: 'labour',
    lengthMonths: 12,
  });
  await owner.post(`/equipment/${id}/logs`, {
    date: '2025-06-01',
    description: 'New burrs',
    cost: '83.21',
  });
  const fault = await employee.post(`/equipment/${id}/faults`, {
    note: 'Motor <i>hums</i>',
    date: '2026-04-10',
  });
  await employee.addPhoto(
    { ownerType: 'fault', ownerId: fault.id },
    await plainPhoto('blue'),
  );

  const page = await open(owner, `equipment/${id}`);
  await page.getByRole('button', { name: /claim PDF/i }).click();
  const pdf = await printToPdf(page);

  const text = pdfText(pdf);
  for (const line of [
    'GR-77',
    'Jan 10, 2025 $1,300.00',
    'Motor <i>hums</i>',
    'Parts covered, labour not',
    'Parts cover Jan 10, 2025 Lifetime In force',
    'Labour cover Jan 10, 2025 Jan 10, 2026 Not in force',
    'New burrs Olive Owner',
  ]) {
    expect(text).toContain(line);
  }
  expect(text).not.toContain('83.21');
  expect(await Promise.all(pdfImages(pdf).map(colourOf))).toEqual(['blue']);
});
