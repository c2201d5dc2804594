import type { FastifyBaseLogger } from 'fastify';
import { isEmail } from '../../src/domain/contact';
import { CODE_LIFETIME_MS } from '../../src/services/signInContract';
import { Refusal } from './refusal';
import type { Senders } from './senders';

const MINUTES = CODE_LIFETIME_MS / 60_000;

export interface Delivery {
  reaches(contact: string): boolean;
  send(contact: string, code: string): Promise<void>;
  /** Sends once the current reply is written. A failure is only logged. */
  sendLater(contact: string, code: string): void;
}

function smsText(code: string): string {
  return `Your Fourline code is ${code}. It works for ${MINUTES} minutes.`;
}

// The server doesn't know which of the app's languages the driver reads.
function mailText(code: string): string {
  return [
    smsText(code),
    "If you didn't ask for it, ignore this message.",
    '',
    `Su código de Fourline es ${code}. Vence en ${MINUTES} minutos.`,
    'Si no lo pidió, ignore este mensaje.',
  ].join('\n');
}

export function createDelivery(
  { mail, sms }: Senders,
  log: FastifyBaseLogger,
): Delivery {
  async function transmit(to: string, code: string): Promise<void> {
    if (isEmail(to)) {
      await mail.send({
        to,
        subject: 'Your Fourline code',
        text: mailText(code),
      });
    } else {
      await sms?.send({ to, text: smsText(code) });
    }
  }

  return {
    reaches: contact => isEmail(contact) || sms !== undefined,
    send: (contact, code) =>
      transmit(contact, code).catch(error => {
        throw new Refusal('serverUnavailable', error);
      }),
    sendLater(contact, code) {
      setImmediate(() =>
        transmit(contact, code).catch(err =>
          log.error({ err }, 'code not sent'),
        ),
      );
    },
  };
}
