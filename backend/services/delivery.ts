import { isEmail } from '../../src/domain/contact';
import { CODE_LIFETIME_MS } from '../../src/services/signInContract';
import { Refusal } from './refusal';
import type { Senders } from './senders';

const MINUTES = CODE_LIFETIME_MS / 60_000;

export interface Delivery {
  reaches(contact: string): boolean;
  /** With no code, the message says that there is no account. */
  send(contact: string, code: string | null): Promise<void>;
}

function smsText(code: string | null): string {
  return code
    ? `Your Fourline code is ${code}. It works for ${MINUTES} minutes.`
    : 'You have no Fourline account yet. Choose "Sign up" in the app to make one.';
}

// The server doesn't know which of the app's languages the driver reads.
function mailText(code: string | null): string {
  return [
    smsText(code),
    "If you didn't ask for it, ignore this message.",
    '',
    code
      ? `Su código de Fourline es ${code}. Vence en ${MINUTES} minutos.`
      : 'Aún no tiene una cuenta de Fourline. Puede crearla en la aplicación.',
    'Si no lo pidió, ignore este mensaje.',
  ].join('\n');
}

export function createDelivery({ mail, sms }: Senders): Delivery {
  return {
    reaches: contact => isEmail(contact) || sms !== undefined,
    async send(to, code) {
      try {
        await (isEmail(to)
          ? mail.send({
              to,
              subject: code ? 'Your Fourline code' : 'Signing in to Fourline',
              text: mailText(code),
            })
          : sms?.send({ to, text: smsText(code) }));
      } catch (error) {
        throw error instanceof Refusal
          ? error
          : new Refusal('serverUnavailable', error);
      }
    },
  };
}
