import type { Page } from '@coffee-cart/core/contracts/common';
import type { Fault } from '@coffee-cart/core/contracts/equipment';
import type { MaintenanceLog } from '@coffee-cart/core/contracts/maintenance';
import type { Claim } from '@coffee-cart/core/contracts/warranty';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { onePage } from '../database/paging';
import {
  RecordRepairDto,
  ReportFaultDto,
  UpdateFaultDto,
} from './dto/fault.dto';
import { SaveClaimDto } from './dto/warranty.dto';
import { FaultsService } from './faults.service';

@Controller('equipment/:id')
export class FaultsController {
  constructor(private readonly faults: FaultsService) {}

  @Get('faults')
  @For('staff', 'List a machine’s faults, newest first')
  list(@As() caller: Caller, @IdParam() id: string): Promise<Page<Fault>> {
    return onePage(caller.read((scope) => this.faults.list(scope, id)));
  }

  @Post('faults')
  @For('staff', 'Report a fault')
  report(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: ReportFaultDto,
  ): Promise<Fault> {
    return caller.write((scope) => this.faults.report(scope, id, input));
  }

  @Patch('faults/:faultId')
  @For('owners', 'Correct a fault’s day or note')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('faultId') faultId: string,
    @Body() changes: UpdateFaultDto,
  ): Promise<Fault> {
    return caller.write((scope) =>
      this.faults.update(scope, id, faultId, changes),
    );
  }

  @Post('repairs')
  @For('owners', 'Log a repair that closes faults')
  repair(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: RecordRepairDto,
  ): Promise<MaintenanceLog> {
    return caller.write((scope) => this.faults.repair(scope, id, input));
  }

  @Put('faults/:faultId/claim')
  @For('owners', 'Start or change a fault’s warranty claim')
  saveClaim(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('faultId') faultId: string,
    @Body() changes: SaveClaimDto,
  ): Promise<Claim> {
    return caller.write((scope) =>
      this.faults.saveClaim(scope, id, faultId, changes),
    );
  }

  @Delete('faults/:faultId/claim')
  @HttpCode(204)
  @For('owners', 'Delete a warranty claim')
  removeClaim(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('faultId') faultId: string,
  ): Promise<void> {
    return caller.write((scope) => this.faults.removeClaim(scope, id, faultId));
  }
}
