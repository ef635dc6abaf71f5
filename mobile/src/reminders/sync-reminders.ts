import type { Reminder } from '@coffee-cart/core/reminders';
import { notifier } from '../device/notifier';

/** The plan that is known to be pending, so that a refresh costs nothing. */
let scheduled: string | null = null;
let lastRun: Promise<void> = Promise.resolve();

async function replacePending(plan: readonly Reminder[]): Promise<void> {
  const signature = JSON.stringify(plan);
  if (signature === scheduled) return;
  scheduled = null;
  const wanted = new Set(plan.map(({ id }) => id));
  // Cancelled first, to stay within the platform's limit throughout.
  for (const id of await notifier.pendingIds()) {
    if (!wanted.has(id)) await notifier.cancel(id);
  }
  for (const reminder of plan) await notifier.schedule(reminder);
  scheduled = signature;
}

/** Makes the pending reminders equal the plan. Runs take turns, so the last wins. */
export function syncReminders(plan: readonly Reminder[]): Promise<void> {
  lastRun = lastRun.then(() => replacePending(plan)).catch(console.warn);
  return lastRun;
}
