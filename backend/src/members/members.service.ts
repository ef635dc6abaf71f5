import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  InviteMember,
  Member,
  UpdateMember,
} from '@coffee-cart/core/contracts/members';
import { Injectable } from '@nestjs/common';
import { and, eq, getTableColumns, ne, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { PageQuery } from '../common/dto';
import { InvalidError } from '../common/errors';
import type { Scope } from '../common/scope';
import { lock } from '../database/database';
import { readRows } from '../database/json';
import { alphabetically } from '../database/paging';
import { hasChanges, one } from '../database/records';
import { sqlFailure, UNIQUE_VIOLATION } from '../database/sql-failure';
import {
  AddressTakenError,
  LastOwnerError,
  MemberDeactivatedError,
} from './members.errors';
import { members } from './members.schema';

const { signInEpoch, ...columns } = getTableColumns(members);
const REVOKE_SIGN_INS = { signInEpoch: sql`${signInEpoch} + 1` };

@Injectable()
export class MembersService {
  async list({ tx }: Scope, query: PageQuery): Promise<Page<Member>> {
    const page = alphabetically(members.name, members.id, query);
    const rows = await readRows(tx, columns, sql`${members} ${page.clauses()}`);
    return page.of(rows, (member) => member.name);
  }

  get({ tx }: Scope, id: string): Promise<Member> {
    return one(
      tx.select(columns).from(members).where(eq(members.id, id)),
      'member',
    );
  }

  async add({ tx, now }: Scope, input: InviteMember): Promise<Member> {
    const [member] = await tx
      .insert(members)
      .values({ ...input, createdAt: now })
      .onConflictDoNothing()
      .returning(columns);
    if (!member) throw new AddressTakenError();
    return member;
  }

  async update(
    scope: Scope,
    id: string,
    { email, ...changes }: UpdateMember,
  ): Promise<Member> {
    if (email) await this.readdress(scope, id, email);
    if (changes.role === 'employee') await this.keepAnotherOwner(scope, id);
    return hasChanges(changes)
      ? this.set(scope, id, changes)
      : this.get(scope, id);
  }

  async deactivate(scope: Scope, id: string): Promise<Member> {
    await this.keepAnotherOwner(scope, id);
    return this.set(scope, id, { status: 'deactivated', ...REVOKE_SIGN_INS });
  }

  async reactivate(scope: Scope, id: string): Promise<Member> {
    const member = await this.get(scope, id);
    return member.status === 'deactivated'
      ? this.set(scope, id, { status: 'active' })
      : member;
  }

  async resetSignIn(scope: Scope, id: string): Promise<Member> {
    const member = await this.set(scope, id, REVOKE_SIGN_INS);
    if (member.status === 'deactivated') throw new MemberDeactivatedError();
    return member;
  }

  /** Puts a mistyped invitation right, and cancels the one that went astray. */
  private async readdress(
    scope: Scope,
    id: string,
    email: string,
  ): Promise<void> {
    const member = await this.get(scope, id);
    if (member.email === email) return;
    if (member.status !== 'invited') {
      throw new InvalidError({
        email: 'Cannot change once the invitation is accepted.',
      });
    }
    try {
      await this.set(scope, id, { email, ...REVOKE_SIGN_INS });
    } catch (error) {
      throw sqlFailure(error).code === UNIQUE_VIOLATION
        ? new AddressTakenError()
        : error;
    }
  }

  /** Owners who act at once take turns, so both cannot pass this check. */
  private async keepAnotherOwner(scope: Scope, id: string): Promise<void> {
    await lock(scope.tx, `owners of ${scope.business.id}`);
    const others = await scope.tx.$count(
      members,
      and(
        eq(members.role, 'owner'),
        eq(members.status, 'active'),
        ne(members.id, id),
      ),
    );
    if (others === 0) throw new LastOwnerError();
  }

  private set(
    { tx }: Scope,
    id: string,
    changes: PgUpdateSetSource<typeof members>,
  ): Promise<Member> {
    return one(
      tx
        .update(members)
        .set(changes)
        .where(eq(members.id, id))
        .returning(columns),
      'member',
    );
  }
}
