import type { LinkedMember } from '@coffee-cart/core/contracts/members';
import { inform } from '../../components/overlays/dialog';
import { toast } from '../../components/overlays/toast';

/** Tells the owner whether the member's sign-in link went out. */
export function announceLink({
  name,
  email,
  delivery,
  mailProblem,
}: LinkedMember): void {
  if (mailProblem) {
    void inform({
      tone: 'warning',
      title: 'Saved, but no link was sent',
      message: `${mailProblem} You can send the link again from their page.`,
    });
  } else if (delivery === 'terminal') {
    void inform({
      tone: 'primary',
      title: 'Share the link yourself',
      message: `This server has no mail set up, so the sign-in link for ${name} is in its terminal and its outbox folder.`,
    });
  } else {
    toast(`Sign-in link sent to ${email}`);
  }
}
