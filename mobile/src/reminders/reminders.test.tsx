import { addDays, dateAt } from '@coffee-cart/core/dates';
import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { page, renderApp } from '../../test/render-app';
import { refreshQueries } from '../api/query-client';
import { endSession } from '../auth/session';
import { syncReminders } from './sync-reminders';

const mockPending = new Map<string, any>();

jest.mock('./Reminders', () => jest.requireActual('./Reminders'));
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  AndroidImportance: {},
  setNotificationHandler() {},
  setNotificationChannelAsync() {},
  clearLastNotificationResponse() {},
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: async (request: any) =>
    mockPending.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id: string) =>
    mockPending.delete(id),
  getAllScheduledNotificationsAsync: async () => [...mockPending.values()],
}));

const day = (days: number) => addDays(dateAt(new Date(), 'UTC'), days);
const upcoming = (careIn: number) => ({
  tasks: [
    {
      equipmentId: 'm1',
      equipmentName: 'Grinder',
      title: 'Brush burrs',
      nextDue: day(careIn),
    },
  ],
  coverEndings: [
    {
      equipmentId: 'm1',
      equipmentName: 'Grinder',
      kind: 'parts',
      lastDay: day(4),
    },
  ],
});
const replies = {
  'GET /equipment/upcoming': upcoming(2),
  'GET /documents': page([
    { id: 'd1', type: 'permit', title: 'Permit', expiryDate: day(5) },
  ]),
};
const pending = () =>
  [...mockPending.values()]
    .map(
      ({ trigger, content }) =>
        `${trigger.date.toISOString().slice(0, 16)} ${content.body}`,
    )
    .sort();
const allow = (granted: boolean) =>
  jest
    .mocked(Notifications.getPermissionsAsync)
    .mockResolvedValue({ granted } as never);

beforeEach(async () => {
  await syncReminders([]);
  jest.clearAllMocks();
  allow(true);
});

it('schedules care, covers and documents, follows a change, and cancels at sign-out', async () => {
  const { server } = await renderApp('camera', { replies });
  const endings = [
    `${day(4)}T07:00 Parts cover on Grinder ends today`,
    `${day(5)}T07:00 Permit ends today`,
  ];
  await waitFor(() =>
    expect(pending()).toEqual([
      `${day(2)}T07:00 Brush burrs (Grinder)`,
      ...endings,
    ]),
  );

  server.reply({ 'GET /equipment/upcoming': upcoming(9) });
  await act(refreshQueries);
  await waitFor(() =>
    expect(pending()).toEqual([
      ...endings,
      `${day(9)}T07:00 Brush burrs (Grinder)`,
    ]),
  );

  await act(() => endSession('signed-out'));
  expect(pending()).toEqual([]);
});

it('reminds an employee of care only, and a tap opens the machine', async () => {
  const app = await renderApp('camera', { as: 'employee', replies });
  await waitFor(() =>
    expect(pending()).toEqual([`${day(2)}T07:00 Brush burrs (Grinder)`]),
  );
  expect(app.server.sent('GET /documents')).toEqual([]);

  const [tap] = jest.mocked(
    Notifications.addNotificationResponseReceivedListener,
  ).mock.calls[0]!;
  act(() =>
    tap({ notification: { request: [...mockPending.values()][0] } } as never),
  );

  await waitFor(() =>
    expect(app.route()).toMatchObject({
      name: 'EquipmentDetail',
      params: { id: 'm1' },
    }),
  );
});

it('asks for permission once, and schedules nothing without it', async () => {
  allow(false);
  const app = await renderApp('camera', { replies });
  await waitFor(() =>
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalled(),
  );

  await app.restart();
  await act(refreshQueries);

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([]);
});
