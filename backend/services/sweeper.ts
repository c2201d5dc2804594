import type { FastifyBaseLogger } from 'fastify';
import { SEND_LIMITS } from '../../src/services/signInContract';
import { interval } from './database';
import type { Database } from './database';

const SWEEP_EVERY_MS = 60_000;
const LONGEST_LIMIT_MS = Math.max(...SEND_LIMITS.map(limit => limit.withinMs));

/** Removes expired rows now and every minute. Returns the function that stops it. */
export async function startSweeper(
  { query }: Database,
  log: FastifyBaseLogger,
): Promise<() => void> {
  async function sweep(): Promise<void> {
    try {
      await query('DELETE FROM codes WHERE expires_at <= now()');
      await query('DELETE FROM sessions WHERE expires_at <= now()');
      await query(
        'DELETE FROM code_requests WHERE requested_at <= now() - $1::interval',
        [interval(LONGEST_LIMIT_MS)],
      );
    } catch (error) {
      log.warn({ err: error }, 'expired rows not removed');
    }
  }

  await sweep();
  const timer = setInterval(sweep, SWEEP_EVERY_MS);
  return () => clearInterval(timer);
}
