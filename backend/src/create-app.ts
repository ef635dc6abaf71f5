import 'reflect-metadata';
import { LIMITS } from '@coffee-cart/core/contracts/limits';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import type { RequestHandler } from 'express';
import { AppModule } from './app.module';
import { ErrorFilter } from './common/error.filter';
import { AppError } from './common/errors';
import type { Platform } from './common/platform.module';
import { requestLog } from './common/request-log';
import { DtoPipe } from './common/validation.pipe';
import { diskReserve } from './http/disk-reserve';
import { serveOpenApi } from './http/open-api';
import { securityHeaders } from './http/security-headers';
import { serveWebApp } from './http/web-app';

// The default level takes longer on a large reply than its smaller size saves.
const QUICK_COMPRESSION = { level: 1, chunkSize: 65_536 };

const apiDefaults: RequestHandler = (request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  // Any other body would be ignored, and an edit would seem to have worked.
  const isUnreadable =
    request.headers['content-length'] !== '0' &&
    request.is(['json', 'multipart/form-data']) === false;
  if (!isUnreadable) return next();
  next(
    new AppError(
      415,
      'invalid',
      'Send JSON, with Content-Type: application/json.',
    ),
  );
};

/** The whole server, ready to listen, on a database that is migrated. */
export async function createApp(
  platform: Platform,
): Promise<NestExpressApplication> {
  const { settings, terminal } = platform;
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.on(platform),
    {
      bodyParser: false,
      abortOnError: false,
      logger: false,
    },
  );
  app.set('trust proxy', settings.trustedProxies);
  app.set('etag', false);
  app.use(securityHeaders(settings));
  serveWebApp(app);
  app.use(
    requestLog(terminal),
    compression(QUICK_COMPRESSION),
    apiDefaults,
    diskReserve(settings),
  );
  app.useBodyParser('json', { limit: LIMITS.jsonBytes });
  app.useGlobalPipes(new DtoPipe());
  app.useGlobalFilters(new ErrorFilter(terminal));
  serveOpenApi(app);
  return app.init();
}
