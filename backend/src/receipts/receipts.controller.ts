import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  Receipt,
  ReceiptSummary,
  SavedReceipt,
} from '@coffee-cart/core/contracts/receipts';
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
import {
  CreateReceiptDto,
  ReceiptsQuery,
  SaveReceiptDto,
} from './dto/receipt.dto';
import { ExtractionService } from './extraction.service';
import { ReceiptsService } from './receipts.service';

@Controller('receipts')
export class ReceiptsController {
  constructor(
    private readonly receipts: ReceiptsService,
    private readonly extraction: ExtractionService,
  ) {}

  @Get()
  @For('owners', "List the receipts, or one machine's")
  list(
    @As() caller: Caller,
    @Query() query: ReceiptsQuery,
  ): Promise<Page<ReceiptSummary>> {
    return caller.read((scope) => this.receipts.list(scope, query));
  }

  @Get(':id')
  @For('owners', 'Get a receipt with its lines')
  get(@As() caller: Caller, @IdParam() id: string): Promise<Receipt> {
    return caller.read((scope) => this.receipts.get(scope, id));
  }

  @Post()
  @For('owners', 'Start a draft, to attach a photo to')
  create(
    @As() caller: Caller,
    @Body() input: CreateReceiptDto,
  ): Promise<Receipt> {
    return caller.write((scope) => this.receipts.create(scope, input));
  }

  @Post(':id/extract')
  @HttpCode(200)
  @For('owners', "Read a draft's photo, within 30 seconds")
  extract(@As() caller: Caller, @IdParam() id: string): Promise<Receipt> {
    return this.extraction.extract(caller, id);
  }

  @Post(':id/save')
  @HttpCode(200)
  @For('owners', 'Save a receipt, and apply it to stock, prices and machines')
  save(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: SaveReceiptDto,
  ): Promise<SavedReceipt> {
    return caller.write((scope) => this.receipts.save(scope, id, input));
  }

  @Patch(':id')
  @For('owners', 'Change a receipt: the same as saving it')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: SaveReceiptDto,
  ): Promise<SavedReceipt> {
    return this.save(caller, id, changes);
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a receipt, and take back what it applied')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.receipts.remove(scope, id));
  }
}
