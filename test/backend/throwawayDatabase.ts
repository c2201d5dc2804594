import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client } from 'pg';
import type { QueryResultRow } from 'pg';

const DEBIAN_SOCKETS = '/var/run/postgresql';

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Where `psql postgres` would connect. */
function localServerUrl(): string {
  const { PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  const hasSocket = existsSync(`${DEBIAN_SOCKETS}/.s.PGSQL.${PGPORT}`);
  const host = PGHOST ?? (hasSocket ? DEBIAN_SOCKETS : 'localhost');
  const options = new URLSearchParams({ host, port: PGPORT, user: PGUSER });
  return `postgresql:///postgres?${options}`;
}

export async function runSql(
  url: string,
  sql: string,
  values?: unknown[],
): Promise<QueryResultRow[]> {
  const client = new Client({
    connectionString: url,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database on the server at DATABASE_URL, or else on the local one. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const serverUrl = process.env.DATABASE_URL || localServerUrl();
  const name = `fourline_test_${randomBytes(8).toString('hex')}`;
  // `new URL` refuses PostgreSQL's postgresql://user@/name form.
  const url = serverUrl.replace(
    /^(postgres(?:ql)?:\/\/[^/?]*)[^?]*/,
    `$1/${name}`,
  );
  if (url === serverUrl) {
    throw new Error('DATABASE_URL must start with postgresql://');
  }
  await runSql(serverUrl, `CREATE DATABASE ${name}`).catch(
    (error: NodeJS.ErrnoException) => {
      const reason = error.message || error.code;
      throw new Error(
        `Tests need PostgreSQL and a role with CREATEDB: start the local server or set DATABASE_URL (${reason})`,
      );
    },
  );
  return {
    url,
    async drop() {
      await runSql(serverUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
