import assert from 'node:assert';
import { randomBytes } from 'node:crypto';
import type { Session } from '../../src/services/signIn';
import { TOKEN_LIFETIME_MS } from '../../src/services/signInContract';
import { interval } from './database';
import type { Database, Query } from './database';
import type { Hashes } from './hashes';
import { Refusal } from './refusal';

const TOKEN_BYTES = 32;

export interface Sessions {
  /** Makes the account if there is none. Runs in the caller's transaction. */
  open(query: Query, contactHash: Buffer): Promise<Session>;
  /** Refuses a token that is dead. */
  check(token: string): Promise<unknown>;
  end(token: string): Promise<void>;
  deleteAccount(token: string): Promise<void>;
}

export function createSessions(database: Database, hashes: Hashes): Sessions {
  async function contactHashOf(token: string): Promise<Buffer> {
    const [account] = await database.query<{ contact_hash: Buffer }>(
      `SELECT contact_hash FROM accounts JOIN sessions ON account_id = id
       WHERE token_hash = $1 AND expires_at > now()`,
      [hashes.token(token)],
    );
    if (!account) {
      throw new Refusal('unauthorized');
    }
    return account.contact_hash;
  }

  return {
    async open(query, contactHash) {
      const token = randomBytes(TOKEN_BYTES).toString('base64url');
      await query(
        'INSERT INTO accounts (contact_hash) VALUES ($1) ON CONFLICT DO NOTHING',
        [contactHash],
      );
      const [session] = await query<{ account_id: string }>(
        `INSERT INTO sessions (token_hash, account_id, expires_at)
         SELECT $1, id, now() + $3::interval FROM accounts WHERE contact_hash = $2
         RETURNING account_id`,
        [hashes.token(token), contactHash, interval(TOKEN_LIFETIME_MS)],
      );
      assert(session);
      return { accountId: session.account_id, token };
    },

    async end(token) {
      await database.query('DELETE FROM sessions WHERE token_hash = $1', [
        hashes.token(token),
      ]);
    },

    check: contactHashOf,

    async deleteAccount(token) {
      const hash = await contactHashOf(token);
      // Its code requests are left to expire, or deleting would reset the send limit.
      await database.withContactLock(hash, async query => {
        await query('DELETE FROM codes WHERE contact_hash = $1', [hash]);
        await query('DELETE FROM accounts WHERE contact_hash = $1', [hash]);
      });
    },
  };
}
