import type { SignInOptions } from '@coffee-cart/core/contracts/account';
import { AppError } from '../common/errors';

export interface Message {
  to: string;
  subject: string;
  text: string;
}

export class MailDownError extends AppError {
  constructor() {
    super(
      503,
      'mail_down',
      'The mail server is not answering, so no e-mail was sent. Try again later.',
    );
  }
}

export class RecipientRefusedError extends AppError {
  constructor(to: string) {
    super(400, 'mail_refused', `The mail server refused the address ${to}.`);
  }
}

export abstract class Mailer {
  abstract readonly delivery: SignInOptions['delivery'];
  abstract send(message: Message): Promise<void>;
  /** Fails as `send` would with the mail server down, but sends nothing. */
  abstract check(): Promise<void>;
}
