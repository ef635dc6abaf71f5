import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memberAs, page, refusal, renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

const olive = { ...memberAs('owner'), payRate: null };
const eli = { ...memberAs('employee'), payRate: '19.5' };
const slot = (weekday: number, startTime: string, endTime: string) => ({
  weekday,
  startTime,
  endTime,
});

test.each([
  [{ delivery: 'email' }, `Sign-in link sent to ${eli.email}`],
  [{ delivery: 'terminal' }, 'Share the link yourself'],
  [{ mailProblem: 'No answer.' }, 'Saved, but no link was sent'],
])('an invite with %j says "%s"', async (outcome, message) => {
  const app = await renderApp('team/invite', {
    replies: {
      'GET /members': page([olive]),
      'POST /members': { ...eli, ...outcome },
    },
  });
  await type('Name', 'Eli');
  await type('E-mail', eli.email);
  await press('Send invite');
  await screen.findByText(message);
  expect(app.route().name).toBe('Team');
});

test('an edit sends only what changed', async () => {
  const app = await renderApp('team/employee/edit', {
    replies: { 'GET /members': page([eli]), 'PATCH /members/employee': eli },
  });
  await type('Pay per hour', '20');
  await press('Save');
  await waitFor(() =>
    expect(app.server.sent('PATCH /members/:id')).toMatchObject([
      { body: { payRate: '20' } },
    ]),
  );
  expect(Object.keys(app.server.sent('PATCH /members/:id')[0]!.body)).toEqual([
    'payRate',
  ]);
});

test('the last owner hears why they cannot be deactivated', async () => {
  await renderApp('team/owner', {
    replies: {
      'GET /members': page([olive]),
      'GET /members/owner/availability': { slots: [] },
      'POST /members/owner/deactivate': refusal(
        409,
        'last_owner',
        'This is the last active owner.',
      ),
    },
  });
  await press('Deactivate');
  await screen.findByText('Deactivate Olive Owner?');
  const [, inDialog] = screen.getAllByRole('button', { name: 'Deactivate' });
  await act(async () => fireEvent.press(inDialog!));
  expect(
    await screen.findByText('This is the last active owner.'),
  ).toBeOnTheScreen();
});

test("one day's hours are copied to another, keeping what was set meanwhile", async () => {
  const path = '/members/employee/availability';
  const [monday, friday] = [
    slot(1, '07:00', '15:00'),
    slot(5, '09:00', '10:00'),
  ];
  const app = await renderApp('availability', {
    as: 'employee',
    replies: {
      [`GET ${path}`]: { slots: [monday, slot(2, '12:00', '13:00')] },
      [`PUT ${path}`]: {},
    },
  });
  await press(/^Monday: 7:00/);
  app.server.reply({ [`GET ${path}`]: { slots: [monday, friday] } });
  await press('Tue', 'checkbox');
  await press('Save');
  await waitFor(() =>
    expect(app.server.sent(`PUT ${path}`)[0]?.body.slots).toEqual([
      friday,
      monday,
      { ...monday, weekday: 2 },
    ]),
  );
});
