import type { Page } from '@coffee-cart/core/contracts/common';
import type { Vendor } from '@coffee-cart/core/contracts/vendors';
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
  CreateVendorDto,
  UpdateVendorDto,
  VendorsQuery,
} from './dto/vendor.dto';
import { VendorsService } from './vendors.service';

@Controller('vendors')
export class VendorsController {
  constructor(private readonly vendors: VendorsService) {}

  @Get()
  @For('owners', 'List the vendors')
  list(
    @As() caller: Caller,
    @Query() query: VendorsQuery,
  ): Promise<Page<Vendor>> {
    return caller.read((scope) => this.vendors.list(scope, query));
  }

  @Get(':id')
  @For('owners', 'Get a vendor')
  get(@As() caller: Caller, @IdParam() id: string): Promise<Vendor> {
    return caller.read((scope) => this.vendors.get(scope, id));
  }

  @Post()
  @For('owners', 'Add a vendor')
  create(
    @As() caller: Caller,
    @Body() input: CreateVendorDto,
  ): Promise<Vendor> {
    return caller.write((scope) => this.vendors.create(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a vendor')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateVendorDto,
  ): Promise<Vendor> {
    return caller.write((scope) => this.vendors.update(scope, id, changes));
  }

  @Delete(':id')
  @HttpCode(204)
  @For('owners', 'Delete a vendor, or archive one that records refer to')
  remove(@As() caller: Caller, @IdParam() id: string): Promise<void> {
    return caller.write((scope) => this.vendors.remove(scope, id));
  }
}
