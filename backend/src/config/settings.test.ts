import { readSettings } from './settings';

it('is private by default', () => {
  expect(readSettings({})).toMatchObject({
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:3000',
    signUp: 'first',
    trustedProxies: [],
    backupsKept: 7,
  });
});

it('believes a proxy on this machine once the address is https', () => {
  expect(
    readSettings({ PUBLIC_URL: 'https://cart.example.com/' }),
  ).toMatchObject({
    publicUrl: 'https://cart.example.com',
    trustedProxies: ['loopback'],
  });
});

it.each([
  [{ PORT: 'eighty' }, 'PORT'],
  [{ SIGN_UP: 'yes' }, 'SIGN_UP'],
  [{ PUBLIC_URL: 'cart.example.com' }, 'PUBLIC_URL'],
  [{ PUBLIC_URL: 'https://example.com/cart' }, 'PUBLIC_URL'],
  [{ SMTP_URL: 'smtp://mail.example.com' }, 'MAIL_FROM'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ DATABASE_URL: 'mysql://cart:secret@db/cart' }, 'DATABASE_URL'],
])('names the bad setting in %j, but not its value', (environment, name) => {
  expect(() => readSettings(environment)).toThrow(
    new RegExp(`^${name} must be (?!.*secret)`),
  );
});
