import { admits, type Role } from '@coffee-cart/core/permissions';
import { lazy, type ComponentType } from 'react';
import type { Area, ScreenEntry, Tile } from './area';
import { AREAS } from './areas';
import type { RouteName } from './routes';

export interface RegisteredScreen {
  name: RouteName;
  path: string;
  component: ComponentType;
  area: Area;
}

const SCREENS = AREAS.flatMap((area) =>
  (Object.entries(area.screens) as [RouteName, ScreenEntry][]).map(
    ([name, { path, load, audience = area.audience }]) => ({
      name,
      path,
      audience,
      area,
      component: lazy(load) as unknown as ComponentType,
    }),
  ),
);

/** A screen that a role may not see is never registered, and has no address. */
export function screensFor(role: Role): RegisteredScreen[] {
  return SCREENS.filter(({ audience }) => admits(audience, role));
}

export function tilesFor(role: Role): Tile[] {
  const open = new Set(screensFor(role).map(({ name }) => name));
  return AREAS.flatMap(({ tile }) =>
    tile && open.has(tile.route) ? [tile] : [],
  );
}

export function areaOf(route: string): Area | undefined {
  return SCREENS.find(({ name }) => name === route)?.area;
}
