import { hash } from 'node:crypto';
import { isUUID } from 'class-validator';
import { sql } from 'drizzle-orm';
import type { Request } from 'express';
import { rowsOf } from '../database/database';
import { AppError, InvalidError } from './errors';
import type { Scope } from './scope';

// `queuedMs` grows between tries of the same write.
function fingerprintOf({ method, path, body }: Request): string {
  const { queuedMs, ...fields } = body ?? {};
  return hash('sha256', JSON.stringify([method, path, fields]), 'base64');
}

/**
 * Runs a write once for each Idempotency-Key. The key is stored in the write's
 * own transaction, so a repeat waits for the first and then gets its reply.
 */
export async function onlyOnce<T>(
  scope: Scope,
  request: Request,
  write: (scope: Scope) => Promise<T>,
): Promise<T> {
  const key = request.get('Idempotency-Key');
  if (key === undefined) return write(scope);
  if (!isUUID(key, 'loose')) {
    throw new InvalidError('The Idempotency-Key header must be a UUID.');
  }

  const { tx, member, now } = scope;
  const fingerprint = fingerprintOf(request);
  const thisKey = sql`member_id = ${member.id} and key = ${key}`;
  const claimed = await rowsOf(
    tx,
    sql`insert into idempotency_keys (member_id, key, fingerprint, created_at)
        values (${member.id}, ${key}, ${fingerprint}, ${now})
        on conflict do nothing returning 1`,
  );
  if (claimed.length > 0) {
    const result = await write(scope);
    const reply = JSON.stringify(result) ?? null;
    await tx.execute(
      sql`update idempotency_keys set reply = ${reply} where ${thisKey}`,
    );
    return result;
  }

  const [first] = await rowsOf<{ fingerprint: string; reply: string | null }>(
    tx,
    sql`select fingerprint, reply from idempotency_keys where ${thisKey}`,
  );
  if (first?.fingerprint !== fingerprint) {
    const message = 'This Idempotency-Key was used for a different request.';
    throw new AppError(409, 'key_reused', message);
  }
  return (first.reply === null ? undefined : JSON.parse(first.reply)) as T;
}
