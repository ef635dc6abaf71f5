import { onSignOut } from '../auth/session';
import type { KeyValueStore } from '../device/key-value-store';
import { openStore } from '../device/storage';

export const storeOf = (
  memberId: string,
  part: 'queries' | 'drafts' | 'queue',
): KeyValueStore => openStore(`${memberId}/${part}`);

/** Unsent work waits for its author's next sign-in, unless they can have none. */
export const clearStoresOnSignOut = (): (() => void) =>
  onSignOut((ending, memberId) =>
    Promise.all([
      storeOf(memberId, 'queries').clear(),
      (ending === 'signed-out' || ending === 'deactivated') &&
        storeOf(memberId, 'drafts').clear(),
      ending === 'deactivated' && storeOf(memberId, 'queue').clear(),
    ]),
  );
