import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { memberAs, page, refusal, renderApp } from '../../../test/render-app';

const olive = { ...memberAs('owner'), payRate: null };
const eli = { ...memberAs('employee'), payRate: '19.5' };
const slot = (weekday: number, startTime: string, endTime: string) => ({
  weekday,
  startTime,
  endTime,
});
const press = async (name: string | RegExp) => {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
};

test('an invite whose mail failed is saved, and the owner is told', async () => {
  const app = await renderApp('team/invite', {
    replies: {
      'GET /members': page([olive]),
      'POST /members': {
        ...eli,
        mailProblem: 'The mail server is not answering.',
      },
    },
  });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Eli');
  fireEvent.changeText(screen.getByLabelText('E-mail'), eli.email);
  await press('Send invite');
  await screen.findByText('Saved, but no link was sent');
  expect(app.route().name).toBe('Team');
});

test('an edit sends only what changed', async () => {
  const app = await renderApp('team/employee/edit', {
    replies: { 'GET /members': page([eli]), 'PATCH /members/employee': eli },
  });
  fireEvent.changeText(await screen.findByLabelText('Pay per hour'), '20');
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
  await press('Deactivate');
  expect(
    await screen.findByText('This is the last active owner.'),
  ).toBeOnTheScreen();
});

test("one day's hours are copied to another, leaving the rest of the week", async () => {
  const path = '/members/employee/availability';
  const [monday, friday] = [
    slot(1, '07:00', '15:00'),
    slot(5, '09:00', '10:00'),
  ];
  const app = await renderApp('availability', {
    as: 'employee',
    replies: {
      [`GET ${path}`]: { slots: [monday, slot(2, '12:00', '13:00'), friday] },
      [`PUT ${path}`]: {},
    },
  });
  await press(/^Monday: 7:00/);
  fireEvent.press(await screen.findByRole('checkbox', { name: 'Tue' }));
  await press('Save');
  await waitFor(() =>
    expect(app.server.sent(`PUT ${path}`)[0]?.body.slots).toEqual([
      friday,
      monday,
      { ...monday, weekday: 2 },
    ]),
  );
});
