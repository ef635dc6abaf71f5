import { hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import {
  existsSync,
  linkSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import { Settings } from './settings';

export const SERVER_KEY_FILE = 'server.key';
const KEY_BYTES = 32;

/** A secret kept outside the database, so that a dump alone reveals less. */
@Injectable()
export class ServerKey {
  private readonly secret: Buffer;

  constructor({ dataDir }: Settings) {
    const file = join(dataDir, SERVER_KEY_FILE);
    if (!existsSync(file)) createOnce(file);
    this.secret = readFileSync(file);
  }

  /** 32 bytes that differ for each purpose. */
  for(purpose: string): Buffer {
    return Buffer.from(hkdfSync('sha256', this.secret, '', purpose, KEY_BYTES));
  }
}

// Linking fails when the file exists, so servers that start together agree.
function createOnce(file: string): void {
  const draft = `${file}.${randomUUID()}`;
  writeFileSync(draft, randomBytes(KEY_BYTES), { mode: 0o600, flush: true });
  try {
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}
