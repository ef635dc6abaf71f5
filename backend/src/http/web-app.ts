import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Request, RequestHandler } from 'express';
import serveCompressed from 'express-static-gzip';
import { WEB_APP_DIR } from '../paths';

const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

const isPageRequest = ({ method, path }: Request): boolean =>
  (method === 'GET' || method === 'HEAD') && !/\.\w+$/.test(path);

/** Serves the built app under /app/, where every screen's URL is one page. */
export function serveWebApp(app: NestExpressApplication): void {
  const toIndex: RequestHandler = (request, _, next) => {
    if (isPageRequest(request)) request.url = '/index.html';
    next();
  };
  const files = serveCompressed(WEB_APP_DIR, {
    enableBrotli: true,
    orderPreference: ['br'],
    serveStatic: {
      setHeaders: (response, path) => {
        // Home's address is /app, which lies just outside the worker's folder.
        response.setHeader('Service-Worker-Allowed', '/app');
        response.setHeader(
          'Cache-Control',
          HASHED_FILE.test(path)
            ? 'public, max-age=31536000, immutable'
            : 'no-cache',
        );
      },
    },
  });
  app.use('/app', toIndex, files);
  app
    .getHttpAdapter()
    .getInstance()
    .get('/', (_, response) => response.redirect('/app/'));
}
