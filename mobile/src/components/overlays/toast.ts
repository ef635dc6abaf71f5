import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import type { Tone } from '../../theme';

interface ToastOptions {
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  message: string;
}

export const useToast = create<{ current: Toast | null }>(() => ({
  current: null,
}));

const SHOWN_MS = 4000;
const SHOWN_LONGER_MS = 8000;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Shows a line for a few seconds, in place of the one before. */
export function toast(message: string, options?: ToastOptions): void {
  useToast.setState({ current: { message, ...options } });
  AccessibilityInfo.announceForAccessibility(message);
  const lingers = options?.action || options?.tone === 'danger';
  clearTimeout(timer);
  timer = setTimeout(dismissToast, lingers ? SHOWN_LONGER_MS : SHOWN_MS);
}

export function dismissToast(): void {
  clearTimeout(timer);
  useToast.setState({ current: null });
}
