import type { Home } from '@coffee-cart/core/contracts/home';
import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import { addDays } from '@coffee-cart/core/dates';
import { act, screen } from '@testing-library/react-native';
import { EMPTY_HOME } from '../../../test/empty-home';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';
import { equipmentListQuery } from '../../api/equipment';
import { adjustStock, inventoryQuery } from '../../api/inventory';
import { queryClient } from '../../api/query-client';
import { logCare, reportFault } from '../equipment/queued';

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

test("yesterday's reply is not passed off as today's", async () => {
  const yesterday = addDays(date, -1);
  const permit = { ...BUSY.documents.items[0], expiryDate: yesterday };
  const market = {
    id: 'm',
    title: 'Market',
    start: `${yesterday}T08:00Z`,
    end: `${yesterday}T12:00Z`,
  };
  await renderApp('', {
    replies: {
      'GET /home': {
        ...BUSY,
        date: yesterday,
        dailyLog: { date: yesterday, log: { date: yesterday } },
        documents: { expired: 0, expiring: 1, items: [permit] },
        events: { next: market },
      },
    },
  });
  expect(await screen.findByText('Opening: 5 steps to go')).toBeOnTheScreen();
  expect(screen.getByText('Daily log not written yet')).toBeOnTheScreen();
  expect(screen.getByText('1 document expired')).toBeOnTheScreen();
  expect(screen.queryByText('Market')).toBeNull();
});

test('counts the taps, care and faults that still wait on the device', async () => {
  const milk = {
    id: 'milk',
    name: 'Milk',
    unit: 'each',
    quantity: '3',
    reorderLevel: '2',
  } as InventoryItem;
  const grinder = { id: 'grinder', name: 'Grinder' };
  const task = {
    scheduleId: 'brush',
    equipmentName: 'Grinder',
    title: 'Brush',
    every: 1,
    period: 'day',
    mode: 'fixed',
    firstDue: date,
    nextDue: date,
  };
  const app = await renderApp('', {
    replies: {
      'GET /home': {
        ...EMPTY_HOME,
        equipment: { ...EMPTY_HOME.equipment, count: 1, careDue: [task] },
      },
      'GET /inventory': page([milk]),
      'GET /equipment': page([grinder]),
    },
  });
  await screen.findByText('1 care task due');
  await act(() => queryClient.prefetchQuery(inventoryQuery));
  await act(() => queryClient.prefetchQuery(equipmentListQuery));
  await app.goOffline();
  await act(async () => {
    await adjustStock(milk, '-1');
    await logCare(grinder, { date, description: 'Brush', scheduleId: 'brush' });
    await reportFault(grinder, { note: 'It hums' }, []);
  });

  expect(await screen.findByText('1 item low on stock')).toBeOnTheScreen();
  expect(screen.getByText('Grinder: needs repair')).toBeOnTheScreen();
  expect(screen.queryByText('1 care task due')).toBeNull();
  expect(screen.getByRole('tab', { name: 'Today, 1 to do' })).toBeOnTheScreen();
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
