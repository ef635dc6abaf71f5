import type { MemberStatus } from './account';
import type { TimeSpan } from './availability';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const PIN_PRECISIONS = ['exact', 'street', 'postcode', 'town'] as const;
export type PinPrecision = (typeof PIN_PRECISIONS)[number];

export interface Landmark extends Coordinates {
  name: string;
}

export interface Pin extends Coordinates {
  precision: PinPrecision;
  /** What the address matched, such as `Austin, TX`. Null for coordinates. */
  place: string | null;
  /** Towns around the pin, for a map that has no tiles. */
  landmarks: Landmark[];
}

export interface EventStaff {
  id: string;
  name: string;
  status: MemberStatus;
}

export interface CartEvent extends TimeSpan {
  id: string;
  title: string;
  address: string;
  notes: string;
  /** All four are null when the address matched nothing. */
  lat: number | null;
  lng: number | null;
  precision: PinPrecision | null;
  place: string | null;
  landmarks: Landmark[];
  /** Absent for employees. */
  staff?: EventStaff[];
}

export interface CreateEvent extends TimeSpan {
  title: string;
  address?: string;
  notes?: string;
  /** Given together, they place the pin and the address is not looked up. */
  lat?: number | null;
  lng?: number | null;
  memberIds?: string[];
  /** Those of `memberIds` to assign even though they are unavailable. */
  overrideIds?: string[];
}

export type UpdateEvent = Partial<CreateEvent>;

/** An event is upcoming until it ends. */
export const EVENT_PERIODS = ['upcoming', 'past'] as const;
export type EventPeriod = (typeof EVENT_PERIODS)[number];

export const EVENT_LIMITS = { addressLength: 500, staff: 200 } as const;

/** Its `fields` has a sentence for each member, keyed by their id. */
export const STAFF_UNAVAILABLE = 'staff_unavailable';

export interface EventsSummary {
  /** The event under way or the next to start, of those the caller may see. */
  next: Pick<CartEvent, 'id' | 'title' | 'start' | 'end' | 'address'> | null;
}
