import { expect, test } from './support/fixtures';

test('installing in mid-shift gives true clocks, and Settings drops no stated hours unseen', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('08 10:00');
  await onboarding.begin();
  await phone.fill({ 'When it began': '8 am' });
  await phone.choose('No, still resting');
  await phone.tap('Continue');
  await expect(phone.text('That is under 10 hours ago.')).toBeInViewport();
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
  await expect(phone.control('textbox', 'Start time')).toHaveValue('7 am');
  await phone.tap('Continue');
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
