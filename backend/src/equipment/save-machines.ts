import { randomUUID } from 'node:crypto';
import type {
  CreateEquipment,
  MainCover,
  UpdateEquipment,
} from '@coffee-cart/core/contracts/equipment';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { lastDayOf, salvageProblem } from '@coffee-cart/core/equipment';
import { getTableColumns, sql } from 'drizzle-orm';
import { InvalidError, NotFoundError } from '../common/errors';
import type { Scope } from '../common/scope';
import { among, insertRows } from '../database/bulk';
import { jsonFirst, jsonList, readJson } from '../database/json';
import { checkTerm, endIn } from './cover-term';
import { covers } from './covers.schema';
import { equipment } from './equipment.schema';
import { coverFields, recordFields } from './machine-rows';
import { finances } from './money.schema';

export type MachineChanges = UpdateEquipment & { id: string };

type Row<Table extends { $inferSelect: object }> = Omit<
  Table['$inferSelect'],
  'businessId'
>;
type CoverRow = Row<typeof covers>;

export interface Stored {
  record: Row<typeof equipment>;
  money: Row<typeof finances>;
  covers: CoverRow[];
}

function blank(id: string, name: string): Stored {
  return {
    record: {
      id,
      name,
      category: null,
      make: null,
      model: null,
      serial: null,
      location: null,
      notes: null,
      purchaseDate: null,
    },
    money: {
      id,
      purchasePrice: null,
      currentValue: null,
      usefulLifeMonths: null,
      salvageValue: null,
      vendorId: null,
      receiptId: null,
      fromReceipt: [],
    },
    covers: [],
  };
}

/** Holds the machines until the transaction ends, so that edits take turns. */
export async function holdMachines(
  { tx }: Scope,
  ids: string[],
): Promise<Stored[]> {
  if (ids.length === 0) return [];
  const chosen = among(equipment.id, ids);
  await tx.execute(
    sql`select from ${equipment} where ${chosen} order by id for no key update`,
  );
  const { businessId, ...moneyFields } = getTableColumns(finances);
  const fields = {
    ...recordFields,
    money: jsonFirst(
      moneyFields,
      sql`${finances} where ${finances.id} = ${equipment.id}`,
    ),
    covers: jsonList(
      coverFields,
      sql`${covers} where ${covers.equipmentId} = ${equipment.id}`,
    ),
  };
  const rows = await readJson(
    tx,
    jsonList(fields, sql`${equipment} where ${chosen}`),
  );
  if (rows.length < new Set(ids).size) throw new NotFoundError('machine');
  return rows.map(({ money, covers, ...record }) => ({
    record,
    money: money ?? blank(record.id, record.name).money,
    covers,
  }));
}

function overlay<T extends object>(row: T, changes: object): T {
  const given = Object.entries(changes).filter(
    ([key, value]) => key in row && value !== undefined,
  );
  return { ...row, ...Object.fromEntries(given) };
}

function mainCoverAfter(
  { record, covers }: Stored,
  { warrantyEnd, warrantyMonths, warrantyLifetime }: MainCover,
  purchaseDate: CalendarDate | null,
): CoverRow | undefined {
  const main = covers.find(({ isMain }) => isMain);
  const end = endIn(
    {
      endDate: warrantyEnd,
      lengthMonths: warrantyMonths,
      lifetime: warrantyLifetime,
    },
    'warrantyEnd',
  );
  if (!end) return warrantyEnd === null ? undefined : main;
  // Sending back the date that a length gives does not replace the length.
  if (main && warrantyEnd && warrantyEnd === lastDayOf(main, purchaseDate)) {
    return main;
  }
  const cover: CoverRow = {
    id: randomUUID(),
    equipmentId: record.id,
    kind: 'full',
    provider: null,
    terms: null,
    startDate: null,
    isMain: true,
    ...main,
    ...end,
  };
  checkTerm(
    cover,
    purchaseDate,
    warrantyEnd ? 'warrantyEnd' : 'warrantyMonths',
  );
  return cover;
}

function changed(before: Stored, changes: UpdateEquipment): Stored {
  const record = overlay(before.record, changes);
  const money = overlay(before.money, changes);
  const main = mainCoverAfter(before, changes, record.purchaseDate);
  const covers = before.covers
    .filter(({ isMain }) => !isMain)
    .concat(main ?? []);

  if (record.purchaseDate !== before.record.purchaseDate) {
    for (const cover of covers) {
      checkTerm(cover, record.purchaseDate, 'purchaseDate');
    }
  }
  const salvage = salvageProblem(money);
  if (salvage && (changes.salvageValue || changes.purchasePrice)) {
    throw new InvalidError({ salvageValue: `${salvage}.` });
  }
  // What an owner has typed is no longer the receipt's to take back.
  money.fromReceipt = money.fromReceipt.filter(
    (field) => changes[field] === undefined,
  );
  return { record, money, covers };
}

export async function storeMachines(
  { tx }: Scope,
  machines: Stored[],
): Promise<void> {
  const replace = { replace: true };
  const records = machines.map(({ record }) => record);
  await insertRows(tx, equipment, records, replace);
  await insertRows(
    tx,
    finances,
    machines.map(({ money }) => money),
    replace,
  );
  await tx.delete(covers).where(
    among(
      covers.equipmentId,
      records.map(({ id }) => id),
    ),
  );
  await insertRows(
    tx,
    covers,
    machines.flatMap((machine) => machine.covers),
  );
}

/** Records, money and main covers, in the same few statements for any number. */
export async function saveMachines(
  scope: Scope,
  create: (CreateEquipment & { id: string })[],
  update: MachineChanges[],
): Promise<void> {
  const held = await holdMachines(
    scope,
    update.map(({ id }) => id),
  );
  const machines = new Map(
    held
      .concat(create.map(({ id, name }) => blank(id, name)))
      .map((machine) => [machine.record.id, machine]),
  );
  for (const { id, ...changes } of [...create, ...update]) {
    const machine = machines.get(id);
    if (machine) machines.set(id, changed(machine, changes));
  }
  await storeMachines(scope, [...machines.values()]);
}
