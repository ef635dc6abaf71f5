import type {
  Equipment,
  EquipmentFinances,
  FleetValue,
  Valuation,
} from '../contracts/equipment';
import type { CalendarDate } from '../dates';
import { exact, sum, toDecimal } from '../numbers';
import { wholeMonthsBetween } from './months';

export type Valued = Omit<EquipmentFinances, 'vendorId'> & {
  purchaseDate: CalendarDate | null;
};

/** The typed value, or else straight-line depreciation, or else the price. */
export function valueOn(machine: Valued, day: CalendarDate): Valuation {
  const { currentValue, purchasePrice, purchaseDate, usefulLifeMonths } =
    machine;
  if (currentValue !== null)
    return { value: currentValue, valueBasis: 'typed' };
  if (purchasePrice === null) return { value: null, valueBasis: null };
  if (purchaseDate === null || usefulLifeMonths === null) {
    return { value: purchasePrice, valueBasis: 'purchase_price' };
  }
  const age = Math.max(wholeMonthsBetween(purchaseDate, day), 0);
  const price = exact(purchasePrice);
  const loss = price
    .sub(exact(machine.salvageValue ?? '0'))
    .mul(Math.min(age, usefulLifeMonths), usefulLifeMonths);
  // A receipt can bring in a price below the salvage value; nothing gains value.
  const value = loss.gt(0) ? price.sub(loss) : price;
  return { value: toDecimal(value), valueBasis: 'depreciated' };
}

export function salvageProblem({
  purchasePrice,
  salvageValue,
}: Pick<Valued, 'purchasePrice' | 'salvageValue'>): string | null {
  return purchasePrice && salvageValue && exact(salvageValue).gt(purchasePrice)
    ? 'The salvage value cannot be more than the purchase price'
    : null;
}

/** What there is to insure: retired machines are left out. */
export function fleetValue(
  machines: readonly Pick<Equipment, 'status' | 'value'>[],
): FleetValue {
  const kept = machines.filter(({ status }) => status !== 'retired');
  const values = kept.flatMap(({ value }) => value ?? []);
  return {
    count: kept.length,
    value: toDecimal(sum(values)),
    unvaluedCount: kept.length - values.length,
  };
}
