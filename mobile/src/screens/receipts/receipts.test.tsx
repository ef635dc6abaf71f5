import { screen, waitFor } from '@testing-library/react-native';
import { page, refusal, renderApp } from '../../../test/render-app';
import { press, type } from '../../../test/user';
import { dragCorner, wholeOf } from './crop';

const milk = {
  id: 'milk',
  name: 'Whole milk',
  unit: 'ml',
  unitSizes: [],
  pack: { quantity: '1', unit: 'gal', price: '4' },
};
const UNLINKED = {
  inventoryItemId: null,
  pack: null,
  equipmentId: null,
  equipmentUse: null,
};
const read = {
  id: 'r1',
  date: '2025-03-14',
  vendorId: null,
  imageKey: 'photo',
  extractStatus: 'done',
  savedAt: null,
  subtotal: null,
  tax: '1.6',
  total: '21.6',
  lines: [
    {
      ...UNLINKED,
      description: 'MILK',
      qty: '2',
      unitPrice: '4',
      lineTotal: '8',
    },
    {
      ...UNLINKED,
      description: 'GASKET',
      qty: '1',
      unitPrice: '12',
      lineTotal: '12',
    },
  ],
};
const unread = {
  ...read,
  extractStatus: 'pending',
  tax: null,
  total: null,
  lines: [],
};
const SAVE = 'POST /receipts/:id/save';
const EXTRACT = 'POST /receipts/:id/extract';

const review = (receipt: object, replies = {}) =>
  renderApp('receipts/review/r1', {
    replies: {
      'GET /receipts/:id': receipt,
      'GET /inventory': page([milk]),
      'GET /inventory/:id/prices': page([]),
      'GET /equipment': page([{ id: 'machine', name: 'Espresso machine' }]),
      'GET /vendors': page([]),
      [SAVE]: { ...read, costChanges: [] },
      ...replies,
    },
  });

test('an unread photo is read once, and the warning follows the figures', async () => {
  const { server } = await review(unread, { [EXTRACT]: read });
  expect(
    await screen.findByText(/The difference equals the tax/),
  ).toBeOnTheScreen();
  await type('Subtotal', '20.01');
  expect(screen.queryByText(/The lines add up/)).toBeNull();
  await type('Subtotal', '20.02');
  expect(screen.getByText(/\$0\.02 less than the subtotal/)).toBeOnTheScreen();
  expect(server.sent(EXTRACT)).toHaveLength(1);
});

test('a failed reading opens manual entry, and can be tried again', async () => {
  const { server } = await review(unread, {
    [EXTRACT]: refusal(503, 'unavailable', 'Down.'),
  });
  expect(
    await screen.findByText('The receipt could not be read'),
  ).toBeOnTheScreen();
  server.reply({ [EXTRACT]: read });
  await press('Try again');
  expect(await screen.findByText('GASKET')).toBeOnTheScreen();
});

test('a line linked to a machine must say whether it is a purchase or a part', async () => {
  const { server } = await review(read);
  await press(/GASKET/);
  await press('Equipment', 'radio');
  await press(/^Machine/);
  await press('Espresso machine');
  await press('Done');
  expect(
    await screen.findByText('Choose the machine itself, or a part'),
  ).toBeOnTheScreen();

  await press('A part for it', 'radio');
  await press('Done');
  expect(
    await screen.findByText('Part for Espresso machine'),
  ).toBeOnTheScreen();
  await press('Save receipt');
  await waitFor(() => expect(server.sent(SAVE)).toHaveLength(1));
  expect(server.sent(SAVE)[0]!.body.lines[1]).toMatchObject({
    equipmentId: 'machine',
    equipmentUse: 'part',
  });
});

test('a cost that moves more than threefold is saved only once confirmed', async () => {
  const { server } = await review(read);
  await press(/MILK/);
  await press('Stock', 'radio');
  await press(/^Stock item/);
  await press('Whole milk');
  expect(
    await screen.findByText('+7,570.82 ml, $0.00106/ml'),
  ).toBeOnTheScreen();
  await type('One of these holds', '4');
  await press('Done');
  await screen.findByText(/Check this cost/);

  await press('Save receipt');
  expect(
    await screen.findByText(
      /Whole milk is \$0\.000264\/ml here, against \$0\.00106\/ml now/,
    ),
  ).toBeOnTheScreen();
  await press('Go back');
  expect(server.sent(SAVE)).toEqual([]);
  await press('Save receipt');
  await press('Save anyway');
  await waitFor(() => expect(server.sent(SAVE)).toHaveLength(1));
});

test('a receipt older than the latest price says that the cost stays', async () => {
  await review(read, {
    'GET /inventory/:id/prices': page([
      { date: '2999-01-01', receiptId: null },
    ]),
  });
  await press(/MILK/);
  await press('Stock', 'radio');
  await press(/^Stock item/);
  await press('Whole milk');
  expect(await screen.findByText(/so the cost stays/)).toBeOnTheScreen();
});

test('a discount is typed without a minus, and counts against the sum', async () => {
  await review({ ...read, subtotal: '18.5' });
  await screen.findByText(/\$1\.50 more than the subtotal/);
  await press('Add line');
  await type('Line total', '1.50');
  await press('This is a discount or refund', 'switch');
  await press('Done');
  expect(await screen.findByText('−$1.50')).toBeOnTheScreen();
  expect(screen.queryByText(/The lines add up/)).toBeNull();
});

test('a crop stays inside the photo and never closes up', () => {
  const photo = { width: 1000, height: 2000 };
  const topLeft = { x: 'left', y: 'top' } as const;
  expect(dragCorner(wholeOf(photo), topLeft, 100, -50, photo)).toEqual({
    originX: 100,
    originY: 0,
    width: 900,
    height: 2000,
  });
  expect(dragCorner(wholeOf(photo), topLeft, 5000, 5000, photo)).toMatchObject({
    width: 150,
    height: 300,
  });
  expect(
    dragCorner(wholeOf(photo), { x: 'right', y: 'bottom' }, 80, -400, photo),
  ).toMatchObject({ width: 1000, height: 1600 });
});
