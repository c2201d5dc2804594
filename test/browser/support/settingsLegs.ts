async function onboarding(tour, phone) {
  await phone.switchOn('08 20:00', `/?textScale=${tour.textScale}`);
  await tour.stop('notice');
  await phone.screen.getByRole('checkbox').click();
  await tour.tap('onboarding.next');
  await tour.fill('profile.name', 'Sample Driver');
  await tour.tap('onboarding.next');
  await tour.stop('profile errors');
  await tour.tap('profile.licenseState');
  await tour.stop('states');
  await phone.choose('Alabama');
  await tour.fill('profile.licenseNo', 'S1');
  await tour.tap('onboarding.next');
  await tour.fill('carrier.name', 'Sample Freight LLC');
  await tour.fill('carrier.usdot', '1234567');
  await tour.fill('carrier.mainOffice', 'Dallas, TX');
  await tour.stop('carrier');
  await tour.tap('onboarding.next');
  await tour.choose('exemptions.short_haul.name');
  await tour.stop('rules');
  await tour.tap('onboarding.next');
  await tour.stop('truck');
  await tour.tap('common.skip');
  await tour.stop('past week');
  await tour.choose('common.yes');
  await tour.stop('worked since');
  await tour.tap('common.skip');
  await tour.stop('permission');
  await tour.tap('common.skip');
  await tour.stop('empty today');
  await tour.visit('today.timeline', 'empty timeline');
  await tour.openTab('settings');
  await tour.visit('vehicles.title', 'no vehicles');
  await tour.tap('priorHours.title');
  await tour.fill('priorHours.restBegan', '6 am');
  await tour.fill('entry.location', 'Dallas, TX');
  await phone.screen.getByRole('textbox').last().fill('9');
  await tour.tap('common.save');
  await tour.tap('priorHours.title');
  await tour.tap('priorHours.sign');
  await tour.stop('signing prior hours');
}

async function settings(tour, phone) {
  await tour.beginWith('week');
  await tour.openTab('settings');
  await tour.stop('settings');
  for (const key of [
    'profile.title',
    'carrier.section',
    'rules.title',
    'priorHours.title',
    'reminders.title',
    'voice.title',
    'articles.help.title',
    'articles.privacy.title',
    'articles.terms.title',
    'licenses.title',
    'wipe.title',
  ]) {
    await tour.visit(key, key.split('.').at(-2));
  }
  await tour.tap('profile.title');
  await tour.tap('profile.zone');
  await tour.choose('zones.mountain');
  await tour.tap('common.save');
  await tour.stop('changing zone');
  await tour.tap('common.change');
  await tour.tap('vehicles.title');
  await tour.stop('vehicles');
  await tour.visit('vehicles.editNamed', 'edit vehicle');
  await tour.tap('common.back');
  await tour.tap('pro.subscription');
  await tour.stop('subscription');
  await phone.setStandIn('Plan', 'expired');
  await tour.tap('pro.seePlans');
  await tour.stop('paywall');
}

async function accountAndBackup(tour, phone) {
  await tour.beginWith('week');
  await tour.openTab('settings');
  await tour.tap('account.title');
  await phone.setStandIn('Sign-in', 'timeout');
  await tour.fill('account.contact', 'driver@example.com');
  await tour.tap('account.sendCode');
  await tour.stop('sign-in failed');
  await phone.setStandIn('Sign-in', 'normal');
  await tour.tap('account.sendCode');
  await tour.stop('code');
  await tour.fill(
    'account.code',
    (await phone.page.getByText('Code for').textContent()).slice(-6),
  );
  await tour.tap('account.signIn');
  await tour.stop('signed in');
  await tour.tap('common.back');

  await tour.tap('backup.title');
  await tour.stop('backup');
  const [{ bytes }] = await phone.shared(tour.label('backup.make'));
  await tour.reopen();
  await tour.tap('duty.ON');
  await tour.tap('common.save');
  await tour.openTab('settings');
  await tour.tap('backup.title');
  await tour.tap('restore.title');
  await tour.stop('restore');
  await phone.pickFile(tour.label('restore.choose'), bytes);
  await tour.stop('backup contents');
  await tour.tap('restore.go');
  await tour.stop('replace the logbook');
  await tour.tap('entry.replace');
  await tour.openTab('settings');
  await tour.tap('switchBack.title');
  await tour.stop('switch back');
  await tour.tap('switchBack.confirm');
  await tour.stop('switched');

  await phone.overwriteStored('entries/2027-01-08', '');
  await tour.reopen();
  await tour.tap('damage.whichDays');
  await tour.stop('damaged records');
  await phone.control('button', /2027$/).first().click();
  await tour.stop('unreadable day');
  await phone.overwriteStored('driver', '');
  await phone.overwriteStored('driver-copy', '');
  await tour.reopen();
  await tour.stop('cannot open');
}

async function corrections(tour, phone) {
  await tour.beginWith('week');
  await tour.tap('trip.title');
  await tour.stop('trip');
  await tour.tap('common.close');
  await tour.openTab('settings');
  await tour.tap('profile.title');
  await tour.fill('profile.name', 'Sample Dryver');
  await tour.choose('editKind.correction.name');
  await tour.stop('change or correction');
  await tour.tap('common.save');
  await tour.tap('signAgain.go');
  await tour.stop('sign again');
  await tour.sign();
  await tour.openTab('today');
  await tour.tap('today.timeline');
  await phone.control('button', /^12:00 AM/).click();
  await tour.stop('from midnight only');
  await tour.tap('common.back');
  await phone.control('button', /Pre-trip/).click();
  await tour.fill('entry.start', '7 pm');
  await tour.tap('common.save');
  await tour.stop('consequences');
  await tour.tap('common.cancel');
  await tour.discard();
  await tour.tap('common.back');
  await phone.waitUntil('15 09:00');
  await tour.tap('duty.D');
  await tour.tap('common.save');
  await tour.stop('old load');
  await phone.returnAt('15 06:05');
  await tour.stop('future entry');
  await phone.returnAt('2000-01-01T12:00Z');
  await tour.stop('wrong clock');
}

export const SETTINGS_LEGS = {
  onboarding,
  settings,
  accountAndBackup,
  corrections,
};
