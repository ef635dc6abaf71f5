import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useWrite } from '../api/use-write';
import { Button } from './Button';
import { confirm, inform } from './overlays/dialog';

interface Props {
  label: string;
  question: string;
  message?: string;
  remove: () => Promise<unknown>;
  onDeleted?: () => void;
}

/** Asks first, and shows the reason when the server refuses. */
export function DeleteButton({
  label,
  question,
  message = 'This cannot be undone.',
  remove,
  onDeleted,
}: Props): ReactElement {
  const deletion = useWrite(remove, {
    onSuccess: onDeleted,
    onError: (error) =>
      inform({ tone: 'warning', title: 'Not deleted', message: error.message }),
  });
  async function ask(): Promise<void> {
    const sure = await confirm({
      tone: 'danger',
      title: question,
      message,
      confirmLabel: 'Delete',
    });
    if (sure) deletion.mutate();
  }
  return (
    <Button
      variant="dangerText"
      icon={Trash}
      label={label}
      needsConnection
      busy={deletion.isPending}
      onPress={ask}
    />
  );
}
