import type { ErrorReply } from '@coffee-cart/core/contracts/common';

type Details = Pick<ErrorReply, 'fields' | 'current'>;

/** A refusal that the caller can act on. It carries its own status. */
export class AppError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorReply['code'],
    message: string,
    readonly details: Details = {},
  ) {
    super(message);
  }
}

export class InvalidError extends AppError {
  /** Takes one message, or a message for each bad field. */
  constructor(problem: string | Record<string, string>) {
    if (typeof problem === 'string') {
      super(400, 'invalid', problem);
    } else {
      const lines = Object.entries(problem).map((entry) => entry.join(': '));
      super(400, 'invalid', lines.slice(0, 5).join(' '), { fields: problem });
    }
  }
}

export class ForbiddenError extends AppError {
  constructor(message = 'Only an owner can do this.') {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends AppError {
  constructor(what: string) {
    super(404, 'not_found', `That ${what} does not exist.`);
  }
}

/** Someone else saved first. The app shows `current` beside what was typed. */
export class StaleError extends AppError {
  constructor(message: string, current: unknown) {
    super(409, 'stale', message, { current });
  }
}

export class DiskFullError extends AppError {
  constructor() {
    super(
      507,
      'disk_full',
      "The server's disk is full, so this was not saved.",
    );
  }
}

export class RateLimitedError extends AppError {
  constructor(message = 'Too many requests. Wait a minute and try again.') {
    super(429, 'rate_limited', message);
  }
}
