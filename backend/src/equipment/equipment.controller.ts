import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  Equipment,
  EquipmentDetail,
  EquipmentUpcoming,
  FleetTotals,
} from '@coffee-cart/core/contracts/equipment';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { CostsService } from './costs.service';
import {
  AsOfQuery,
  ChangeStatusDto,
  CreateEquipmentDto,
  EquipmentQuery,
  UpdateEquipmentDto,
} from './dto/equipment.dto';
import { EquipmentService } from './equipment.service';
import { StatusService } from './status.service';
import { EquipmentSummaryService } from './summary.service';

@Controller('equipment')
export class EquipmentController {
  constructor(
    private readonly equipment: EquipmentService,
    private readonly status: StatusService,
    private readonly costs: CostsService,
    private readonly summary: EquipmentSummaryService,
  ) {}

  @Get()
  @For('staff', 'List the machines, retired ones included')
  list(
    @As() caller: Caller,
    @Query() query: EquipmentQuery,
  ): Promise<Page<Equipment>> {
    return caller.read((scope) => this.equipment.list(scope, query));
  }

  @Get('upcoming')
  @For('staff', 'List the next care and the covers that will end')
  upcoming(@As() caller: Caller): Promise<EquipmentUpcoming> {
    return caller.read((scope) => this.summary.upcoming(scope));
  }

  @Get('totals')
  @For('owners', 'Total the value and costs of all machines')
  totals(@As() caller: Caller): Promise<FleetTotals> {
    return caller.read((scope) => this.costs.totals(scope));
  }

  @Get(':id')
  @For(
    'staff',
    'Get a machine with its covers, care, faults and status history',
  )
  get(
    @As() caller: Caller,
    @IdParam() id: string,
    @Query() query: AsOfQuery,
  ): Promise<EquipmentDetail> {
    return caller.read((scope) => this.equipment.get(scope, id, query.asOf));
  }

  @Post()
  @For('owners', 'Add a machine')
  create(
    @As() caller: Caller,
    @Body() input: CreateEquipmentDto,
  ): Promise<EquipmentDetail> {
    return caller.write((scope) => this.equipment.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a machine')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateEquipmentDto,
  ): Promise<EquipmentDetail> {
    return caller.write((scope) => this.equipment.update(scope, id, changes));
  }

  @Post(':id/status')
  @For('owners', 'Change the status, with a reason')
  changeStatus(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() change: ChangeStatusDto,
  ): Promise<EquipmentDetail> {
    return caller.write(async (scope) => {
      await this.status.change(scope, [{ ...change, id }]);
      return this.equipment.get(scope, id);
    });
  }

  @Post(':id/restore')
  @For('owners', 'Undo a retirement')
  restore(
    @As() caller: Caller,
    @IdParam() id: string,
  ): Promise<EquipmentDetail> {
    return caller.write(async (scope) => {
      await this.status.restore(scope, id);
      return this.equipment.get(scope, id);
    });
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a machine, or retire one that has a history')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.equipment.remove(scope, id));
  }
}
