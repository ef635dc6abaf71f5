import { EQUIPMENT_STATUSES } from '@coffee-cart/core/contracts/equipment';
import { sql } from 'drizzle-orm';
import { pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';
import { isOwner, policies } from '../database/policies';
import { belongsTo, recordColumns, recordKey } from '../database/tables';
import { members } from '../members/members.schema';
import {
  byCaller,
  equipment,
  faults,
  maintenanceLogs,
} from './equipment.schema';

export const equipmentStatus = pgEnum('equipment_status', EQUIPMENT_STATUSES);

const reportsOwnFault = sql`status = 'needs_repair' and ${byCaller} and exists (select from faults where faults.id = fault_id and faults.equipment_id = status_changes.equipment_id and resolved_at is null and ${byCaller})`;

/** A machine's status is its latest change, and `active` before the first. */
export const statusChanges = pgTable(
  'status_changes',
  {
    ...recordColumns(),
    equipmentId: uuid().notNull(),
    status: equipmentStatus().notNull(),
    at: instant().notNull(),
    reason: text().notNull(),
    faultId: uuid(),
    /** The repair that ended an outage. */
    repairLogId: uuid(),
    memberId: uuid().notNull(),
    authorName: text().notNull(),
  },
  (table) => [
    recordKey(table),
    unique().on(table.businessId, table.equipmentId, table.at),
    unique().on(table.businessId, table.faultId),
    unique().on(table.businessId, table.repairLogId),
    belongsTo(table, table.equipmentId, equipment).onDelete('cascade'),
    belongsTo(table, table.faultId, faults),
    belongsTo(table, table.repairLogId, maintenanceLogs),
    belongsTo(table, table.memberId, members),
    ...policies({
      read: 'staff',
      write: 'nobody',
      update: 'owners',
      insert: sql`${isOwner} or (${reportsOwnFault})`,
    }),
  ],
);
