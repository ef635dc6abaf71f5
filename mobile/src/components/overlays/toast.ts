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

/** Shows a line for a few seconds, in place of the one before. */
export function toast(message: string, options?: ToastOptions): void {
  useToast.setState({ current: { message, ...options } });
}

export function dismissToast(): void {
  useToast.setState({ current: null });
}
