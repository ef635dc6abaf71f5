import { screen, waitFor } from '@testing-library/react-native';
import * as Calendar from 'expo-calendar/legacy';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import type { Replies } from '../../../test/canned-server';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';

jest.mock('expo-calendar/legacy', () => ({
  EntityTypes: { EVENT: 'event' },
  requestCalendarPermissionsAsync: jest.fn(),
  getDefaultCalendarAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventsAsync: jest.fn(),
  createEventAsync: jest.fn(),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: {} },
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Circle: 'MapCircle',
}));

const market = {
  id: 'market',
  title: 'Market',
  start: '2031-01-13T16:00:00.000Z',
  end: '2031-01-13T20:00:00.000Z',
  address: 'Zilker Park, Austin, TX',
  notes: 'Gate B',
  lat: 30.27,
  lng: -97.74,
  precision: 'town',
  place: 'Austin, TX',
  landmarks: [],
};
const business = { timeZone: 'America/Los_Angeles' };
const show = (event: object = market) =>
  renderApp('events/market', {
    as: 'employee',
    business,
    replies: { 'GET /events/market': event },
  });

beforeEach(() => {
  jest.clearAllMocks();
  const usable = {
    allowsModifications: true,
    isVisible: true,
    isPrimary: true,
  };
  jest
    .mocked(Calendar.getDefaultCalendarAsync)
    .mockResolvedValue({ id: 'main' } as any);
  jest.mocked(Calendar.getCalendarsAsync).mockResolvedValue([
    { ...usable, id: 'holidays', allowsModifications: false },
    { ...usable, id: 'hidden', isVisible: false },
    { ...usable, id: 'other', isPrimary: false },
    { ...usable, id: 'main' },
  ] as any);
  jest
    .mocked(Calendar.requestCalendarPermissionsAsync)
    .mockResolvedValue({ granted: true } as any);
  jest.mocked(Calendar.getEventsAsync).mockResolvedValue([]);
});

describe('adding to the calendar', () => {
  test('writes the event to the main calendar, once', async () => {
    await show();
    await press('Add to calendar');
    await screen.findByText('Added to your calendar');
    expect(Calendar.createEventAsync).toHaveBeenCalledWith('main', {
      title: 'Market',
      startDate: new Date(market.start),
      endDate: new Date(market.end),
      timeZone: 'America/Los_Angeles',
      location: market.address,
      notes: 'Gate B',
    });

    jest
      .mocked(Calendar.getEventsAsync)
      .mockResolvedValue([
        { title: 'Market', startDate: market.start, endDate: market.end },
      ] as any);
    await press('Add to calendar');
    await screen.findByText('Already in your calendar');
    expect(Calendar.createEventAsync).toHaveBeenCalledTimes(1);
  });

  test('says so when the phone has no calendar', async () => {
    jest
      .mocked(Calendar.getDefaultCalendarAsync)
      .mockRejectedValue(new Error());
    jest.mocked(Calendar.getCalendarsAsync).mockResolvedValue([]);
    await show();
    await press('Add to calendar');
    expect(
      await screen.findByText(/^This phone has no calendar/),
    ).toBeOnTheScreen();
  });

  test('when denied, explains and offers the settings', async () => {
    jest
      .mocked(Calendar.requestCalendarPermissionsAsync)
      .mockResolvedValue({ granted: false } as any);
    await show();
    await press('Add to calendar');
    await screen.findByText('Calendar access is off');
    await press('Open settings');
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    expect(Calendar.createEventAsync).not.toHaveBeenCalled();
    expect(screen.getByText('Gate B')).toBeVisible();
  });
});

describe('the map', () => {
  const markers = () =>
    screen
      .UNSAFE_queryAllByType('Marker' as any)
      .map(({ props }) => props.coordinate);
  const pin = [{ latitude: 30.27, longitude: -97.74 }];

  test.each([true, false])(
    'is native unless Android lacks its key (key: %s)',
    async (hasMapKey) => {
      Constants.expoConfig!.extra = { hasMapKey };
      await show();
      await screen.findByRole('img', { name: 'Map. Approximate: Austin, TX' });
      expect(markers()).toEqual(hasMapKey || Platform.OS === 'ios' ? pin : []);
    },
  );

  test('is left out when the address matched nothing', async () => {
    await show({
      ...market,
      lat: null,
      lng: null,
      precision: null,
      place: null,
    });
    await screen.findByText(/^No pin/);
    expect(screen.queryByRole('img', { name: /^Map/ })).toBeNull();
  });
});

