import { DrizzleQueryError } from 'drizzle-orm';

export const UNIQUE_VIOLATION = '23505';
export const FOREIGN_KEY_VIOLATION = '23503';

export interface SqlFailure extends Error {
  code?: string;
  constraint?: string;
}

/** The driver's own error. Drizzle's wrapper quotes the query's parameters. */
export function sqlFailure(error: unknown): SqlFailure {
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  return typeof cause === 'object' && cause !== null
    ? (cause as SqlFailure)
    : new Error(String(cause));
}
