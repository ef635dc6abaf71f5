import type { InviteMember } from '@coffee-cart/core/contracts/members';
import { ROLES, type Role } from '@coffee-cart/core/permissions';
import { Amount, ChangesTo, Email, Line, OneOf } from '../../common/fields';

export class InviteMemberDto implements InviteMember {
  @Line() name!: string;
  @Email() email!: string;
  @OneOf(ROLES, { optional: true }) role?: Role;
  @Line({ nullable: true, max: 40 }) phone?: string | null;
  @Amount({ nullable: true }) payRate?: string | null;
}

export class UpdateMemberDto extends ChangesTo(InviteMemberDto) {}
