import { dateAt } from '@coffee-cart/core/dates';
import {
  useMemo,
  useSyncExternalStore,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';
import { AccountContext, type Account } from './account';

const CLOCK_TICK_MS = 30_000;

function watchClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, CLOCK_TICK_MS);
  const appState = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

export function AccountProvider({
  member,
  business,
  children,
}: Account & { children: ReactNode }): ReactElement {
  const today = useSyncExternalStore(watchClock, () =>
    dateAt(new Date(), business.timeZone),
  );
  const account = useMemo(
    () => ({ member, business, today }),
    [member, business, today],
  );
  return <AccountContext value={account}>{children}</AccountContext>;
}
