import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { Terminal } from '../common/terminal';
import { Database } from '../database/database';
import { sqlFailure } from '../database/sql-failure';
import { NightlyBackups } from './nightly-backups';
import { Sweeper } from './sweeper';

@Injectable()
export class UpkeepService {
  constructor(
    private readonly database: Database,
    private readonly backups: NightlyBackups,
    private readonly sweeper: Sweeper,
    private readonly terminal: Terminal,
  ) {}

  @Interval(30 * 60_000)
  async tidy(): Promise<void> {
    await this.attempt('The nightly backup', () => this.backups.takeIfDue());
    await this.attempt('Clearing up', () => this.sweeper.sweep());
    await this.attempt('Vacuuming', () => this.database.vacuum());
  }

  @Interval(3000)
  keepPlansGood(): Promise<void> {
    return this.attempt('Analysing', () => this.database.refreshStatistics());
  }

  private async attempt(job: string, work: () => Promise<void>): Promise<void> {
    try {
      await work();
    } catch (error) {
      this.terminal.print(`${job} failed: ${sqlFailure(error).message}`);
    }
  }
}
