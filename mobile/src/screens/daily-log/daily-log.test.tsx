import { BLANK_LOG } from '@coffee-cart/core/daily-logs';
import { screen, waitFor } from '@testing-library/react-native';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

const date = '2026-03-03';
const theirs = {
  ...BLANK_LOG,
  id: 'l',
  date,
  weather: 'Fog',
  issues: 'No ice',
  editorName: 'Olive Owner',
  updatedAt: `${date}T15:00:00Z`,
};

it('keeps a log written offline, and shows what was saved meanwhile', async () => {
  const app = await renderApp(`log/${date}`, {
    as: 'employee',
    replies: { 'GET /daily-logs': page([]) },
  });
  await screen.findByLabelText('Issues');
  await app.goOffline();
  await type('Issues', 'Late start');
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();

  await app.restart();
  expect(await screen.findByDisplayValue('Late start')).toBeVisible();
  app.server.reply({
    'GET /daily-logs': page([theirs]),
    'POST /daily-logs': theirs,
  });
  await app.goOnline();

  expect(await screen.findByText('No ice')).toBeVisible();
  expect(screen.getByLabelText('Weather')).toHaveDisplayValue('Fog');
  await press('Keep both');
  await press('Save');
  await waitFor(() =>
    expect(app.server.sent('POST /daily-logs')[0]?.body).toEqual({
      date,
      issues: 'No ice\nLate start',
      base: { issues: 'No ice' },
    }),
  );
});

it('keeps the words when a save fails', async () => {
  await renderApp(`log/${date}`, {
    replies: {
      'GET /daily-logs': page([]),
      'POST /daily-logs': refusal(507, 'disk_full', 'The disk is full.'),
    },
  });
  await type('Weather', 'Hail');
  await press('Save');
  expect(await screen.findByText('The disk is full.')).toBeVisible();
  expect(screen.getByLabelText('Weather')).toHaveDisplayValue('Hail');
});
