import { DAY_MS } from '@coffee-cart/core/dates';
import { useServer } from '../../test/server';
import { ApiClient } from '../client/api-client';
import { uniqueEmail } from '../client/local-server';

const server = useServer({ SIGN_UP: 'first', RATE_LIMIT_PER_MINUTE: '400' });
const PROFILE = {
  name: 'Corner Cart',
  timeZone: 'Europe/Lisbon',
  currency: 'eur',
};
const MINUTE = 60_000;

let owner;

const verify = (body) => server.anyone.post<any>('/auth/verify', body);
const tokenIn = (link) => link.split('#token=')[1];
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

async function askForCode(email) {
  await server.anyone.post('/auth/request', { email });
  return server.lastMessage(email);
}

async function invite() {
  const email = uniqueEmail('staff');
  const { id } = await owner.post('/members', { name: 'Ana', email });
  return { id, email };
}

it('lets exactly one of the first people create the business', async () => {
  const founders = [
    await server.signIn('a@example.com'),
    await server.signIn('b@example.com'),
  ];
  expect(await founders[0].get('/me')).toEqual({
    member: null,
    business: null,
  });
  await expect(founders[0].get('/vendors')).rejects.toMatchObject({
    status: 403,
    code: 'no_business',
  });

  const replies = await Promise.all(
    founders.map((each) => each.send('POST', '/business', PROFILE)),
  );

  const statuses = replies.map(({ status }) => status);
  expect(statuses.toSorted()).toEqual([201, 403]);
  owner = founders[statuses.indexOf(201)];
  const me = await owner.get('/me');
  expect(me).toMatchObject({
    member: { role: 'owner', status: 'active' },
    business: { name: 'Corner Cart', currency: 'EUR', expiryWarnDays: 30 },
  });
  expect(await owner.post('/business', PROFILE)).toEqual(me.business);
  await expect(
    owner.post('/business', { ...PROFILE, name: 'Second' }),
  ).rejects.toMatchObject({ status: 409 });
});

it('answers an uninvited address the same, and tells only the terminal', async () => {
  const { email } = await invite();
  const ask = (email) => server.anyone.post('/auth/request', { email });
  expect(await ask('stranger@example.com')).toEqual(await ask(email));
  await expect(server.lastMessage('stranger@example.com')).rejects.toThrow(
    'No message',
  );
  expect(server.printed).toContainEqual(
    expect.stringContaining('stranger@example.com asked to sign in'),
  );
});

it('takes an address and a code as people type them, once', async () => {
  const { id, email } = await invite();
  const { code, link } = await askForCode(email);
  const typed = {
    email: ` ${email.toUpperCase()} `,
    code: `${code.slice(0, 3)} ${code.slice(3)}`,
  };

  expect((await verify(typed)).member).toMatchObject({ id, status: 'active' });
  await expect(verify(typed)).rejects.toMatchObject({ code: 'wrong_code' });
  await expect(verify({ linkToken: tokenIn(link) })).rejects.toMatchObject({
    code: 'spent_link',
  });
});

it('allows five tries, however many arrive at once', async () => {
  const { email } = await invite();
  const { code } = await askForCode(email);
  await Promise.allSettled(
    Array.from({ length: 5 }, () => verify({ email, code: otherThan(code) })),
  );
  await expect(verify({ email, code })).rejects.toMatchObject({
    code: 'wrong_code',
  });
});

it("ends a code after ten minutes and an invite's link after seven days", async () => {
  const [early, late] = [await invite(), await invite()];
  const first = await server.lastMessage(early.email);
  const second = await server.lastMessage(late.email);

  server.clock.advance(11 * MINUTE);
  await expect(
    verify({ email: early.email, code: first.code }),
  ).rejects.toMatchObject({ code: 'wrong_code' });
  server.clock.advance(6 * DAY_MS);
  expect((await verify({ linkToken: tokenIn(first.link) })).member.id).toBe(
    early.id,
  );
  server.clock.advance(DAY_MS);
  await expect(
    verify({ linkToken: tokenIn(second.link) }),
  ).rejects.toMatchObject({ code: 'spent_link' });
});

it('limits the codes for one address, until the window has passed', async () => {
  const { email } = await invite();
  for (let count = 0; count < 10; count++) await askForCode(email);
  await expect(askForCode(email)).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
  });
  server.clock.advance(11 * MINUTE);
  expect((await askForCode(email)).code).toMatch(/^\d{6}$/);
});

it('stores and logs no code or token', async () => {
  const { email } = await invite();
  const { link } = await askForCode(email);
  const stored = JSON.stringify([
    await server.sql('select * from sign_in_challenges'),
    await server.sql('select * from sessions'),
  ]);
  const log = server.printed
    .filter((line) => / \d{3} \d+ms$/.test(line))
    .join();

  expect(log).toContain('POST /auth/request 200');
  for (const secret of [tokenIn(link), owner.token])
    expect(stored + log).not.toContain(secret);
});

it('keeps a session that is used, and ends one that is idle or signed out', async () => {
  const [used, idle] = [
    await server.addMember(owner),
    await server.addMember(owner),
  ];
  server.clock.advance(60 * DAY_MS);
  await used.get('/me');
  server.clock.advance(60 * DAY_MS);

  await expect(idle.get('/me')).rejects.toMatchObject({ status: 401 });
  await used.post('/auth/sign-out');
  await expect(used.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect(
    new ApiClient(server.url, 'made-up').get('/me'),
  ).rejects.toMatchObject({ status: 401 });
});

it('revokes sessions and unused links on deactivation, for good', async () => {
  const employee = await server.addMember(owner);
  const { id, email } = employee.member;
  const { link } = await askForCode(email);
  const deactivated = { status: 403, code: 'deactivated' };

  await owner.post(`/members/${id}/deactivate`);
  await expect(employee.get('/me')).rejects.toMatchObject(deactivated);
  await expect(server.signIn(email)).rejects.toMatchObject(deactivated);

  await owner.post(`/members/${id}/reactivate`);
  await expect(employee.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect(verify({ linkToken: tokenIn(link) })).rejects.toMatchObject({
    code: 'spent_link',
  });
  expect(await (await server.signIn(email)).get('/me')).toMatchObject({
    member: { id },
  });
});

it('shows an employee neither pay nor pricing', async () => {
  const employee = await server.addMember(owner);
  await owner.patch('/business', { targetMarginPercent: '72,5' });
  await employee.patch('/me', { phone: '555 0100' });

  expect((await owner.get('/me')).business.targetMarginPercent).toBe('72.5');
  const me = await employee.get<any>('/me');
  expect(me.member.phone).toBe('555 0100');
  expect(JSON.stringify(me)).not.toMatch(/payRate|targetMargin/);
});

it('limits each session on its own', async () => {
  const busy = await server.addMember(owner);
  let reply;
  for (let count = 0; count < 900 && reply?.status !== 429; count++)
    reply = await busy.send('GET', '/me');
  expect(await reply.json()).toMatchObject({ code: 'rate_limited' });
  expect((await owner.send('GET', '/me')).status).toBe(200);
});
