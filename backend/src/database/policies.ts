import type { Audience } from '@coffee-cart/core/permissions';
import { sql, type SQL } from 'drizzle-orm';
import { pgPolicy, pgRole, type PgPolicy } from 'drizzle-orm/pg-core';

/** The unprivileged role that every request runs under. */
export const MEMBER_ROLE = 'coffee_cart_member';
const to = pgRole(MEMBER_ROLE).existing();

// Each is a subquery so that it runs once a statement, not once a row. Both
// business ids are null unless the member is active.
export const currentMemberId = sql`(select current_member_id())`;
export const currentBusinessId = sql`(select current_business_id())`;
const ownedBusinessId = sql`(select owned_business_id())`;
export const isOwner = sql`${ownedBusinessId} is not null`;

/** An audience, or a condition that is added to "in the caller's business". */
export type Rule = Audience | 'nobody' | SQL;

export interface Access {
  read: Rule;
  /** Covers whichever of the three below is not given. */
  write: Rule;
  insert?: Rule;
  update?: Rule;
  delete?: Rule;
}

function condition(rule: Rule, business: SQL): SQL {
  if (rule === 'nobody') return sql`false`;
  if (rule === 'owners') return sql`${business} = ${ownedBusinessId}`;
  const inBusiness = sql`${business} = ${currentBusinessId}`;
  return rule === 'staff' ? inBusiness : sql`${inBusiness} and (${rule})`;
}

export function policies(
  access: Access,
  businessColumn: SQL = sql`business_id`,
): PgPolicy[] {
  const when = (rule: Rule = access.write): SQL =>
    condition(rule, businessColumn);
  return [
    pgPolicy('reads', { to, for: 'select', using: when(access.read) }),
    pgPolicy('inserts', { to, for: 'insert', withCheck: when(access.insert) }),
    pgPolicy('updates', { to, for: 'update', using: when(access.update) }),
    pgPolicy('deletes', { to, for: 'delete', using: when(access.delete) }),
  ];
}

/** For tables that only the server itself may touch, such as sessions. */
export function serverOnly(): PgPolicy {
  return pgPolicy('server_only', { to, using: sql`false` });
}
