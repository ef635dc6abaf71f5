import { MEMBER_STATUSES } from '@coffee-cart/core/contracts/account';
import { ROLES } from '@coffee-cart/core/permissions';
import { integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';
import { decimal, instant } from '../database/columns';
import { policies } from '../database/policies';
import { recordColumns, recordKey } from '../database/tables';

export const memberRole = pgEnum('member_role', ROLES);
export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);

export const members = pgTable(
  'members',
  {
    ...recordColumns(),
    name: text().notNull(),
    email: text().notNull().unique(),
    phone: text(),
    role: memberRole().notNull().default('employee'),
    payRate: decimal(),
    status: memberStatus().notNull().default('invited'),
    /** Raising it revokes every session, code and link issued so far. */
    signInEpoch: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    recordKey(table),
    ...policies({ read: 'owners', write: 'owners', delete: 'nobody' }),
  ],
);

/** What a member may know about themselves. */
export const selfColumns = {
  id: members.id,
  businessId: members.businessId,
  name: members.name,
  email: members.email,
  phone: members.phone,
  role: members.role,
  status: members.status,
};
