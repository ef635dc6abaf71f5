import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ServerProcess } from '../support/server-process';
import { stockedItem } from './stocked-item';

const KILLS = 20;
const WRITERS = 4;

export async function killsLoseNothing(): Promise<string> {
  const server = await ServerProcess.start();
  const item = await stockedItem(server);
  let acknowledged = 0;

  /** Adds until the server dies, and returns the key of the write in doubt. */
  const addUntilKilled = async (): Promise<string> => {
    for (;;) {
      const key = randomUUID();
      const reply = await item.addOne(key).catch(() => null);
      if (!reply) return key;
      assert.ok(reply.ok, `An adjustment gave ${reply.status}`);
      acknowledged += 1;
    }
  };

  for (let kill = 1; kill <= KILLS; kill++) {
    const writers = Array.from({ length: WRITERS }, addUntilKilled);
    await sleep(150 + kill * 17);
    await server.halt('SIGKILL');
    const inDoubt = await Promise.all(writers);
    // The last start waits for the dead server's lock; the others save that time.
    if (kill < KILLS)
      await rm(join(server.dataDir, 'database.lock'), { recursive: true });
    await server.launch();

    assert.ok((await item.quantity()) >= acknowledged, 'A write was lost');
    for (const key of inDoubt) assert.ok((await item.addOne(key)).ok);
    acknowledged += inDoubt.length;
    assert.equal(await item.quantity(), acknowledged);
  }
  await server.stop();
  return `${KILLS} kills during ${acknowledged} writes lost none and doubled none`;
}
