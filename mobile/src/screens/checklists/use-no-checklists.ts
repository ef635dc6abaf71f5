import { STARTER_CHECKLISTS } from '@coffee-cart/core/checklists';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { createChecklist } from '../../api/checklists';
import { useWrite } from '../../api/use-write';
import { useIsOwner } from '../../auth/account';
import type { EmptyStateProps } from '../../components/EmptyState';

async function addStarters(): Promise<void> {
  for (const starter of STARTER_CHECKLISTS) await createChecklist(starter);
}

/** What to say, and to offer an owner, while a business has no checklists. */
export function useNoChecklists(): EmptyStateProps {
  const starters = useWrite(addStarters, { awaitRefresh: true });
  const empty = { icon: ClipboardCheck, title: 'No checklists yet' };
  if (!useIsOwner()) {
    return { ...empty, message: 'They appear here once an owner adds them.' };
  }
  return {
    ...empty,
    message:
      'Start with a ready-made opening and closing list, and change the steps to suit your cart.',
    action: {
      label: 'Use the starter lists',
      needsConnection: true,
      busy: starters.isPending,
      onPress: () => starters.mutate(),
    },
  };
}
