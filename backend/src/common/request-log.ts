import { randomUUID } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Terminal } from './terminal';

/** One line a request. It leaves out the query, the headers and the body. */
export function requestLog(terminal: Terminal): RequestHandler {
  // Printing blocks, so replies that finish together share one write.
  const lines: string[] = [];
  const flush = (): void => terminal.print(lines.splice(0).join('\n'));

  return (request, response, next) => {
    const started = performance.now();
    const id = randomUUID().slice(0, 8);
    const { method, path } = request;
    response.setHeader('X-Request-Id', id);
    response.once('finish', () => {
      const took = Math.round(performance.now() - started);
      if (lines.length === 0) setImmediate(flush);
      lines.push(
        `${new Date().toISOString()} ${id} ${method} ${path} ${response.statusCode} ${took}ms`,
      );
    });
    next();
  };
}
