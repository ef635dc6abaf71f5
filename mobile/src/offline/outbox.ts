import { focusManager, onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { messageOf } from '../api/errors';
import { http } from '../api/http';
import { refreshQueries } from '../api/query-client';
import { uploadPhoto } from '../api/upload-photo';
import { inform } from '../components/overlays/dialog';
import { toast } from '../components/overlays/toast';
import { discardImage } from '../device/jpeg';
import type { KeyValueStore } from '../device/key-value-store';
import { newId } from '../device/new-id';
import { isOnline } from './connection';
import {
  isMissingFrom,
  isWaiting,
  type QueuedWrite,
  type QueueEntry,
} from './queue-entry';
import { WriteQueue } from './write-queue';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** A run of taps ends in one refresh. */
const REFRESH_AFTER_MS = 1500;

interface Outbox {
  entries: readonly QueueEntry[];
  /** Why the last attempt to send failed. */
  problem: string | null;
}

const EMPTY: Outbox = { entries: [], problem: null };

export const useOutbox = create<Outbox>(() => EMPTY);

let queue: WriteQueue | null = null;

async function send(
  { id, method, path, body }: QueueEntry,
  queuedMs: number,
): Promise<{ id?: string } | undefined> {
  const data =
    method === 'DELETE' ? undefined : { ...(body as object), queuedMs };
  return (
    await http.request({
      method,
      url: path,
      data,
      headers: { 'Idempotency-Key': id },
    })
  ).data;
}

/** Starts one member's queue. It sends until `signal` aborts. */
export async function openOutbox(
  store: KeyValueStore,
  signal: AbortSignal,
): Promise<void> {
  let retryMs = FIRST_RETRY_MS;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let refresh: ReturnType<typeof setTimeout> | undefined;
  const whileOpen =
    <Args extends unknown[]>(act: (...args: Args) => unknown) =>
    (...args: Args): void => {
      if (!signal.aborted) act(...args);
    };
  const progressed = (): void => {
    retryMs = FIRST_RETRY_MS;
    useOutbox.setState({ problem: null });
    clearTimeout(refresh);
    refresh = setTimeout(refreshQueries, REFRESH_AFTER_MS);
  };

  const opened = new WriteQueue({
    store,
    now: () => Date.now(),
    newId,
    send,
    sendPhoto: uploadPhoto,
    discardPhoto: discardImage,
    canSend: () => !signal.aborted && isOnline(),
    onChange: whileOpen((entries) => useOutbox.setState({ entries })),
    onApplied: whileOpen(progressed),
    onRefused: whileOpen((label, { message }) => {
      progressed();
      void inform({
        tone: 'danger',
        title: 'A change was not saved',
        message: `${label}: ${message}`,
      });
    }),
    onStalled: whileOpen((error) => {
      useOutbox.setState({ problem: messageOf(error) });
      clearTimeout(retry);
      retry = setTimeout(sendWaiting, retryMs);
      retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    }),
    onDiskError: () =>
      toast(
        'This device could not store a change. Keep the app open until it is sent.',
        { tone: 'danger' },
      ),
  });

  queue = opened;
  const subscriptions = [onlineManager, focusManager].map((manager) =>
    manager.subscribe(sendWaiting),
  );
  signal.addEventListener('abort', () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(retry);
    clearTimeout(refresh);
    queue = null;
    useOutbox.setState(EMPTY);
  });
  await opened.load();
  sendWaiting();
}

/** Shows at once through `useQueued`; resolves when it is safe on the device. */
export async function enqueue<Body extends object | undefined>(
  write: QueuedWrite<Body>,
): Promise<void> {
  if (!queue) throw new Error('Sign in to save this.');
  await queue.add(write);
}

export function sendWaiting(): void {
  void queue?.flush();
}

export function discardEntry(entry: QueueEntry): void {
  void queue?.discard(entry).then(sendWaiting);
}

export function readAroundQueue<T>(fetch: () => Promise<T>): Promise<T> {
  return queue ? queue.read(fetch) : fetch();
}

/**
 * The entries of a kind that a query's data does not show yet, oldest first.
 * With `subjectId`, only that record's, so that a tap redraws one row.
 */
export function useQueued<Body>(
  kind: string,
  query: { dataUpdatedAt: number },
  subjectId?: string,
): QueueEntry<Body>[] {
  const readAt = query.dataUpdatedAt;
  return useOutbox(
    useShallow(({ entries }) =>
      entries.filter(
        (entry) =>
          entry.kind === kind &&
          (subjectId === undefined || entry.subjectId === subjectId) &&
          isMissingFrom(entry, readAt),
      ),
    ),
  ) as QueueEntry<Body>[];
}

/** The entries whose write or photos have yet to reach the server. */
export function useWaiting<Body>(kind?: string): QueueEntry<Body>[] {
  return useOutbox(
    useShallow(({ entries }) =>
      entries.filter(
        (entry) =>
          isWaiting(entry) && (kind === undefined || entry.kind === kind),
      ),
    ),
  ) as QueueEntry<Body>[];
}
