import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as MailComposer from 'expo-mail-composer';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { renderApp } from '../../../test/render-app';
import { fetchInlinePhoto } from '../../api/photos';

jest.mock('expo-file-system', () => require('../../../test/fake-files'));
jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })),
  printAsync: jest.fn(async () => {}),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  isAvailableAsync: jest.fn(async () => true),
  composeAsync: jest.fn(),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../../api/photos', () => ({
  ...jest.requireActual('../../api/photos'),
  fetchInlinePhoto: jest.fn(),
}));

const machine = (name: string, value: string) => ({
  id: name,
  name,
  value,
  valueBasis: 'typed',
  photoKey: name,
  serial: null,
  purchasePrice: null,
});
const REPORT = {
  asOf: '2027-01-06',
  equipment: {
    lines: [machine('Grinder', '900'), machine('Fridge', '350.5')],
    subtotal: '1250.5',
    unvaluedCount: 0,
  },
  inventory: { lines: [], subtotal: '0', unvaluedCount: 0 },
  total: '1250.5',
};
const PDF = expect.stringMatching(
  /^file:\/\/\/cache\/outgoing\/Insurance report [\d-]+\.pdf$/,
);
const press = async (name: string) =>
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function makeReport() {
  await renderApp('reports', { replies: { 'GET /reports/insurance': REPORT } });
  await press('Make the PDF');
}

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .mocked(fetchInlinePhoto)
    .mockImplementation(async (key) => `data:image/jpeg;base64,${key}`);
});

it('shows progress, then previews the report and opens the share sheet with its PDF', async () => {
  let arrive!: (photo: string) => void;
  jest
    .mocked(fetchInlinePhoto)
    .mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  await makeReport();
  await screen.findByText('1 of 2 photos');
  arrive('data:image/jpeg;base64,Grinder');

  await press('Share');

  await waitFor(() =>
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      PDF,
      expect.objectContaining({ mimeType: 'application/pdf' }),
    ),
  );
  const { html, width } = jest.mocked(Print.printToFileAsync).mock
    .calls[0]![0]!;
  expect(html).toContain('src="data:image/jpeg;base64,Grinder"');
  expect(html).toContain('src="data:image/jpeg;base64,Fridge"');
  expect(html).toContain('$1,250.50');
  expect(width).toBe(612);
  expect(screen.getByLabelText(/^Preview of/).props.source).toEqual({ html });
});

it('attaches the PDF to an e-mail, or says that there is no mail account', async () => {
  await makeReport();
  jest.mocked(MailComposer.isAvailableAsync).mockResolvedValueOnce(false);
  await press('E-mail');
  await screen.findByText(/no mail account/);

  await press('E-mail');

  await waitFor(() =>
    expect(MailComposer.composeAsync).toHaveBeenCalledWith({
      subject: expect.stringContaining('Insurance report'),
      attachments: [PDF],
    }),
  );
});

it('prints, and does not call a closed print sheet an error', async () => {
  jest.mocked(Print.printAsync).mockRejectedValueOnce(
    Object.assign(new Error('Did not complete'), {
      code: 'ERR_PRINT_INCOMPLETE',
    }),
  );
  await makeReport();

  await press('Print');

  await waitFor(() =>
    expect(Print.printAsync).toHaveBeenCalledWith({ uri: PDF }),
  );
  await screen.findByRole('button', { name: 'Print', disabled: false });
  expect(screen.queryByText('Did not complete')).toBeNull();
});
