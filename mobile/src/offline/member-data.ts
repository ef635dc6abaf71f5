import type { Self } from '@coffee-cart/core/contracts/account';
import { useEffect, useState } from 'react';
import { onSignOut } from '../auth/session';
import type { KeyValueStore } from '../device/key-value-store';
import { openStore } from '../device/storage';
import { watchConnection } from './connection';
import { openDrafts } from './drafts';
import { openOutbox } from './outbox';
import { openSavedQueries } from './saved-queries';

const storeOf = (
  memberId: string,
  part: 'queries' | 'drafts' | 'queue',
): KeyValueStore => openStore(`${memberId}/${part}`);

// Unsent work waits for its author's next sign-in, unless they can have none.
onSignOut((ending, memberId) =>
  Promise.all([
    storeOf(memberId, 'queries').clear(),
    (ending === 'signed-out' || ending === 'deactivated') &&
      storeOf(memberId, 'drafts').clear(),
    ending === 'deactivated' && storeOf(memberId, 'queue').clear(),
  ]),
);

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
