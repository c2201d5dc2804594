import type { FastifyInstance } from 'fastify';
import type { Database } from '../services/database';

export async function healthRoutes(
  server: FastifyInstance,
  { database }: { database: Database },
): Promise<void> {
  server.get('/health', async () => {
    await database.query('SELECT 1');
    return { status: 'ok' };
  });
}
