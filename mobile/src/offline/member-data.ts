import type { Self } from '@coffee-cart/core/contracts/account';
import { useEffect, useState } from 'react';
import { watchConnection } from './connection';
import { openDrafts } from './drafts';
import { storeOf } from './member-stores';
import { openOutbox } from './outbox';
import { openSavedQueries } from './saved-queries';

/** Opens what the device holds for a member; true once screens can use it. */
export function useMemberData({ id, role }: Self): boolean {
  const [opened, setOpened] = useState(false);
  useEffect(() => watchConnection(), []);
  useEffect(() => {
    const lifetime = new AbortController();
    const { signal } = lifetime;
    // A device whose storage fails still works online.
    void Promise.allSettled([
      openSavedQueries(storeOf(id, 'queries'), role, signal),
      openDrafts(storeOf(id, 'drafts'), signal),
      openOutbox(storeOf(id, 'queue'), signal),
    ]).then(() => setOpened(true));
    return () => lifetime.abort();
  }, [id, role]);
  return opened;
}
