import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  InventoryItem,
  ItemPrice,
  StockMovement,
} from '@coffee-cart/core/contracts/inventory';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Patch,
  Post,
  Query,
  Res,
} from '@nestjs/common';
import type { Response } from 'express';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam, PageQuery } from '../common/dto';
import { onePage } from '../database/paging';
import {
  AddItemPriceDto,
  AdjustStockDto,
  CountStockDto,
  CreateInventoryItemDto,
  UpdateInventoryItemDto,
} from './dto/inventory.dto';
import { InventoryService } from './inventory.service';
import { PricesService } from './prices.service';
import { StockService } from './stock.service';

@Controller('inventory')
export class InventoryController {
  constructor(
    private readonly inventory: InventoryService,
    private readonly stock: StockService,
    private readonly prices: PricesService,
  ) {}

  @Get()
  @For('staff', 'List the items')
  async list(
    @As() caller: Caller,
    @Query() query: PageQuery,
    @Res() response: Response,
  ): Promise<void> {
    const page = await caller.read((scope) =>
      this.inventory.list(scope, query),
    );
    // Express's `send` would first copy the text into a buffer.
    response.type('json').end(page);
  }

  @Get(':id')
  @For('staff', 'Get an item')
  get(@As() caller: Caller, @IdParam() id: string): Promise<InventoryItem> {
    return caller.read((scope) => this.inventory.get(scope, id));
  }

  @Post()
  @For('owners', 'Add an item')
  create(
    @As() caller: Caller,
    @Body() input: CreateInventoryItemDto,
  ): Promise<InventoryItem> {
    return caller.write((scope) => this.inventory.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change an item; a new unit converts its stock and cost')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateInventoryItemDto,
  ): Promise<InventoryItem> {
    return caller.write((scope) => this.inventory.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete an item that no recipe uses')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.inventory.remove(scope, id));
  }

  @Post(':id/adjust')
  @HttpCode(200)
  @For('staff', 'Add to or take from stock, stopping at zero')
  adjust(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: AdjustStockDto,
  ): Promise<InventoryItem> {
    return caller.write((scope) => this.stock.adjust(scope, id, input));
  }

  @Post(':id/count')
  @HttpCode(200)
  @For('staff', 'Set stock to what was counted')
  count(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: CountStockDto,
  ): Promise<InventoryItem> {
    return caller.write((scope) => this.stock.count(scope, id, input));
  }

  @Get(':id/movements')
  @For('staff', "List an item's movements, newest first")
  movements(
    @As() caller: Caller,
    @IdParam() id: string,
    @Query() query: PageQuery,
  ): Promise<Page<StockMovement>> {
    return caller.read((scope) => this.stock.movements(scope, id, query));
  }

  @Get(':id/prices')
  @For('owners', "List an item's prices, the current one first")
  priceHistory(
    @As() caller: Caller,
    @IdParam() id: string,
  ): Promise<Page<ItemPrice>> {
    return onePage(caller.read((scope) => this.prices.history(scope, id)));
  }

  @Post(':id/prices')
  @For('owners', 'Record a price; the reply is the item')
  addPrice(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: AddItemPriceDto,
  ): Promise<InventoryItem> {
    return caller.write((scope) => this.prices.add(scope, id, input));
  }

  @Delete(':id/prices/:priceId')
  @HttpCode(204)
  @For('owners', 'Remove a price that was entered by hand')
  removePrice(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('priceId') priceId: string,
  ): Promise<void> {
    return caller.write((scope) => this.prices.remove(scope, id, priceId));
  }
}
