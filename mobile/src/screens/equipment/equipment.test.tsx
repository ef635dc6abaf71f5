import { screen, waitFor } from '@testing-library/react-native';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';

const TODAY = new Date().toISOString().slice(0, 10);

const grinder = {
  id: 'g1',
  name: 'Grinder',
  category: null,
  make: 'Mühlwerk',
  model: null,
  serial: 'MW-65',
  location: null,
  notes: null,
  purchaseDate: '2025-05-01',
  status: 'active',
  statusSince: null,
  photoKey: null,
  warrantyEnd: null,
  warrantyState: 'none',
  coveredUntil: null,
  endingCover: null,
  nextCare: null,
  covers: [],
  faults: [],
  statusChanges: [],
  downtime: { totalMs: 0, outages: 0, since: null },
  schedules: [
    {
      id: 's1',
      equipmentId: 'g1',
      title: 'Brush the chute',
      kind: 'cleaning',
      instructions: null,
      every: 1,
      period: 'day',
      mode: 'fixed',
      firstDue: TODAY,
      lastDone: null,
      nextDue: TODAY,
    },
  ],
};
const fridge = {
  ...grinder,
  id: 'f1',
  name: 'Fridge',
  make: null,
  serial: null,
};

const replies = {
  'GET /equipment': page([fridge, { ...grinder, status: 'needs_repair' }]),
  'GET /equipment/g1': grinder,
  'GET /equipment/g1/logs': page([]),
  'GET /photos': page([]),
  'GET /vendors': page([]),
};

const names = () =>
  screen.getAllByText(/^(Grinder|Fridge)$/).map(({ props }) => props.children);

it('lists what is down first, and searches without accents', async () => {
  await renderApp('equipment', { as: 'employee', replies });
  await screen.findByText('Needs repair');
  expect(names()).toEqual(['Grinder', 'Fridge']);
  expect(screen.queryByText('Value and costs')).toBeNull();

  await type('Search equipment', 'muhl');
  await waitFor(() => expect(names()).toEqual(['Grinder']));
});

it('keeps a fault report made offline, and sends it later', async () => {
  const app = await renderApp('equipment/report', {
    as: 'employee',
    replies: { ...replies, 'POST /equipment/f1/faults': { id: 'fault' } },
  });
  await press(/Fridge/);
  await app.goOffline();
  await press('Leaking');
  await press('Send report');
  await screen.findByText(/^Fault saved/);

  await app.goOnline();
  await waitFor(() =>
    expect(app.server.sent('POST /equipment/f1/faults')).toMatchObject([
      { body: { note: 'Leaking.', queuedMs: expect.any(Number) } },
    ]),
  );
});

it('asks before a half-written report is left from the choice of machine', async () => {
  const app = await renderApp('equipment/report', { as: 'employee', replies });
  await press(/Fridge/);
  await press('Leaking');
  await press('Change');
  await press('Back');
  await press('Keep editing');
  expect(app.route().name).toBe('ReportFault');

  await press(/Fridge/);
  expect(screen.getByLabelText('What is wrong?')).toHaveDisplayValue(
    'Leaking.',
  );
});

it('logs care in one tap while offline, and undoes it', async () => {
  const app = await renderApp('equipment/g1', {
    as: 'employee',
    replies: {
      ...replies,
      'POST /equipment/g1/logs': ({ body }) => body,
      'DELETE /equipment/g1/logs/:id': null,
    },
  });
  await screen.findByText('Due today');
  await app.goOffline();
  await press('Done: Brush the chute, Grinder');
  await screen.findByText('Due tomorrow');
  await press('Undo: Brush the chute');
  await screen.findByText('Due today');

  await app.goOnline();
  await waitFor(() => {
    const [logged] = app.server.sent('POST /equipment/g1/logs');
    expect(
      app.server.sent(`DELETE /equipment/g1/logs/${logged?.body.id}`),
    ).toHaveLength(1);
  });
});

it('sends only what changed, and keeps it when the save is refused', async () => {
  const app = await renderApp('equipment/edit/g1', {
    replies: {
      ...replies,
      'PATCH /equipment/g1': refusal(507, 'disk_full', 'The disk is full.'),
    },
  });
  await type('Serial number', 'MW-66');
  await press('Save');

  await screen.findByText('The disk is full.');
  expect(app.server.sent('PATCH /equipment/g1')[0]?.body).toEqual({
    serial: 'MW-66',
  });
  expect(screen.getByDisplayValue('MW-66')).toBeTruthy();
});

it('offers a fault report for a machine first opened with no signal', async () => {
  const app = await renderApp('equipment', { as: 'employee', replies });
  await screen.findByText('Needs repair');
  await app.goOffline();
  await press(/Fridge/);
  await screen.findByText('Not on this device yet');
  await press('Report a fault');
  expect(app.route().params).toEqual({ equipmentId: 'f1' });
});

it('leads from an empty list to the import', async () => {
  const app = await renderApp('equipment', {
    replies: { 'GET /equipment': page([]) },
  });
  await press('Import a spreadsheet');
  expect(app.route()).toMatchObject({
    name: 'Import',
    params: { kind: 'equipment' },
  });
});
