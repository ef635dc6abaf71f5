import { sql } from 'drizzle-orm';
import { boolean, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../database/columns';
import { policies } from '../database/policies';

export const businesses = pgTable(
  'businesses',
  {
    id: uuid().primaryKey().defaultRandom(),
    name: text().notNull(),
    timeZone: text().notNull(),
    currency: text().notNull(),
    expiryWarnDays: integer().notNull().default(30),
    createdAt: instant().notNull(),
  },
  () => policies({ read: 'staff', write: 'nobody', update: 'owners' }, sql`id`),
);

export const businessPricing = pgTable(
  'business_pricing',
  {
    businessId: uuid()
      .primaryKey()
      .references(() => businesses.id),
    targetMarginPercent: decimal().notNull().default('70'),
    pricesIncludeTax: boolean().notNull().default(false),
    taxPercent: decimal().notNull().default('0'),
    priceStep: decimal().notNull(),
  },
  () => policies({ read: 'owners', write: 'nobody', update: 'owners' }),
);
