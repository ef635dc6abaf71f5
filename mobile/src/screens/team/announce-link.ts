import type { LinkedMember } from '@coffee-cart/core/contracts/members';
import { inform } from '../../components/overlays/dialog';
import { toast } from '../../components/overlays/toast';

/** Tells the owner whether the member's sign-in link went out. */
export function announceLink({ email, mailProblem }: LinkedMember): void {
  if (mailProblem) {
    void inform({
      tone: 'warning',
      title: 'Saved, but no link was sent',
      message: `${mailProblem} You can send the link again from their page.`,
    });
  } else {
    toast(`Sign-in link sent to ${email}`);
  }
}
