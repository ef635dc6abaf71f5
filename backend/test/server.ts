import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { INestApplication } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { MemberClient } from '../src/client/api-client';
import { LocalServer } from '../src/client/local-server';
import { MovableClock } from '../src/common/clock';
import { readSettings } from '../src/config/settings';
import { createApp } from '../src/create-app';
import { rowsOf, type Database } from '../src/database/database';
import { newDatabase } from './database';

type Environment = Record<string, string>;

/** The real server on a real database, in this process. */
export class TestServer extends LocalServer {
  constructor(
    url: string,
    dataDir: string,
    readonly app: INestApplication,
    readonly database: Database,
    readonly clock: MovableClock,
    /** The lines that the server has printed. */
    readonly printed: string[],
  ) {
    super(url, dataDir);
  }

  static async start(environment: Environment = {}) {
    const dataDir = await mkdtemp(join(tmpdir(), 'coffee-cart-test-'));
    const settings = readSettings({
      DATA_DIR: dataDir,
      SIGN_UP: 'open',
      RATE_LIMIT_PER_MINUTE: '1000000',
      ...environment,
    });
    const database = await newDatabase();
    const clock = new MovableClock();
    const printed: string[] = [];
    const print = (line: string) => {
      printed.push(line);
      if (line.includes('\n    at ')) console.error(line);
    };
    const app = await createApp({
      settings,
      database,
      clock,
      terminal: { print },
    });
    await app.listen(0, '127.0.0.1');
    return new TestServer(
      await app.getUrl(),
      dataDir,
      app,
      database,
      clock,
      printed,
    );
  }

  /** Runs SQL directly, under one member's row policies. */
  sqlAs({ member }: Pick<MemberClient, 'member'>, statement: string) {
    return this.database.asMember(member.id, 'write', (tx) =>
      rowsOf<any>(tx, sql.raw(statement)),
    );
  }

  /** Runs SQL directly, past the row policies. */
  sql(statement: string) {
    return rowsOf<any>(this.database.system, sql.raw(statement));
  }

  async stop() {
    await this.app.close();
    await this.database.close();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}

/** One server for a test file. Its clock is put right after each test. */
export function useServer(
  environment: Environment | (() => Environment | Promise<Environment>) = {},
): TestServer {
  const server = Object.create(TestServer.prototype);
  beforeAll(async () => {
    const given =
      typeof environment === 'function' ? await environment() : environment;
    Object.assign(server, await TestServer.start(given));
  });
  afterEach(() => server.clock.reset());
  afterAll(() => server.stop());
  return server;
}
