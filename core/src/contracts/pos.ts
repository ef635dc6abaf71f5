import type { Instant } from '../dates';
import type { Page } from './common';

export const POS_REGIONS = ['sandbox', 'na', 'eu', 'latam'] as const;
export type PosRegion = (typeof POS_REGIONS)[number];

export interface LinkPos {
  region: PosRegion;
  merchantId: string;
  token: string;
}

export const MERCHANT_ID_RULE = {
  value: /^[A-Za-z0-9_-]{1,64}$/,
  message: 'Enter the merchant ID as Clover shows it: letters and digits.',
};

export const POS_TOKEN_RULE = {
  value: /^[!-~]{1,4096}$/,
  message: 'Paste the whole token, with no spaces in it.',
};

export interface PosLink {
  region: PosRegion;
  merchantId: string;
  merchantName: string;
  connectedAt: Instant;
}

export interface PosConnection {
  link: PosLink | null;
}

export interface OrderLine {
  name: string;
  qty: number;
  modifiers?: string[];
  note?: string;
}

export interface Order {
  id: string;
  createdAt: Instant;
  lines: OrderLine[];
  /** What the till calls the order, often the customer's name. */
  title?: string;
  note?: string;
  /** Rung up in the till's test mode. */
  test?: true;
}

/** Oldest first. */
export interface Orders extends Page<Order> {
  connected: boolean;
}

/** How far back the kitchen display looks. */
export const ORDER_WINDOW_HOURS = 2;

export type PosErrorCode =
  'pos_refused' | 'pos_revoked' | 'pos_busy' | 'pos_unreachable';
