import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '../../src/domain/contact';
import type { Session } from '../../src/services/signIn';
import {
  CODE_LIFETIME_MS,
  MAX_WRONG_TRIES,
  SEND_LIMITS,
} from '../../src/services/signInContract';
import { interval, type Database, type Query } from './database';
import type { Hashes } from './hashes';
import { Refusal, TooManyRequests } from './refusal';
import type { Sessions } from './sessions';

export interface Codes {
  /**
   * Has `send` deliver a code, or null to someone who signs in with no account. Both take the
   * same steps, so no reply shows who has one. If sending fails, nothing is counted or replaced.
   */
  issue(
    contact: string,
    purpose: 'signUp' | 'signIn',
    send: (code: string | null) => Promise<void>,
  ): Promise<void>;
  redeem(contact: string, code: string): Promise<Session>;
}

function randomCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Zero if the contact may have a code now. */
async function secondsUntilAllowed(
  query: Query,
  contactHash: Buffer,
): Promise<number> {
  const [row] = await query<{ seconds: number | null }>(
    `SELECT ceil(extract(epoch FROM max(requested_at + span) - now()))::integer AS seconds
     FROM unnest($2::integer[], $3::interval[]) AS limits (codes, span),
     LATERAL (SELECT requested_at FROM code_requests WHERE contact_hash = $1
              ORDER BY requested_at DESC OFFSET codes - 1 LIMIT 1) AS oldest_counted`,
    [
      contactHash,
      SEND_LIMITS.map(limit => limit.codes),
      SEND_LIMITS.map(limit => interval(limit.withinMs)),
    ],
  );
  return Math.max(0, row?.seconds ?? 0);
}

export function createCodes(
  database: Database,
  hashes: Hashes,
  sessions: Sessions,
): Codes {
  /** Takes the request's place under the limit before sending, so that requests made together can't pass it. */
  async function reserve(
    contactHash: Buffer,
  ): Promise<{ id: string; has_account: boolean }> {
    const reserved = await database.withContactLock(
      contactHash,
      async query => {
        const wait = await secondsUntilAllowed(query, contactHash);
        return wait > 0
          ? wait
          : query<{ id: string; has_account: boolean }>(
              `INSERT INTO code_requests (contact_hash) VALUES ($1)
             RETURNING id, EXISTS (SELECT FROM accounts WHERE contact_hash = $1) AS has_account`,
              [contactHash],
            );
      },
    );
    if (typeof reserved === 'number') {
      throw new TooManyRequests(reserved);
    }
    return reserved[0]!;
  }

  return {
    async issue(contact, purpose, send) {
      const contactHash = hashes.contact(contact);
      const { id, has_account: hasAccount } = await reserve(contactHash);
      const code = purpose === 'signUp' || hasAccount ? randomCode() : null;
      try {
        await send(code);
      } catch (error) {
        await database.query('DELETE FROM code_requests WHERE id = $1', [id]);
        throw error;
      }
      // With no code a decoy is stored, so that wrong tries take as long. It never replaces a real one.
      await database.withContactLock(contactHash, query =>
        query(
          `INSERT INTO codes (contact_hash, code_hash, expires_at)
           VALUES ($1, $2, now() + $3::interval)
           ON CONFLICT (contact_hash) DO UPDATE
           SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, wrong_tries = 0
           WHERE excluded.code_hash IS NOT NULL OR codes.code_hash IS NULL`,
          [
            contactHash,
            code && hashes.code(contact, code),
            interval(CODE_LIFETIME_MS),
          ],
        ),
      );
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
