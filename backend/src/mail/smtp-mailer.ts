import type { Terminal } from '../common/terminal';
import {
  MailDownError,
  Mailer,
  RecipientRefusedError,
  type Message,
} from './mailer';

// Well inside the 15 s that the app waits for a reply.
const TIMEOUT_MS = 6000;

export class SmtpMailer extends Mailer {
  readonly delivery = 'email';

  constructor(
    private readonly smtp: { url: string; from: string },
    private readonly terminal: Terminal,
  ) {
    super();
  }

  send(message: Message): Promise<void> {
    return this.deliver(message);
  }

  check(): Promise<void> {
    return this.deliver();
  }

  private async deliver(message?: Message): Promise<void> {
    const { createTransport } = await import('nodemailer');
    const url = new URL(this.smtp.url);
    for (const stage of ['connection', 'greeting', 'socket']) {
      url.searchParams.set(`${stage}Timeout`, String(TIMEOUT_MS));
    }
    const transport = createTransport(url.href);
    try {
      if (message)
        await transport.sendMail({ ...message, from: this.smtp.from });
      else await transport.verify();
    } catch (error) {
      const { message: reason, command } = error as Error & {
        command?: string;
      };
      this.terminal.print(`Mail failed: ${reason}`);
      throw message && command === 'RCPT TO'
        ? new RecipientRefusedError(message.to)
        : new MailDownError();
    }
  }
}
