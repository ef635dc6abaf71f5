import { existsSync } from 'node:fs';
import { readdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { dateAt } from '@coffee-cart/core/dates';
import { Injectable } from '@nestjs/common';
import { backupPath } from '../backup/archive';
import { writeBackup } from '../backup/write-backup';
import { businesses } from '../business/business.schema';
import { Clock } from '../common/clock';
import { Terminal } from '../common/terminal';
import { Settings } from '../config/settings';
import { Database } from '../database/database';

const NIGHT_STARTS_MS = 2 * 3_600_000;
const NIGHTLY = /^nightly-[\d-]+\.tar\.gz$/;

@Injectable()
export class NightlyBackups {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly terminal: Terminal,
  ) {}

  /** Due from 2 am, so a machine that was off then catches up later. */
  async takeIfDue(): Promise<void> {
    const { dataDir, backupsKept } = this.settings;
    const [business] = await this.database.system
      .select()
      .from(businesses)
      .orderBy(businesses.createdAt)
      .limit(1);
    // An empty database must never push good backups out.
    if (!business || backupsKept === 0) return;

    const shifted = new Date(this.clock.now().getTime() - NIGHT_STARTS_MS);
    const file = backupPath(
      dataDir,
      'nightly',
      dateAt(shifted, business.timeZone),
    );
    if (existsSync(file)) return;
    await writeBackup(this.database, dataDir, file);
    this.terminal.print(`Backed up to ${file}`);

    const folder = dirname(file);
    const nightly = (await readdir(folder)).filter((name) =>
      NIGHTLY.test(name),
    );
    for (const name of nightly.sort().slice(0, -backupsKept)) {
      await rm(join(folder, name), { force: true });
    }
  }
}
