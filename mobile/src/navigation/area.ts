import type { Audience } from '@coffee-cart/core/permissions';
import type { ComponentType } from 'react';
import type { Icon } from '../components/icon';
import type { Tone } from '../theme';
import type { RouteName, RouteProps } from './routes';

export interface ScreenEntry<Name extends RouteName = RouteName> {
  /** Under `/app/`, such as `vendors/:id`. Other parameters go in the query. */
  path: string;
  load: () => Promise<{ default: ComponentType<RouteProps<Name>> }>;
  /** By default, the area's. */
  audience?: Audience;
}

/** An area's place in the shortcut grid and the sidebar. */
export interface Tile {
  title: string;
  icon: Icon;
  tone: Tone;
  route: RouteName;
}

export interface Area {
  audience: Audience;
  tile?: Tile;
  screens: { [Name in RouteName]?: ScreenEntry<Name> };
}
