import { useState } from 'react';
import { idOf, type Shown } from './PhotoImage';

interface Viewing {
  photos: readonly Shown[];
  index: number;
  onIndex: (index: number) => void;
  onClose: () => void;
}

/** Follows the open photo when the list is reordered, and closes when it is gone. */
export function useViewer(photos: readonly Shown[]): {
  open: (index: number) => void;
  viewing: Viewing | null;
} {
  const [openId, setOpenId] = useState<string>();
  const ids = photos.map(idOf);
  const index = openId ? ids.indexOf(openId) : -1;
  const open = (at: number): void => setOpenId(ids[at]);
  const onClose = (): void => setOpenId(undefined);
  return {
    open,
    viewing: index < 0 ? null : { photos, index, onIndex: open, onClose },
  };
}
