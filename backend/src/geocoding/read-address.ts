import { countriesNamed, regionsNamed, type Area } from './areas';
import { placeKey } from './place-key';

/** One way to take the end of an address apart. */
export interface Reading {
  /** The comma-separated parts that are left, as place keys. */
  parts: string[];
  /** What each clue allows. The place must be in one area of every clue. */
  clues: Area[][];
  /** Five digits, which many countries besides the US use. */
  zip?: string;
}

const LONGEST_NAME_WORDS = 6;

const inCountries = (codes: string): Area[] =>
  codes.split(' ').map((country) => ({ country }));

const POSTCODES = [
  { shape: String.raw`(?<zip>\d{5})(?: \d{4})?`, areas: null },
  { shape: String.raw`[a-z]\d[a-z] ?\d[a-z]\d`, areas: inCountries('CA') },
  {
    shape: String.raw`[a-z]{1,2}\d[a-z\d]? ?\d[a-z]{2}`,
    areas: inCountries('GB'),
  },
  {
    shape: String.raw`\d{4}(?: [a-z]{2}(?= ))?`,
    areas: inCountries('AU NZ AR AT BE CH DK HU LU NL NO ZA'),
  },
].flatMap(({ shape, areas }) =>
  // After the town, or before it as in `75001 Paris`.
  [`(?:^| )${shape}$`, `^${shape} `].map((at) => ({ at: RegExp(at), areas })),
);

/** Each run of words that ends the text, longest first, and what precedes it. */
export function endings(text: string): { before: string; ending: string }[] {
  const words = text.split(' ');
  return words
    .map((_, at) => ({
      before: words.slice(0, at).join(' '),
      ending: words.slice(at).join(' '),
    }))
    .slice(-LONGEST_NAME_WORDS);
}

const replaceLast = (parts: string[], last: string): string[] =>
  [...parts.slice(0, -1), last].filter(Boolean);

function takeArea(
  { parts, clues, zip }: Reading,
  areasNamed: (key: string) => Area[],
): Reading[] {
  return endings(parts.at(-1) ?? '').flatMap(({ before, ending }) => {
    const areas = areasNamed(ending);
    if (areas.length === 0) return [];
    return { parts: replaceLast(parts, before), clues: [...clues, areas], zip };
  });
}

function takePostcode({ parts, clues }: Reading): Reading[] {
  const last = parts.at(-1) ?? '';
  return POSTCODES.flatMap(({ at, areas }) => {
    const match = at.exec(last);
    // At the start of the whole address, a number is the house's.
    const isHouseNumber =
      parts.length === 1 && !last.endsWith(match?.[0] ?? '');
    if (!match || isHouseNumber) return [];
    return {
      parts: replaceLast(parts, last.replace(at, '')),
      clues: areas ? [...clues, areas] : clues,
      zip: match.groups?.zip,
    };
  });
}

/**
 * Takes a country, a postcode and a region off the end, each where there is
 * one. `CA` and `Georgia` can be either kind of area, so every reading is
 * kept, with the regions and the fullest readings first.
 */
export function readAddress(address: string): Reading[] {
  const parts = address
    .split(/[,;\n]/)
    .map(placeKey)
    .filter(Boolean);
  const whole: Reading = { parts, clues: [] };
  return [whole, ...takeArea(whole, countriesNamed)]
    .flatMap((reading) => [...takePostcode(reading), reading])
    .flatMap((reading) => [...takeArea(reading, regionsNamed), reading])
    .filter(({ clues, zip }) => clues.length > 0 || zip);
}
