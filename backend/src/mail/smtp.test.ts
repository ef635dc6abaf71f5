import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { useServer } from '../../test/server';
import { ApiClient } from '../client/api-client';

const received: { to: string[]; raw: string }[] = [];

const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  closeTimeout: 100,
  onAuth: ({ username, password }, _, done) =>
    password === 'p@ss'
      ? done(null, { user: username })
      : done(new Error('No')),
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith('nobody') ? new Error('No such user') : undefined),
  onData: async (stream, { envelope }, done) => {
    received.push({
      to: envelope.rcptTo.map(({ address }) => address),
      raw: await text(stream),
    });
    done();
  },
});

const server = useServer(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  return {
    SIGN_UP: 'first',
    SMTP_URL: `smtp://cart:p%40ss@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'Coffee Cart <cart@example.com>',
  };
});

let owner;

it('mails the code, and prints nothing of it', async () => {
  const email = 'ana@example.com';
  expect(await server.anyone.post('/auth/request', { email })).toEqual({
    delivery: 'email',
  });

  const [, code] = /code is (\d{6})/.exec(received[0].raw)!;
  expect(received[0].to).toEqual([email]);
  expect(server.printed.join()).not.toContain('code is');
  const { token } = await server.anyone.post<any>('/auth/verify', {
    email,
    code,
  });
  owner = new ApiClient(server.url, token);
});

it("keeps a business's name as text in an invite", async () => {
  const name = '<b>x</b>\r\nBcc: spy@example.com';
  await owner.post('/business', { name, timeZone: 'UTC', currency: 'USD' });
  await owner.post('/members', { name: 'Bo', email: 'bo@example.com' });

  const { to, raw } = received.at(-1)!;
  expect(to).toEqual(['bo@example.com']);
  expect(raw).toContain('Content-Type: text/plain');
  expect(raw.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
});

it('tells the owner when an address is refused', async () => {
  const invite = { name: 'N', email: 'nobody@example.com' };
  expect((await owner.post('/members', invite)).mailProblem).toMatch(/refused/);
});

it('says that mail is down, the same for every address', async () => {
  await new Promise((resolve) => smtp.close(resolve));
  for (const email of ['ana@example.com', 'stranger@example.com']) {
    await expect(
      server.anyone.post('/auth/request', { email }),
    ).rejects.toMatchObject({ status: 503, code: 'mail_down' });
  }
});
