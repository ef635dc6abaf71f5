export const ROLES = ['owner', 'employee'] as const;
export type Role = (typeof ROLES)[number];

/** Who a route, screen or table is for. Owners are staff too. */
export type Audience = 'staff' | 'owners';

export function admits(audience: Audience, role: Role): boolean {
  return audience === 'staff' || role === 'owner';
}
