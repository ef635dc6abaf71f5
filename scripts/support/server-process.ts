import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LocalServer } from '../../backend/src/client/local-server';
import { SERVER_BUNDLE } from './run';

type Environment = Record<string, string>;

const OUTPUT_KEPT = 20_000;

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** The built server as its own process, on a free port and a scratch folder. */
export class ServerProcess extends LocalServer {
  /** The end of what it has printed. */
  output = '';
  private child?: ChildProcess;

  private constructor(
    private readonly environment: Environment,
    private readonly command: string[],
  ) {
    super(`http://127.0.0.1:${environment.PORT}`, String(environment.DATA_DIR));
  }

  static async start(
    environment: Environment = {},
    command = [SERVER_BUNDLE, 'start'],
  ): Promise<ServerProcess> {
    const server = new ServerProcess(
      {
        PORT: String(await freePort()),
        DATA_DIR:
          environment.DATA_DIR ??
          (await mkdtemp(join(tmpdir(), 'coffee-cart-'))),
        SIGN_UP: 'open',
        RATE_LIMIT_PER_MINUTE: '100000000',
        BACKUPS_KEPT: '0',
        ...environment,
      },
      command,
    );
    await server.launch();
    return server;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts it again after `halt`, with the same port and data. */
  launch(): Promise<void> {
    // Nothing is inherited, so a developer's own database is never in reach.
    const child = spawn(process.execPath, this.command, {
      cwd: this.dataDir,
      env: this.environment,
    });
    this.child = child;
    const killChild = (): boolean => child.kill('SIGKILL');
    process.once('exit', killChild);
    return new Promise((resolve, reject) => {
      const record = (chunk: Buffer): void => {
        this.output = `${this.output}${chunk}`.slice(-OUTPUT_KEPT);
        if (chunk.includes(' is ready at ')) resolve();
      };
      child.stdout.on('data', record);
      child.stderr.on('data', record);
      child.once('close', () => {
        process.off('exit', killChild);
        reject(new Error(this.output));
      });
    });
  }

  async halt(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (this.child?.kill(signal)) await once(this.child, 'close');
  }

  /** Halts it and deletes its data. */
  async stop(): Promise<void> {
    await this.halt();
    await rm(this.dataDir, { recursive: true, force: true });
  }
}
