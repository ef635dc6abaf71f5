import type { Business, Self } from '@coffee-cart/core/contracts/account';
import type { CalendarDate } from '@coffee-cart/core/dates';
import {
  formatMoney,
  formatUnitCost,
  type Decimal,
  type Exact,
} from '@coffee-cart/core/numbers';
import { createContext, use, useMemo } from 'react';

export interface Account {
  member: Self;
  business: Business;
}

export const AccountContext = createContext<
  (Account & { today: CalendarDate }) | null
>(null);

function useAccount(): Account & { today: CalendarDate } {
  const account = use(AccountContext);
  if (!account) throw new Error('This part needs a signed-in member.');
  return account;
}

export const useMember = (): Self => useAccount().member;
export const useBusiness = (): Business => useAccount().business;
export const useIsOwner = (): boolean => useMember().role === 'owner';

/** The business's date, which turns over at its own midnight. */
export const useToday = (): CalendarDate => useAccount().today;

type Format = (amount: Decimal | Exact | null | undefined) => string;

/** Formatters in the business's currency. */
export function useMoney(): { money: Format; unitCost: Format } {
  const { currency } = useBusiness();
  return useMemo(
    () => ({
      money: (amount) => formatMoney(amount, currency),
      unitCost: (amount) => formatUnitCost(amount, currency),
    }),
    [currency],
  );
}
