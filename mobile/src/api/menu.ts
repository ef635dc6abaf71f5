import type {
  Batch,
  CostPoint,
  CreateBatch,
  CreateMenuItem,
  CreateMenuOption,
  MenuItem,
  MenuOption,
  UpdateBatch,
  UpdateMenuItem,
  UpdateMenuOption,
} from '@coffee-cart/core/contracts/menu';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';

export interface RecipeWrites<Record, Create, Update> {
  create: (input: Create) => Promise<Record>;
  update: (id: string, changes: Update) => Promise<Record>;
  remove: (id: string) => Promise<void>;
}

/** A saved record joins its list at once, since every screen reads the list. */
function writesTo<
  Record extends { id: string },
  Create extends object,
  Update extends object,
>(resource: string): RecipeWrites<Record, Create, Update> {
  function keep(saved: Record): Record {
    const isIt = ({ id }: Record): boolean => id === saved.id;
    queryClient.setQueryData<Record[]>(
      [resource],
      (list) =>
        list &&
        (list.some(isIt)
          ? list.map((record) => (isIt(record) ? saved : record))
          : [...list, saved]),
    );
    return saved;
  }
  return {
    create: (input) => api.post<Record>(`/${resource}`, input).then(keep),
    update: (id, changes) =>
      api.patch<Record>(`/${resource}/${id}`, changes).then(keep),
    remove: (id) => api.delete(`/${resource}/${id}`),
  };
}

export const drinkWrites = writesTo<MenuItem, CreateMenuItem, UpdateMenuItem>(
  'menu-items',
);
export const batchWrites = writesTo<Batch, CreateBatch, UpdateBatch>('batches');
export const optionWrites = writesTo<
  MenuOption,
  CreateMenuOption,
  UpdateMenuOption
>('menu-options');

/** Archived drinks and batches are in their lists too. */
export const drinksQuery = queryOptions({
  queryKey: ['menu-items'],
  queryFn: () => api.list<MenuItem>('/menu-items', { includeArchived: true }),
});

export const batchesQuery = queryOptions({
  queryKey: ['batches'],
  queryFn: () => api.list<Batch>('/batches', { includeArchived: true }),
});

export const optionsQuery = queryOptions({
  queryKey: ['menu-options'],
  queryFn: () => api.list<MenuOption>('/menu-options'),
});

export const useDrinks = (): UseQueryResult<MenuItem[]> =>
  useQuery(drinksQuery);
export const useBatches = (): UseQueryResult<Batch[]> => useQuery(batchesQuery);
export const useOptions = (): UseQueryResult<MenuOption[]> =>
  useQuery(optionsQuery);

export const useCostHistory = (id: string): UseQueryResult<CostPoint[]> =>
  useQuery({
    queryKey: ['cost-history', id],
    queryFn: () => api.list<CostPoint>(`/menu-items/${id}/cost-history`),
  });
