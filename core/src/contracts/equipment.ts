import type { CalendarDate, Instant } from '../dates';
import type { Decimal } from '../numbers';
import type { Queued } from './common';
import type { CareSchedule, CareTask, CreateLog } from './maintenance';
import type {
  Claim,
  Cover,
  Coverage,
  CoverEnding,
  WarrantyState,
} from './warranty';

export const EQUIPMENT_STATUSES = [
  'active',
  'needs_repair',
  'in_repair',
  'retired',
] as const;
export type EquipmentStatus = (typeof EQUIPMENT_STATUSES)[number];

/** The longest useful life or cover: a century. */
export const MOST_MONTHS = 1200;

export interface EquipmentRecord {
  name: string;
  category: string | null;
  make: string | null;
  model: string | null;
  serial: string | null;
  /** Which cart or store room. */
  location: string | null;
  notes: string | null;
  purchaseDate: CalendarDate | null;
}

/** What only owners see of a machine. */
export interface EquipmentFinances {
  purchasePrice: Decimal | null;
  /** A value that an owner typed. It wins over depreciation. */
  currentValue: Decimal | null;
  usefulLifeMonths: number | null;
  salvageValue: Decimal | null;
  vendorId: string | null;
}

export type ValueBasis = 'typed' | 'depreciated' | 'purchase_price';

/** Both are null when nothing is known of the machine's worth. */
export interface Valuation {
  value: Decimal | null;
  valueBasis: ValueBasis | null;
}

export interface Equipment
  extends EquipmentRecord, Partial<EquipmentFinances>, Partial<Valuation> {
  id: string;
  status: EquipmentStatus;
  /** Null while the status has never changed. */
  statusSince: Instant | null;
  /** The cover photo. */
  photoKey: string | null;
  /** The last day of the main cover. */
  warrantyEnd: CalendarDate | null;
  /** Judged by all covers together. */
  warrantyState: WarrantyState;
  /** The last day of any cover. Null without one, and for a lifetime. */
  coveredUntil: CalendarDate | null;
  /** The first cover to lapse within the warning days, unless retired. */
  endingCover: Pick<CoverEnding, 'kind' | 'lastDay'> | null;
  /** The care that falls due first. Null for a retired machine. */
  nextCare: { title: string; nextDue: CalendarDate } | null;
}

export interface EquipmentDetail extends Equipment {
  covers: Cover[];
  schedules: CareSchedule[];
  /** Newest first. */
  faults: Fault[];
  /** Newest first. */
  statusChanges: StatusChange[];
  downtime: Downtime;
  vendorName?: string | null;
  costs?: OwnershipCosts;
}

/** At most one of the three sets the main cover; `warrantyEnd: null` ends it. */
export interface MainCover {
  warrantyEnd?: CalendarDate | null;
  /** Counted from the purchase date. */
  warrantyMonths?: number | null;
  warrantyLifetime?: boolean;
}

export type UpdateEquipment = Partial<EquipmentRecord & EquipmentFinances> &
  MainCover & { status?: EquipmentStatus };

export type CreateEquipment = UpdateEquipment & { name: string };

export interface StatusChange {
  id: string;
  status: EquipmentStatus;
  at: Instant;
  reason: string;
  authorName: string;
  /** The fault whose report made the change. */
  faultId: string | null;
}

/** Going back to `active` closes the open faults without a repair. */
export interface ChangeStatus {
  status: EquipmentStatus;
  reason?: string;
}

export interface Downtime {
  totalMs: number;
  outages: number;
  /** When the outage that still lasts began. */
  since: Instant | null;
}

export interface Fault {
  id: string;
  equipmentId: string;
  /** The day it happened, which decides whether it was covered. */
  date: CalendarDate;
  reportedAt: Instant;
  note: string;
  authorName: string;
  photoKeys: string[];
  resolvedAt: Instant | null;
  /** Null for a fault that is open, or was closed without a repair. */
  repairLogId: string | null;
  coverage: Coverage;
  claim?: Claim | null;
}

export interface ReportFault extends Queued {
  /** Chosen by the device, so that photos can queue behind the report. */
  id?: string;
  note?: string;
  /** By default the day of the report. */
  date?: CalendarDate;
}

export type UpdateFault = Pick<ReportFault, 'note' | 'date'>;

/** A repair entry that closes faults: those named, or else all open ones. */
export interface RecordRepair extends Omit<CreateLog, 'kind' | 'scheduleId'> {
  faultIds?: string[];
}

export interface MonthlyUpkeep {
  /** The month's first day. */
  month: CalendarDate;
  amount: Decimal;
}

export interface OwnershipCosts {
  /** Null when no purchase price is known; the total then leaves it out. */
  purchase: Decimal | null;
  upkeep: Decimal;
  recovered: Decimal;
  total: Decimal;
  /** The last twelve months, oldest first. */
  upkeepByMonth: MonthlyUpkeep[];
}

export interface FleetValue {
  /** Retired machines are left out of all three. */
  count: number;
  value: Decimal;
  unvaluedCount: number;
}

/** `GET /equipment/totals`. Costs include retired machines: they were paid. */
export interface FleetTotals extends FleetValue {
  costs: OwnershipCosts;
  /** Those with the most upkeep, highest first. */
  costliest: { id: string; name: string; upkeep: Decimal }[];
}

export interface MachineDown {
  id: string;
  name: string;
  status: EquipmentStatus;
  since: Instant;
  reason: string;
}

/** `GET /equipment/upcoming`: all that lies ahead, soonest first. */
export interface EquipmentUpcoming {
  tasks: CareTask[];
  coverEndings: CoverEnding[];
}

/** What Home shows. Retired machines raise nothing. */
export interface EquipmentSummary {
  count: number;
  down: MachineDown[];
  /** Due today or overdue. */
  careDue: CareTask[];
  /** Within the business's warning days. */
  coversEnding: CoverEnding[];
}
