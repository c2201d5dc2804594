import type { Senders } from '../../backend/services/senders';

export interface Outbox {
  senders: Required<Senders>;
  /** Newest last. */
  messages: { to: string; code: string }[];
}

export function codeIn(text: string): string {
  const code = text.match(/\b\d{6}\b/)?.[0];
  if (!code) {
    throw new Error('The message holds no code');
  }
  return code;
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
    messages.push({ to, code: codeIn(text) });
  }
  return { messages, senders: { mail: { send }, sms: { send } } };
}
