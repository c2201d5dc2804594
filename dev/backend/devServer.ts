import { migrate } from '../../backend/migrate';
import { buildServer } from '../../backend/server';
import { createOutbox } from './outbox';

// The same on every run, so that dev accounts outlive a restart.
const DEV_SECRET = 'fourline-development-only-secret';

export interface DevServer {
  url: string;
  stop(): Promise<void>;
}

/** The real server on loopback, showing its codes at /dev/outbox. Port 0 picks a free one. */
export async function startDevServer({
  databaseUrl,
  port,
}: {
  databaseUrl: string;
  port: number;
}): Promise<DevServer> {
  await migrate(databaseUrl);
  const { senders, messages } = createOutbox();
  const server = await buildServer({
    databaseUrl,
    secret: DEV_SECRET,
    senders,
    log: { level: 'warn' },
  });
  server.get('/dev/outbox', async () => messages);
  try {
    const url = await server.listen({ host: '127.0.0.1', port });
    return { url, stop: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
