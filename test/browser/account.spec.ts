import { expect, test } from './support/fixtures';

test.beforeEach(async ({ phone }) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await phone.openSetting('Account');
});

test('signs up, survives a reload, signs out, signs in and deletes the account, on the real server', async ({
  phone,
  request,
}) => {
  const address = `driver-${crypto.randomUUID()}@example.com`;
  async function enterMailedCode() {
    await expect(phone.control('heading', 'Enter your code')).toBeVisible();
    const outbox = await (await request.get('/api/dev/outbox')).json();
    const { code } = outbox.findLast(({ to }) => to === address);
    await phone.fill({
      'Six-digit code': ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });
    await phone.tap('Sign in');
    await expect(phone.control('heading', 'Signed in')).toBeVisible();
  }

  await phone.fill({ 'Email or phone number': ` ${address.toUpperCase()} ` });
  await phone.tap('Send code');
  await enterMailedCode();

  await phone.setStandIn('Plan', 'monthly');
  await phone.restart();
  const { token } = await phone.page.evaluate(
    () => JSON.parse(localStorage['fourline-dev']).state,
  );
  const stored = JSON.stringify(await phone.stored());
  expect(stored).toContain('accountId');
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(address);
  await phone.openSetting('Account Signed in');
  await phone.tap('Sign out');

  await phone.choose('Sign in');
  await phone.fill({ 'Email or phone number': address });
  await phone.tap('Send code');
  await enterMailedCode();
  await phone.tap('Delete account');
  await phone.tap('Delete');
  await expect(phone.toast).toContainText('Account deleted.');
});

test('a slow, refused or unreachable call leaves the driver signed out and logging', async ({
  phone,
  context,
  today,
}) => {
  await phone.fill({ 'Email or phone number': '(214) 555-0123' });
  await context.setOffline(true);
  for (const [mode, message] of [
    ['timeout', 'took too long'],
    ['unauthorized', 'was refused'],
    ['server', 'Can’t reach the server'],
  ]) {
    await phone.setStandIn('Sign-in', mode);
    await phone.tap('Send code');
    await expect(phone.text(message)).toBeVisible();
  }
  await phone.back();
  await expect(phone.text('Not signed in')).toBeVisible();
  await phone.openTab('Today');
  await today.log('On duty');
  await expect(today.status).toContainText('On duty');
});

test('a wrong code is refused, and a new one can be sent after a wait', async ({
  phone,
}) => {
  await phone.choose('Sign in');
  await phone.fill({
    'Email or phone number': `nobody-${crypto.randomUUID()}@example.com`,
  });
  await phone.tap('Send code');
  await expect(phone.control('button', /^Send a new code in/)).toBeDisabled();
  await phone.restart();
  await phone.fill({ 'Six-digit code': '000000' });
  await phone.tap('Sign in');
  await expect(phone.text('That code is wrong.')).toBeVisible();
  await phone.waitUntil('08 20:15');
  await phone.tap('Sign in');
  await expect(phone.text('That code no longer works.')).toBeVisible();
  await phone.tap('Send a new code');
  await expect(phone.control('button', /^Send a new code in/)).toBeDisabled();
});
