import {
  RECEIPT_LIMITS,
  type CreateReceipt,
  type Receipt,
  type ReceiptSummary,
  type SavedReceipt,
  type SaveReceipt,
} from '@coffee-cart/core/contracts/receipts';
import type { CalendarDate } from '@coffee-cart/core/dates';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PickedImage } from '../device/image-types';
import { enqueue, useQueued, useWaiting } from '../offline/outbox';
import type { QueueEntry } from '../offline/queue-entry';
import { api } from './client';

const CAPTURE = 'receipt.capture';
/** The server gives up first, so that its answer still arrives. */
const EXTRACT_TIMEOUT_MS = RECEIPT_LIMITS.extractMs + 5000;

export const useReceipts = (
  equipmentId?: string,
): UseQueryResult<ReceiptSummary[]> =>
  useQuery({
    queryKey: ['receipts', { equipmentId }],
    queryFn: () => api.list<ReceiptSummary>('/receipts', { equipmentId }),
  });

export const useReceipt = (id: string): UseQueryResult<Receipt> =>
  useQuery({
    queryKey: ['receipts', id],
    queryFn: () => api.get<Receipt>(`/receipts/${id}`),
    refetchOnMount: 'always',
  });

export const createReceipt = (): Promise<Receipt> => api.post('/receipts', {});

export const extractReceipt = (id: string): Promise<Receipt> =>
  api.post(`/receipts/${id}/extract`, undefined, {
    timeout: EXTRACT_TIMEOUT_MS,
  });

export const saveReceipt = (
  id: string,
  receipt: SaveReceipt,
): Promise<SavedReceipt> => api.post(`/receipts/${id}/save`, receipt);

export const deleteReceipt = (id: string): Promise<void> =>
  api.delete(`/receipts/${id}`);

/** The photo stays on the device until a draft with it is on the server. */
export const captureReceipt = (
  image: PickedImage,
  date: CalendarDate,
): Promise<void> =>
  enqueue<CreateReceipt>({
    kind: CAPTURE,
    subjectId: image.id,
    label: 'Receipt photo',
    method: 'POST',
    path: '/receipts',
    body: { date },
    photos: { ownerType: 'receipt', images: [image] },
  });

export const useCapture = (imageId: string): QueueEntry | undefined =>
  useQueued(CAPTURE, { dataUpdatedAt: 0 }, imageId)[0];

export const useWaitingCaptures = (): QueueEntry[] => useWaiting(CAPTURE);
