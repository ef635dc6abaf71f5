import { drizzle } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import { SetupError } from '../config/setup-error';
import {
  BEGIN,
  Database,
  DRIZZLE_OPTIONS,
  type AccessMode,
  type Db,
} from './database';

const CONNECTIONS = 16;
const CONNECT_TIMEOUT_MS = 10_000;

const on = (client: Pool | PoolClient): Db =>
  drizzle(client, DRIZZLE_OPTIONS) as unknown as Db;

const ignore = (): void => {};

/** What the client sends before the next tick leaves in one packet. */
function sendTogether({ connection: { stream } }: PoolClient): void {
  stream.cork();
  process.nextTick(() => stream.uncork());
}

export class PostgresDatabase extends Database {
  readonly system: Db;
  readonly systemReads: Db;
  private readonly handles = new WeakMap<PoolClient, Db>();

  private constructor(private readonly pool: Pool) {
    super();
    this.system = this.systemReads = on(pool);
  }

  static async connect(url: string): Promise<PostgresDatabase> {
    const pool = new Pool({
      connectionString: url,
      max: CONNECTIONS,
      pipeline: true,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    });
    // A lost connection fails its own query; unheard, it ends the process.
    pool.on('error', ignore);
    pool.on('connect', (client) => client.on('error', ignore));
    try {
      await pool.query('select 1');
    } catch (error) {
      await pool.end();
      const { message, code } = error as NodeJS.ErrnoException;
      throw new SetupError(
        `Cannot use the database in DATABASE_URL: ${message || code}.`,
      );
    }
    return new PostgresDatabase(pool);
  }

  async transaction<T>(
    mode: AccessMode,
    work: (tx: Db) => Promise<T>,
    setUp = '',
  ): Promise<T> {
    const client = await this.pool.connect();
    let broken = false;
    try {
      sendTogether(client);
      const begun = client.query(`begin ${BEGIN[mode]}; ${setUp}`);
      // A read saves a round trip by checking its `begin` only before it answers.
      if (mode === 'read') begun.catch(ignore);
      else await begun;
      const result = await work(this.handleOf(client)).finally(() => begun);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  close(): Promise<void> {
    return this.pool.end();
  }

  private handleOf(client: PoolClient): Db {
    const handle = this.handles.get(client) ?? on(client);
    this.handles.set(client, handle);
    return handle;
  }
}
