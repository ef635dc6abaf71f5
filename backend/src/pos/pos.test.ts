import { useServer } from '../../test/server';
import { CloverStandIn } from '../demo/clover-stand-in';
import { CloverClient } from './clover-client';
import { OrderFeed } from './order-feed';

let clover: CloverStandIn;
let owner, employee;

const server = useServer(async () => {
  clover = await CloverStandIn.start();
  return { CLOVER_BASE_URL: clover.url };
});
afterAll(() => clover.stop());

beforeEach(async () => {
  Object.assign(clover, {
    orders: [],
    trouble: null,
    mayReadOrders: true,
    mayReadModifiers: true,
  });
  ({ owner, employee } = await server.newCart());
});

const link = (changes = {}) =>
  owner.post('/pos/link', { ...clover.account, ...changes });
const orders = async () => (await employee.get('/pos/orders')).items;
const minutesAgo = (minutes) => ({
  createdTime: Date.now() - minutes * 60_000,
});

describe('linking', () => {
  test('an owner links and unlinks, for their own business only', async () => {
    const unlinked = { items: [], next: null, connected: false };
    clover.ringUp(['Latte']);
    expect(await employee.get('/pos/orders')).toEqual(unlinked);
    await expect(
      employee.post('/pos/link', clover.account),
    ).rejects.toMatchObject({ status: 403 });

    expect((await link()).link).toMatchObject({ merchantName: 'Sample till' });
    expect(await orders()).toHaveLength(1);
    const other = await server.newBusiness();
    expect(await other.owner.get('/pos/orders')).toEqual(unlinked);
    await other.owner.delete('/pos/link');
    expect(await orders()).toHaveLength(1);

    await owner.delete('/pos/link');
    expect(await employee.get('/pos/orders')).toEqual(unlinked);
  });

  test('details that Clover refuses are not saved', async () => {
    const refused = { status: 400, code: 'pos_refused' };
    await expect(link({ token: 'wrong' })).rejects.toMatchObject(refused);
    await expect(link({ merchantId: 'OTHER' })).rejects.toMatchObject(refused);
    clover.mayReadOrders = false;
    await expect(link()).rejects.toMatchObject(refused);
    clover.trouble = { status: 500 };
    await expect(link()).rejects.toMatchObject({ code: 'pos_unreachable' });
    expect(await owner.get('/pos/link')).toEqual({ link: null });
  });

  test.each([
    ['merchantId', 'A/../B'],
    ['token', 'two\nlines'],
    ['region', 'mars'],
  ])('a malformed %s never reaches Clover', async (name, value) => {
    const before = clover.requestCount;
    await expect(link({ [name]: value })).rejects.toMatchObject({
      fields: { [name]: expect.any(String) },
    });
    expect(clover.requestCount).toBe(before);
  });

  test('the token is never stored in the clear, sent back or printed', async () => {
    const everything = [
      await owner.post('/pos/link', clover.account, {
        'Idempotency-Key': crypto.randomUUID(),
      }),
      await owner.get('/pos/link'),
      await server.sql('select * from pos_links'),
      await server.sql(
        "select encode(decode(sealed_token, 'base64'), 'escape') from pos_links",
      ),
      await server.sql('select * from idempotency_keys'),
      server.printed,
    ];
    expect(JSON.stringify(everything)).not.toContain(clover.account.token);
    expect(await server.sqlAs(employee, 'select * from pos_links')).toEqual([]);
  });
});

