import { readFile } from 'node:fs/promises';
import { expect, expectAccessible, test } from './support/fixtures';

const MONDAY = '2031-01-13';

test("an event is staffed from an employee's hours, and reaches their calendar", async ({
  cart,
  open,
}) => {
  const employee = await open(cart.employee, 'availability');
  await employee.getByRole('button', { name: 'Monday: Not available' }).click();
  await employee.getByRole('button', { name: 'Add hours' }).click();
  await employee.getByLabel('From').selectOption('07:00');
  await employee.getByLabel('Until').selectOption('15:00');
  await expectAccessible(employee);
  await employee.getByRole('button', { name: 'Save' }).click();
  await expect(
    employee.getByRole('button', { name: /^Monday: 7:00\sAM – 3:00\sPM$/ }),
  ).toBeVisible();

  // The owner is travelling: times are still the business's.
  const owner = await open(cart.owner, 'events', {
    timezoneId: 'Australia/Sydney',
  });
  await owner.getByRole('button', { name: 'Add an event' }).click();
  await owner.getByLabel('Title').fill('Market; east, gate');
  await owner.getByRole('button', { name: /^Start date/ }).click();
  await owner.getByLabel('Type a date').fill(MONDAY);
  await owner.getByLabel('Start time').selectOption('08:00');
  await owner.getByLabel('End time').selectOption('12:00');
  const eli = owner.getByRole('checkbox', { name: /Eli Employee/ });
  await expect(eli.getByText('Available', { exact: true })).toBeVisible();

  await owner.getByLabel('End time').selectOption('16:00');
  await expect(eli).toContainText('Unavailable');
  await expect(eli).toContainText('Mondays only 7:00 AM – 3:00 PM');
  await expectAccessible(owner);
  await eli.click();
  await owner.getByRole('button', { name: 'Assign anyway' }).click();
  await owner.getByLabel('Address').fill('Zilker Park, Austin, TX');
  await owner
    .getByRole('textbox', { name: 'Notes' })
    .fill('Bring ice\nEND:VEVENT');
  await owner.getByRole('button', { name: 'Save' }).click();
  await expect(
    owner.getByRole('img', { name: 'Map. Approximate: Austin, TX' }),
  ).toBeVisible();
  await expectAccessible(owner);

  await employee.goto('events');
  const row = employee.getByRole('button', { name: /Market; east/ });
  await expect(row).toContainText('Mon, Jan 13, 8:00 AM – 4:00 PM');
  await expectAccessible(employee);
  await row.click();
  const download = employee.waitForEvent('download');
  await employee.getByRole('button', { name: 'Add to calendar' }).click();
  const file = await readFile(await (await download).path(), 'utf8');
  expect(file.split('\r\n')).toEqual(
    expect.arrayContaining([
      'DTSTART:20310113T160000Z',
      'DTEND:20310114T000000Z',
      String.raw`SUMMARY:Market\; east\, gate`,
      String.raw`LOCATION:Zilker Park\, Austin\, TX`,
      String.raw`DESCRIPTION:Bring ice\nEND:VEVENT`,
    ]),
  );
});
