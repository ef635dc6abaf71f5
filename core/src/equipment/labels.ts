import type { EquipmentStatus, ValueBasis } from '../contracts/equipment';
import type { LogKind, Recurrence } from '../contracts/maintenance';
import type {
  ClaimState,
  Coverage,
  CoverKind,
  WarrantyState,
} from '../contracts/warranty';
import { daysBetween, describeDay, type CalendarDate } from '../dates';
import { countOf } from '../text';

export const STATUS_LABELS: Record<EquipmentStatus, string> = {
  active: 'Working',
  needs_repair: 'Needs repair',
  in_repair: 'In repair',
  retired: 'Retired',
};

export const WARRANTY_LABELS: Record<WarrantyState, string> = {
  none: 'No warranty',
  active: 'Under warranty',
  expiring: 'Warranty expiring',
  expired: 'Warranty expired',
};

export const COVER_LABELS: Record<CoverKind, string> = {
  full: 'Full cover',
  parts: 'Parts cover',
  labour: 'Labour cover',
};

export const CLAIM_LABELS: Record<ClaimState, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  approved: 'Approved',
  paid: 'Paid',
  rejected: 'Rejected',
};

export const LOG_LABELS: Record<LogKind, string> = {
  cleaning: 'Cleaning',
  service: 'Service',
  repair: 'Repair',
  inspection: 'Inspection',
};

export const VALUE_BASIS_LABELS: Record<ValueBasis, string> = {
  typed: 'Owner’s estimate',
  depreciated: 'After depreciation',
  purchase_price: 'Purchase price',
};

export function describeCoverage({ parts, labour }: Coverage): string {
  if (parts && labour) return 'Parts and labour covered';
  if (parts) return 'Parts covered, labour not';
  return labour ? 'Labour covered, parts not' : 'Not covered';
}

/** `2 years`, `18 months`. */
export function describeMonths(months: number): string {
  return months % 12 === 0
    ? countOf(months / 12, 'year')
    : countOf(months, 'month');
}

/** `12 days left`, `Last day today`, `Ended 3 days ago`, `Lifetime`. */
export function describeDaysLeft(
  lastDay: CalendarDate | null,
  today: CalendarDate,
): string {
  if (lastDay === null) return 'Lifetime';
  const days = daysBetween(today, lastDay);
  if (days < 0) return `Ended ${describeDay(lastDay, today)}`;
  return days === 0 ? 'Last day today' : `${countOf(days, 'day')} left`;
}

/** `Every week`, `Every 3 months`. */
export function describeInterval({
  every,
  period,
}: Pick<Recurrence, 'every' | 'period'>): string {
  return `Every ${every === 1 ? period : countOf(every, period)}`;
}

/** `Due today`, `Due in 3 days`, `5 days overdue`. */
export function describeDue(due: CalendarDate, today: CalendarDate): string {
  return due < today
    ? `${countOf(daysBetween(due, today), 'day')} overdue`
    : `Due ${describeDay(due, today)}`;
}

/** Its two largest units: `45 min`, `3 h 20 min`, `2 days 4 h`. */
export function describeDuration(ms: number): string {
  const minutes = Math.floor(ms / 60_000);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes <= 0) return 'under 1 min';
  if (hours === 0) return `${minutes} min`;
  const [large, rest, unit] =
    days > 0
      ? [countOf(days, 'day'), hours % 24, 'h']
      : [`${hours} h`, minutes % 60, 'min'];
  return rest > 0 ? `${large} ${rest} ${unit}` : large;
}
