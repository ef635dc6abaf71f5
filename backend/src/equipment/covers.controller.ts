import type { Page } from '@coffee-cart/core/contracts/common';
import type { Cover } from '@coffee-cart/core/contracts/warranty';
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
import { CoversService } from './covers.service';
import { SaveCoverDto } from './dto/warranty.dto';

@Controller('equipment/:id/covers')
export class CoversController {
  constructor(private readonly covers: CoversService) {}

  @Get()
  @For('staff', 'List a machine’s warranty covers')
  list(@As() caller: Caller, @IdParam() id: string): Promise<Page<Cover>> {
    return onePage(caller.read((scope) => this.covers.list(scope, id)));
  }

  @Post()
  @For('owners', 'Add a warranty cover')
  create(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() input: SaveCoverDto,
  ): Promise<Cover> {
    return caller.write((scope) => this.covers.save(scope, id, input));
  }

  @Patch(':coverId')
  @For('owners', 'Change a warranty cover')
  update(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('coverId') coverId: string,
    @Body() changes: SaveCoverDto,
  ): Promise<Cover> {
    return caller.write((scope) =>
      this.covers.save(scope, id, changes, coverId),
    );
  }

  @Delete(':coverId')
  @HttpCode(204)
  @For('owners', 'Delete a warranty cover')
  remove(
    @As() caller: Caller,
    @IdParam() id: string,
    @IdParam('coverId') coverId: string,
  ): Promise<void> {
    return caller.write((scope) => this.covers.remove(scope, id, coverId));
  }
}
