import { mkdirSync } from 'node:fs';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { Platform } from '../common/platform.module';
import type { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import type { Database } from '../database/database';
import { migrate } from '../database/migrations';

const GRACE_MS = 5000;
// Longer than a proxy's, which would otherwise reuse a closing connection.
const KEEP_ALIVE_MS = 75_000;

const LISTEN_FAILURES: Record<string, string> = {
  EADDRINUSE: 'is already in use. Stop what is using it, or set another PORT.',
  EACCES: 'needs more rights than this user has. Set another PORT.',
  EADDRNOTAVAIL: 'is not an address of this machine. Check HOST.',
  ENOTFOUND: 'is not an address of this machine. Check HOST.',
};

export function prepareDataDir({ dataDir }: Settings): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new SetupError(`Cannot use DATA_DIR: ${(error as Error).message}.`);
  }
}

/** Loads the server's code while the database is still opening. */
export async function serve(
  opening: Promise<Database>,
  platform: Omit<Platform, 'database'>,
): Promise<NestExpressApplication> {
  const [database, { createApp }] = await Promise.all([
    opening,
    import('../create-app'),
  ]);
  const { host, port } = platform.settings;
  try {
    await migrate(database);
    const app = await createApp({ ...platform, database });
    app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_MS;
    await app.listen(port, host);
    stopOnSignal(app, database);
    return app;
  } catch (error) {
    await database.close();
    const reason = LISTEN_FAILURES[(error as NodeJS.ErrnoException).code ?? ''];
    throw reason ? new SetupError(`${host}:${port} ${reason}`) : error;
  }
}

function stopOnSignal(app: NestExpressApplication, database: Database): void {
  let stopping = false;
  const stop = async (): Promise<void> => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => app.getHttpServer().closeAllConnections(), GRACE_MS);
    await app.close();
    await database.close();
    process.exit(0);
  };
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
    process.on(signal, stop);
}
