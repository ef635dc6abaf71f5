import { SIGN_IN_LINK_PATH } from '@coffee-cart/core/contracts/account';
import { useEffect, useState } from 'react';
import { signIn } from '../api/account';
import { messageOf } from '../api/errors';
import { toast } from '../components/overlays/toast';
import { showPath, watchLinks } from '../device/links';
import { openStore } from '../device/storage';
import { useSession } from './session';

const HOME = '/app/';
const saved = openStore('sign-in');

/** Where a link pointed, until navigation is there to open it. */
let destination: string | null = null;

const pathOf = (url: string): string | null =>
  /\/app\/.*$/.exec(url)?.[0] ?? null;

export function takeDestination(): string | null {
  const path = destination;
  destination = null;
  return path;
}

/** The e-mail's link opens a new tab, which should end up where this one is. */
export function rememberDestination(): void {
  saved.setItem('destination', destination ?? HOME).catch(console.warn);
}

async function signInByLink(linkToken: string): Promise<void> {
  showPath(HOME);
  try {
    await signIn({ linkToken });
  } catch (error) {
    if (useSession.getState().token)
      toast(messageOf(error), { tone: 'danger' });
    else useSession.setState({ notice: messageOf(error) });
    return;
  }
  destination = await saved.getItem('destination');
  showPath(destination ?? HOME);
  await saved.removeItem('destination');
}

/** Spends a sign-in link as it is opened. True until links have been seen to. */
export function useSignInLink(): boolean {
  const [busy, setBusy] = useState(true);
  useEffect(() => {
    let spending = 0;
    const settle = (): void => setBusy(spending > 0);
    const stop = watchLinks((url) => {
      const [, linkToken] = url.split(SIGN_IN_LINK_PATH);
      if (!linkToken) {
        destination = pathOf(url);
        return;
      }
      spending++;
      settle();
      void signInByLink(linkToken).finally(() => {
        spending--;
        settle();
      });
    });
    settle();
    return stop;
  }, []);
  return busy;
}
