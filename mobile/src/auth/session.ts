import type { Me } from '@coffee-cart/core/contracts/account';
import { replaceEqualDeep } from '@tanstack/react-query';
import { create } from 'zustand';
import { openStore } from '../device/storage';
import { tokenStore } from '../device/token-store';

interface Session {
  /** False until the saved session has been read from the device. */
  restored: boolean;
  token: string | null;
  /** The last known answer to `GET /me`, so that the app opens offline. */
  me: Me | null;
  /** Why the last session ended, for the sign-in screen. */
  notice: string | null;
  typedServerUrl: string | null;
}

export type Ending = 'signed-out' | 'expired' | 'deactivated' | 'replaced';
type SignOutListener = (ending: Ending, memberId: string) => unknown;

const saved = openStore('session');
const signOutListeners = new Set<SignOutListener>();

export const useSession = create<Session>(() => ({
  restored: false,
  token: null,
  me: null,
  notice: null,
  typedServerUrl: null,
}));

/** For whatever keeps a member's data on the device. */
export function onSignOut(listener: SignOutListener): () => void {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

export async function restoreSession(): Promise<void> {
  try {
    const [token, me, typedServerUrl] = await Promise.all([
      tokenStore.read(),
      saved.getItem('me'),
      saved.getItem('server'),
    ]);
    useSession.setState({
      token,
      me: token && me ? (JSON.parse(me) as Me) : null,
      typedServerUrl,
    });
  } finally {
    useSession.setState({ restored: true });
  }
}

export async function beginSession(token: string): Promise<void> {
  await endSession('replaced');
  await tokenStore.write(token);
  useSession.setState({ token });
}

export async function setMe(token: string, fresh: Me): Promise<void> {
  const session = useSession.getState();
  const me = replaceEqualDeep(session.me, fresh);
  if (token !== session.token || me === session.me) return;
  useSession.setState({ me });
  await saved.setItem('me', JSON.stringify(me));
}

export async function endSession(
  ending: Ending,
  notice: string | null = null,
): Promise<void> {
  const memberId = useSession.getState().me?.member?.id;
  useSession.setState({ token: null, me: null, notice });
  await Promise.all([
    tokenStore.clear(),
    saved.removeItem('me'),
    ...[...signOutListeners].map(
      (listener) => memberId && listener(ending, memberId),
    ),
  ]);
}

export async function setServerUrl(typedServerUrl: string): Promise<void> {
  useSession.setState({ typedServerUrl });
  await saved.setItem('server', typedServerUrl);
}
