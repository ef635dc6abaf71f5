import { create } from 'zustand';
import type { KeyValueStore } from '../device/key-value-store';

const useDrafts = create<Record<string, unknown>>(() => ({}));

let disk: KeyValueStore | null = null;

export async function openDrafts(
  store: KeyValueStore,
  signal: AbortSignal,
): Promise<void> {
  const saved = await store.entries();
  if (signal.aborted) return;
  disk = store;
  useDrafts.setState(
    Object.fromEntries(saved.map(([key, text]) => [key, JSON.parse(text)])),
    true,
  );
  signal.addEventListener('abort', () => {
    disk = null;
    useDrafts.setState({}, true);
  });
}

/** Keeps plain JSON on this device for this member. Null removes it. */
export function setDraft(key: string, value: unknown): void {
  useDrafts.setState({ [key]: value });
  const saving =
    value === null
      ? disk?.removeItem(key)
      : disk?.setItem(key, JSON.stringify(value));
  saving?.catch(console.warn);
}

export function getDraft<T>(key: string): T | null {
  return (useDrafts.getState()[key] ?? null) as T | null;
}

/** Drafts are read before the first screen, so this never starts out empty. */
export function useDraft<T>(key: string): T | null {
  return useDrafts((drafts) => (drafts[key] ?? null) as T | null);
}
