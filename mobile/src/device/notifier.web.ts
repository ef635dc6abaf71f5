import type { Notifier } from './notifier-types';

/** A closed page can be woken only by a push service, and we use none. */
export const notifier: Notifier = {
  available: false,
  permission: async () => ({ granted: false }),
  requestPermission: async () => ({ granted: false }),
  schedule: async () => {},
  cancel: async () => {},
  pendingIds: async () => [],
  onOpen: () => () => {},
};
