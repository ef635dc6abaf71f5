import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import fc from 'fast-check';
import { disk } from '../../test/fake-files';
import { page, refusal, renderApp } from '../../test/render-app';
import { safeFileName } from '../device/shared-file';
import { keepInFrame, zoomAround } from './zoom';

const mockResize = jest.fn();

jest.mock('expo-file-system', () => require('../../test/fake-files'));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest.fn(),
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{ uri: 'file:///roll/1.heic' }],
  })),
}));
jest.mock('expo-image-manipulator', () => {
  const context = (size: object): object => ({
    release() {},
    resize: (smaller: object) => (mockResize(smaller), context(smaller)),
    renderAsync: async () => ({
      ...size,
      release() {},
      saveAsync: async () => ({ uri: 'file:///cache/1.jpg', ...size }),
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: {
      manipulate: () => context({ width: 4032, height: 3024 }),
    },
  };
});

const permit = {
  id: 'd1',
  type: 'permit',
  title: 'Permit',
  issuer: null,
  issueDate: null,
  expiryDate: null,
  photoKey: null,
};
const photo = (n: number) => ({
  id: `p${n}`,
  storageKey: `k${n}`,
  ownerType: 'document',
  ownerId: 'd1',
  sortOrder: n,
});
const gallery = (count: number) =>
  page(Array.from({ length: count }, (_, n) => photo(n)));

async function press(name: string) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => void fireEvent.press(button));
}

const openPermit = (count: number, replies = {}) =>
  renderApp('documents/edit/d1', {
    replies: {
      'GET /documents': page([permit]),
      'GET /photos': gallery(count),
      ...replies,
    },
  });

beforeEach(() => {
  jest.clearAllMocks();
  disk.clear();
});

it('explains a denied camera and offers settings, and the library still works', async () => {
  const { server } = await openPermit(0, { 'POST /photos': photo(0) });

  await press('Take a photo with the camera');
  await screen.findByText('Camera access is off');
  await press('Open settings');
  await waitFor(() => expect(openSettings).toHaveBeenCalled());
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();

  await press('Choose from the photo library');
  await waitFor(() => expect(server.sent('POST /photos')).toHaveLength(1));
  expect(mockResize).toHaveBeenCalledWith({ width: 2000, height: 1500 });
});

it('keeps the file of a failed upload through a restart, and sends it under one key', async () => {
  const app = await openPermit(0, {
    'POST /photos': refusal(507, 'disk_full', 'The disk is full.'),
  });
  await press('Choose from the photo library');
  await press('New photo, Not sent');
  await screen.findByText(/The disk is full/);
  expect(disk.size).toBe(1);

  app.server.reply({
    'POST /photos': photo(0),
    'GET /photos': page([photo(0)]),
  });
  await app.restart();

  await waitFor(() => expect(disk.size).toBe(0));
  const [first, second] = app.server.sent('POST /photos');
  expect(second!.idempotencyKey).toBe(first!.idempotencyKey);
});

it('takes only as many photos as there is room for', async () => {
  const { server } = await openPermit(9, { 'POST /photos': photo(9) });
  await screen.findByText('9 of 10');
  server.reply({ 'GET /photos': gallery(10) });
  await press('Choose from the photo library');
  await waitFor(() => expect(screen.queryByText('Library')).toBeNull());
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 1 }),
  );
});

it('opens the machine on a scanned label, and no other code', async () => {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ granted: true }] as never);
  const id = '6f1c2a54-93d7-4b0e-8a35-c1e7d20b9f46';
  const app = await renderApp('scan', { as: 'employee' });
  await screen.findByText(/inside the frame/);
  const scan = (data: string) =>
    fireEvent(
      screen.UNSAFE_getByType('CameraView' as never),
      'barcodeScanned',
      { data },
    );

  scan('https://example.com/menu');
  await screen.findByText(/not one of our equipment labels/);
  scan(`http://cart.test/app/equipment/${id}`);

  await waitFor(() =>
    expect(app.route()).toMatchObject({
      name: 'EquipmentDetail',
      params: { id },
    }),
  );
});

it('offers settings and the list when the scanner is denied the camera', async () => {
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([{ granted: false }] as never);
  await renderApp('scan', { as: 'employee' });
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  expect(
    screen.getByRole('button', { name: 'Pick from the list' }),
  ).toBeEnabled();
});

it('zooms around the fingers, and never drags a photo off the frame', () => {
  const frame = { width: 400, height: 800 };
  const wide = { width: 2000, height: 1000 };
  const offset = fc.integer({ min: -5000, max: 5000 });
  expect(zoomAround({ scale: 1, x: 0, y: 0 }, { x: 100, y: -50 }, 2)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
  fc.assert(
    fc.property(offset, offset, (x, y) => {
      const kept = keepInFrame({ scale: 3, x, y }, frame, wide);
      expect(Math.abs(kept.x)).toBe(Math.min(Math.abs(x), 400));
      expect(Math.abs(kept.y)).toBe(0);
    }),
  );
});

it('keeps a file named after typed text inside its folder', () => {
  expect(safeFileName('../../Fair: 50/50?.ics')).toBe('Fair 50 50.ics');
  expect(safeFileName('///.pdf')).toBe('file.pdf');
});
