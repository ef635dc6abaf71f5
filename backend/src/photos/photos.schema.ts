import {
  PHOTO_OWNER_TYPES,
  type PhotoOwnerType,
} from '@coffee-cart/core/contracts/photos';
import { sql, type SQL } from 'drizzle-orm';
import {
  index,
  integer,
  pgEnum,
  pgTable,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { currentMemberId, isOwner, policies } from '../database/policies';
import { belongsTo, recordColumns, recordKey } from '../database/tables';
import { documents } from '../documents/documents.schema';
import {
  equipment,
  faults,
  maintenanceLogs,
} from '../equipment/equipment.schema';
import { inventoryItems } from '../inventory/inventory.schema';
import { receipts } from '../receipts/receipts.schema';

export const photoOwnerType = pgEnum('photo_owner_type', PHOTO_OWNER_TYPES);

export const OWNER_TABLES = {
  equipment,
  inventory: inventoryItems,
  document: documents,
  receipt: receipts,
  maintenance: maintenanceLogs,
  fault: faults,
} satisfies Record<PhotoOwnerType, unknown>;

const idWhen = (type: PhotoOwnerType): SQL =>
  sql.raw(`case when owner_type = '${type}' then owner_id end`);

// Staff read every row of these four tables.
const onStaffRecord = sql`owner_type in ('equipment', 'inventory', 'maintenance', 'fault')`;

const byCaller = sql`record.member_id = ${currentMemberId}`;
const onOwnEntry = sql`exists (select from maintenance_logs record where record.id = maintenance_id and ${byCaller}) or exists (select from faults record where record.id = fault_id and ${byCaller})`;

export const photos = pgTable(
  'photos',
  {
    ...recordColumns(),
    ownerType: photoOwnerType().notNull(),
    ownerId: uuid().notNull(),
    storageKey: uuid().notNull().unique(),
    /** From 0, with no gaps, so the cover is always number 0. */
    sortOrder: integer().notNull(),
    // Derived, so that each kind of record has a real foreign key.
    equipmentId: uuid().generatedAlwaysAs(idWhen('equipment')),
    inventoryId: uuid().generatedAlwaysAs(idWhen('inventory')),
    documentId: uuid().generatedAlwaysAs(idWhen('document')),
    receiptId: uuid().generatedAlwaysAs(idWhen('receipt')),
    maintenanceId: uuid().generatedAlwaysAs(idWhen('maintenance')),
    faultId: uuid().generatedAlwaysAs(idWhen('fault')),
  },
  (table) => [
    recordKey(table),
    index().on(table.ownerId, table.sortOrder),
    ...PHOTO_OWNER_TYPES.map((type) =>
      belongsTo(table, table[`${type}Id`], OWNER_TABLES[type]).onDelete(
        'cascade',
      ),
    ),
    ...policies({
      read: sql`${isOwner} or ${onStaffRecord}`,
      write: sql`${isOwner} or ${onOwnEntry}`,
    }),
  ],
);

/** For a select list: the key of a record's first photo. */
export function coverKeyOf(ownerId: AnyPgColumn): SQL<string | null> {
  // Nested, because Drizzle drops table names from a top-level selection.
  return sql`(${sql`select storage_key from photos where owner_id = ${ownerId} order by sort_order limit 1`})`;
}

/** The same as a join, which is far quicker in a long list. */
export function joinedCover(type: PhotoOwnerType): {
  key: SQL<string | null>;
  join: SQL;
} {
  return {
    key: sql`cover.storage_key`,
    join: sql`left join (
      select owner_id, storage_key from photos where owner_type = ${sql.raw(`'${type}'`)} and sort_order = 0
    ) cover on cover.owner_id = ${OWNER_TABLES[type].id}`,
  };
}

/** For a select list: the keys of all of a record's photos, in order. */
export function photoKeysOf(ownerId: AnyPgColumn): SQL<string[]> {
  return sql`array(${sql`select storage_key::text from photos where owner_id = ${ownerId} order by sort_order`})`;
}
