import type { CalendarDate } from '../dates';
import type { Decimal } from '../numbers';

export const COVER_KINDS = ['full', 'parts', 'labour'] as const;
export type CoverKind = (typeof COVER_KINDS)[number];

export const WARRANTY_STATES = [
  'none',
  'active',
  'expiring',
  'expired',
] as const;
export type WarrantyState = (typeof WARRANTY_STATES)[number];

/** A cover's term as it was entered. With no end and no length it is for life. */
export interface CoverTerm {
  /** Null means from the purchase. */
  startDate: CalendarDate | null;
  endDate: CalendarDate | null;
  lengthMonths: number | null;
}

export interface Cover extends CoverTerm {
  id: string;
  equipmentId: string;
  kind: CoverKind;
  provider: string | null;
  terms: string | null;
  /** The cover that a machine's `warrantyEnd` sets. */
  isMain: boolean;
  /** The last day that is covered. Null for a lifetime. */
  lastDay: CalendarDate | null;
}

/** A new cover needs exactly one of `endDate`, `lengthMonths` and `lifetime`. */
export interface SaveCover extends Partial<CoverTerm> {
  kind?: CoverKind;
  provider?: string | null;
  terms?: string | null;
  lifetime?: boolean;
}

/** What was covered on one day, and by which covers. */
export interface Coverage {
  parts: boolean;
  labour: boolean;
  coverIds: string[];
}

/** The end of a cover that no other cover carries on from. */
export interface CoverEnding {
  coverId: string;
  equipmentId: string;
  equipmentName: string;
  kind: CoverKind;
  lastDay: CalendarDate;
}

export const CLAIM_STATES = [
  'draft',
  'submitted',
  'approved',
  'paid',
  'rejected',
] as const;
export type ClaimState = (typeof CLAIM_STATES)[number];

export interface Claim {
  reference: string | null;
  state: ClaimState;
  amountRecovered: Decimal | null;
}

export type SaveClaim = Partial<Claim>;
