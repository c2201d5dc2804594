import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.switchOn('08 20:00', '/?scenario=week'));

test('without Pro, yesterday can be changed and older days only read', async ({
  phone,
  timeline,
}) => {
  await phone.setStandIn('Plan', 'none');
  await timeline.open();
  await timeline.showDay('Wed 6');
  await expect(phone.control('heading', 'Wed, Jan 6')).toBeVisible();
  await timeline.segment('Loading').click();
  await expect(phone.text('Days before yesterday are read-only')).toBeVisible();
  await phone.back();
  await timeline.showDay('Thu 7');
  await expect(phone.control('heading', 'Thu, Jan 7')).toBeVisible();
  await timeline.edit('Loading', { Remark: 'Unloading' });
  await expect(timeline.segment('Unloading')).toBeVisible();

  await timeline.segment('Pre-trip').click();
  await phone.tap(/^Start time, date/);
  await expect(phone.control('button', 'Jan 6, 2027')).toBeDisabled();
});

test('a refused purchase or restore leaves the plan as it was and the paywall open', async ({
  phone,
}) => {
  await phone.setStandIn('Plan', 'none');
  await phone.tap('Get Pro');
  await phone.tap('Restore purchase');
  await expect(phone.text('No active plan was found')).toBeVisible();
  await phone.setStandIn('App store', 'failing');
  await phone.tap('Start free trial');
  await expect(phone.text('Your plan is unchanged.')).toBeVisible();
  await phone.back();
  await expect(phone.text('Reminders are off without Pro.')).toBeVisible();
});

for (const behavior of ['slow', 'failing']) {
  test(`with a ${behavior} app store, the stored plan serves until it ends`, async ({
    phone,
    today,
  }) => {
    await phone.setStandIn('Plan', 'trial');
    await phone.openTab('Settings');
    await expect(phone.text('Pro trial')).toBeVisible();
    await phone.setStandIn('App store', behavior);
    await phone.restart();
    await today.logAt('15 19:00', 'Driving');
    await expect(phone.scheduled).toHaveCount(4);
    await phone.waitUntil('15 20:02');
    await today.expectFurtherNotice('Reminders are off without Pro.');
    await expect(phone.scheduled).toHaveCount(0);
  });
}

test('reminders follow the status and the toggles', async ({
  phone,
  today,
}) => {
  await today.logAt('09 06:00', 'Driving');
  await expect(phone.scheduled).toHaveText([
    /^Sat 1:30 PM/,
    /^Sat 4:30 PM/,
    /^Sat 7:30 PM/,
    /cycle/,
  ]);
  await today.logAt('09 13:00', 'Off');
  await expect(phone.scheduled).toHaveText([/^Sat 7:30 PM.*\(silent\)/]);
  await phone.openSetting('Reminders');
  await phone.control('switch', '14-hour window Next: 7:30 PM CST').click();
  await expect(phone.scheduled).toHaveCount(0);
});

test('Today says when notifications or exact alarms are off, and mends it', async ({
  phone,
}) => {
  await phone.setStandIn('Notifications', 'denied');
  await phone.setStandIn('Exact alarms', 'false');
  for (const trouble of [
    'notifications aren’t allowed',
    'exact alarms are off',
  ]) {
    await expect(phone.text(trouble)).toBeVisible();
    await phone.tap('Allow');
    await expect(phone.text(trouble)).toBeHidden();
  }
});

test('after a trial the paywall promises none, takes a cancel quietly, and closes when Pro arrives', async ({
  phone,
}) => {
  await phone.setStandIn('Plan', 'expired');
  await phone.setStandIn('App store', 'canceling');
  await phone.tap('Get Pro');
  await phone.tap('Subscribe');
  await expect(phone.text(/week free|unchanged/)).toHaveCount(0);
  await phone.setStandIn('Plan', 'monthly');
  await expect(phone.control('button', 'Subscribe')).toBeHidden();
});

test('turning a reminder on asks for exact alarms', async ({ phone }) => {
  await phone.setStandIn('Exact alarms', 'false');
  await phone.openSetting('Reminders');
  const toggle = phone.control('switch', /^Weekly cycle/);
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await toggle.click();
  await phone.tap('Open that page');
  await expect(phone.text('exact alarms are off')).toHaveCount(0);
});
