import { createHmac } from 'node:crypto';

export interface Hashes {
  contact(contact: string): Buffer;
  code(contact: string, code: string): Buffer;
  token(token: string): Buffer;
}

/** Keyed, because plain hashes of phone numbers and codes can all be tried. */
export function createHashes(secret: string): Hashes {
  function hash(...parts: string[]): Buffer {
    return createHmac('sha256', secret).update(JSON.stringify(parts)).digest();
  }
  return {
    contact: contact => hash('contact', contact),
    code: (contact, code) => hash('code', contact, code),
    token: token => hash('token', token),
  };
}
