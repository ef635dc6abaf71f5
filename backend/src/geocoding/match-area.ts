import type { Pin } from '@coffee-cart/core/contracts/events';
import { distanceKm } from '@coffee-cart/core/places';
import { isWithin, labelOf, type Area } from './areas';
import type { Gazetteer, Town, Zip } from './gazetteer';
import { endings, readAddress, type Reading } from './read-address';

export type Match = Omit<Pin, 'landmarks'>;

/** A ZIP code further than this from its town is taken to be mistyped. */
const ZIP_REACH_KM = 50;

/** Besides the US, where five digits alone vouch for a town. */
const FIVE_DIGIT_COUNTRIES = 'DE EE ES FI FR HR IT MX MY TH TR'.split(' ');

const fits = (place: Area, { clues }: Reading): boolean =>
  clues.every((areas) => areas.some((area) => isWithin(place, area)));

/** What could name the town, best first. A name never spans a comma. */
function townNames({ parts }: Reading): string[] {
  const last = endings(parts.at(-1) ?? '')
    // `5 Windsor Ct` is a street, not a town in Connecticut.
    .filter(({ before }) => parts.length > 1 || !/^\d+$/.test(before))
    .map(({ ending }) => ending);
  // The last part may be a county, as in `Bath, Somerset, UK`.
  return [...last, ...parts.slice(-2, -1)];
}

function findTowns(
  reading: Reading,
  zip: Zip | null,
  gazetteer: Gazetteer,
): Town[] {
  const isSupported = (town: Town): boolean =>
    reading.clues.length > 0
      ? fits(town, reading)
      : FIVE_DIGIT_COUNTRIES.includes(town.country) ||
        (town.country === 'US' && town.region === zip?.state);
  for (const name of townNames(reading)) {
    const towns = gazetteer.townsNamed(name).filter(isSupported);
    if (towns.length > 0) return towns;
  }
  return [];
}

function isZipTrusted(zip: Zip, towns: Town[], reading: Reading): boolean {
  if (!fits({ country: 'US', region: zip.state }, reading)) return false;
  return towns.length > 0
    ? towns.some((town) => distanceKm(zip, town) <= ZIP_REACH_KM)
    : reading.clues.length > 0;
}

/** The ZIP code or town that ends an address. No pin beats a wrong one. */
export function matchArea(address: string, gazetteer: Gazetteer): Match | null {
  for (const reading of readAddress(address)) {
    const zip = reading.zip ? gazetteer.zip(reading.zip) : null;
    const towns = findTowns(reading, zip, gazetteer);
    if (zip && isZipTrusted(zip, towns, reading)) {
      const place = `${zip.town}, ${zip.state} ${zip.code}`;
      return { lat: zip.lat, lng: zip.lng, precision: 'postcode', place };
    }
    const [town] = towns;
    if (town) {
      const place = `${town.name.split(',')[0]}, ${labelOf(town)}`;
      return { lat: town.lat, lng: town.lng, precision: 'town', place };
    }
  }
  return null;
}
