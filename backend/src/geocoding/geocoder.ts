import type { Coordinates, Pin } from '@coffee-cart/core/contracts/events';
import { Logger } from '@nestjs/common';
import { Gazetteer } from './gazetteer';
import { matchArea, type Match } from './match-area';
import { matchSpot } from './match-spot';
import { searchNominatim } from './nominatim';

let loading: Promise<Gazetteer> | undefined;

const loadGazetteer = (): Promise<Gazetteer> =>
  (loading ??= Gazetteer.load().catch((error: unknown) => {
    loading = undefined;
    throw error;
  }));

/** Turns an address into a pin, with no hosted service. */
export class Geocoder {
  private readonly logger = new Logger(Geocoder.name);

  constructor(private readonly nominatimUrl?: string) {}

  async locate(address: string): Promise<Pin | null> {
    if (address.trim() === '') return null;
    const gazetteer = await loadGazetteer();
    const spot = matchSpot(address, gazetteer);
    if (spot) return this.pinAt(spot);

    const found = await this.askNominatim(address);
    const match =
      found?.precision === 'street'
        ? found
        : (matchArea(address, gazetteer) ?? found);
    return match && { ...match, landmarks: gazetteer.landmarksAround(match) };
  }

  async pinAt({ lat, lng }: Coordinates): Promise<Pin> {
    const landmarks = (await loadGazetteer()).landmarksAround({ lat, lng });
    return { lat, lng, precision: 'exact', place: null, landmarks };
  }

  private async askNominatim(address: string): Promise<Match | null> {
    if (!this.nominatimUrl) return null;
    try {
      return await searchNominatim(this.nominatimUrl, address);
    } catch (error) {
      this.logger.warn(
        `GEOCODER_URL failed (${(error as Error).message}), so the embedded data is used.`,
      );
      return null;
    }
  }
}
