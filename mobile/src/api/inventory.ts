import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  AddItemPrice,
  AdjustStock,
  CreateInventoryItem,
  InventoryItem,
  ItemPrice,
  StockMovement,
  UpdateInventoryItem,
} from '@coffee-cart/core/contracts/inventory';
import type { Decimal } from '@coffee-cart/core/numbers';
import { withAdjustments } from '@coffee-cart/core/stock';
import { formatChange } from '@coffee-cart/core/units';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import type { QueryState } from '../components/QueryView';
import { enqueue, useQueued } from '../offline/outbox';
import { isUnsent } from '../offline/queue-entry';
import { api } from './client';
import { recordIn } from './record-in';

export const ADJUST = 'stock.adjust';

export const inventoryQuery = {
  queryKey: ['inventory'],
  queryFn: (): Promise<InventoryItem[]> => api.list('/inventory'),
};

/** As last read. Show quantities through `useLevel` or `useStock`. */
export const useInventory = (): UseQueryResult<InventoryItem[]> =>
  useQuery(inventoryQuery);

export function useItem(
  id: string | undefined,
): QueryState<InventoryItem> & { dataUpdatedAt: number } {
  const inventory = useInventory();
  return { ...recordIn(inventory, id), dataUpdatedAt: inventory.dataUpdatedAt };
}

export interface Level {
  /** With this device's taps applied. */
  item: InventoryItem;
  /** Whether any of them is still unsent. */
  waiting: boolean;
}

export function useLevel(item: InventoryItem, dataUpdatedAt: number): Level {
  const taps = useQueued<AdjustStock>(ADJUST, { dataUpdatedAt }, item.id);
  const bodies = taps.map(({ body }) => body);
  return { item: withAdjustments(item, bodies), waiting: taps.some(isUnsent) };
}

/** Every item with this device's taps applied. Each tap redraws the caller. */
export function useStock({ enabled = true } = {}): InventoryItem[] | undefined {
  const { data, dataUpdatedAt } = useInventory();
  const taps = useQueued<AdjustStock>(enabled ? ADJUST : '', { dataUpdatedAt });
  const items = enabled ? data : undefined;
  return useMemo(
    () =>
      items?.map((item) =>
        withAdjustments(
          item,
          taps
            .filter(({ subjectId }) => subjectId === item.id)
            .map(({ body }) => body),
        ),
      ),
    [items, taps],
  );
}

export const useMovements = (
  id: string,
): UseInfiniteQueryResult<StockMovement[]> =>
  useInfiniteQuery({
    queryKey: ['inventory', id, 'movements'],
    queryFn: ({ pageParam }) =>
      api.get<Page<StockMovement>>(`/inventory/${id}/movements`, {
        cursor: pageParam,
      }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

/** The current price first. */
export const usePrices = (id: string): UseQueryResult<ItemPrice[]> =>
  useQuery({
    queryKey: ['inventory', id, 'prices'],
    queryFn: () => api.list<ItemPrice>(`/inventory/${id}/prices`),
  });

export const adjustStock = (
  { id, name, unit }: InventoryItem,
  delta: Decimal,
): Promise<void> =>
  enqueue<AdjustStock>({
    kind: ADJUST,
    subjectId: id,
    label: `${name} ${formatChange(delta, unit)}`,
    method: 'POST',
    path: `/inventory/${id}/adjust`,
    body: { delta, unit },
  });

export const countStock = (
  { id, unit }: InventoryItem,
  quantity: Decimal,
): Promise<InventoryItem> =>
  api.post(`/inventory/${id}/count`, { quantity, unit });

export const createItem = (item: CreateInventoryItem): Promise<InventoryItem> =>
  api.post('/inventory', item);

export const updateItem = (
  id: string,
  changes: UpdateInventoryItem,
): Promise<InventoryItem> => api.patch(`/inventory/${id}`, changes);

export const deleteItem = (id: string): Promise<void> =>
  api.delete(`/inventory/${id}`);

export const addPrice = (
  id: string,
  price: AddItemPrice,
): Promise<InventoryItem> => api.post(`/inventory/${id}/prices`, price);

export const deletePrice = (price: ItemPrice): Promise<void> =>
  api.delete(`/inventory/${price.inventoryItemId}/prices/${price.id}`);
