import type { Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Role } from '../permissions';

export const MEMBER_STATUSES = ['invited', 'active', 'deactivated'] as const;
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** The signed-in member, as they may see themselves. */
export interface Self {
  id: string;
  businessId: string;
  name: string;
  email: string;
  phone: string | null;
  role: Role;
  status: MemberStatus;
}

/** How the owners price the menu. */
export interface Pricing {
  targetMarginPercent: Decimal;
  pricesIncludeTax: boolean;
  taxPercent: Decimal;
  /** A suggested price is rounded up to a multiple of this. */
  priceStep: Decimal;
}

export interface BusinessProfile {
  id: string;
  name: string;
  timeZone: string;
  currency: string;
  expiryWarnDays: number;
  createdAt: Instant;
}

/** Only owners get the pricing fields. */
export interface Business extends BusinessProfile, Partial<Pricing> {
  /** The address that links and labels point at. */
  publicUrl: string;
}

export interface CreateBusiness {
  name: string;
  timeZone: string;
  currency: string;
  ownerName?: string;
}

export type UpdateBusiness = Partial<
  Omit<BusinessProfile, 'id' | 'createdAt'> & Pricing
>;

/** Both are null between the first sign-in and creating the business. */
export interface Me {
  member: Self | null;
  business: Business | null;
}

/** Where sign-in codes go: by mail, or to the server's terminal and outbox. */
export interface SignInOptions {
  delivery: 'email' | 'terminal';
}

export interface RequestSignIn {
  email: string;
}

/** Either `email` with `code`, or `linkToken`. */
export interface VerifySignIn {
  email?: string;
  code?: string;
  linkToken?: string;
}

export interface SignedIn {
  token: string;
  member: Self | null;
}

/** The token follows the `#`, which keeps it out of proxies' logs. */
export const SIGN_IN_LINK_PATH = '/app/sign-in#token=';
