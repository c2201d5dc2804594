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

  await test.step('closing the app loses nothing typed', async () => {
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
