import { createTransport } from 'nodemailer';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** "refused" is final. A failure that may pass is thrown, so that the job runs again. */
  send(mail: Mail): Promise<'accepted' | 'refused'>;
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url, { from: { name: 'Equestrian', address: from } });
  return {
    async send(mail) {
      try {
        await transport.sendMail(mail);
        return 'accepted';
      } catch (error) {
        const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
        if (command === 'RCPT TO' && responseCode >= 500) return 'refused';
        throw error;
      }
    },
  };
}

const MAILBOX_SIZE = 500;

/** Holds the demo's mail, newest first, in place of sending it. */
export class Mailbox implements Mailer {
  messages: Mail[] = [];

  send(mail: Mail): Promise<'accepted'> {
    this.messages = [mail, ...this.messages].slice(0, MAILBOX_SIZE);
    return Promise.resolve('accepted');
  }
}
