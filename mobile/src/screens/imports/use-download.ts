import { useMutation } from '@tanstack/react-query';
import { messageOf } from '../../api/errors';
import { toast } from '../../components/overlays/toast';
import { shareFile } from '../../device/share';

/** Fetches a CSV file and hands it to the share sheet or the browser. */
export function useDownload(
  name: string,
  read: () => Promise<string>,
): { download: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      shareFile({
        name: `${name}.csv`,
        mimeType: 'text/csv',
        content: await read(),
      }),
    onError: (error) => toast(messageOf(error), { tone: 'danger' }),
  });
  return { download: mutate, busy: isPending };
}
