import {
  deadlinesOf,
  planReminders,
  type ReminderTarget,
} from '@coffee-cart/core/reminders';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useDocuments } from '../api/documents';
import { useUpcoming } from '../api/equipment';
import { useBusiness, useIsOwner, useToday } from '../auth/account';
import { onSignOut } from '../auth/session';
import { notifier } from '../device/notifier';
import { useNav } from '../navigation/use-nav';
import { getDraft, setDraft } from '../offline/drafts';
import { syncReminders } from './sync-reminders';
import {
  askForReminders,
  useRemindersAllowed,
} from './use-reminder-permission';

const ASKED = 'asked-for-reminders';

onSignOut(() => syncReminders([]));

function useOpenTappedReminder(): void {
  const { open } = useNav();
  const show = useEffectEvent(({ kind, recordId: id }: ReminderTarget) => {
    if (kind === 'document') {
      if (id) open('DocumentForm', { id });
      else open('Documents');
    } else if (id) open('EquipmentDetail', { id });
    else open(kind === 'care' ? 'Today' : 'Equipment');
  });
  useEffect(() => notifier.onOpen((target) => show(target)), []);
}

function Schedule(): null {
  const business = useBusiness();
  const isOwner = useIsOwner();
  const today = useToday();
  const allowed = useRemindersAllowed();
  const { data: upcoming, dataUpdatedAt } = useUpcoming();
  const { data: documents } = useDocuments({ enabled: isOwner });
  useOpenTappedReminder();

  useEffect(() => {
    // Planning from part of the data would cancel reminders that still hold.
    if (allowed === undefined || !upcoming || (isOwner && !documents)) return;
    const deadlines = deadlinesOf(upcoming, documents ?? []).filter(
      ({ kind }) => isOwner || kind === 'care',
    );
    const plan = planReminders(deadlines, business, new Date());
    if (allowed) {
      void syncReminders(plan);
    } else if (plan.length > 0 && !getDraft(ASKED)) {
      // Asked once, and only when there is something to be reminded of.
      setDraft(ASKED, true);
      askForReminders().catch(console.warn);
    }
  }, [allowed, upcoming, documents, business, isOwner, today, dataUpdatedAt]);

  return null;
}

/** Keeps this device's reminders in step with the data. It draws nothing. */
export default function Reminders(): ReactElement | null {
  return notifier.available ? <Schedule /> : null;
}
