import { COVER_KINDS } from '@coffee-cart/core/contracts/warranty';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { belongsTo, recordColumns, recordKey } from '../database/tables';
import { equipment } from './equipment.schema';

export const coverKind = pgEnum('cover_kind', COVER_KINDS);

export const covers = pgTable(
  'warranty_covers',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    kind: coverKind().notNull().default('full'),
    provider: text(),
    terms: text(),
    startDate: date(),
    endDate: date(),
    lengthMonths: integer(),
    isMain: boolean().notNull().default(false),
  },
  (table) => [
    recordKey(table),
    index().on(table.businessId, table.equipmentId),
    uniqueIndex('one_main_cover')
      .on(table.equipmentId)
      .where(sql`is_main`),
    belongsTo(table, table.equipmentId, equipment).onDelete('cascade'),
    check('end_or_length', sql`end_date is null or length_months is null`),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);
