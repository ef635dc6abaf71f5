import { Module } from '@nestjs/common';
import { APP_GUARD } from '@nestjs/core';
import { ThrottlerModule } from '@nestjs/throttler';
import { Settings } from '../config/settings';
import { AccessGuard } from './access.guard';
import { AuthController } from './auth.controller';
import { ChallengesService } from './challenges.service';
import { RateLimitGuard } from './rate-limit.guard';
import { SessionsService } from './sessions.service';
import { SignInLimits } from './sign-in-limits';
import { SignInService } from './sign-in.service';
import { WindowCounts } from './window-counts';

@Module({
  imports: [
    ThrottlerModule.forRootAsync({
      inject: [Settings],
      useFactory: ({ rateLimitPerMinute }: Settings) => ({
        throttlers: [{ ttl: 60_000, limit: rateLimitPerMinute }],
        storage: new WindowCounts(),
      }),
    }),
  ],
  controllers: [AuthController],
  providers: [
    ChallengesService,
    SessionsService,
    SignInLimits,
    SignInService,
    { provide: APP_GUARD, useClass: AccessGuard },
    { provide: APP_GUARD, useClass: RateLimitGuard },
  ],
  exports: [SessionsService, SignInService],
})
export class AuthModule {}
