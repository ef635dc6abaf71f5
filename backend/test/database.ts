import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { PGlite } from '@electric-sql/pglite';
import { Client } from 'pg';
import { EmbeddedDatabase } from '../src/database/embedded-database';
import { migrate } from '../src/database/migrations';
import { PostgresDatabase } from '../src/database/postgres-database';

export async function createPostgresDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`).finally(() => admin.end());
  const url = new URL(clusterUrl);
  url.pathname = name;
  return url.href;
}

/** Empty and migrated: on PostgreSQL with TEST_DATABASE_URL, else in memory. */
export async function newDatabase() {
  const { TEST_DATABASE_URL, TEST_DATABASE_TEMPLATE } = process.env;
  if (TEST_DATABASE_URL) {
    const url = await createPostgresDatabase(TEST_DATABASE_URL);
    const database = await PostgresDatabase.connect(url);
    await migrate(database);
    return database;
  }
  const loadDataDir = new Blob([await readFile(TEST_DATABASE_TEMPLATE!)]);
  return new EmbeddedDatabase(await PGlite.create({ loadDataDir }));
}
