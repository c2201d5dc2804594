import { expect, test } from './support/fixtures';

test('installing in mid-shift survives a restart and gives true clocks, and Settings drops no prior hours unseen', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('08 10:00');
  await onboarding.begin();
  await phone.fill({
    'When it began': '8 pm',
    'Thu, Jan 7': '10.5',
    'Wed, Jan 6': '12',
  });
  await phone.choose('Yes');
  await phone.choose('Driving');
  await phone.fill({ 'Start time': '7 am' });
  await phone.choose('No, still resting');
  await phone.choose('Yes');
  await phone.back();
  await phone.tap('Continue');
  await expect(phone.control('textbox', 'Start time')).toHaveValue('7:00 AM');
  await phone.tap('Continue');
  await expect(phone.control('heading', 'Reminders')).toBeVisible();
  await expect
    .poll(async () => JSON.stringify(await phone.stored()))
    .toMatch(/step\W+6/);
  await phone.restart();
  await onboarding.finish();
  await phone.waitUntil('08 10:30');
  await expect(today.clocks).toHaveText(['7:30', '10:30', '4:30', '44:00']);

  await phone.openSetting('Hours before this log');
  await phone.pickDate('When it began', 'Jan 6, 2027');
  await phone.tap('Save');
  await expect(phone.text('This day comes after the rest.')).toBeVisible();
  await phone.fill({ 'When it began': '11 pm', 'Thu, Jan 7': '' });
  await phone.save();
  await phone.openTab('Today');
  await expect(today.clock('cycle')).toHaveText('54:30');
});

test('at 8:30 PM, a last rest at “8 pm” is yesterday’s, and the prior hours are signed once', async ({
  phone,
  onboarding,
  exporting,
}) => {
  await phone.switchOn('08 20:30');
  await onboarding.begin();
  await phone.fill({
    'When it began': '8 pm',
    'Thu, Jan 7': '11',
    'Wed, Jan 6': '8 3/4',
  });
  await expect(phone.control('button', /Jan 7, 2027$/)).toBeVisible();
  await phone.choose('No, still resting');
  await phone.tap('Continue');
  await onboarding.finish();
  await exporting.open('Last 8 days');
  await expect(
    phone.text('Not certified: Hours before this log; Jan 7, Jan 8.'),
  ).toBeVisible();
  await phone.tap('Certify');
  await phone.sign();
  await phone.setStandIn('Plan', 'annual');
  const pages = await exporting.sharePdf();
  expect(pages.map(({ signatures }) => signatures)).toEqual([1, 0, 0]);
  expect(pages[0].text).toMatch(
    /395\.8\(j\)\(2\).*January 6, 2027 8:45.*19:45/,
  );
  expect(pages[1].text).toMatch(
    /Off duty 4:00.*Before this log 20:00 Total hours 24:00/,
  );
});
