import { expect, test } from './support/fixtures';

const LINKS = [
  ['onduty', 'On duty', 'On duty. 8 hours left to drive.'],
  ['drive', 'Driving', 'Driving. 8 hours left to drive.'],
  ['fuel', 'On duty', 'Fuel, on duty. 7 hours 55 left to drive.'],
  ['ym', 'On duty · YM', 'Yard move, on duty.'],
  ['pc', 'Off · PC', 'Personal conveyance, off duty.'],
  ['park', 'Off', 'Parked, off duty.'],
  ['sleeper', 'Sleeper', 'Sleeper berth.'],
];

for (const start of ['cold', 'warm']) {
  test(`all seven links log and confirm, ${start}`, async ({
    phone,
    today,
  }) => {
    await phone.switchOn('08 20:00', '/?scenario=week');
    for (const [index, [key, status, words]] of LINKS.entries()) {
      const minutes = 10 + index * 5;
      await phone.waitUntil(`09 06:${minutes}`);
      await (start === 'cold'
        ? phone.page.goto(`/log?action=${key}&location=Elsewhere`)
        : phone.setStandIn('Voice', key));
      await expect(today.status).toHaveText(
        `${status}Since 6:${minutes} AM CST · Tyler, TX`,
      );
      await expect(phone.toast).toContainText(words);
      await expect(phone.spoken).toContainText(words);
    }
  });

  test(`a ${start} link isn’t acted on again by Back, Forward or a reload`, async ({
    phone,
    today,
  }) => {
    await phone.switchOn('08 20:00', '/?scenario=week');
    await phone.waitUntil('09 06:00');
    await (start === 'cold'
      ? phone.page.goto('/log?action=drive')
      : phone.setStandIn('Voice', 'drive'));
    await expect(today.status).toContainText('Driving');
    await today.logAt('09 07:00', 'Off');
    for (const step of ['goBack', 'goForward', 'goForward', 'reload']) {
      await phone.page[step]();
      await expect(today.status).toContainText('OffSince 7:00 AM');
      expect(phone.page.url()).not.toContain('action');
    }
  });
}

test('after driving, a voice entry asks for its location, and can be undone', async ({
  phone,
  today,
  timeline,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await today.logAt('09 06:00', 'Driving');
  await phone.waitUntil('09 07:50');
  await phone.setStandIn('Voice', 'park');
  await expect(phone.toast).toContainText('Parked');
  await phone.tap('Undo');
  await expect(today.status).toContainText('Driving');
  await phone.setStandIn('Voice', 'fuel');
  await expect(phone.toast).toContainText(
    'Fuel, on duty. 6 hours 10 left to drive.',
  );
  await timeline.open();
  await expect(timeline.segment('Fuel')).toContainText('Confirm location');
  await phone.back();
  await phone.tap('Confirm');
  await phone.fill({ Location: 'Waco, TX' });
  await phone.save();
  await expect(today.status).toContainText('Waco, TX');
  await expect(phone.text('Confirm location')).toBeHidden();
});

test('a link before onboarding, an unknown key and any other address save nothing', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('04 05:00', '/log?action=fuel');
  await expect(phone.toast).toContainText('Finish setting up Fourline first.');
  await onboarding.complete();
  await phone.setStandIn('Plan', 'annual');
  for (const address of ['/log?action=constructor', '/log']) {
    await phone.page.goto(address);
    await expect(phone.toast).toContainText('doesn’t know that shortcut');
  }
  await phone.page.goto('/DeleteData');
  await expect(today.status).toBeVisible();
  await expect(today.status).toContainText('No status yet');
});

test('Settings lists the seven phrases and says what remains to do', async ({
  phone,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await phone.openSetting('Voice shortcuts');
  await expect(phone.control('button', 'Add to voice assistant')).toHaveCount(
    7,
  );
  const fuel = phone.control('group', '“Log fuel in Fourline”');
  await phone.tap('Add to voice assistant', fuel);
  await expect(fuel).toContainText('Siri already knows this phrase');
});
