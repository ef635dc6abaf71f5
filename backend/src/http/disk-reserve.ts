import { statfsSync } from 'node:fs';
import type { RequestHandler } from 'express';
import { DiskFullError } from '../common/errors';
import type { Settings } from '../config/settings';

// One more segment of the database's log, and one upload.
const RESERVE_BYTES = 32_000_000;

/** Refuses writes just before the disk fills, which would halt the database. */
export function diskReserve({ dataDir }: Settings): RequestHandler {
  return ({ method }, _, next) => {
    if (method === 'GET' || method === 'HEAD') return next();
    const { bavail, bsize } = statfsSync(dataDir);
    next(bavail * bsize < RESERVE_BYTES ? new DiskFullError() : undefined);
  };
}
