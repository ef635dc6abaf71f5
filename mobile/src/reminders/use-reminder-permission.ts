import { useQuery } from '@tanstack/react-query';
import { queryClient } from '../api/query-client';
import { notifier } from '../device/notifier';

const KEY = ['reminder-permission'];

/** Read again on each return to the app, which may be from the settings. */
export function useRemindersAllowed(): boolean | undefined {
  return useQuery({
    queryKey: KEY,
    queryFn: async () => (await notifier.permission()).granted,
    networkMode: 'always',
    staleTime: 0,
    meta: { persist: false, immutable: true },
  }).data;
}

export async function askForReminders(): Promise<{ granted: boolean }> {
  const answer = await notifier.requestPermission();
  queryClient.setQueryData(KEY, answer.granted);
  return answer;
}
