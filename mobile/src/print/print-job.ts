import { create } from 'zustand';
import { onSignOut } from '../auth/session';
import { newId } from '../device/new-id';
import { useNav } from '../navigation/use-nav';

export interface Building {
  /** Aborts when the preview is left. */
  signal: AbortSignal;
  onPhoto: (done: number, total: number) => void;
}

export interface PrintJob {
  /** Also names the file and the e-mail. */
  title: string;
  /** The page, or how to make one that needs records or photos first. */
  html: string | ((building: Building) => Promise<string>);
}

export type OpenJob = PrintJob & { id: string };

// Too large for a route's parameters, which on the web are its address.
export const usePrintJob = create<{ job: OpenJob | null }>(() => ({
  job: null,
}));

onSignOut(() => usePrintJob.setState({ job: null }));

/** Opens a preview, from which the page is printed, shared or mailed. */
export function usePrintPreview(): (job: PrintJob) => void {
  const { open } = useNav();
  return (job) => {
    usePrintJob.setState({ job: { ...job, id: newId() } });
    open('PrintPreview');
  };
}
