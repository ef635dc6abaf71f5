import type {
  Cover,
  Coverage,
  CoverKind,
  CoverTerm,
  WarrantyState,
} from '../contracts/warranty';
import { addDays, addMonths, expiryState, type CalendarDate } from '../dates';

type Span = Pick<Cover, 'kind' | 'startDate' | 'lastDay'>;

export interface Warranty {
  warrantyState: WarrantyState;
  coveredUntil: CalendarDate | null;
}

const paysForParts = (kind: CoverKind): boolean => kind !== 'labour';
const paysForLabour = (kind: CoverKind): boolean => kind !== 'parts';

/** Null for a lifetime. A length counts from the start, or else the purchase. */
export function lastDayOf(
  { startDate, endDate, lengthMonths }: CoverTerm,
  purchaseDate: CalendarDate | null,
): CalendarDate | null {
  const start = startDate ?? purchaseDate;
  return lengthMonths !== null && start !== null
    ? addMonths(start, lengthMonths)
    : endDate;
}

/** Why a term cannot be saved, or null when it can. */
export function termProblem(
  { startDate, endDate, lengthMonths }: CoverTerm,
  purchaseDate: CalendarDate | null,
): string | null {
  const start = startDate ?? purchaseDate;
  if (lengthMonths !== null && start === null) {
    return 'A warranty given as a length needs a purchase or start date to count from';
  }
  if (endDate !== null && start !== null && endDate < start) {
    return `The warranty cannot end before ${startDate ? 'it starts' : 'the purchase date'}`;
  }
  return null;
}

function isInForce(cover: Span, day: CalendarDate): boolean {
  return (cover.startDate ?? day) <= day && day <= (cover.lastDay ?? day);
}

export function coverageOn(
  covers: readonly (Span & Pick<Cover, 'id'>)[],
  day: CalendarDate,
): Coverage {
  const inForce = covers.filter((cover) => isInForce(cover, day));
  return {
    parts: inForce.some(({ kind }) => paysForParts(kind)),
    labour: inForce.some(({ kind }) => paysForLabour(kind)),
    coverIds: inForce.map(({ id }) => id),
  };
}

/**
 * All covers judged together. An extension that starts by the day after
 * another cover ends carries it on; one that starts after a gap does not.
 */
export function warrantyOn(
  covers: readonly Span[],
  day: CalendarDate,
  warnDays: number,
): Warranty {
  const inStartOrder = [...covers].sort((a, b) =>
    (a.startDate ?? '').localeCompare(b.startDate ?? ''),
  );
  let until: CalendarDate | null = null;
  for (const { startDate, lastDay } of inStartOrder) {
    const isAhead = startDate !== null && startDate > day;
    if (isAhead && !(until && until >= day && startDate <= addDays(until, 1))) {
      break;
    }
    if (lastDay === null)
      return { warrantyState: 'active', coveredUntil: null };
    if (until === null || lastDay > until) until = lastDay;
  }
  if (until === null) return { warrantyState: 'none', coveredUntil: null };
  const state = expiryState(until, day, warnDays);
  return {
    warrantyState: state === 'valid' ? 'active' : state,
    coveredUntil: until,
  };
}

/** The covers, not yet over, whose end leaves parts or labour unpaid for. */
export function coversThatLapse<T extends Span>(
  covers: readonly T[],
  today: CalendarDate,
): (T & { lastDay: CalendarDate })[] {
  return covers.filter((cover): cover is T & { lastDay: CalendarDate } => {
    if (cover.lastDay === null || cover.lastDay < today) return false;
    const { kind, lastDay } = cover;
    const after = covers.filter(
      (other) => other !== cover && isInForce(other, addDays(lastDay, 1)),
    );
    return [paysForParts, paysForLabour].some(
      (pays) => pays(kind) && !after.some((other) => pays(other.kind)),
    );
  });
}

/** Those of them that lapse within the business's warning days. */
export function coversEndingSoon<T extends Span>(
  covers: readonly T[],
  today: CalendarDate,
  warnDays: number,
): (T & { lastDay: CalendarDate })[] {
  return coversThatLapse(covers, today).filter(
    ({ lastDay }) => expiryState(lastDay, today, warnDays) === 'expiring',
  );
}
