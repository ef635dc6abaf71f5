import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer, request, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import { hashToken, newToken } from '../auth/secrets';
import type { Settings } from '../config/settings';
import { SetupError } from '../config/setup-error';
import type { Database } from '../database/database';
import { writeBackup, type BackupReport } from './write-backup';

// A running server has the embedded database to itself, so the backup command
// asks it. The door is a loopback port apart from the API, and its key is in
// a file that only the server's user can read.

const DOOR_FILE = 'backup-door.json';

export async function offerBackups(
  database: Database,
  { dataDir }: Settings,
): Promise<void> {
  const token = newToken();
  const door = createServer(async (incoming, reply) => {
    if (hashToken(incoming.headers.authorization ?? '') !== hashToken(token)) {
      reply.writeHead(403).end('Wrong key');
      return;
    }
    try {
      reply.end(
        JSON.stringify(
          await writeBackup(database, dataDir, await text(incoming)),
        ),
      );
    } catch (error) {
      reply.writeHead(500).end((error as Error).message);
    }
  });
  await once(door.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = door.address() as AddressInfo;
  await writeFile(join(dataDir, DOOR_FILE), JSON.stringify({ port, token }), {
    mode: 0o600,
  });
}

/** Null when no server is running on this folder. */
export async function askRunningServer(
  dataDir: string,
  file: string,
): Promise<BackupReport | null> {
  const doorFile = join(dataDir, DOOR_FILE);
  if (!existsSync(doorFile)) return null;
  const { port, token } = JSON.parse(await readFile(doorFile, 'utf8'));
  const asking = request({
    host: '127.0.0.1',
    port,
    method: 'POST',
    headers: { authorization: token },
  }).end(file);
  let reply: IncomingMessage;
  try {
    [reply] = await once(asking, 'response');
  } catch {
    return null;
  }
  if (reply.statusCode === 200) return (await json(reply)) as BackupReport;
  throw new SetupError(
    `The running server could not back up: ${await text(reply)}`,
  );
}
