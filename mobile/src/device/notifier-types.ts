import type { Reminder, ReminderTarget } from '@coffee-cart/core/reminders';

export interface Notifier {
  /** False where nothing can be raised while the app is closed. */
  readonly available: boolean;
  permission(): Promise<{ granted: boolean }>;
  requestPermission(): Promise<{ granted: boolean }>;
  /** Replaces a pending reminder of the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Reports each tapped reminder, also one that started the app. */
  onOpen(listener: (target: ReminderTarget) => void): () => void;
}
