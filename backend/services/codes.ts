import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../src/domain/contact';
import type { Session } from '../../src/services/signIn';
import {
  CODE_LIFETIME_MS,
  MAX_WRONG_TRIES,
  SEND_LIMITS,
} from '../../src/services/signInContract';
import { interval } from './database';
import type { Database, Query } from './database';
import type { Hashes } from './hashes';
import { Refusal } from './refusal';
import type { Sessions } from './sessions';

export interface Codes {
  issueForSignUp(contact: string): Promise<string>;
  /** Gives no code when the contact has no account. */
  issueForSignIn(contact: string): Promise<string | undefined>;
  redeem(contact: string, code: string): Promise<Session>;
}

function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

async function isAtSendLimit(
  query: Query,
  contactHash: Buffer,
): Promise<boolean> {
  const reached = await query(
    `SELECT FROM unnest($2::integer[], $3::interval[]) AS limits (codes, span)
     WHERE codes <= (SELECT count(*) FROM code_requests
                     WHERE contact_hash = $1 AND requested_at > now() - span)`,
    [
      contactHash,
      SEND_LIMITS.map(limit => limit.codes),
      SEND_LIMITS.map(limit => interval(limit.withinMs)),
    ],
  );
  return reached.length > 0;
}

export function createCodes(
  database: Database,
  hashes: Hashes,
  sessions: Sessions,
): Codes {
  /**
   * Tells whether the code can be redeemed. Signing in without an account stores
   * a decoy, so that this call and later wrong tries take as long as with one.
   */
  async function store(
    contact: string,
    code: string,
    purpose: 'signUp' | 'signIn',
  ): Promise<boolean> {
    const contactHash = hashes.contact(contact);
    const stored = await database.withContactLock(contactHash, async query => {
      if (await isAtSendLimit(query, contactHash)) {
        return undefined;
      }
      await query('INSERT INTO code_requests (contact_hash) VALUES ($1)', [
        contactHash,
      ]);
      // The last condition keeps a decoy from replacing a pending sign-up code.
      return query<{ redeemable: boolean }>(
        `INSERT INTO codes (contact_hash, code_hash, expires_at)
         VALUES ($1,
                 CASE WHEN $3 OR EXISTS (SELECT FROM accounts WHERE contact_hash = $1)
                      THEN $2::bytea END,
                 now() + $4::interval)
         ON CONFLICT (contact_hash) DO UPDATE
         SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, wrong_tries = 0
         WHERE excluded.code_hash IS NOT NULL OR codes.code_hash IS NULL
         RETURNING code_hash IS NOT NULL AS redeemable`,
        [
          contactHash,
          hashes.code(contact, code),
          purpose === 'signUp',
          interval(CODE_LIFETIME_MS),
        ],
      );
    });
    if (!stored) {
      throw new Refusal('tooManyRequests');
    }
    return stored.some(row => row.redeemable);
  }

  return {
    async issueForSignUp(contact) {
      const code = randomCode();
      await store(contact, code, 'signUp');
      return code;
    },

    async issueForSignIn(contact) {
      const code = randomCode();
      return (await store(contact, code, 'signIn')) ? code : undefined;
    },

    async redeem(contact, code) {
      const contactHash = hashes.contact(contact);
      const session = await database.withContactLock(
        contactHash,
        async query => {
          const used = await query(
            `DELETE FROM codes
           WHERE contact_hash = $1 AND code_hash = $2
             AND wrong_tries < $3 AND expires_at > now()
           RETURNING 1`,
            [contactHash, hashes.code(contact, code), MAX_WRONG_TRIES],
          );
          if (used.length > 0) {
            return sessions.open(query, contactHash);
          }
          await query(
            'UPDATE codes SET wrong_tries = wrong_tries + 1 WHERE contact_hash = $1',
            [contactHash],
          );
          // Throwing here would roll the wrong try back.
          return undefined;
        },
      );
      if (!session) {
        throw new Refusal('unauthorized');
      }
      return session;
    },
  };
}
