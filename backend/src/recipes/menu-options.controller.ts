import type { Page } from '@coffee-cart/core/contracts/common';
import type { MenuOption } from '@coffee-cart/core/contracts/menu';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
} from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam } from '../common/dto';
import { onePage } from '../database/paging';
import { CreateMenuOptionDto, UpdateMenuOptionDto } from './dto/recipe.dto';
import { MenuOptionsService } from './menu-options.service';

@Controller('menu-options')
export class MenuOptionsController {
  constructor(private readonly options: MenuOptionsService) {}

  @Get()
  @For('staff', 'List the swaps and add-ons')
  list(@As() caller: Caller): Promise<Page<MenuOption>> {
    return onePage(caller.read((scope) => this.options.all(scope)));
  }

  @Get(':id')
  @For('staff', 'Get an option')
  get(@As() caller: Caller, @IdParam() id: string): Promise<MenuOption> {
    return caller.read((scope) => this.options.get(scope, id));
  }

  @Post()
  @For('owners', 'Add an option')
  create(
    @As() caller: Caller,
    @Body() input: CreateMenuOptionDto,
  ): Promise<MenuOption> {
    return caller.write((scope) => this.options.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change an option')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateMenuOptionDto,
  ): Promise<MenuOption> {
    return caller.write((scope) => this.options.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete an option, and take it off every drink')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.options.remove(scope, id));
  }
}
