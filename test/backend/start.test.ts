import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { readSettings } from '../../backend/settings';
import { codeIn } from '../../dev/backend/outbox';
import { createSignInClient } from '../../src/services/signInClient';
import { afterTest } from './cleanup';
import { EMAIL, PHONE, SECRET, atOnce } from './harness';
import { startDatabaseRelay, startMailServer, until } from './loopback';
import { createThrowawayDatabase } from './throwawayDatabase';

const REQUIRED = [
  'DATABASE_URL',
  'AUTH_SECRET',
  'SMTP_URL',
  'MAIL_FROM',
  'PORT',
];

function runBackend(settings) {
  const env = { ...process.env };
  [...REQUIRED, 'HOST', 'TRUST_PROXY'].forEach(name => delete env[name]);
  const child = spawn('npm', ['run', '--silent', 'backend'], {
    cwd: path.join(__dirname, '../..'),
    env: { ...env, ...settings, npm_config_update_notifier: 'false' },
    // Its own process group, so that one signal reaches the server under npm.
    detached: true,
  });
  const run = {
    stdout: '',
    stderr: '',
    exitCode: once(child, 'close').then(([code]) => code),
  };
  child.stdout.on('data', chunk => (run.stdout += chunk));
  child.stderr.on('data', chunk => (run.stderr += chunk));
  afterTest(() => {
    if (child.exitCode === null) {
      process.kill(-child.pid, 'SIGTERM');
    }
    return run.exitCode;
  });
  return run;
}

async function workingSettings() {
  const database = await createThrowawayDatabase();
  afterTest(() => database.drop());
  const { url, inbox } = await startMailServer();
  const settings = {
    DATABASE_URL: database.url,
    AUTH_SECRET: SECRET,
    SMTP_URL: url,
    MAIL_FROM: 'codes@example.org',
    PORT: '0',
  };
  return { settings, inbox };
}

describe('npm run backend', () => {
  test('names every missing setting and exits', async () => {
    const run = runBackend({ AUTH_SECRET: ' ' });
    expect(await run.exitCode).toBe(1);
    expect(run.stderr.match(/\w+(?= is missing)/g)).toEqual(REQUIRED);
  });

  test("says so and exits when the database doesn't answer", async () => {
    const { settings } = await workingSettings();
    const relay = await startDatabaseRelay(settings.DATABASE_URL);
    relay.set('down');
    const run = runBackend({ ...settings, DATABASE_URL: relay.url });
    expect(await run.exitCode).toBe(1);
    expect(run.stderr).toContain('cannot migrate the database at DATABASE_URL');
  });

  test('started twice at once, migrates, serves on loopback and stops cleanly', async () => {
    const { settings, inbox } = await workingSettings();
    const [first, second] = await atOnce(2, async () => {
      const run = runBackend(settings);
      const [line, url] = await until(() =>
        run.stdout.match(/.*listening at (http:\/\/127\.0\.0\.1:\d+).*\n/),
      );
      return { run, pid: JSON.parse(line).pid, api: createSignInClient(url) };
    });

    await first.api.requestSignUp(EMAIL);
    await expect(
      second.api.redeemCode(EMAIL, codeIn(inbox[0].body)),
    ).resolves.toHaveProperty('token');
    await expect(first.api.requestSignUp(PHONE)).rejects.toMatchObject({
      failure: 'smsUnavailable',
    });
    expect(first.run.stdout.match(/listening at/g)).toHaveLength(1);

    await first.api.requestSignIn(EMAIL);
    process.kill(first.pid, 'SIGTERM');
    expect(await first.run.exitCode).toBe(0);
    expect(inbox).toHaveLength(2);
  });
});

test.each([
  ['DATABASE_URL', 'mysql://user:hidden@db.example'],
  ['AUTH_SECRET', 'too-short'],
  ['SMTP_URL', 'mail.example:587'],
  ['MAIL_FROM', 'Fourline'],
  ['PORT', '65536'],
  ['PORT', 'eighty'],
])('%s=%s is refused by name, without the value', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(`${name} must`);
  expect(read).not.toThrow(value);
});

test('a proxy is trusted by default only on loopback', () => {
  const given = {
    DATABASE_URL: 'postgresql://db',
    AUTH_SECRET: SECRET,
    SMTP_URL: 'smtps://mail',
    MAIL_FROM: 'a@b',
    PORT: '0',
  };
  const trusted = more => readSettings({ ...given, ...more }).TRUST_PROXY;
  expect([
    trusted({}),
    trusted({ HOST: '0.0.0.0', TRUST_PROXY: 'none' }),
  ]).toEqual(['loopback', undefined]);
  expect(() => trusted({ HOST: '0.0.0.0' })).toThrow('TRUST_PROXY must');
});
