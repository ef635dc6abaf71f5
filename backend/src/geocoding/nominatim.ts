import { isOnEarth } from '@coffee-cart/core/places';
import type { Match } from './match-area';

interface Place {
  lat: string;
  lon: string;
  display_name: string;
  place_rank: number;
}

const TIMEOUT_MS = 3000;

// Nominatim ranks a place by size, from a continent at 0 to a house at 30.
const LARGEST_TOWN_RANK = 12;
const LARGEST_STREET_RANK = 26;

/** Null when nothing as small as a town matches. Throws when the server fails. */
export async function searchNominatim(
  baseUrl: string,
  address: string,
): Promise<Match | null> {
  const query = new URLSearchParams({
    q: address,
    format: 'jsonv2',
    limit: '1',
  });
  const reply = await fetch(`${baseUrl}/search?${query}`, {
    headers: { 'User-Agent': 'CoffeeCart/1.0' },
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!reply.ok) throw new Error(`it answered ${reply.status}`);
  const [place] = (await reply.json()) as Place[];
  if (!place || place.place_rank < LARGEST_TOWN_RANK) return null;

  const spot = { lat: parseFloat(place.lat), lng: parseFloat(place.lon) };
  if (!isOnEarth(spot)) throw new Error('its answer had no coordinates');
  return {
    ...spot,
    precision: place.place_rank < LARGEST_STREET_RANK ? 'town' : 'street',
    place: place.display_name,
  };
}
