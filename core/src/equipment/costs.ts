import type { MonthlyUpkeep, OwnershipCosts } from '../contracts/equipment';
import { addMonths, type CalendarDate } from '../dates';
import { exact, sum, toDecimal, type Decimal } from '../numbers';
import { firstOfMonth } from './months';

const MONTHS_CHARTED = 12;

export interface Spending {
  purchase: Decimal | null;
  /** Every month that had any, in any order. */
  upkeep: readonly MonthlyUpkeep[];
  recovered: Decimal;
}

/** Cost of ownership: purchase, plus upkeep, less what claims recovered. */
export function ownershipCosts(
  { purchase, upkeep, recovered }: Spending,
  today: CalendarDate,
): OwnershipCosts {
  const spent = sum(upkeep.map(({ amount }) => amount));
  const amounts = new Map(upkeep.map(({ month, amount }) => [month, amount]));
  return {
    purchase,
    upkeep: toDecimal(spent),
    recovered: toDecimal(recovered),
    total: toDecimal(spent.add(exact(purchase ?? '0')).sub(exact(recovered))),
    upkeepByMonth: Array.from({ length: MONTHS_CHARTED }, (_, index) => {
      const month = addMonths(firstOfMonth(today), index + 1 - MONTHS_CHARTED);
      return { month, amount: toDecimal(amounts.get(month) ?? '0') };
    }),
  };
}
