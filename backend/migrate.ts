import path from 'node:path';
import { runner } from 'node-pg-migrate';

export async function migrate(databaseUrl: string): Promise<void> {
  await runner({
    databaseUrl: {
      connectionString: databaseUrl,
      connectionTimeoutMillis: 10_000,
    },
    dir: path.join(__dirname, 'migrations'),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    // Several servers may start at once.
    advisoryLockMode: 'wait',
    // A failure is thrown as well, and the caller reports it.
    log: () => {},
  });
}
