import type { Page } from '@coffee-cart/core/contracts/common';
import type { Batch } from '@coffee-cart/core/contracts/menu';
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
import { CreateBatchDto, RecipesQuery, UpdateBatchDto } from './dto/recipe.dto';
import { BatchesService } from './batches.service';

@Controller('batches')
export class BatchesController {
  constructor(private readonly batches: BatchesService) {}

  @Get()
  @For('staff', 'List the batches, with costs for owners')
  list(
    @As() caller: Caller,
    @Query() query: RecipesQuery,
  ): Promise<Page<Batch>> {
    return caller.read((scope) => this.batches.list(scope, query));
  }

  @Get(':id')
  @For('staff', 'Get a batch')
  get(@As() caller: Caller, @IdParam() id: string): Promise<Batch> {
    return caller.read((scope) => this.batches.get(scope, id));
  }

  @Post()
  @For('owners', 'Add a batch')
  create(@As() caller: Caller, @Body() input: CreateBatchDto): Promise<Batch> {
    return caller.write((scope) => this.batches.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a batch')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateBatchDto,
  ): Promise<Batch> {
    return caller.write((scope) => this.batches.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a batch that no recipe uses')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.batches.remove(scope, id));
  }
}
