import { screen, waitFor } from '@testing-library/react-native';
import {
  BUSINESS,
  noAnswer,
  refusal,
  renderApp,
} from '../../../test/render-app';
import { press, type } from '../../../test/user';

describe('the business profile', () => {
  test('sends only what changed, and closes without a question', async () => {
    const app = await renderApp('settings/business', {
      replies: { 'PATCH /business': BUSINESS },
    });
    await type('Warning days', '45');
    await press('Save');

    await waitFor(() => expect(app.route().name).toBe('Home'));
    expect(app.server.sent('PATCH /business').map(({ body }) => body)).toEqual([
      { expiryWarnDays: 45 },
    ]);
  });

  test.each([
    ['soon', 'Enter a number, such as 4.5'],
    ['2,5', 'Enter a whole number'],
    ['-1', 'Must be 0 or more'],
    ['', 'Required'],
  ])('refuses %j beside the field', async (typed, problem) => {
    const { server } = await renderApp('settings/business');
    await type('Warning days', typed);
    await press('Save');

    expect(await screen.findByText(problem)).toBeOnTheScreen();
    expect(server.sent('PATCH /business')).toEqual([]);
  });

  test("shows the server's objection and keeps what was typed", async () => {
    await renderApp('settings/business', {
      replies: {
        'PATCH /business': refusal(400, 'invalid', 'Invalid', {
          fields: { name: 'Too long' },
        }),
      },
    });
    await type('Business name', 'Night Cart');
    await press('Save');

    expect(await screen.findByText('Too long')).toBeOnTheScreen();
    expect(screen.getByLabelText('Business name')).toHaveDisplayValue(
      'Night Cart',
    );
  });

  test('repeats a save whose reply was lost under the same key', async () => {
    const { server, route } = await renderApp('settings/business', {
      replies: { 'PATCH /business': noAnswer() },
    });
    await type('Business name', 'Night Cart');
    await press('Save');
    await screen.findByText(/Cannot reach the server/);
    server.reply({ 'PATCH /business': BUSINESS });
    await press('Save');

    await waitFor(() => expect(route().name).toBe('Home'));
    const [first, second] = server.sent('PATCH /business');
    expect(second!.idempotencyKey).toBe(first!.idempotencyKey);
  });

  test('asks before changes are left behind', async () => {
    const { route } = await renderApp('settings/business');
    await type('Business name', 'Night Cart');
    await press('Back');
    await press('Keep editing');
    expect(route().name).toBe('BusinessProfile');

    await press('Back');
    await press('Discard');
    await waitFor(() => expect(route().name).toBe('Home'));
  });

  test('cannot be saved offline', async () => {
    const { goOffline } = await renderApp('settings/business');
    await goOffline();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

test.each(['settings/business', 'equipment/costs', 'events/edit', 'team/eli'])(
  'an employee finds nothing at %s',
  async (path) => {
    await renderApp(path, { as: 'employee' });
    expect(
      await screen.findByText('There is nothing for you here'),
    ).toBeOnTheScreen();
  },
);
