import { expect, test } from './support/fixtures';

test('a week of splits has no violation on any page', async ({
  phone,
  onboarding,
  today,
  timeline,
  exporting,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await phone.setStandIn('Plan', 'annual');
  for (const day of ['04', '05', '06', '07', '08', '09', '10']) {
    await today.logAt(`${day} 06:00`, 'Driving');
    await today.logAt(`${day} 10:00`, 'Off');
    await today.logAt(`${day} 17:30`, 'Driving');
    await today.logAt(`${day} 22:00`, 'Sleeper');
  }
  await phone.waitUntil('11 06:00');
  await expect(today.clocks).toHaveText(['6:30', '9:30', '8:00', '10:30']);
  await phone.tap('How Window is counted');
  await expect(phone.sheet).toContainText(
    /Counted fromSun 5:30 PM.*Left out of the window8:00, Sun 10:00 PM/,
  );
  await phone.tap('Close');
  await timeline.open();
  await expect(timeline.segment(/Sleeper/)).toContainText(
    'pairs with 7:30 of rest from Jan 10, 10:00 AM',
  );
  await phone.back();
  await exporting.open('Last 8 days');
  const pages = await exporting.sharePdf();
  expect(
    pages.map(({ text }) => text.includes('Violations: none recorded')),
  ).toEqual(Array(8).fill(true));
  expect(pages[1].text).toContain(
    'Split sleeper, 395.1(g): 7:30 of rest from 10:00 AM, paired with 8:00 in the sleeper from 10:00 PM',
  );
});

test('a split is claimed in one tap, moves the reminder, and warns while its berth is missed', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('04 04:00');
  await onboarding.complete();
  await phone.setStandIn('Plan', 'annual');
  await today.logAt('04 05:00', 'Sleeper');
  await today.logAt('04 06:00', 'On duty');
  await today.logAt('04 12:00', 'Off');
  await today.logAt('04 15:00', 'Driving');
  await expect(phone.text('You owe 7:00 in the Sleeper')).toBeVisible();
  await phone.tap('Split');
  await expect(today.clock('window14')).toHaveText('8:00');
  await expect(
    phone.scheduled.filter({ hasText: '14-hour window' }),
  ).toContainText('10:30');
  await today.logAt('04 22:00', 'Off');
  await expect(phone.text('Off won’t finish your split')).toBeVisible();
  await today.logAt('04 22:01', 'Sleeper');
  await expect(today.headline).toContainText(
    'Sleep until 5:01 AM and you can drive 4:00. Wait until 8:00 AM for 11:00.',
  );
});

test('a violation leads to a claim, which prints with its section and can be withdrawn', async ({
  phone,
  onboarding,
  today,
  timeline,
  exporting,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await phone.setStandIn('Plan', 'annual');
  await today.logAt('04 06:00', 'Driving');
  await today.logAt('04 12:00', 'Off');
  await today.logAt('04 12:30', 'Driving');
  await today.logAt('04 19:00', 'Off');
  await expect(phone.text('Violation: 11-hour driving limit')).toBeVisible();
  await phone.tap('Exceptions');
  await phone.tap('Claim adverse conditions');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.tap('Unforecast snow or ice');
  await phone.tap('Claim adverse conditions');
  await expect(today.clock('drive11')).toHaveText('0:30');
  await phone.tap('Dismiss');
  await exporting.open();
  expect((await exporting.sharePdf())[0].text).toMatch(
    /Adverse driving conditions, 395\.1\(b\)\(1\) \(Unforecast snow or ice\).*Violations: none/,
  );
  await phone.back();
  await timeline.open();
  await timeline.segment(/^12:30 PM/).click();
  await phone.tap('Exceptions');
  await phone.tap('Withdraw');
  await expect(
    phone.control('button', 'Claim adverse conditions'),
  ).toBeVisible();
});

test('a Texas cattle hauler gets Texas clocks and an AG toggle that prints as such', async ({
  phone,
  onboarding,
  today,
  exporting,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await phone.setStandIn('Plan', 'annual');
  await expect(today.button('AG')).toBeHidden();
  await phone.openSetting('Rules and exemption');
  await phone.pickFromList('Rule book', 'Texas');
  await phone.control('checkbox', 'Exempt farm work').click();
  await phone.tap('Save');
  await phone.tap('Change');
  await phone.openTab('Today');
  await today.logAt('04 06:00', 'AG');
  await today.logAt('04 11:15', 'Driving');
  await expect(today.clocks).toHaveText(['12:00', '15:00', '70:00']);
  await expect(
    phone.scheduled.filter({ hasText: '15-hour window' }),
  ).toHaveCount(1);
  await exporting.open();
  const [{ text }] = await exporting.sharePdf();
  expect(text).toMatch(
    /Texas rules, 37 TAC.*agricultural exemption, 395\.1\(k\)/,
  );
  expect(text).not.toContain('personal conveyance');
});
