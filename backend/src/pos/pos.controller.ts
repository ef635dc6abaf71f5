import type { Orders, PosConnection } from '@coffee-cart/core/contracts/pos';
import { Body, Controller, Delete, Get, HttpCode, Post } from '@nestjs/common';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { LinkPosDto } from './dto/pos.dto';
import { PosService } from './pos.service';

@Controller('pos')
export class PosController {
  constructor(private readonly pos: PosService) {}

  @Get('link')
  @For('owners', 'Say which Clover account is linked')
  connection(@As() caller: Caller): Promise<PosConnection> {
    return caller.read((scope) => this.pos.connection(scope));
  }

  @Post('link')
  @For('owners', 'Link a Clover account, once Clover accepts its token')
  async link(
    @As() caller: Caller,
    @Body() account: LinkPosDto,
  ): Promise<PosConnection> {
    const merchantName = await this.pos.verify(account);
    return caller.write((scope) => this.pos.link(scope, account, merchantName));
  }

  @Delete('link')
  @HttpCode(204)
  @For('owners', 'Unlink Clover and forget its token')
  unlink(@As() caller: Caller): Promise<void> {
    return caller.write((scope) => this.pos.unlink(scope));
  }

  @Get('orders')
  @For('staff', 'List the recent orders, oldest first')
  orders(@As() caller: Caller): Promise<Orders> {
    return this.pos.orders(caller.identity);
  }
}
