import { sql, type SQL } from 'drizzle-orm';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';
import { MEMBER_ROLE } from './policies';

interface AnyDriverResult extends PgQueryResultHKT {
  type: Record<'rows', this['row'][]>;
}

/** A Drizzle handle on either driver: the pool, or one transaction. */
export type Db = PgDatabase<AnyDriverResult>;

/** A long write takes seconds, and must not keep reads waiting. */
export type AccessMode = 'read' | 'write' | 'long write';

export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

// A read sees one moment however many statements it takes.
export const BEGIN: Record<AccessMode, string> = {
  read: 'isolation level repeatable read, read only',
  write: 'isolation level read committed',
  'long write': 'isolation level read committed',
};

export abstract class Database {
  /**
   * Passes over row policies: for sign-in and upkeep only. The embedded
   * database has one connection, so using it inside a transaction hangs.
   */
  abstract readonly system: Db;
  /** The same for reading only, which does not wait for a long write. */
  abstract readonly systemReads: Db;

  /** `setUp` is sent with the `begin`, which saves a round trip. */
  abstract transaction<T>(
    mode: AccessMode,
    work: (tx: Db) => Promise<T>,
    setUp?: string,
  ): Promise<T>;

  abstract close(): Promise<void>;

  // PostgreSQL's autovacuum does these two; the embedded database has none.
  async vacuum(): Promise<void> {}
  async refreshStatistics(): Promise<void> {}

  asMember<T>(
    memberId: string,
    mode: AccessMode,
    work: (tx: Db) => Promise<T>,
  ): Promise<T> {
    // SET takes no parameters, so the id is checked before it is spliced in.
    if (!/^[0-9a-f-]{36}$/.test(memberId)) throw new Error('Not a member id');
    const setUp = `set local role ${MEMBER_ROLE}; set local app.member_id = '${memberId}'`;
    return this.transaction(mode, work, setUp);
  }
}

export async function rowsOf<Row>(db: Db, query: SQL): Promise<Row[]> {
  return (await db.execute(query)).rows as Row[];
}

/** Makes transactions that name the same thing take turns. */
export async function lock(tx: Db, name: string): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}
