import type { Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Role } from '../permissions';
import type { Self, SignInOptions } from './account';

/** A member as owners see them. */
export interface Member extends Self {
  /** For an hour's work. */
  payRate: Decimal | null;
  createdAt: Instant;
}

/** The reply of a change that also sends the member a sign-in link. */
export interface LinkedMember extends Member {
  /** How the link went out, when one did. */
  delivery?: SignInOptions['delivery'];
  /** Why the link was not sent. The change itself was saved. */
  mailProblem?: string;
}

export interface InviteMember {
  name: string;
  email: string;
  role?: Role;
  phone?: string | null;
  payRate?: Decimal | null;
}

/** The address can change only until the invitation is accepted. */
export type UpdateMember = Partial<InviteMember>;
