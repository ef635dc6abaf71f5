import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { serverOnly } from '../database/policies';
import { members } from '../members/members.schema';

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    email: text().notNull(),
    /** Null until this person has created their business. */
    memberId: uuid().references(() => members.id),
    signInEpoch: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  () => [serverOnly()],
);

/** One sign-in message: a code and a link. Using either spends both. */
export const signInChallenges = pgTable(
  'sign_in_challenges',
  {
    linkHash: text().primaryKey(),
    linkExpiresAt: instant().notNull(),
    email: text().notNull(),
    /** Null once a newer code has been sent. */
    codeHash: text(),
    codeExpiresAt: instant().notNull(),
    tries: integer().notNull().default(0),
    signInEpoch: integer().notNull(),
  },
  (table) => [index().on(table.email), serverOnly()],
);

/** Kept in the database so that every server process counts together. */
export const signInCounters = pgTable(
  'sign_in_counters',
  {
    bucket: text().primaryKey(),
    count: integer().notNull(),
    resetsAt: instant().notNull(),
  },
  () => [serverOnly()],
);
