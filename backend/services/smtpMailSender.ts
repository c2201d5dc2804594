import { createTransport } from 'nodemailer';
import type { MailSender } from './senders';

// Shorter than the app's wait, so that a stalled mail server gets an answer.
const TIMEOUT_MS = 8000;

export function createSmtpMailSender(url: string, from: string): MailSender {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      // A plain string would be parsed as a list of recipients.
      await transport.sendMail({
        from,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
