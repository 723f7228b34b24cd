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
        const { code, command, responseCode = 0 } = error as { code?: string; command?: string; responseCode?: number };
        if (command === 'RCPT TO' && responseCode >= 500) return 'refused';
        // The mail server's own words quote the recipient, who must stay out of logs.
        throw new Error(
          `The mail server did not take an email: ${code} at ${command} (${responseCode || 'no reply'}).`,
        );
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
