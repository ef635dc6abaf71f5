import { useEffect, useId, type ReactElement } from 'react';
import { create } from 'zustand';
import { useDialogs } from './dialog';
import { DialogCard } from './DialogCard';
import { useToast } from './toast';
import { ToastCard } from './ToastCard';

const useHosts = create<string[]>(() => []);

/**
 * Draws the dialog and the toast. iOS presents a modal only from the topmost
 * one, so every modal holds a host, and the newest host does the drawing.
 */
export function OverlayHost({
  root = false,
}: {
  root?: boolean;
}): ReactElement | null {
  const id = useId();
  const onTop = useHosts((hosts) =>
    root ? hosts.length === 0 : hosts.at(-1) === id,
  );
  const dialog = useDialogs(([first]) => first);
  const toast = useToast(({ current }) => current);

  useEffect(() => {
    if (root) return;
    useHosts.setState((hosts) => [...hosts, id], true);
    return () =>
      useHosts.setState((hosts) => hosts.filter((host) => host !== id), true);
  }, [id, root]);

  if (!onTop) return null;
  return (
    <>
      {toast && <ToastCard toast={toast} />}
      {dialog && <DialogCard dialog={dialog} />}
    </>
  );
}