describe('orders', () => {
  beforeEach(() => link());

  test('paid and unpaid orders show, oldest first, and dead ones do not', async () => {
    const open = clover.ringUp(['Mocha'], { state: 'OPEN', ...minutesAgo(1) });
    const paid = clover.ringUp(['Latte', 'Latte'], minutesAgo(5));
    clover.ringUp(['Hidden'], { state: null });
    clover.ringUp(['Deleted'], { deletedTimestamp: Date.now() });
    clover.ringUp([{ name: 'Refunded', refunded: true }]);
    clover.ringUp([], { lineItems: undefined });
    clover.ringUp(['Old'], minutesAgo(121));
    expect(await orders()).toEqual([
      {
        id: paid.id,
        createdAt: new Date(paid.createdTime).toISOString(),
        lines: [{ name: 'Latte', qty: 2 }],
      },
      expect.objectContaining({ id: open.id }),
    ]);
  });

  test('lines join only when name, modifiers and note match', async () => {
    clover.ringUp(
      [
        { name: 'Latte', modifiers: ['Oat', 'Decaf'] },
        { name: 'Latte', modifiers: ['Decaf', 'Oat'] },
        { name: 'Latte', note: 'extra hot' },
        { name: 'Beans', unitQty: 100 },
        { name: 'Beans', unitQty: 200 },
        { name: 'Gratuity', isOrderFee: true },
        { name: 'Scone', exchanged: true },
      ],
      { title: 'Robin', note: 'to go', testMode: true },
    );
    expect(await orders()).toMatchObject([
      {
        title: 'Robin',
        note: 'to go',
        test: true,
        lines: [
          { name: 'Latte', qty: 2, modifiers: ['Oat', 'Decaf'] },
          { name: 'Latte', qty: 1, note: 'extra hot' },
          { name: 'Beans', qty: 0.3 },
        ],
      },
    ]);
  });

  test('every page is read', async () => {
    for (let i = 0; i < 250; i++) clover.ringUp(['Latte']);
    expect(await orders()).toHaveLength(250);
  });

  test('a token that may not read modifiers still gets the lines', async () => {
    clover.mayReadModifiers = false;
    clover.ringUp([{ name: 'Latte', modifiers: ['Oat'] }]);
    expect((await orders())[0].lines).toEqual([{ name: 'Latte', qty: 1 }]);
  });

  test('after a 429, Clover is left alone for as long as it asks', async () => {
    clover.trouble = { status: 429, headers: { 'retry-after': '30' } };
    await expect(orders()).rejects.toMatchObject({ code: 'pos_busy' });
    clover.trouble = null;
    const before = clover.requestCount;
    server.clock.advance(20_000);
    await expect(orders()).rejects.toMatchObject({ code: 'pos_busy' });
    expect(clover.requestCount).toBe(before);
    server.clock.advance(11_000);
    expect(await orders()).toEqual([]);
  });

  test('a revoked token is not our 401, and linking again mends it at once', async () => {
    clover.trouble = { status: 401 };
    await expect(orders()).rejects.toMatchObject({
      status: 409,
      code: 'pos_revoked',
    });
    clover.trouble = null;
    await link();
    expect(await orders()).toEqual([]);
  });

  test('a token that this server cannot decrypt asks for a new link', async () => {
    await server.sqlAs(
      owner,
      'update pos_links set sealed_token = reverse(sealed_token)',
    );
    await expect(orders()).rejects.toMatchObject({ code: 'pos_revoked' });
  });

  test.each([{ status: 500 }, { status: 200, body: { elements: 7 } }])(
    '%j is a failure that passes',
    async (trouble) => {
      clover.trouble = trouble;
      await expect(orders()).rejects.toMatchObject({
        status: 502,
        code: 'pos_unreachable',
      });
      clover.trouble = null;
      expect(await orders()).toEqual([]);
    },
  );
});

test('displays that ask at once share one request, which times out', async () => {
  clover.trouble = 'silence';
  const client = new CloverClient(clover.url, 200);
  const asking = jest.spyOn(client, 'ordersSince');
  const feed = new OrderFeed(clover.account, client, server.clock);
  const replies = await Promise.allSettled([feed.read(), feed.read()]);
  expect(replies.map(({ reason }) => reason.code)).toEqual([
    'pos_unreachable',
    'pos_unreachable',
  ]);
  expect(asking).toHaveBeenCalledTimes(1);
});
