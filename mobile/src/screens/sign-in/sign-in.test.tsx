import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import {
  BUSINESS,
  memberAs,
  noAnswer,
  refusal,
  renderApp,
} from '../../../test/render-app';
import { press, type } from '../../../test/user';
import { serverUrl } from '../../api/server-url';
import { openStore } from '../../device/storage';
import { enqueue } from '../../offline/outbox';

const GREETING = /^Good (morning|afternoon|evening)/;
const OWNER = { member: memberAs('owner'), business: BUSINESS };
const DEACTIVATED = refusal(
  403,
  'deactivated',
  'Account deactivated, contact your owner',
);
const SIGN_IN = {
  'GET /auth/options': { delivery: 'terminal' },
  'POST /auth/request': {},
  'POST /auth/verify': { token: 'fresh' },
  'POST /auth/sign-out': {},
};

async function signIn(email = 'owner@example.com') {
  await type('E-mail', email);
  await press('Send code');
  await type('Six-digit code', '123 456');
}

const queueTap = () =>
  act(() =>
    enqueue({
      kind: 'tap',
      label: 'Milk −1',
      method: 'POST',
      path: '/taps',
      body: { delta: '-1' },
    }),
  );

test('a first sign-in leads through creating the business to Home', async () => {
  const { server } = await renderApp('', { as: null, replies: SIGN_IN });
  server.reply({
    'POST /business': () => {
      server.reply({ 'GET /me': OWNER });
      return BUSINESS;
    },
  });
  await signIn(' Ana@Example.com ');
  await type('Business name', 'Corner Cart');
  await press('Create business');

  expect(await screen.findByText('First steps')).toBeOnTheScreen();
  expect(server.sent('POST /auth/verify')[0]!.body).toEqual({
    email: 'ana@example.com',
    code: '123456',
  });
  expect(server.sent('POST /business')[0]!.body).toEqual({
    name: 'Corner Cart',
    timeZone: 'America/Los_Angeles',
    currency: 'USD',
  });
});

test('a wrong code is explained, and the screen says where codes go', async () => {
  await renderApp('', {
    as: null,
    replies: {
      ...SIGN_IN,
      'POST /auth/verify': refusal(400, 'wrong_code', 'That code is wrong.'),
    },
  });
  await signIn();

  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  expect(
    await screen.findByText('Look in the server’s terminal'),
  ).toBeOnTheScreen();
});

test('a mistyped server address can be put back', async () => {
  const { server } = await renderApp('', {
    as: null,
    replies: { ...SIGN_IN, 'POST /auth/request': noAnswer() },
  });
  await type('E-mail', 'ana@example.com');
  await press('Server');
  await type('Server address', 'typo.test');
  await press('Send code');
  await screen.findByText(/^Cannot reach the server/);
  server.reply(SIGN_IN);
  await type('Server address', 'http://cart.test');
  await press('Send code');

  await screen.findByText('Enter your code');
  expect(serverUrl()).toBe('http://cart.test');
});

test("Android's Back leads from the code to the address", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('', { as: null, replies: SIGN_IN });
  listen.mockClear();
  await type('E-mail', 'ana@example.com');
  await press('Send code');
  await screen.findByText('Look in the server’s terminal');
  await act(async () => listen.mock.lastCall?.[1]({} as never));

  expect(screen.getByRole('heading')).toHaveTextContent(
    Platform.OS === 'android' ? 'Welcome' : 'Enter your code',
  );
});

test('a link that was opened while signed out is followed afterwards', async () => {
  const { route } = await renderApp('settings', {
    as: null,
    replies: { ...SIGN_IN, 'GET /me': OWNER },
  });
  await signIn();

  await screen.findByText('Business profile');
  expect(route().name).toBe('Settings');
});

test('a sign-in link replaces whoever was signed in', async () => {
  const { server } = await renderApp('sign-in#token=secret', {
    as: 'employee',
    replies: { ...SIGN_IN, 'GET /me': OWNER },
  });

  expect(await screen.findByText(/, Olive$/)).toBeOnTheScreen();
  expect(server.sent('POST /auth/verify')[0]!.body).toEqual({
    linkToken: 'secret',
  });
  expect(server.sent('POST /auth/sign-out')).toHaveLength(1);
});

test('someone else’s refused link leaves the session alone', async () => {
  await renderApp('sign-in#token=secret', {
    replies: { 'POST /auth/verify': DEACTIVATED },
  });
  expect(await screen.findByText(GREETING)).toBeOnTheScreen();
});

test('changes queued when the session expires are sent after signing in again', async () => {
  const { server } = await renderApp('', {
    replies: {
      ...SIGN_IN,
      'POST /taps': refusal(401, 'unauthenticated', 'Sign in.'),
    },
  });
  await queueTap();
  await screen.findByText('Your session has ended. Sign in again.');
  server.reply({ 'POST /taps': {} });
  await signIn();

  await waitFor(() => expect(server.sent('POST /taps')).toHaveLength(2));
  const [first, second] = server.sent('POST /taps');
  expect(second!.idempotencyKey).toBe(first!.idempotencyKey);
  await screen.findByText('First steps');
});

test('deactivation says so, and leaves nothing on the device', async () => {
  await renderApp('', {
    as: 'employee',
    replies: { 'POST /taps': DEACTIVATED },
  });
  await screen.findByText('No checklists yet');
  expect(await openStore('employee/queries').entries()).not.toEqual([]);
  await queueTap();

  expect(
    await screen.findByText('Account deactivated, contact your owner'),
  ).toBeOnTheScreen();
  expect(await openStore('employee/queries').entries()).toEqual([]);
  expect(await openStore('employee/queue').entries()).toEqual([]);
});

test('with no signal the app opens signed in, and warns before signing out with changes waiting', async () => {
  const app = await renderApp('');
  await screen.findByText('First steps');
  await app.goOffline();
  await queueTap();
  await app.restart();

  expect(await screen.findByText('First steps')).toBeOnTheScreen();
  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  await press('Account', 'tab');
  await press('Sign out');
  expect(
    await screen.findByText(/1 change has not reached the server/),
  ).toBeOnTheScreen();
});
