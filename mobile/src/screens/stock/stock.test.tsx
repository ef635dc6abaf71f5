import { afterAdjusting } from '@coffee-cart/core/stock';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press } from '../../../test/user';

const item = (fields: object) => ({
  category: '',
  unit: 'each',
  quantity: '10',
  reorderLevel: '2',
  adjustStep: '1',
  densityGPerMl: null,
  unitSizes: [],
  yieldPercent: '100',
  isPackaging: false,
  photoKey: null,
  pack: null,
  vendorId: null,
  ...fields,
});

async function openStock(path: string, as: 'owner' | 'employee' = 'owner') {
  const syrup = item({
    id: 's',
    name: 'Syrup',
    unit: 'l',
    quantity: '1',
    adjustStep: '0.1',
  });
  const pack = { quantity: '1', unit: 'g', price: '0.03' };
  const beans = item({
    id: 'b',
    name: 'Beans',
    category: 'Coffee',
    unit: 'g',
    quantity: '2000',
    pack,
  });
  return renderApp(path, {
    as,
    replies: {
      'GET /inventory': () => page([{ ...beans }, { ...syrup }]),
      'GET /vendors': page([]),
      'GET /photos': page([]),
      'PATCH /inventory/b': beans,
      'POST /inventory/s/adjust': ({ body }) => {
        syrup.quantity = afterAdjusting(syrup.quantity, body.delta);
        return syrup;
      },
    },
  });
}

async function chooseUnit(name: string) {
  await press(/^Unit: /);
  fireEvent.changeText(screen.getByLabelText('Search'), name);
  fireEvent.press(screen.getByText(name));
}

it('keeps ten offline taps through a restart, then sends each once', async () => {
  const app = await openStock('stock', 'employee');
  const minus = () => screen.getByLabelText('Take 0.1 L from Syrup');
  await screen.findByText('Syrup');
  await app.goOffline();

  for (let taps = 0; taps < 10; taps++) await press('Take 0.1 L from Syrup');
  expect(screen.getByLabelText('Syrup: 0 L')).toBeVisible();
  expect(minus()).toBeDisabled();
  expect(screen.getByText(/Pending/)).toBeVisible();

  await app.restart();
  await app.goOnline();
  await waitFor(() =>
    expect(app.server.sent('POST /inventory/s/adjust')).toHaveLength(10),
  );
  expect(await screen.findByLabelText('Syrup: 0 L')).toBeVisible();
});

it('filters, and keeps a low item in place while it is restocked', async () => {
  await openStock('stock');
  fireEvent.press(await screen.findByRole('radio', { name: 'Coffee' }));
  expect(screen.queryByText('Syrup')).toBeNull();
  fireEvent.press(screen.getByRole('radio', { name: 'All' }));
  await press('Low stock', 'checkbox');
  await waitFor(() => expect(screen.queryByText('Beans')).toBeNull());

  for (let taps = 0; taps < 11; taps++) await press('Add 0.1 L to Syrup');
  expect(screen.getByLabelText('Syrup: 2.1 L')).toBeVisible();

  await press('Low stock', 'checkbox');
  expect(await screen.findByText('Beans')).toBeVisible();
});

it('shows a new unit converted, and sends only what was changed', async () => {
  const app = await openStock('stock/edit/b');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'House beans');
  await chooseUnit('kilogram');
  expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('2');
  expect(screen.getByText('$30.00/kg')).toBeVisible();

  await press('Save');
  await waitFor(() =>
    expect(app.server.sent('PATCH /inventory/b')).toHaveLength(1),
  );
  expect(app.server.sent('PATCH /inventory/b')[0]?.body).toEqual({
    name: 'House beans',
    unit: 'kg',
  });
});

it('asks for the size of a piece rather than convert one for one', async () => {
  const app = await openStock('stock/edit/b');
  await chooseUnit('piece');
  expect(screen.getAllByText(/needs the size of one piece/)).toHaveLength(1);
  await press('Add the size');
  fireEvent.changeText(screen.getByLabelText('Holds'), '250');
  await press('Done');
  expect(await screen.findByText('2,000 g becomes 8 each')).toBeVisible();
  expect(app.server.sent('PATCH /inventory/b')).toEqual([]);
});

it('says which recipe stops an item from being deleted', async () => {
  const app = await openStock('stock/edit/b');
  app.server.reply({
    'DELETE /inventory/b': refusal(409, 'in_use', 'Latte uses Beans.'),
  });
  await press('Delete item');
  await press('Delete');
  expect(await screen.findByText('Latte uses Beans.')).toBeVisible();
});

it('opens the dialer and the mail app for a vendor', async () => {
  const vendor = {
    id: 'v',
    name: 'Dairy',
    phone: '+1 (503) 555-0162 ext. 4',
    email: 'a?cc=b@dairy.example',
    archived: false,
  };
  await renderApp('vendors', { replies: { 'GET /vendors': page([vendor]) } });
  await press('Call Dairy');
  await press('E-mail Dairy');
  expect(jest.mocked(Linking.openURL).mock.calls).toEqual([
    ['tel:+15035550162,4'],
    ['mailto:a%3Fcc%3Db@dairy.example'],
  ]);
});
