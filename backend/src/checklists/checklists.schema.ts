import {
  CHECKLIST_KINDS,
  type Tick,
} from '@coffee-cart/core/contracts/checklists';
import {
  boolean,
  date,
  index,
  json,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { policies } from '../database/policies';
import { belongsTo, recordColumns, recordKey } from '../database/tables';

export const checklistKind = pgEnum('checklist_kind', CHECKLIST_KINDS);

export const checklistTemplates = pgTable(
  'checklist_templates',
  {
    ...recordColumns(),
    kind: checklistKind().notNull(),
    name: text().notNull(),
    steps: json().$type<string[]>().notNull(),
    archived: boolean().notNull().default(false),
  },
  (table) => [
    recordKey(table),
    ...policies({ read: 'staff', write: 'owners' }),
  ],
);

/** Made by a day's first tick, as a copy that later edits leave alone. */
export const checklistRuns = pgTable(
  'checklist_runs',
  {
    ...recordColumns(),
    templateId: uuid().notNull(),
    date: date().notNull(),
    kind: checklistKind().notNull(),
    name: text().notNull(),
    steps: json().$type<string[]>().notNull(),
    ticks: json().$type<(Tick | null)[]>().notNull(),
  },
  (table) => [
    unique().on(table.templateId, table.date),
    index().on(table.businessId, table.date),
    belongsTo(table, table.templateId, checklistTemplates),
    ...policies({ read: 'staff', write: 'staff', delete: 'owners' }),
  ],
);
