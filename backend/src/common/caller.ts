import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import type { AccessMode, Database } from '../database/database';
import { onlyOnce } from './idempotency';
import type { Identity, Scope } from './scope';

type Work<T> = (scope: Scope) => Promise<T>;

/**
 * A member's way into the database. Slow work (mail, images, other servers)
 * goes before or after a transaction, never inside one.
 */
export class Caller {
  constructor(
    readonly identity: Identity,
    private readonly database: Database,
    private readonly request: Request,
  ) {}

  read<T>(work: Work<T>): Promise<T> {
    return this.database.asMember(this.identity.member.id, 'read', (tx) =>
      work({ ...this.identity, tx }),
    );
  }

  /** At most one a request: it owns the request's idempotency key. */
  write<T>(
    work: Work<T>,
    mode: Exclude<AccessMode, 'read'> = 'write',
  ): Promise<T> {
    return this.database.asMember(this.identity.member.id, mode, (tx) =>
      onlyOnce({ ...this.identity, tx }, this.request, work),
    );
  }
}

export const As = createParamDecorator(
  (_, context) =>
    context.switchToHttp().getRequest<{ caller: Caller }>().caller,
);
