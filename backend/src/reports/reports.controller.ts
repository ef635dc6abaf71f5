import type { InsuranceReport } from '@coffee-cart/core/contracts/reports';
import { Controller, Get } from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { ReportsService } from './reports.service';

@Controller('reports')
export class ReportsController {
  constructor(private readonly reports: ReportsService) {}

  @Get('insurance')
  @For('owners', 'Value the equipment and the inventory as of today')
  insurance(@As() caller: Caller): Promise<InsuranceReport> {
    return caller.read((scope) => this.reports.insurance(scope));
  }
}
