import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { belongsTo, recordColumns, recordKey } from '../database/tables';
import { members } from '../members/members.schema';

export const equipment = pgTable(
  'equipment',
  { ...recordColumns(), name: text().notNull() },
  (table) => [
    recordKey(table),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);

export const faults = pgTable(
  'faults',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    memberId: uuid().notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment).onDelete('cascade'),
    belongsTo(table, table.memberId, members),
    ...policies({ read: 'staff', write: 'owners', insert: 'staff' }),
  ],
);

export const maintenanceLogs = pgTable(
  'maintenance_logs',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    memberId: uuid().notNull(),
  },
  (table) => [
    recordKey(table),
    belongsTo(table, table.equipmentId, equipment),
    belongsTo(table, table.memberId, members),
    ...policies({ read: 'staff', write: 'owners', insert: 'staff' }),
  ],
);
