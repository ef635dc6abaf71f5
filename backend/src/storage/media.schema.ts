import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { serverOnly } from '../database/policies';

/**
 * The files that this database wrote. Only these are ever swept away, so
 * pointing a new database at an old media folder deletes nothing.
 */
export const mediaFiles = pgTable(
  'media_files',
  { key: uuid().primaryKey(), createdAt: instant().notNull() },
  () => [serverOnly()],
);
