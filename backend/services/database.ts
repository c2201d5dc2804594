import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool } from 'pg';
import type { PoolClient, QueryResultRow } from 'pg';
import { Refusal } from './refusal';

const TIMEOUT_MS = 4000;
// SQLSTATE classes: connection lost, out of resources, shutting down.
const OUTAGE = /^(08|53|57)/;

export type Query = <Row extends QueryResultRow>(
  sql: string,
  values?: unknown[],
) => Promise<Row[]>;

export interface Database {
  query: Query;
  /** One transaction, run in turn with all others for that contact on any server. */
  withContactLock<Result>(
    contactHash: Buffer,
    work: (query: Query) => Promise<Result>,
  ): Promise<Result>;
  close(): Promise<void>;
}

export function interval(ms: number): string {
  return `${ms / 1000} seconds`;
}

function unavailable(error: unknown): never {
  throw new Refusal('serverUnavailable', error);
}

function queryOn(connection: Pool | PoolClient): Query {
  return async (sql, values) => {
    try {
      return (await connection.query(sql, values)).rows;
    } catch (error) {
      if (error instanceof DatabaseError && !OUTAGE.test(error.code ?? '')) {
        throw error;
      }
      return unavailable(error);
    }
  };
}

export function createDatabase(url: string, log: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: url,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
    // Frees a contact's lock if the server that holds it is cut off.
    idle_in_transaction_session_timeout: 2 * TIMEOUT_MS,
  });
  // A lost connection ends the process unless its error event has a listener.
  // The pool hears idle connections; a busy one also fails its own query.
  pool.on('error', err => log.warn({ err }, 'database connection lost'));
  pool.on('connect', client => client.on('error', () => {}));

  return {
    query: queryOn(pool),
    async withContactLock(contactHash, work) {
      const client = await pool.connect().catch(unavailable);
      const query = queryOn(client);
      try {
        await query('BEGIN ISOLATION LEVEL READ COMMITTED');
        await query('SELECT pg_advisory_xact_lock($1)', [
          contactHash.readBigInt64BE(),
        ]);
        const result = await work(query);
        await query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls back without waiting on a dead server.
        client.release(true);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
