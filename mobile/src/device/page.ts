import { reloadAppAsync } from 'expo';

/** The server that served the app. A phone has none, so its address is a setting. */
export const pageOrigin: string | null = null;

export function restartApp(): void {
  void reloadAppAsync();
}

export function setPageTitle(_title: string): void {}

export function focusContent(): void {}

/** Asks before a browser tab closes; returns how to stop asking. */
export function guardPage(): () => void {
  return () => {};
}

/** On a phone the build itself holds the font and the offline copy. */
export function preparePage(): void {}

/** A phone's bundle is one file, so there is nothing more to load. */
export async function loadSharedCode(): Promise<void> {}
