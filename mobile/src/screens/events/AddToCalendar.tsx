import type { CartEvent } from '@coffee-cart/core/contracts/events';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../auth/account';
import { Button } from '../../components/Button';
import { toast } from '../../components/overlays/toast';
import { addToCalendar } from '../../device/calendar';
import type { CalendarOutcome } from '../../device/calendar-entry';
import type { Tone } from '../../theme';

// A denied permission has explained itself already.
const REPORTS: Record<
  Exclude<CalendarOutcome, 'denied'>,
  [message: string, tone: Tone]
> = {
  added: ['Added to your calendar', 'success'],
  already_there: ['Already in your calendar', 'success'],
  downloaded: ['Open the downloaded file to add the event', 'success'],
  no_calendar: [
    'This phone has no calendar to add it to. Set one up in the calendar app first.',
    'warning',
  ],
};

export function AddToCalendar({ event }: { event: CartEvent }): ReactElement {
  const { timeZone } = useBusiness();
  const [busy, setBusy] = useState(false);

  async function add(): Promise<void> {
    setBusy(true);
    try {
      const outcome = await addToCalendar({ ...event, timeZone });
      if (outcome !== 'denied') {
        const [message, tone] = REPORTS[outcome];
        toast(message, { tone });
      }
    } catch {
      toast('The event could not be added to your calendar. Try again.', {
        tone: 'danger',
      });
    }
    setBusy(false);
  }

  return (
    <Button
      label="Add to calendar"
      icon={CalendarPlus}
      variant="tinted"
      busy={busy}
      onPress={add}
    />
  );
}
