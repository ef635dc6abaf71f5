import type { Home } from '@coffee-cart/core/contracts/home';
import { addDays } from '@coffee-cart/core/dates';
import { screen } from '@testing-library/react-native';
import { EMPTY_HOME } from '../../../test/empty-home';
import { refusal, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';

const { date } = EMPTY_HOME;
const low = ['Milk', 'Lids', 'Beans'].map((name) => ({
  id: name,
  name,
  quantity: '1',
  unit: 'each',
}));

const BUSY: Home = {
  ...EMPTY_HOME,
  checklists: {
    done: 3,
    total: 5,
    lists: [
      { templateId: 't', kind: 'open', name: 'Opening', done: 3, total: 5 },
    ],
  },
  stock: { itemCount: 20, lowCount: 7, low },
  documents: {
    expired: 0,
    expiring: 1,
    items: [
      {
        id: 'd',
        title: 'Permit',
        expiryDate: addDays(date, 10),
        status: 'expiring',
      },
    ],
  },
};

test('shows the day from one request, and a concern opens its list', async () => {
  const { server, route } = await renderApp('', {
    replies: { 'GET /home': BUSY },
  });

  expect(await screen.findByText('Opening: 2 steps to go')).toBeOnTheScreen();
  expect(screen.getByText('Permit, in 10 days')).toBeOnTheScreen();
  expect(screen.getByText('Milk, Lids and 5 more')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Today, 8 to do' })).toBeOnTheScreen();
  expect(
    server.requests
      .map((request) => request.route)
      .filter((sent) => !/\/(me|health)$/.test(sent)),
  ).toEqual(['GET /home']);

  await press(/7 items low on stock/);
  expect(route()).toMatchObject({ name: 'Stock', params: { show: 'low' } });
});

test("does not pass yesterday's ticks off as today's", async () => {
  await renderApp('', {
    replies: { 'GET /home': { ...BUSY, date: addDays(date, -1) } },
  });
  expect(await screen.findByText('Opening: 5 steps to go')).toBeOnTheScreen();
});

test("offers an employee none of the owners' areas", async () => {
  await renderApp('', { as: 'employee' });
  await screen.findByText('No checklists yet');

  expect(screen.getByRole('button', { name: 'Equipment' })).toBeOnTheScreen();
  for (const hidden of [
    'First steps',
    'Team',
    'Documents',
    'Receipts',
    'Vendors',
  ]) {
    expect(screen.queryByText(hidden)).toBeNull();
  }
});

test('a failed load can be tried again', async () => {
  const { server } = await renderApp('', {
    replies: { 'GET /home': refusal(500, 'internal', 'Something broke.') },
  });
  await screen.findByText('Something broke.');
  server.reply({ 'GET /home': BUSY });
  await press('Try again');

  expect(await screen.findByText('Opening: 2 steps to go')).toBeOnTheScreen();
});
