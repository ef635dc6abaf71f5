import type { Message } from '../mail/mailer';
import type { Challenge } from './challenges.service';

// The code comes first: mail apps and scripts take the first six-digit word.

export function signInMessage(to: string, { code, link }: Challenge): Message {
  return {
    to,
    subject: 'Your Coffee Cart sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `Or open this link:\n${link}`,
      'Either works once, for ten minutes. If you did not ask for it, ignore this message.',
    ].join('\n\n'),
  };
}

export function inviteMessage(
  to: string,
  { code, link }: Challenge,
  businessName: string,
): Message {
  return {
    to,
    subject: `Sign in to ${businessName} on Coffee Cart`,
    text: [
      `Your sign-in code is ${code}`,
      `You are on the team at ${businessName}. Open this link to sign in; there is no password:\n${link}`,
      'The link works once, for seven days; the code, for ten minutes. After that, ask for a new code on the sign-in screen.',
    ].join('\n\n'),
  };
}
