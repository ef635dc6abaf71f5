import type { Page } from '@coffee-cart/core/contracts/common';
import type {
  ChangeStatus,
  CreateEquipment,
  Equipment,
  EquipmentDetail,
  EquipmentUpcoming,
  Fault,
  FleetTotals,
  RecordRepair,
  UpdateEquipment,
  UpdateFault,
} from '@coffee-cart/core/contracts/equipment';
import type {
  CareSchedule,
  CreateSchedule,
  MaintenanceLog,
  StarterKind,
  UpdateLog,
  UpdateSchedule,
} from '@coffee-cart/core/contracts/maintenance';
import type {
  Claim,
  Cover,
  SaveClaim,
  SaveCover,
} from '@coffee-cart/core/contracts/warranty';
import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';

/** A record that belongs to a machine. */
type Part = { id: string; equipmentId: string };

export const machinePath = (id: string): string => `/equipment/${id}`;

const partPath = (kind: string, { id, equipmentId }: Part): string =>
  `${machinePath(equipmentId)}/${kind}/${id}`;

export const logPath = (log: Part): string => partPath('logs', log);

export const fetchEquipment = (id: string): Promise<EquipmentDetail> =>
  api.get(machinePath(id));

export const fetchAllLogs = (id: string): Promise<MaintenanceLog[]> =>
  api.list(`${machinePath(id)}/logs`);

export const equipmentListQuery = queryOptions({
  queryKey: ['equipment', 'list'],
  queryFn: () => api.list<Equipment>('/equipment'),
});

export const upcomingQuery = queryOptions({
  queryKey: ['equipment', 'upcoming'],
  queryFn: () => api.get<EquipmentUpcoming>('/equipment/upcoming'),
});

export const useEquipmentList = (): UseQueryResult<Equipment[]> =>
  useQuery(equipmentListQuery);

export const useEquipment = (id: string): UseQueryResult<EquipmentDetail> =>
  useQuery({
    queryKey: ['equipment', 'machine', id],
    queryFn: () => fetchEquipment(id),
  });

export const useUpcoming = (): UseQueryResult<EquipmentUpcoming> =>
  useQuery(upcomingQuery);

export const useFleetTotals = (): UseQueryResult<FleetTotals> =>
  useQuery({
    queryKey: ['equipment', 'totals'],
    queryFn: () => api.get<FleetTotals>('/equipment/totals'),
  });

export const useLogPages = (
  id: string,
): UseInfiniteQueryResult<InfiniteData<Page<MaintenanceLog>>> =>
  useInfiniteQuery({
    queryKey: ['equipment', 'logs', id],
    queryFn: ({ pageParam: cursor }) =>
      api.get<Page<MaintenanceLog>>(`${machinePath(id)}/logs`, { cursor }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
  });

export const createEquipment = (
  input: CreateEquipment,
): Promise<EquipmentDetail> => api.post('/equipment', input);

export const updateEquipment = (
  id: string,
  changes: UpdateEquipment,
): Promise<EquipmentDetail> => api.patch(machinePath(id), changes);

export const deleteEquipment = (id: string): Promise<void> =>
  api.delete(machinePath(id));

export const changeStatus = (
  id: string,
  change: ChangeStatus,
): Promise<EquipmentDetail> => api.post(`${machinePath(id)}/status`, change);

export const restoreEquipment = (id: string): Promise<EquipmentDetail> =>
  api.post(`${machinePath(id)}/restore`);

export const createCover = (id: string, input: SaveCover): Promise<Cover> =>
  api.post(`${machinePath(id)}/covers`, input);

export const updateCover = (cover: Part, changes: SaveCover): Promise<Cover> =>
  api.patch(partPath('covers', cover), changes);

export const deleteCover = (cover: Part): Promise<void> =>
  api.delete(partPath('covers', cover));

export const createSchedule = (
  id: string,
  input: CreateSchedule,
): Promise<CareSchedule> => api.post(`${machinePath(id)}/schedules`, input);

export const addStarterSchedules = (
  id: string,
  starter: StarterKind,
): Promise<Page<CareSchedule>> =>
  api.post(`${machinePath(id)}/schedules/starter`, { starter });

export const updateSchedule = (
  schedule: Part,
  changes: UpdateSchedule,
): Promise<CareSchedule> => api.patch(partPath('schedules', schedule), changes);

export const deleteSchedule = (schedule: Part): Promise<void> =>
  api.delete(partPath('schedules', schedule));

export const updateLog = (
  log: Part,
  changes: UpdateLog,
): Promise<MaintenanceLog> => api.patch(logPath(log), changes);

export const deleteLog = (log: Part): Promise<void> => api.delete(logPath(log));

export const recordRepair = (
  id: string,
  input: RecordRepair,
): Promise<MaintenanceLog> => api.post(`${machinePath(id)}/repairs`, input);

export const updateFault = (
  fault: Part,
  changes: UpdateFault,
): Promise<Fault> => api.patch(partPath('faults', fault), changes);

export const saveClaim = (fault: Part, changes: SaveClaim): Promise<Claim> =>
  api.put(`${partPath('faults', fault)}/claim`, changes);

export const deleteClaim = (fault: Part): Promise<void> =>
  api.delete(`${partPath('faults', fault)}/claim`);
