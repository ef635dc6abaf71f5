import { stripVTControlCharacters } from 'node:util';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import { fold } from '@coffee-cart/core/text';
import { eachCell, Problem, quote, refined, type ColumnReader } from './column';
import { unguardText } from './formula-guard';

const NOTHING = /^([-–—]+|n\/?a|none|null)$/i;
const SHORTENED_NUMBER = /^\d([.,]\d+)?E\+\d\d$/i;

export const saysNothing = (text: string): boolean => NOTHING.test(text);

/** Keeps line breaks, and drops the characters that no one typed. */
function tidyText(text: string): string {
  return stripVTControlCharacters(text)
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200B\uFEFF]/gu, '')
    .trim();
}

export const tidyLine = (text: string): string =>
  tidyText(text).replace(/\s+/g, ' ');

function text(
  tidy: (text: string) => string,
  longest: number,
): ColumnReader<string> {
  return eachCell((cell) => {
    const value = tidy(unguardText(String(cell)));
    if (value.includes('\uFFFD')) {
      return new Problem(
        `${quote(value)} has a letter that cannot be read. Save the file as “CSV UTF-8” or XLSX.`,
      );
    }
    return value.length > longest
      ? new Problem(`Use at most ${longest} characters.`)
      : value || undefined;
  });
}

export const names = text(tidyLine, LIMITS.nameLength);
export const paragraphs = text(tidyText, LIMITS.textLength);
export const words = refined(names, (value) =>
  saysNothing(value) ? undefined : value,
);

export const serials = refined(words, (value) =>
  SHORTENED_NUMBER.test(value)
    ? new Problem(
        `${quote(value)} was shortened by a spreadsheet program. Format the column as text and type it again.`,
      )
    : value,
);

/** `options` pairs each value with its spellings; the first is the usual one. */
export function oneOf<T>(
  options: readonly (readonly [value: T, spellings: string])[],
): ColumnReader<T> {
  const values = new Map(
    options.flatMap(([value, spellings]) =>
      spellings.split(', ').map((spelling) => [spelling, value] as const),
    ),
  );
  const usual = options.map(([, spellings]) => spellings.split(', ')[0]);
  return refined(
    words,
    (word) =>
      values.get(fold(word.replace(/[_-]/g, ' '))) ??
      new Problem(`${quote(word)} is not one of: ${usual.join(', ')}.`),
  );
}

export const flags = oneOf([
  [true, 'yes, y, true, 1, x'],
  [false, 'no, n, false, 0'],
]);
