import type { Role } from '@coffee-cart/core/permissions';
import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
} from '@react-navigation/native';
import { takeDestination } from '../auth/sign-in-link';
import { pathsClosedTo, screensFor } from './registry';
import { isTab, TABS } from './routes';

const SCHEME = 'coffeecart://';

type RootParams = { [TABS]: NavigatorScreenParams<ParamListBase> };

export function linkingFor(role: Role): LinkingOptions<RootParams> {
  const pathsOf = (tabs: boolean): Record<string, string> =>
    Object.fromEntries(
      screensFor(role)
        .filter(({ name }) => isTab(name) === tabs)
        .map(({ name, path }) => [name, path]),
    );
  const stack = {
    ...pathsOf(false),
    // Or an employee's `equipment/costs` would be taken for a machine's id.
    NotFound: { path: '*', alias: pathsClosedTo(role) },
  };
  return {
    prefixes: [SCHEME],
    getInitialURL: () => {
      const path = takeDestination();
      return path && SCHEME + path;
    },
    config: {
      path: 'app',
      // Home sits under any linked screen, so Back always has somewhere to go.
      initialRouteName: TABS,
      screens: { [TABS]: { screens: pathsOf(true) }, ...stack },
    },
  };
}
