import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, ServerProcess } from '../support/server-process';
import { stockedItem } from './stocked-item';

export async function fullDiskIsExplained(): Promise<string> {
  const disk = mkdtempSync(join(tmpdir(), 'coffee-cart-disk-'));
  if (
    spawnSync('mount', ['-t', 'tmpfs', '-o', 'size=150m', 'tmpfs', disk])
      .status !== 0
  ) {
    rmSync(disk, { recursive: true });
    return 'SKIPPED: filling a disk needs the right to mount a small one';
  }
  process.once('exit', () => {
    spawnSync('umount', ['--lazy', disk]);
    rmSync(disk, { recursive: true });
  });
  const server = await ServerProcess.start({ DATA_DIR: disk });
  const item = await stockedItem(server);
  const filler = join(disk, 'filler');
  assert.throws(() => writeFileSync(filler, Buffer.alloc(150e6)), /ENOSPC/);

  const key = randomUUID();
  const refusal = await item.addOne(key);
  assert.equal(refusal.status, 507);
  assert.match(await refusal.text(), /disk is full/);
  assert.equal(await item.quantity(), 0);

  rmSync(filler);
  await item.addOne(key);
  assert.equal(await item.quantity(), 1);
  await server.halt();
  return 'A full disk refuses writes by name, keeps reads, and recovers';
}

export async function setupFaultsAreExplained(): Promise<string> {
  const server = await ServerProcess.start({
    SMTP_URL: `smtp://127.0.0.1:${await freePort()}`,
    MAIL_FROM: 'cart@example.com',
  });
  await assert.rejects(server.signIn('ana@example.com'), {
    status: 503,
    code: 'mail_down',
  });

  const oneLine = (reason: string): { message: RegExp } => ({
    message: new RegExp(`^.*${reason}.*\n$`),
  });
  await Promise.all([
    assert.rejects(
      ServerProcess.start({ DATA_DIR: server.dataDir }),
      oneLine('in use by another'),
    ),
    assert.rejects(
      ServerProcess.start({ PORT: new URL(server.url).port }),
      oneLine('another PORT'),
    ),
    assert.rejects(
      ServerProcess.start({ SIGN_UP: 'maybe' }),
      oneLine('SIGN_UP must be'),
    ),
  ]);
  await server.stop();
  return 'Dead mail, a locked folder, a busy port and a bad setting are each named';
}
