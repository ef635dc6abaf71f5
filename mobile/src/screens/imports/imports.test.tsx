import type {
  ImportPreview,
  ImportRow,
} from '@coffee-cart/core/contracts/imports';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { refusal, renderApp } from '../../../test/render-app';
import { shareFile } from '../../device/share';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../device/share', () => ({ shareFile: jest.fn() }));

const button = (name: string) => screen.findByRole('button', { name });
const press = async (name: string) => {
  const target = await button(name);
  await act(async () => fireEvent.press(target));
};

const row = (more: Partial<ImportRow>): ImportRow => ({
  row: 2,
  action: 'create',
  title: 'Fridge',
  detail: '',
  values: {},
  changes: [],
  errors: [],
  warnings: [],
  ...more,
});
const COUNTS = { create: 1, update: 0, unchanged: 0, error: 0 };
const PREVIEW: ImportPreview = {
  sheets: [],
  sheet: null,
  headerRow: 1,
  fields: [{ key: 'name', label: 'Name' }],
  columns: [{ index: 0, header: 'Name', sample: 'Fridge', field: 'name' }],
  questions: [],
  ignoredRows: [],
  rows: [row({})],
  counts: COUNTS,
  newVendors: [],
  costChanges: [],
};

async function chooseFile(replies: object, size = 100) {
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [
      {
        uri: 'file:///machines.csv',
        name: 'machines.csv',
        size,
        lastModified: 0,
      },
    ],
  });
  const app = await renderApp('imports/equipment', { replies: { ...replies } });
  await press('Choose a file');
  return app;
}

test('rows with errors are left out only when the owner says so', async () => {
  const counts = { ...COUNTS, error: 1 };
  const bad = row({
    row: 3,
    action: 'error',
    title: 'Jug',
    errors: [{ column: 'Price', message: 'Must be 0 or more.' }],
  });
  const { server } = await chooseFile({
    'POST /imports/equipment/preview': {
      ...PREVIEW,
      counts,
      rows: [row({}), bad],
    },
    'POST /imports/equipment': `{"saved":0,"total":1}\n${JSON.stringify({ counts })}\n`,
  });
  expect(
    await screen.findByText('Price: Must be 0 or more.'),
  ).toBeOnTheScreen();
  expect(await button('Import 1 machine')).toBeDisabled();

  fireEvent.press(screen.getByRole('checkbox'));
  await press('Import 1 machine');
  expect(await screen.findByText('1 machine imported')).toBeOnTheScreen();
  expect(
    server.sent('POST /imports/equipment')[0]!.body.get('skipErrors'),
  ).toBe('true');
});

test('a question is answered before anything can be imported', async () => {
  const question = {
    id: 'column-1',
    text: 'Which day?',
    options: [{ value: 'day-first', label: '3 April 2024' }],
  };
  await chooseFile({
    'POST /imports/equipment/preview': ({ body }: any) => ({
      ...PREVIEW,
      questions: [
        {
          ...question,
          answer: JSON.parse(body.get('answers') ?? '{}')['column-1'] ?? null,
        },
      ],
    }),
  });
  expect(await button('Answer 1 question above')).toBeDisabled();
  fireEvent.press(screen.getByRole('radio', { name: '3 April 2024' }));
  expect(await button('Import 1 machine')).toBeEnabled();
});

test('a stream that stops short is a failure, and the preview stays', async () => {
  await chooseFile({
    'POST /imports/equipment/preview': PREVIEW,
    'POST /imports/equipment': '{"saved":0,"total":1}\n{"cou',
  });
  await press('Import 1 machine');
  expect(await screen.findByText(/The connection broke/)).toBeOnTheScreen();
  expect(await button('Import 1 machine')).toBeEnabled();
});

test("a refused file shows the server's reason", async () => {
  await chooseFile({
    'POST /imports/equipment/preview': refusal(
      400,
      'unreadable_file',
      'The file is empty.',
    ),
  });
  expect(await screen.findByText('The file is empty.')).toBeOnTheScreen();
  expect(await button('Choose another file')).toBeEnabled();
});

test('a file over the limit is not sent', async () => {
  const { server } = await chooseFile({}, 11_000_000);
  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(server.sent('POST /imports/equipment/preview')).toEqual([]);
});

test('an export is shared with its byte-order mark', async () => {
  await renderApp('imports', {
    replies: { 'GET /exports/equipment': 'Name\r\nCafé\r\n' },
  });
  await press('Export equipment');
  await waitFor(() =>
    expect(shareFile).toHaveBeenCalledWith({
      name: expect.stringMatching(/^equipment-\d{4}-\d\d-\d\d\.csv$/),
      mimeType: 'text/csv',
      content: '\uFEFFName\r\nCafé\r\n',
    }),
  );
});
