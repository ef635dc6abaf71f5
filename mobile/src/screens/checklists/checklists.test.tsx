import { blankRun } from '@coffee-cart/core/checklists';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press, type } from '../../../test/user';
import { queryClient } from '../../api/query-client';
import { page, renderApp } from '../../../test/render-app';

const opening = {
  id: 'o',
  kind: 'open' as const,
  name: 'Opening',
  steps: ['Water', 'Power'],
};
const replies = {
  'GET /checklists': page([opening]),
  'GET /checklist-runs': ({ params }: any) =>
    page([blankRun(opening, params.date)]),
  'POST /checklists/o/ticks': {},
  'PATCH /checklists/o': opening,
};

it('runs a list on a morning that has never been read, and sends the ticks later', async () => {
  const app = await renderApp('checklists', { as: 'employee', replies });
  const card = await screen.findByText('0 of 2 steps');
  await app.goOffline();
  await act(async () => {
    queryClient.removeQueries({ queryKey: ['checklist-runs'] });
    fireEvent.press(card);
  });

  await press(/Water/, 'checkbox');
  await press(/Power/, 'checkbox');
  expect(screen.getByText('Complete')).toBeVisible();
  expect(screen.getAllByText('Pending')).toHaveLength(2);

  await app.goOnline();
  const sent = () =>
    app.server.sent('POST /checklists/o/ticks').map(({ body }) => body.step);
  await waitFor(() => expect(sent()).toEqual(['Water', 'Power']));
});

it('refuses a repeated step, and drops a blank one', async () => {
  const app = await renderApp('checklists/edit/o', { replies });
  await type('Step 2', 'water ');
  await press('Save');
  expect(
    await screen.findByText('This step is already in the list'),
  ).toBeVisible();

  await type('Step 2', '');
  await press('Save');
  await waitFor(() =>
    expect(app.server.sent('PATCH /checklists/o')[0]?.body).toEqual({
      steps: ['Water'],
    }),
  );
});
