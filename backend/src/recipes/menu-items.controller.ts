import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  CostChange,
  CostPoint,
  MenuItem,
} from '@coffee-cart/core/contracts/menu';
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
import { onePage } from '../database/paging';
import {
  CreateMenuItemDto,
  RecipesQuery,
  UpdateMenuItemDto,
  WhatIfDto,
} from './dto/recipe.dto';
import { MenuCostsService } from './menu-costs.service';
import { MenuItemsService } from './menu-items.service';

@Controller('menu-items')
export class MenuItemsController {
  constructor(
    private readonly drinks: MenuItemsService,
    private readonly costs: MenuCostsService,
  ) {}

  @Get()
  @For('staff', 'List the menu, with costs and margins for owners')
  list(
    @As() caller: Caller,
    @Query() query: RecipesQuery,
  ): Promise<Page<MenuItem>> {
    return caller.read((scope) => this.drinks.list(scope, query));
  }

  @Get(':id')
  @For('staff', 'Get a drink')
  get(@As() caller: Caller, @IdParam() id: string): Promise<MenuItem> {
    return caller.read((scope) => this.drinks.get(scope, id));
  }

  @Post()
  @For('owners', 'Add a drink')
  create(
    @As() caller: Caller,
    @Body() input: CreateMenuItemDto,
  ): Promise<MenuItem> {
    return caller.write((scope) => this.drinks.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a drink')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateMenuItemDto,
  ): Promise<MenuItem> {
    return caller.write((scope) => this.drinks.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a drink')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.drinks.remove(scope, id));
  }

  @Get(':id/cost-history')
  @For('owners', "Cost today's recipe at past prices")
  history(
    @As() caller: Caller,
    @IdParam() id: string,
  ): Promise<Page<CostPoint>> {
    return onePage(caller.read((scope) => this.costs.history(scope, id)));
  }

  @Post('what-if')
  @HttpCode(200)
  @For('owners', 'Try ingredient prices on the menu without saving them')
  whatIf(
    @As() caller: Caller,
    @Body() input: WhatIfDto,
  ): Promise<Page<CostChange>> {
    return onePage(caller.read((scope) => this.costs.whatIf(scope, input)));
  }
}
