import { Controller, Get } from '@nestjs/common';
import { SkipThrottle } from '@nestjs/throttler';
import { Database } from '../database/database';
import { For } from './access';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @SkipThrottle()
  @For('anyone', 'Whether the server and its database are ready')
  async check(): Promise<{ status: 'ok' }> {
    await this.database.systemReads.execute('select 1');
    return { status: 'ok' };
  }
}
