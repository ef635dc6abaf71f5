import type { Coordinates, Pin } from '@coffee-cart/core/contracts/events';
import { Injectable } from '@nestjs/common';
import { Terminal } from '../common/terminal';
import { Settings } from '../config/settings';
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
@Injectable()
export class Geocoder {
  constructor(
    private readonly settings: Settings,
    private readonly terminal: Terminal,
  ) {}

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
    const { geocoderUrl } = this.settings;
    if (!geocoderUrl) return null;
    try {
      return await searchNominatim(geocoderUrl, address);
    } catch (error) {
      this.terminal.print(
        `GEOCODER_URL failed (${(error as Error).message}), so the embedded data is used.`,
      );
      return null;
    }
  }
}
