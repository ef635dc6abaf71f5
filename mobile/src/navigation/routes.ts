/** The five bottom slots. An area that fills one declares its parameters. */
export const TAB_NAMES = [
  'Home',
  'Today',
  'Camera',
  'Stock',
  'Account',
] as const;
export type TabName = (typeof TAB_NAMES)[number];

/** Every screen's name and parameters. Each `area.ts` adds its own. */
export interface Routes {
  NotFound: undefined;
}

export type RouteName = keyof Routes;

/** A screen's name, with its parameters where it needs them. */
export type Destination<Name extends RouteName = RouteName> = {
  [N in Name]: undefined extends Routes[N]
    ? [name: N, params?: Routes[N]]
    : [name: N, params: Routes[N]];
}[Name];

export interface RouteProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

export const TABS = 'Tabs';

export const isTab = (name: string): name is TabName =>
  (TAB_NAMES as readonly string[]).includes(name);
