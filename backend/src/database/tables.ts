import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  foreignKey,
  unique,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
  type UniqueConstraintBuilder,
} from 'drizzle-orm/pg-core';
import { businesses } from '../business/business.schema';

/* eslint-disable @typescript-eslint/explicit-module-boundary-types --
   Drizzle derives each row's type from the inferred type of its columns. */

/** Fills itself in from the member, so inserts leave it out. */
export const businessColumn = () =>
  uuid()
    .notNull()
    .default(sql`current_business_id()`)
    .references(() => businesses.id);

export const recordColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  businessId: businessColumn(),
});

/* eslint-enable @typescript-eslint/explicit-module-boundary-types */

interface InBusiness {
  businessId: AnyPgColumn;
}
interface Referable extends InBusiness {
  id: AnyPgColumn;
}

/** Indexes a business's rows, and lets `belongsTo` point at them. */
export function recordKey(table: Referable): UniqueConstraintBuilder {
  return unique().on(table.businessId, table.id);
}

/**
 * A foreign key that cannot point into another business. It is named after
 * its column, which is how a violation becomes an error on that field.
 */
export function belongsTo(
  table: InBusiness,
  column: AnyPgColumn,
  parent: Referable,
): ForeignKeyBuilder {
  return foreignKey({
    name: `${toSnakeCase(column.name)}_fk`,
    columns: [table.businessId, column],
    foreignColumns: [parent.businessId, parent.id],
  });
}
