import { startDevServer } from '../backend/devServer';
import { printer } from './printer';

async function main(): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (databaseUrl) {
    const { url } = await startDevServer({ databaseUrl, port: 0 });
    process.env.VITE_SIGN_IN_SERVER = url;
    console.log(`Sign-in codes show in the dev panel and at ${url}/dev/outbox`);
  }

  const { createServer } = await import('vite');
  const server = await createServer({ plugins: [printer] });
  await server.listen();
  server.printUrls();
}

void main();
