import { admits, type Role } from '@coffee-cart/core/permissions';
import { deferred, type Deferred } from '../components/deferred';
import type { Area, ScreenEntry, Tile } from './area';
import { AREAS } from './areas';
import type { RouteName } from './routes';

export interface RegisteredScreen {
  name: RouteName;
  path: string;
  component: Deferred<object>;
  area: Area;
}

const SCREENS = AREAS.flatMap((area) =>
  (Object.entries(area.screens) as [RouteName, ScreenEntry][]).map(
    ([name, { path, load, audience = area.audience }]) => ({
      name,
      path,
      audience,
      area,
      component: deferred(load) as unknown as Deferred<object>,
    }),
  ),
);

/** A screen that a role may not see is never registered, and has no address. */
export function screensFor(role: Role): RegisteredScreen[] {
  return SCREENS.filter(({ audience }) => admits(audience, role));
}

export function pathsClosedTo(role: Role): string[] {
  return SCREENS.filter(({ audience }) => !admits(audience, role)).map(
    ({ path }) => path,
  );
}

export function tilesFor(role: Role): Tile[] {
  const open = new Set(screensFor(role).map(({ name }) => name));
  return AREAS.flatMap(({ tile }) =>
    tile && open.has(tile.route) ? [tile] : [],
  );
}

export async function preloadScreen(route: RouteName): Promise<void> {
  await SCREENS.find(({ name }) => name === route)?.component.preload();
}

/** One at a time, so that the screen in use keeps the connection. */
export async function preloadScreens(role: Role): Promise<void> {
  for (const { component } of screensFor(role)) await component.preload();
}

export function areaOf(route: string): Area | undefined {
  return SCREENS.find(({ name }) => name === route)?.area;
}
