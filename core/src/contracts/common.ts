export interface Page<T> {
  items: T[];
  /** Pass it as `?cursor=` for the next page. */
  next: string | null;
}

/** The codes that any route may give. A feature adds its own beside them. */
export type CommonErrorCode =
  | 'invalid'
  | 'unauthenticated'
  | 'deactivated'
  | 'no_business'
  | 'forbidden'
  | 'not_found'
  | 'conflict'
  | 'stale'
  | 'too_large'
  | 'rate_limited'
  | 'unavailable'
  | 'disk_full'
  | 'internal';

export interface ErrorReply {
  code: CommonErrorCode | (string & {});
  message: string;
  /** A message for each bad field, keyed by its path: `lines.2.quantity`. */
  fields?: Record<string, string>;
  /** With `stale`: the record as someone else saved it. */
  current?: unknown;
}

/** Sent with a write that waited on the device, to date it correctly. */
export interface Queued {
  queuedMs?: number;
}

export const DEACTIVATED_MESSAGE = 'Account deactivated, contact your owner';
