import { migrate } from './migrate';
import { buildServer } from './server';
import { createSmtpMailSender } from './services/smtpMailSender';
import { readSettings } from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  await migrate(settings.DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `cannot migrate the database at DATABASE_URL (${
        error.message || error.code
      })`,
    );
  });
  const server = await buildServer({
    databaseUrl: settings.DATABASE_URL,
    secret: settings.AUTH_SECRET,
    trustProxy: settings.TRUST_PROXY,
    senders: {
      mail: createSmtpMailSender(settings.SMTP_URL, settings.MAIL_FROM),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => server.close());
  }
  await server.listen({ host: settings.HOST, port: settings.PORT });
}

main().catch((error: Error) => {
  console.error(`The sign-in server did not start: ${error.message}`);
  process.exit(1);
});
