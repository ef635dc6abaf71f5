import { uniqueEmail } from '../backend/src/client/local-server';
import { signInThroughLink } from '../scripts/support/sign-in';
import { expect, expectAccessible, test } from './support/fixtures';

test('an owner invites someone, who cannot see the team', async ({
  cart,
  open,
  newDevice,
  server,
}) => {
  const email = uniqueEmail('ana');
  const owner = await open(cart.owner, 'team');
  await owner.getByRole('button', { name: 'Invite', exact: true }).click();
  await owner.getByLabel('Name').fill('Ana Silva');
  await owner.getByLabel('E-mail').fill(email);
  await owner.getByLabel('Pay per hour').fill('18,5');
  await expectAccessible(owner);
  await owner.getByRole('button', { name: 'Send invite' }).click();
  await owner.getByRole('button', { name: 'OK', exact: true }).click();
  const row = owner.getByRole('button', { name: /Ana Silva/ });
  await expect(row).toContainText('Invited');
  await expectAccessible(owner);
  await row.click();
  await expect(owner.getByText('$18.50 an hour')).toBeVisible();
  await expectAccessible(owner);

  const ana = await newDevice();
  await signInThroughLink(ana, (await server.lastMessage(email)).link);
  await expect(ana.getByRole('button', { name: /^Events/ })).toBeVisible();
  await expect(
    ana.getByRole('button', { name: /^(Team|Documents)/ }),
  ).toHaveCount(0);
  await ana.goto('team');
  await expect(ana.getByText('There is nothing for you here')).toBeVisible();
  await expect(ana.getByText('Eli Employee')).toHaveCount(0);
  expect((await cart.employee.send('GET', '/members')).status).toBe(403);
});

test('deactivating locks an employee out, and a new link lets them back', async ({
  cart,
  open,
  server,
}) => {
  const { id, email } = cart.employee.member;
  const employee = await open(cart.employee);
  // Put away, or a background read would be the request that is refused.
  await employee.goto('about:blank');
  const owner = await open(cart.owner, `team/${id}`);
  await owner.getByRole('button', { name: 'Deactivate' }).click();
  await owner
    .getByRole('dialog')
    .getByRole('button', { name: 'Deactivate' })
    .click();
  await expect(owner.getByRole('button', { name: 'Reactivate' })).toBeVisible();

  await employee.goto('today');
  await expect(
    employee.getByText('Account deactivated, contact your owner'),
  ).toBeVisible();

  await owner.getByRole('button', { name: 'Reactivate' }).click();
  await expect(owner.getByText('Share the link yourself')).toBeVisible();
  await signInThroughLink(employee, (await server.lastMessage(email)).link);
  await employee.getByRole('button', { name: /^Events/ }).click();
  await expect(employee.getByText('No upcoming events')).toBeVisible();
});
