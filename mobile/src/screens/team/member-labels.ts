import type { MemberStatus } from '@coffee-cart/core/contracts/account';
import type { Role } from '@coffee-cart/core/permissions';
import type { Tone } from '../../theme';

export const ROLE_NAMES: Record<Role, string> = {
  owner: 'Owner',
  employee: 'Employee',
};

export const STATUS_PILLS: Record<MemberStatus, { label: string; tone: Tone }> =
  {
    active: { label: 'Active', tone: 'success' },
    invited: { label: 'Invited', tone: 'warning' },
    deactivated: { label: 'Deactivated', tone: 'muted' },
  };
