import type { Page } from '@coffee-cart/core/contracts/common';
import type { Goal } from '@coffee-cart/core/contracts/goals';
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
import { IdParam, PageQuery } from '../common/dto';
import { CreateGoalDto, UpdateGoalDto } from './dto/goal.dto';
import { GoalsService } from './goals.service';

@Controller('goals')
export class GoalsController {
  constructor(private readonly goals: GoalsService) {}

  @Get()
  @For('owners', 'List the goals')
  list(@As() caller: Caller, @Query() query: PageQuery): Promise<Page<Goal>> {
    return caller.read((scope) => this.goals.list(scope, query));
  }

  @Get(':id')
  @For('owners', 'Get a goal')
  get(@As() caller: Caller, @IdParam() id: string): Promise<Goal> {
    return caller.read((scope) => this.goals.get(scope, id));
  }

  @Post()
  @For('owners', 'Add a goal')
  create(@As() caller: Caller, @Body() input: CreateGoalDto): Promise<Goal> {
    return caller.write((scope) => this.goals.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a goal')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateGoalDto,
  ): Promise<Goal> {
    return caller.write((scope) => this.goals.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a goal')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.goals.remove(scope, id));
  }
}
