import type { Pricing } from '@coffee-cart/core/contracts/account';
import type { InventoryItem } from '@coffee-cart/core/contracts/inventory';
import type {
  Batch,
  MenuItem,
  MenuOption,
} from '@coffee-cart/core/contracts/menu';
import { Coster } from '@coffee-cart/core/costing';
import { useMemo } from 'react';
import { useInventory } from '../../api/inventory';
import { useBatches, useDrinks, useOptions } from '../../api/menu';
import { useBusiness } from '../../auth/account';
import type { QueryState } from '../../components/QueryView';

export interface Book {
  ingredients: InventoryItem[];
  batches: Batch[];
  drinks: MenuItem[];
  options: MenuOption[];
  pricing: Pricing;
  coster: Coster;
}

/** For owners, whose business always has these fields. */
export function usePricing(): Pricing {
  const business = useBusiness();
  return business as typeof business & Pricing;
}

/** What the costing engine needs, as one query. For owners. */
export function useRecipeBook(): QueryState<Book> {
  const parts = [
    useInventory(),
    useBatches(),
    useDrinks(),
    useOptions(),
  ] as const;
  const [
    { data: ingredients },
    { data: batches },
    { data: drinks },
    { data: options },
  ] = parts;
  const pricing = usePricing();
  const data = useMemo(
    () =>
      ingredients &&
      batches &&
      drinks &&
      options && {
        ingredients,
        batches,
        drinks,
        options,
        pricing,
        coster: new Coster({ ingredients, batches }),
      },
    [ingredients, batches, drinks, options, pricing],
  );
  const waitingFor =
    parts.find((part) => !part.data) ??
    parts.find((part) => part.fetchStatus !== 'idle');
  return {
    data,
    error: waitingFor?.error ?? null,
    fetchStatus: waitingFor?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
}

export function findById<T extends { id: string }>(
  records: readonly T[],
  id: string | undefined,
): T | undefined {
  return records.find((record) => record.id === id);
}
