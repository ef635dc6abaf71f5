import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({
  randomUUID: () => require('node:crypto').randomUUID(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { decimalSeparator: '.', regionCode: 'US', currencyCode: 'USD' },
  ],
  getCalendars: () => [{ timeZone: 'America/Los_Angeles', firstWeekday: 1 }],
}));
jest.mock('expo-secure-store', () => {
  const storage = require('@react-native-async-storage/async-storage');
  return {
    getItemAsync: storage.getItem,
    setItemAsync: storage.setItem,
    deleteItemAsync: storage.removeItem,
  };
});
jest.mock('expo-linking', () => ({
  openURL: jest.fn(async () => true),
  openSettings: jest.fn(async () => {}),
  getLinkingURL: jest.fn(() => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getPermissionsAsync: async () => ({
    granted: true,
    canAskAgain: true,
    status: 'granted',
  }),
}));
// These read on their own, which would blur what a screen requests.
jest.mock('../src/offline/KeepReady', () => ({
  __esModule: true,
  default: () => null,
}));
jest.mock('../src/reminders/Reminders', () => ({
  __esModule: true,
  default: () => null,
}));

// A read's result arrives on a timer, outside any step of a test.
notifyManager.setNotifyFunction((notify) => void act(notify));

// The first render of a screen also compiles it.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => AsyncStorage.clear());
