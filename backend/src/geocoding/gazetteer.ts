import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Coordinates, Landmark } from '@coffee-cart/core/contracts/events';
import { distanceKm } from '@coffee-cart/core/places';
import { readPlaceData } from './place-data';
import { placeKey } from './place-key';

export interface Town extends Landmark {
  country: string;
  region: string;
  population: number;
}

export interface Zip extends Coordinates {
  code: string;
  town: string;
  state: string;
}

/** What people write, and what the data calls it. */
const ALIASES = new Map([
  ['new york', 'new york city'],
  ['nyc', 'new york city'],
  ['washington', 'washington dc'],
  ['quebec city', 'quebec'],
  ['newcastle', 'newcastle upon tyne'],
  ['frankfurt', 'frankfurt am main'],
  ['munchen', 'munich'],
  ['cologne', 'koln'],
]);

const LINES_PER_TURN = 1000;
const LANDMARKS = { most: 8, withinKm: 20, apartKm: 5 };

const shelfOf = (key: string): string => key.slice(0, 4);
const cellOf = (lat: number, lng: number): string =>
  `${Math.floor(lat)} ${Math.floor(lng)}`;

function toTown(line: string): Town {
  const [name = '', country = '', region = '', population, lat, lng] =
    line.split('\t');
  return {
    name,
    country,
    region,
    population: Number(population),
    lat: Number(lat),
    lng: Number(lng),
  };
}

function file(index: Map<string, string[]>, key: string, line: string): void {
  const lines = index.get(key);
  if (lines) lines.push(line);
  else index.set(key, [line]);
}

const byPopulation = (a: Town, b: Town): number => b.population - a.population;

/** The embedded towns and ZIP codes. They stay text until one is asked for. */
export class Gazetteer {
  private readonly shelves = new Map<string, string[]>();
  private readonly cells = new Map<string, string[]>();

  private constructor(private readonly zips: string) {}

  static async load(): Promise<Gazetteer> {
    const { towns, zips } = await readPlaceData();
    const gazetteer = new Gazetteer(`\n${zips}\n`);
    let count = 0;
    for (const [line] of towns.matchAll(/.+/g)) {
      const { name, lat, lng, population } = toTown(line);
      file(gazetteer.shelves, shelfOf(placeKey(name)), line);
      if (population > 0) file(gazetteer.cells, cellOf(lat, lng), line);
      if (++count % LINES_PER_TURN === 0) await nextTurn();
    }
    return gazetteer;
  }

  /** Largest first. */
  townsNamed(key: string): Town[] {
    return [key, ALIASES.get(key)]
      .filter((name) => name !== undefined)
      .flatMap((name) =>
        (this.shelves.get(shelfOf(name)) ?? [])
          .map(toTown)
          .filter((town) => placeKey(town.name) === name),
      )
      .sort(byPopulation);
  }

  zip(code: string): Zip | null {
    const at = this.zips.indexOf(`\n${code}\t`) + 1;
    if (at === 0) return null;
    const [, town = '', state = '', lat, lng] = this.zips
      .slice(at, this.zips.indexOf('\n', at))
      .split('\t');
    return { code, town, state, lat: Number(lat), lng: Number(lng) };
  }

  /** The largest towns nearby that stand far enough apart to be labelled. */
  landmarksAround(spot: Coordinates): Landmark[] {
    const steps = [-1, 0, 1];
    const nearby = steps
      .flatMap((up) => steps.map((on) => cellOf(spot.lat + up, spot.lng + on)))
      .flatMap((cell) => this.cells.get(cell) ?? [])
      .map(toTown)
      .filter((town) => distanceKm(spot, town) <= LANDMARKS.withinKm)
      .sort(byPopulation);
    const chosen: Landmark[] = [];
    for (const { name, lat, lng } of nearby) {
      const crowded = chosen.some(
        (other) => distanceKm(other, { lat, lng }) < LANDMARKS.apartKm,
      );
      if (!crowded) chosen.push({ name, lat, lng });
    }
    return chosen.slice(0, LANDMARKS.most);
  }
}