test('a listed event opens offline, and an employee cannot edit it', async () => {
  const app = await renderApp('events', {
    as: 'employee',
    business,
    replies: { 'GET /events': page([market]) },
  });
  await screen.findByText('Market');
  await app.goOffline();
  await press(/Market/);
  await screen.findByText('Gate B');
  expect(screen.queryByRole('button', { name: /^(Edit|Delete)/ })).toBeNull();
});

test('offline, an event shows the latest that the device has read', async () => {
  const app = await renderApp('events/market', {
    replies: { 'GET /events/market': market },
  });
  await screen.findByText('Gate B');
  app.server.reply({ 'GET /events': page([{ ...market, notes: 'Gate C' }]) });
  await app.restart('events');
  await screen.findByText('Market');
  await app.goOffline();
  await press(/Market/);
  expect(await screen.findByText('Gate C')).toBeOnTheScreen();
});

describe('staffing', () => {
  const edit = (obstacle: object | null, replies: Replies = {}) =>
    renderApp('events/edit/market', {
      business,
      replies: {
        'GET /events/market': { ...market, staff: [] },
        'GET /staff-availability': page([
          { memberId: 'eli', name: 'Eli', available: !obstacle, obstacle },
        ]),
        'PATCH /events/market': market,
        ...replies,
      },
    });
  const eli = () => screen.findByRole('checkbox', { name: /Eli/ });
  const saved = (app: Awaited<ReturnType<typeof edit>>) =>
    app.server.sent('PATCH /events/market').map(({ body }) => body);

  test('someone unavailable is picked only after a yes', async () => {
    const app = await edit({ kind: 'day_off', weekday: 1 });
    expect(await eli()).toHaveTextContent(/Does not work Mondays.*Unavailable/);
    await press(/Eli/, 'checkbox');
    await press('Cancel');
    expect(await eli()).not.toBeChecked();

    await press(/Eli/, 'checkbox');
    await press('Assign anyway');
    await screen.findByRole('checkbox', { name: /Eli/, checked: true });
    await press('Save');
    await waitFor(() =>
      expect(saved(app)).toEqual([
        { memberIds: ['eli'], overrideIds: ['eli'] },
      ]),
    );
  });

  test('a refusal that no field can show stands under the form', async () => {
    await edit(null, {
      'PATCH /events/market': refusal(400, 'invalid', 'Invalid.', {
        fields: { memberIds: 'Too many people.' },
      }),
    });
    await press(/Eli/, 'checkbox');
    await press('Save');
    expect(await screen.findByText('Too many people.')).toBeOnTheScreen();
  });

  test('someone whom another owner assigned meanwhile stays', async () => {
    const app = await edit(null);
    await press(/Eli/, 'checkbox');
    app.server.reply({
      'GET /events/market': { ...market, staff: [{ id: 'ana', name: 'Ana' }] },
    });
    await press('Save');
    await waitFor(() =>
      expect(saved(app)[0]?.memberIds).toEqual(['ana', 'eli']),
    );
  });

  test('someone booked since the form opened is asked about at the save', async () => {
    const app = await edit(null, {
      'PATCH /events/market': ({ body }) =>
        body.overrideIds.length > 0
          ? market
          : refusal(409, 'staff_unavailable', 'No.', {
              fields: { eli: 'Eli: Working Fair.' },
            }),
    });
    await press(/Eli/, 'checkbox');
    await press('Save');
    await screen.findByText('Eli: Working Fair.');
    await press('Assign anyway');
    await waitFor(() =>
      expect(saved(app).map((body) => body.overrideIds)).toEqual([[], ['eli']]),
    );
  });
});
