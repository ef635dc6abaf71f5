import { act, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';
import { refreshQueries } from '../../api/query-client';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

const lattes = (qty: number, modifiers?: string[]) => ({
  'GET /pos/orders': {
    ...page([
      {
        id: 'A1',
        title: 'Robin',
        createdAt: new Date(Date.now() - 65 * 60_000).toISOString(),
        lines: [{ name: 'Latte', qty, modifiers }],
      },
    ]),
    connected: true,
  },
});
const poll = () => act(refreshQueries);

test('the screen stays awake only while the display is on top', async () => {
  await renderApp('kitchen', {
    replies: {
      'GET /pos/orders': { ...page([]), connected: false },
      'GET /pos/link': { link: null },
    },
  });
  await screen.findByText('Not connected');
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await press('Connect Clover');
  await screen.findByLabelText('API token');
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test('an order stays done through a restart, until a drink is added or swapped', async () => {
  const app = await renderApp('kitchen', {
    as: 'employee',
    replies: lattes(1),
  });
  await screen.findByText('1 h 5 min');
  await press('Done: Robin');
  await screen.findByText('No orders waiting');
  await app.restart();
  await screen.findByText('Done (1)');

  app.server.reply(lattes(2));
  await poll();
  expect(await screen.findByText('2×')).toBeOnTheScreen();

  app.server.reply(lattes(1, ['Oat milk']));
  await poll();
  expect(await screen.findByText('Oat milk')).toBeOnTheScreen();
});

test('a revoked token is said at once, and the waiting orders stay', async () => {
  const app = await renderApp('kitchen', {
    as: 'employee',
    replies: lattes(1),
  });
  await screen.findByText('Latte');
  app.server.reply({
    'GET /pos/orders': refusal(409, 'pos_revoked', 'Connect Clover again.'),
  });
  await poll();
  expect(await screen.findByText('Connect Clover again.')).toBeOnTheScreen();
  expect(screen.getByText('Latte')).toBeOnTheScreen();

  app.server.reply(lattes(1));
  await poll();
  expect(screen.queryByText('Connect Clover again.')).toBeNull();
});
