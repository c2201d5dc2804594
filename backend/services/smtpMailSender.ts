import { createTransport } from 'nodemailer';
import { isLoopback } from '../loopback';
import { Refusal } from './refusal';
import type { MailSender } from './senders';

const STEP_TIMEOUT_MS = '8000';

/** The replies by which a mail server says that it has no such address. */
const NO_SUCH_MAILBOX = [501, 550, 551, 553];

/** The password and the codes may travel in clear only to this same machine. */
export function withSafeOptions(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  for (const step of ['connection', 'greeting', 'socket']) {
    url.searchParams.set(`${step}Timeout`, STEP_TIMEOUT_MS);
  }
  if (!isLoopback(url.hostname)) {
    url.searchParams.set('requireTLS', 'true');
    url.searchParams.delete('ignoreTLS');
    url.searchParams.delete('opportunisticTLS');
  }
  return url.href;
}

export function createSmtpMailSender(url: string, from: string): MailSender {
  const transport = createTransport(withSafeOptions(url));
  return {
    async send({ to, subject, text }) {
      // A plain string would be parsed as a list of recipients.
      await transport
        .sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
        })
        .catch(error => {
          throw error.command === 'RCPT TO' &&
            NO_SUCH_MAILBOX.includes(error.responseCode)
            ? new Refusal('invalidContact', error)
            : error;
        });
    },
  };
}
