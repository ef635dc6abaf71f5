import {
  PHOTO_OWNER_TYPES,
  type PhotoOwnerType,
} from '@coffee-cart/core/contracts/photos';
import { getTableName, sql, type SQL } from 'drizzle-orm';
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

/** The record's own policies decide which rows this subquery can see. */
function onRecord(
  types: readonly PhotoOwnerType[],
  condition = sql`true`,
): SQL {
  const cases = types.map((type) => {
    const table = sql.raw(getTableName(OWNER_TABLES[type]));
    return sql`when ${sql.raw(`'${type}'`)} then exists (select from ${table} record where record.id = owner_id and ${condition})`;
  });
  return sql`case owner_type ${sql.join(cases, sql` `)} else false end`;
}

const byCaller = sql`record.member_id = ${currentMemberId}`;

export const photos = pgTable(
  'photos',
  {
    ...recordColumns(),
    ownerType: photoOwnerType().notNull(),
    ownerId: uuid().notNull(),
    storageKey: uuid().notNull().unique(),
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
      read: sql`${isOwner} or ${onRecord(PHOTO_OWNER_TYPES)}`,
      write: sql`${isOwner} or ${onRecord(['maintenance', 'fault'], byCaller)}`,
    }),
  ],
);

/** For a select list: the key of a record's first photo. */
export function coverKeyOf(ownerId: AnyPgColumn): SQL<string | null> {
  // Nested, because Drizzle drops table names from a top-level selection.
  return sql`(${sql`select storage_key from photos where owner_id = ${ownerId} order by sort_order limit 1`})`;
}

/** For a select list: the keys of all of a record's photos, in order. */
export function photoKeysOf(ownerId: AnyPgColumn): SQL<string[]> {
  return sql`array(${sql`select storage_key::text from photos where owner_id = ${ownerId} order by sort_order`})`;
}
