import type { Business, Me } from '@coffee-cart/core/contracts/account';
import { Body, Controller, Get, Patch, Post } from '@nestjs/common';
import { CurrentSession } from '../auth/access.guard';
import type { Session } from '../auth/sessions.service';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { BusinessService } from './business.service';
import {
  CreateBusinessDto,
  UpdateBusinessDto,
  UpdateSelfDto,
} from './dto/business.dto';

@Controller()
export class BusinessController {
  constructor(private readonly business: BusinessService) {}

  @Get('me')
  @For('signed-in', 'The signed-in member and their business')
  me(@CurrentSession() session: Session): Me {
    return this.business.me(session);
  }

  @Patch('me')
  @For('staff', 'Change your own name or phone number')
  updateSelf(
    @CurrentSession() session: Session,
    @Body() changes: UpdateSelfDto,
  ): Promise<Me> {
    return this.business.updateSelf(session, changes);
  }

  @Post('business')
  @For('signed-in', 'Create a business and become its owner')
  create(
    @CurrentSession() session: Session,
    @Body() input: CreateBusinessDto,
  ): Promise<Business> {
    return this.business.create(session, input);
  }

  @Patch('business')
  @For('owners', "Change the business's profile or pricing")
  update(
    @As() caller: Caller,
    @Body() changes: UpdateBusinessDto,
  ): Promise<Business> {
    return caller.write((scope) => this.business.update(scope, changes));
  }
}
