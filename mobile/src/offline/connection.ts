import { focusManager, onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { serverUrl } from '../api/server-url';
import { watchNetwork } from '../device/network';

const PROBE_TIMEOUT_MS = 4000;
const PROBE_AGAIN_MS = 3000;

const healthUrl = (): string => `${serverUrl()}/health`;

let watching = false;
let latestProbe = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Online means that our own server answers, whatever the radio says. */
export async function checkConnection(): Promise<void> {
  if (!watching) return;
  clearTimeout(nextProbe);
  const probe = ++latestProbe;
  const reached = await axios
    .get(healthUrl(), { timeout: PROBE_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    );
  // A newer probe has the last word on success, but must not delay the banner.
  if (!watching || (probe !== latestProbe && reached)) return;
  onlineManager.setOnline(reached);
  clearTimeout(nextProbe);
  if (!reached) nextProbe = setTimeout(checkConnection, PROBE_AGAIN_MS);
}

export function watchConnection(): () => void {
  watching = true;
  const stopWatchingNetwork = watchNetwork(healthUrl(), checkConnection);
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    watching = false;
    clearTimeout(nextProbe);
    stopWatchingNetwork();
    appState.remove();
    onlineManager.setOnline(true);
  };
}

// The probe alone decides, in place of the browser's own events.
onlineManager.setEventListener(() => undefined);

export const isOnline = (): boolean => onlineManager.isOnline();

export function useOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
