import type { ErrorReply } from '@coffee-cart/core/contracts/common';

export class ApiError extends Error {
  readonly code: ErrorReply['code'];
  readonly fields: Record<string, string>;
  /** With `stale`: the record as someone else saved it. */
  readonly current: unknown;

  /** `status` is 0 when our server did not answer. */
  constructor(
    readonly status: number,
    reply: ErrorReply,
  ) {
    super(reply.message);
    this.code = reply.code;
    this.fields = reply.fields ?? {};
    this.current = reply.current;
  }
}

/** Nothing came back, so a write may or may not have been applied. */
export const isUnanswered = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 0;

const TRY_LATER = [401, 408, 429];

/** The server said no to the request itself: sending it again cannot help. */
export const isRefusal = (error: unknown): error is ApiError =>
  error instanceof ApiError &&
  error.status >= 400 &&
  error.status < 500 &&
  !TRY_LATER.includes(error.status);

export const hasCode = (
  error: unknown,
  code: ErrorReply['code'],
): error is ApiError => error instanceof ApiError && error.code === code;

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.';
