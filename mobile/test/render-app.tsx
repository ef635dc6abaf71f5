import type { Business, Self } from '@coffee-cart/core/contracts/account';
import type { Role } from '@coffee-cart/core/permissions';
import {
  act,
  cleanupAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { queryClient } from '../src/api/query-client';
import { App } from '../src/App';
import {
  beginSession,
  setMe,
  setServerUrl,
  useSession,
} from '../src/auth/session';
import { useDialogs } from '../src/components/overlays/dialog';
import { dismissToast } from '../src/components/overlays/toast';
import { navigationRef } from '../src/navigation/Workspace';
import { checkConnection } from '../src/offline/connection';
import { CannedServer, type Replies } from './canned-server';
import { EMPTY_HOME } from './empty-home';

export { noAnswer, page, refusal } from './canned-server';

export const BUSINESS: Business = {
  id: 'business',
  name: 'Corner Cart',
  timeZone: 'UTC',
  currency: 'USD',
  expiryWarnDays: 30,
  publicUrl: 'http://cart.test',
  createdAt: '2026-01-01T00:00:00Z',
};

const PRICING = {
  targetMarginPercent: '70',
  pricesIncludeTax: false,
  taxPercent: '0',
  priceStep: '0.05',
};

export const memberAs = (role: Role): Self => ({
  id: role,
  businessId: BUSINESS.id,
  name: role === 'owner' ? 'Olive Owner' : 'Eli Employee',
  email: `${role}@example.com`,
  phone: null,
  role,
  status: 'active',
});

interface Options {
  /** Null starts signed out. */
  as?: Role | null;
  business?: Partial<Business>;
  replies?: Replies;
}

async function quit() {
  await cleanupAsync();
  queryClient.clear();
  useSession.setState(useSession.getInitialState());
  useDialogs.setState([], true);
  dismissToast();
}

afterEach(quit);

async function launch(path: string, signedIn: boolean) {
  jest
    .mocked(Linking.getLinkingURL)
    .mockReturnValue(`coffeecart://app/${path}`);
  render(<App />);
  await waitFor(() => {
    expect(
      signedIn ? navigationRef.isReady() : useSession.getState().restored,
    ).toBe(true);
    expect(screen.queryAllByRole('heading')).not.toHaveLength(0);
  });
}

/** Starts the whole app at `/app/<path>`, against canned replies. */
export async function renderApp(
  path: string,
  { as = 'owner', business, replies }: Options = {},
) {
  const me = {
    member: as && memberAs(as),
    business: as && {
      ...BUSINESS,
      ...(as === 'owner' && PRICING),
      ...business,
    },
  };
  const server = new CannedServer({
    'GET /health': {},
    'GET /me': me,
    'GET /home': EMPTY_HOME,
    ...replies,
  });
  await setServerUrl('http://cart.test');
  if (as) {
    await beginSession('token');
    await setMe('token', me);
  }
  await launch(path, as !== null);

  const setReachable = (reachable: boolean) =>
    act(async () => {
      server.reachable = reachable;
      await checkConnection();
    });
  return {
    server,
    goOffline: () => setReachable(false),
    goOnline: () => setReachable(true),
    /** Closes the app and opens it again, keeping only the device's storage. */
    restart: async (at = path) => {
      await quit();
      await launch(at, true);
    },
    /** The screen on top: its `name` and `params`. */
    route: () => navigationRef.getCurrentRoute()!,
  };
}
