import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  DailyLog,
  DailyLogSummary,
  SaveDailyLog,
  UpdateDailyLog,
} from '@coffee-cart/core/contracts/daily-logs';
import {
  BLANK_LOG,
  clashingFields,
  withEdit,
} from '@coffee-cart/core/daily-logs';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, gte, lte, sql, type SQL } from 'drizzle-orm';
import { StaleError } from '../common/errors';
import type { Scope } from '../common/scope';
import { readRows } from '../database/json';
import { newestFirst } from '../database/paging';
import { deleteRecord, one } from '../database/records';
import { dailyLogs } from './daily-logs.schema';
import type { DailyLogsQuery } from './dto/daily-log.dto';

const LOGS_A_PAGE = 100;

const { businessId, ...columns } = getTableColumns(dailyLogs);

@Injectable()
export class DailyLogsService {
  async list(
    { tx }: Scope,
    { from, to, cursor }: DailyLogsQuery,
  ): Promise<Page<DailyLog>> {
    const page = newestFirst(dailyLogs.date, dailyLogs.id, {
      cursor,
      size: LOGS_A_PAGE,
    });
    const within = and(
      from ? gte(dailyLogs.date, from) : undefined,
      to ? lte(dailyLogs.date, to) : undefined,
    );
    const rows = await readRows(
      tx,
      columns,
      sql`${dailyLogs} ${page.clauses(within)}`,
    );
    return page.of(rows, (log) => log.date);
  }

  get({ tx }: Scope, id: string): Promise<DailyLog> {
    return one(
      tx.select(columns).from(dailyLogs).where(eq(dailyLogs.id, id)),
      'log',
    );
  }

  async summary(scope: Scope): Promise<DailyLogSummary> {
    const date = scope.today;
    const { items } = await this.list(scope, { from: date, to: date });
    return { date, log: items[0] ?? null };
  }

  /** Whoever comes second adds to the first one's log. */
  async save(
    scope: Scope,
    { date = scope.today, ...edit }: SaveDailyLog,
  ): Promise<DailyLog> {
    const { tx, member, now } = scope;
    const [created] = await tx
      .insert(dailyLogs)
      .values({
        ...withEdit(BLANK_LOG, { ...edit, base: undefined }),
        date,
        authorId: member.id,
        authorName: member.name,
        editorName: member.name,
        updatedAt: now,
      })
      .onConflictDoNothing()
      .returning(columns);
    if (created) return created;
    const base = withEdit(BLANK_LOG, edit.base ?? {});
    return this.edit(scope, eq(dailyLogs.date, date), { ...edit, base });
  }

  update(scope: Scope, id: string, edit: UpdateDailyLog): Promise<DailyLog> {
    return this.edit(scope, eq(dailyLogs.id, id), edit);
  }

  async remove({ tx }: Scope, id: string): Promise<void> {
    await deleteRecord(tx, dailyLogs, id, 'log');
  }

  private async edit(
    { tx, member, now }: Scope,
    which: SQL,
    edit: UpdateDailyLog,
  ): Promise<DailyLog> {
    const saved = await one(
      tx.select(columns).from(dailyLogs).where(which).for('update'),
      'log',
    );
    if (clashingFields(saved, edit).length > 0) {
      const message = `${saved.editorName} changed this log while you were writing.`;
      throw new StaleError(message, saved);
    }
    const changes = {
      ...withEdit(saved, edit),
      editorName: member.name,
      updatedAt: now,
    };
    await tx.update(dailyLogs).set(changes).where(which);
    return { ...saved, ...changes };
  }
}
