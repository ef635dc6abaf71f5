import type { Coordinates } from '@coffee-cart/core/contracts/events';
import { isOnEarth } from '@coffee-cart/core/places';
import { decode, expand } from 'pluscodes';
import type { Gazetteer } from './gazetteer';
import { matchArea } from './match-area';

// `45.5189, -122.6793`, or `45.5189° N, 122.6793° W`.
const COORDINATES =
  /(?<![\d.])(-?\d{1,3}\.\d+)°? ?([NS])?[,\s]+(-?\d{1,3}\.\d+)°?(?: ?([EW])\b)?/;

// Digits past the second after the plus are dropped: they move the pin a few
// metres, and the library expands a code that has them wrongly.
const PLUS_CODE =
  /\b((?:[2-9CFGHJMPQRVWX]{2}){2,4}\+[2-9CFGHJMPQRVWX]{2})[2-9CFGHJMPQRVWX]*\b/;
const FULL_CODE_LENGTH = 11;

function readCoordinates(text: string): Coordinates | null {
  const [, lat, northSouth, lng, eastWest] = COORDINATES.exec(text) ?? [];
  if (!lat || !lng) return null;
  return {
    lat: northSouth === 'S' ? -Math.abs(Number(lat)) : Number(lat),
    lng: eastWest === 'W' ? -Math.abs(Number(lng)) : Number(lng),
  };
}

/** A short code means nothing without the town that follows it. */
function readPlusCode(text: string, gazetteer: Gazetteer): Coordinates | null {
  const [whole, code] = PLUS_CODE.exec(text) ?? [];
  if (!whole || !code) return null;
  let fullCode: string | null = code;
  if (code.length < FULL_CODE_LENGTH) {
    const near = matchArea(text.replace(whole, ''), gazetteer);
    fullCode =
      near && expand(code, { latitude: near.lat, longitude: near.lng });
  }
  const spot = fullCode && decode(fullCode);
  return spot ? { lat: spot.latitude, lng: spot.longitude } : null;
}

/** Coordinates or a plus code, pasted anywhere in an address. */
export function matchSpot(
  address: string,
  gazetteer: Gazetteer,
): Coordinates | null {
  const text = address.toUpperCase().replaceAll('−', '-');
  const spot = readCoordinates(text) ?? readPlusCode(text, gazetteer);
  return spot && isOnEarth(spot) ? spot : null;
}
