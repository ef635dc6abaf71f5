import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { isEmail } from 'class-validator';
import { SetupError } from './setup-error';

/** The validated environment. The class is its own injection token. */
export abstract class Settings {
  abstract host: string;
  abstract port: number;
  /** Without a trailing slash. */
  abstract publicUrl: string;
  abstract dataDir: string;
  abstract databaseUrl: string | null;
  abstract smtp: { url: string; from: string } | null;
  abstract signUp: 'first' | 'open';
  abstract rateLimitPerMinute: number;
  /** Addresses whose X-Forwarded-For header is believed. */
  abstract trustedProxies: string[];
  abstract backupsKept: number;
  abstract cloverBaseUrl: string | null;
  abstract geocoderUrl: string | null;
}

type Environment = Record<string, string | undefined>;

const isProxyAddress = (entry: string): boolean =>
  entry === 'loopback' || isIP(entry.replace(/\/\d{1,2}$/, '')) !== 0;

// A value is never repeated in its error, since it may hold a password.
function refuse(name: string, expected: string): never {
  throw new SetupError(`${name} must be ${expected}.`);
}

export function readSettings(environment: Environment): Settings {
  const text = (name: string): string | null =>
    environment[name]?.trim() || null;

  const whole = (name: string, min: number, max: number): number | null => {
    const value = text(name);
    if (value === null) return null;
    return /^\d+$/.test(value) && Number(value) >= min && Number(value) <= max
      ? Number(value)
      : refuse(name, `a whole number from ${min} to ${max}`);
  };

  const url = (name: string, ...schemes: string[]): string | null => {
    const value = text(name);
    if (value === null) return null;
    const starts = schemes.map((scheme) => `${scheme}://`);
    const parses = URL.canParse(value.replace('@/', '@localhost/'));
    return parses && starts.some((start) => value.startsWith(start))
      ? value.replace(/\/+$/, '')
      : refuse(name, `an address that starts with ${starts.join(' or ')}`);
  };

  const host = text('HOST') ?? '127.0.0.1';
  const port = whole('PORT', 1, 65_535) ?? 3000;
  const publicUrl =
    url('PUBLIC_URL', 'http', 'https') ?? `http://${hostInUrl(host)}:${port}`;
  if (!URL.canParse(publicUrl)) refuse('HOST', 'a host name or an IP address');
  if (!/^\w+:\/\/[^/?#]+$/.test(publicUrl)) {
    refuse(
      'PUBLIC_URL',
      'an address with no path, as https://cart.example.com',
    );
  }

  const smtpUrl = url('SMTP_URL', 'smtp', 'smtps');
  const from = text('MAIL_FROM') ?? '';
  const sender = { allow_display_name: true, require_tld: false };
  if (smtpUrl && !isEmail(from, sender)) {
    refuse('MAIL_FROM', 'an e-mail address when SMTP_URL is set');
  }

  const signUp = text('SIGN_UP') ?? 'first';
  if (signUp !== 'first' && signUp !== 'open') {
    refuse('SIGN_UP', '"first" or "open"');
  }

  // The server speaks only http, so an https address means a proxy in front.
  const trustedProxies =
    text('TRUST_PROXY')?.split(/\s*,\s*/) ??
    (publicUrl.startsWith('https:') ? ['loopback'] : []);
  if (!trustedProxies.every(isProxyAddress)) {
    refuse('TRUST_PROXY', '"loopback", IP addresses or subnets, with commas');
  }

  return {
    host,
    port,
    publicUrl,
    dataDir: resolve(text('DATA_DIR') ?? 'data'),
    databaseUrl: url('DATABASE_URL', 'postgres', 'postgresql'),
    smtp: smtpUrl ? { url: smtpUrl, from } : null,
    signUp,
    rateLimitPerMinute: whole('RATE_LIMIT_PER_MINUTE', 1, 1e9) ?? 1200,
    trustedProxies,
    backupsKept: whole('BACKUPS_KEPT', 0, 1000) ?? 7,
    cloverBaseUrl: url('CLOVER_BASE_URL', 'http', 'https'),
    geocoderUrl: url('GEOCODER_URL', 'http', 'https'),
  };
}

function hostInUrl(host: string): string {
  if (host === '0.0.0.0' || host === '::') return 'localhost';
  return isIP(host) === 6 ? `[${host}]` : host;
}
