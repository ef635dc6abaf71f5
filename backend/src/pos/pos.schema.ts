import { POS_REGIONS } from '@coffee-cart/core/contracts/pos';
import { pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { policies } from '../database/policies';
import { businessColumn } from '../database/tables';

export const posRegion = pgEnum('pos_region', POS_REGIONS);

export const posLinks = pgTable(
  'pos_links',
  {
    businessId: businessColumn().primaryKey(),
    region: posRegion().notNull(),
    merchantId: text().notNull(),
    merchantName: text().notNull(),
    sealedToken: text().notNull(),
    connectedAt: instant().notNull(),
  },
  () => policies({ read: 'owners', write: 'owners' }),
);
