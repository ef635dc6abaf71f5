import { execFileSync } from 'node:child_process';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Client } from 'pg';
import { findOnPath } from './files';
import { freePort } from './server-process';

const DEBIAN_HOME = '/usr/lib/postgresql';
const NOBODY = 65_534;
// PostgreSQL refuses to run as root.
const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};

function programsFolder(): string {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
  const initdb = findOnPath(
    'initdb',
    versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  );
  if (!initdb) {
    throw new Error(
      'This needs PostgreSQL 15 or newer. Install it, with initdb on the PATH.',
    );
  }
  return dirname(initdb);
}

/** A throwaway cluster, whose login is no superuser, as on a managed server. */
export class ScratchPostgres {
  private readonly programs = programsFolder();
  private readonly folder = mkdtempSync(join(tmpdir(), 'coffee-cart-pg-'));
  private databases = 0;

  private constructor(private readonly port: number) {}

  static async start(): Promise<ScratchPostgres> {
    const cluster = new ScratchPostgres(await freePort());
    if (user.uid) chownSync(cluster.folder, NOBODY, NOBODY);
    cluster.run(
      'initdb',
      '-U',
      'admin',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--no-sync',
    );
    cluster.resume();
    process.once('exit', () => cluster.remove());
    await cluster.administer('create role cart login createdb createrole');
    return cluster;
  }

  async newDatabase(): Promise<string> {
    const name = `cart_${++this.databases}`;
    await this.administer(`create database ${name} owner cart`);
    return `postgres://cart@127.0.0.1:${this.port}/${name}`;
  }

  crash(): void {
    this.run('pg_ctl', 'stop', '-m', 'immediate');
  }

  resume(): void {
    const options = `-p ${this.port} -h 127.0.0.1 -k ${this.folder}`;
    this.run('pg_ctl', 'start', '-l', 'log', '-o', options);
  }

  private remove(): void {
    if (existsSync(join(this.folder, 'postmaster.pid'))) this.crash();
    rmSync(this.folder, { recursive: true, force: true });
  }

  private async administer(statement: string): Promise<void> {
    const client = new Client(
      `postgres://admin@127.0.0.1:${this.port}/postgres`,
    );
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  private run(program: string, ...args: string[]): void {
    execFileSync(join(this.programs, program), ['-D', this.folder, ...args], {
      ...user,
      cwd: this.folder,
      stdio: ['ignore', 'ignore', 'inherit'],
    });
  }
}
