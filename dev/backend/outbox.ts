import type { Senders } from '../../backend/services/senders';

export interface Outbox {
  senders: Required<Senders>;
  /** Newest last. */
  messages: { to: string; code: string }[];
}

export function codeIn(text: string): string | undefined {
  return text.match(/\b\d{6}\b/)?.[0];
}

/** Mail and SMS senders that keep the codes instead of sending them. */
export function createOutbox(): Outbox {
  const messages: Outbox['messages'] = [];
  async function send({
    to,
    text,
  }: {
    to: string;
    text: string;
  }): Promise<void> {
    const code = codeIn(text);
    if (code) {
      messages.push({ to, code });
    }
  }
  return { messages, senders: { mail: { send }, sms: { send } } };
}
