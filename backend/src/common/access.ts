import type { Audience } from '@coffee-cart/core/permissions';
import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension, ApiOperation } from '@nestjs/swagger';

/** `signed-in` also admits someone who has no business yet. */
export type RouteAudience = Audience | 'signed-in' | 'anyone';

export const AUDIENCE = 'audience';

/** Opens a route to an audience and describes it. Without it, none gets in. */
export function For(audience: RouteAudience, summary: string): MethodDecorator {
  return applyDecorators(
    SetMetadata(AUDIENCE, audience),
    ApiOperation({ summary }),
    ApiExtension('x-audience', audience),
    ...(audience === 'anyone' ? [] : [ApiBearerAuth()]),
  );
}
