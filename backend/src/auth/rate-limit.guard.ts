import { Injectable, type ExecutionContext } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { RateLimitedError } from '../common/errors';
import type { GuardedRequest } from './access.guard';

/** One allowance across all routes: per session, or per caller without one. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  protected override async getTracker(
    request: GuardedRequest,
  ): Promise<string> {
    return request.session?.tokenHash ?? String(request.ip);
  }

  protected override generateKey(_: ExecutionContext, tracker: string): string {
    return tracker;
  }

  protected override async throwThrottlingException(): Promise<void> {
    throw new RateLimitedError();
  }
}
