import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { toast } from '../components/overlays/toast';
import { messageOf } from './errors';
import { refreshQueries } from './query-client';

/** Lets a deleted record's screen close, before it can ask for it again. */
const LEAVING_MS = 50;

interface Options<Input, Result> {
  onSuccess?: (result: Result, input: Input) => unknown;
  /** Replaces the toast that shows the server's message. */
  onError?: (error: Error, input: Input) => unknown;
  /** Stays pending until the screen has fresh data, so a toggle never jumps back. */
  awaitRefresh?: boolean;
}

/** A write from a button. A form uses `useSaveForm` instead. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  { onSuccess, onError, awaitRefresh = false }: Options<Input, Result> = {},
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input) => write(input),
    onSuccess: async (result, input) => {
      if (awaitRefresh) await refreshQueries();
      else setTimeout(refreshQueries, LEAVING_MS);
      onSuccess?.(result, input);
    },
    onError: (error, input) => {
      if (onError) onError(error, input);
      else toast(messageOf(error), { tone: 'danger' });
    },
  });
}
