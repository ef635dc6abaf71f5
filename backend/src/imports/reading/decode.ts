import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import type { Ask } from './questions';
import { notASpreadsheet } from './sheet';

const OLDER_ENCODINGS = [
  'Windows-1252',
  'MacRoman',
  'Windows-1251',
  'GB18030',
  'CP932',
  'CP949',
];
const DETECTED = ['UTF-8', 'UTF-8-SIG', 'UTF-16', 'UTF-16LE', 'UTF-16BE'];

/** Central European text is offered, but too like Western to be detected. */
const OFFERED = [...OLDER_ENCODINGS, 'Windows-1250'];

const WORD_BEYOND_ASCII = /[^\s,;"]{0,20}[^\0-\x7f][^\s,;"]{0,20}/;

/**
 * A few accents cannot prove which older encoding a file has, so the owner is
 * shown one of its words in each and may pick another.
 */
export function decodeText(bytes: Buffer, ask: Ask): string {
  const firstAccent = bytes.findIndex((byte) => byte > 0x7f);
  // The detector reads only so far, and plain letters tell it nothing.
  const telling = bytes.subarray(Math.max(firstAccent - 1000, 0) & ~1);
  const { encoding } = detect(telling, {
    detectEncodings: [...DETECTED, ...OLDER_ENCODINGS],
  });
  if (!encoding) throw notASpreadsheet();
  if (firstAccent < 0 || /^utf/i.test(encoding)) {
    return iconv.decode(bytes, encoding.replace(/-sig$/i, ''));
  }

  const excerpt = bytes.subarray(
    Math.max(firstAccent - 20, 0),
    firstAccent + 60,
  );
  const options = [...new Set([encoding, ...OFFERED])].map((value) => ({
    value,
    label: `${WORD_BEYOND_ASCII.exec(iconv.decode(excerpt, value))?.[0] ?? ''} (${value})`,
  }));
  const chosen = ask({
    id: 'encoding',
    text: 'This file is in an older text format. Which spelling is right?',
    options: options.filter(
      ({ value, label }) => value === encoding || !label.includes('\uFFFD'),
    ),
    assumed: encoding,
  });
  return iconv.decode(bytes, chosen ?? encoding);
}
