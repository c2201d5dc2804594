import { expect, test } from './support/fixtures';

test('without Pro, the notice of a broken ELD is free, and rebuilding says first that it needs the trial', async ({
  page,
  phone,
  onboarding,
  exporting,
}) => {
  await phone.switchOn('11 05:00');
  await onboarding.complete({ exemption: /^ELD malfunction/ });
  const [{ pages }] = await exporting.sharePdfs(1, 'Share the notice');
  expect(pages[0].text).toMatch(
    /395\.34\(a\)\(1\).*Sample Freight LLC.*Monday, January 11, 2027/,
  );
  await expect(phone.sheet).toContainText(
    /You shared the notice 5:00 AM.*This needs Pro/,
  );
  await phone.tap('Fill in those days');
  await phone.tap('See plans');
  await phone.tap('Start free trial');
  await phone.tap('Next day');
  await expect(phone.text('Day 2 of 8')).toBeVisible();
  await phone.fill({ 'Start time': '615', Location: 'tulsa ok' });
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toContain('tulsa ok');

  await test.step('closing the app overnight loses nothing typed', async () => {
    await phone.waitUntil('12 05:00');
    await page.goto('/');
    await phone.tap('Steps');
    await phone.tap('Fill in those days');
    await expect(phone.control('textbox', 'Start time')).toHaveValue('6:15 AM');
    await phone.back();
    await phone.back();
    await phone.tap('Leave');
  });
  await phone.waitUntil('13 05:00');
  await expect(phone.text('ELD malfunction: day 3 of 8.')).toBeInViewport();
});

test('rows typed for yesterday outlast the lock that comes down at midnight', async ({
  phone,
  onboarding,
}) => {
  await phone.switchOn('11 05:00');
  await onboarding.complete();
  await phone.tap('Off');
  await phone.save();
  await phone.waitUntil('12 23:55');
  await phone.tap('Timeline');
  await phone.choose('Mon 11');
  await phone.tap('Fill in');
  await phone.control('textbox', 'Start time').first().fill('4:15 AM');
  await phone.waitUntil('13 00:01');
  await phone.tap('See plans');
  await phone.tap('Start free trial');
  await expect(phone.control('textbox', 'Start time').first()).toHaveValue(
    '4:15 AM',
  );
});

test('a rebuilt day can’t drop its prior hours unasked', async ({
  phone,
  onboarding,
}) => {
  await phone.switchOn('11 20:00');
  await onboarding.complete({ exemption: /^ELD malfunction/ });
  await phone.tap('Close', phone.sheet);
  await phone.setStandIn('Plan', 'annual');
  await phone.openSetting('Hours before this log');
  await phone.fill({ 'When it began': '6 am', Location: 'Dallas, TX' });
  await phone.screen.getByRole('textbox').last().fill('9');
  await phone.tap('Save');
  await phone.openTab('Today');
  await phone.tap('Steps');
  await phone.tap('Fill in those days');
  await phone.tap('Next day');
  await expect(
    phone.text(
      'You stated 9:00 of work for this day, and these rows show 0:00',
    ),
  ).toBeVisible();
});
