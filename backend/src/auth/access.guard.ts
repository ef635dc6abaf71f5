import { admits } from '@coffee-cart/core/permissions';
import {
  createParamDecorator,
  Injectable,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import { AUDIENCE, type RouteAudience } from '../common/access';
import { Caller } from '../common/caller';
import { ForbiddenError } from '../common/errors';
import { Database } from '../database/database';
import { NoBusinessError, UnauthenticatedError } from './auth.errors';
import { SessionsService, type Session } from './sessions.service';

export interface GuardedRequest extends Request {
  session?: Session;
  caller?: Caller;
}

export const CurrentSession = createParamDecorator(
  (_, context) => context.switchToHttp().getRequest<GuardedRequest>().session,
);

/** Checks the session, then the role, on every request. */
@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessions: SessionsService,
    private readonly database: Database,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const audience = this.reflector.get<RouteAudience | undefined>(
      AUDIENCE,
      context.getHandler(),
    );
    if (!audience) throw new ForbiddenError('This route names no audience.');
    if (audience === 'anyone') return true;

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    const header = request.headers.authorization ?? '';
    const token = /^Bearer +(\S+)$/i.exec(header)?.[1];
    if (!token) throw new UnauthenticatedError();
    request.session = await this.sessions.resume(token);
    if (audience === 'signed-in') return true;

    const { identity } = request.session;
    if (!identity) throw new NoBusinessError();
    if (!admits(audience, identity.member.role)) throw new ForbiddenError();
    request.caller = new Caller(identity, this.database, request);
    return true;
  }
}
