import type {
  CoverTerm,
  SaveCover,
} from '@coffee-cart/core/contracts/warranty';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { termProblem } from '@coffee-cart/core/equipment';
import { InvalidError } from '../common/errors';

type End = Pick<CoverTerm, 'endDate' | 'lengthMonths'>;

/** The end that a request names, if any. Errors are reported on `field`. */
export function endIn(
  { endDate = null, lengthMonths = null, lifetime }: SaveCover,
  field: string,
): End | undefined {
  const ways = [endDate, lengthMonths, lifetime].filter(Boolean).length;
  if (ways > 1) {
    throw new InvalidError({
      [field]: 'Give an end date, a length or lifetime, not several.',
    });
  }
  return ways === 1 ? { endDate, lengthMonths } : undefined;
}

export function checkTerm(
  term: CoverTerm,
  purchaseDate: CalendarDate | null,
  field: string,
): void {
  const problem = termProblem(term, purchaseDate);
  if (problem) throw new InvalidError({ [field]: `${problem}.` });
}
