import type { Page } from '@coffee-cart/core/contracts/common';
import type { LinkedMember, Member } from '@coffee-cart/core/contracts/members';
import { Body, Controller, Get, Patch, Post, Query } from '@nestjs/common';
import { SignInService } from '../auth/sign-in.service';
import { For } from '../common/access';
import { As, Caller } from '../common/caller';
import { IdParam, PageQuery } from '../common/dto';
import { AppError } from '../common/errors';
import type { Scope } from '../common/scope';
import { InviteMemberDto, UpdateMemberDto } from './dto/member.dto';
import { MembersService } from './members.service';

@Controller('members')
export class MembersController {
  constructor(
    private readonly members: MembersService,
    private readonly signIn: SignInService,
  ) {}

  @Get()
  @For('owners', 'List the team')
  list(@As() caller: Caller, @Query() query: PageQuery): Promise<Page<Member>> {
    return caller.read((scope) => this.members.list(scope, query));
  }

  @Get(':id')
  @For('owners', 'Get a member')
  get(@As() caller: Caller, @IdParam() id: string): Promise<Member> {
    return caller.read((scope) => this.members.get(scope, id));
  }

  @Post()
  @For('owners', 'Invite a member')
  invite(
    @As() caller: Caller,
    @Body() input: InviteMemberDto,
  ): Promise<LinkedMember> {
    return this.thenSendLink(caller, (scope) => this.members.add(scope, input));
  }

  @Patch(':id')
  @For('owners', 'Change a member')
  async update(
    @As() caller: Caller,
    @IdParam() id: string,
    @Body() changes: UpdateMemberDto,
  ): Promise<LinkedMember> {
    const member = await caller.write((scope) =>
      this.members.update(scope, id, changes),
    );
    return changes.email && member.status === 'invited'
      ? this.sendLink(caller, member)
      : member;
  }

  @Post(':id/deactivate')
  @For('owners', 'Deactivate a member and end their sessions')
  deactivate(@As() caller: Caller, @IdParam() id: string): Promise<Member> {
    return caller.write((scope) => this.members.deactivate(scope, id));
  }

  @Post(':id/reactivate')
  @For('owners', 'Reactivate a member and send them a new link')
  reactivate(
    @As() caller: Caller,
    @IdParam() id: string,
  ): Promise<LinkedMember> {
    return this.thenSendLink(caller, (scope) =>
      this.members.reactivate(scope, id),
    );
  }

  @Post(':id/reset-sign-in')
  @For('owners', "End a member's sessions and send them a new link")
  resetSignIn(
    @As() caller: Caller,
    @IdParam() id: string,
  ): Promise<LinkedMember> {
    return this.thenSendLink(caller, (scope) =>
      this.members.resetSignIn(scope, id),
    );
  }

  private async thenSendLink(
    caller: Caller,
    write: (scope: Scope) => Promise<Member>,
  ): Promise<LinkedMember> {
    return this.sendLink(caller, await caller.write(write));
  }

  /** The member is saved by now, so a mail failure must not read as a failed save. */
  private async sendLink(
    caller: Caller,
    member: Member,
  ): Promise<LinkedMember> {
    try {
      const { name } = caller.identity.business;
      const delivery = await this.signIn.invite(member.email, name);
      return { ...member, delivery };
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      return { ...member, mailProblem: error.message };
    }
  }
}
