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
}

async function logging(tour, phone) {
  await tour.beginWith('week');
  await tour.stop('resting');
  await tour.visit('recap.title', 'recap');
  await tour.tap('plan.title');
  await tour.fill('plan.miles', '1150');
  await tour.stop('plan');
  await phone.screen.getByRole('checkbox').first().click();
  await phone.screen.getByRole('checkbox').last().click();
  await tour.fill('plan.extras.deadline', '6 am');
  await tour.stop('plan with a deadline');
  await tour.tap('common.back');
  await tour.visit('certify.title', 'certified day');
  await tour.tap('today.timeline');
  await tour.stop('timeline');
  await tour.visit('days.title', 'all days');
  await phone.control('button', /Dock 4/).click();
  await tour.tap('entry.delete');
  await tour.stop('delete entry');
  await tour.tap('common.cancel');
  await tour.tap('common.back');
  await tour.visit('timeline.details', 'day details');
  await tour.tap('entry.add');
  await phone.screen.getByRole('checkbox').click();
  await tour.tap('common.save');
  await tour.stop('add entry errors');
  await tour.discard();
  await tour.tap('common.back');

  await phone.waitUntil('11 06:00');
  await tour.tap('unsigned.review');
  await tour.stop('unsigned days');
  await tour.tap('unsigned.signDaysOff_other');
  await tour.stop('days off');
  await tour.sign();
  await tour.stop('all signed');
  await tour.tap('common.back');
  await tour.tap('duty.D');
  await tour.stop('status sheet');
  await tour.tap('common.save');
  await tour.stop('driving');
  await phone.waitUntil('11 13:40');
  await phone.notifications.first().click();
  await tour.stop('near a limit');
  await phone.setStandIn('Notifications', 'denied');
  await phone.returnAt('11 20:20');
  await tour.stop('left running');
  await tour.tap('common.close');
  await tour.stop('over the limits');
  await tour.tap('notices.more_other');
  await tour.stop('notices');
  await tour.tap('common.close');
  await tour.visit('today.timeline', 'violations');
  await tour.tap('certify.title');
  await tour.stop('still driving');
  await tour.tap('duty.SB');
  await tour.tap('common.save');
  await tour.stop('signing');
}

async function documents(tour, phone, exporting) {
  await tour.beginWith('week');
  await phone.waitUntil('09 06:00');
  await tour.tap('roadside.open');
  await tour.stop('roadside');
  await phone.openTab('Fri 8');
  await tour.stop('roadside day');
  await exporting.holdToLeaveRoadside();
  await tour.tap('export.title');
  await tour.stop('export');
  await tour.choose('office.unsent');
  await tour.stop('not yet sent');
  await tour.choose('export.range');
  await tour.tap('export.first');
  await tour.stop('calendar');
  await phone
    .control('button', tour.label('common.close'), phone.sheet)
    .click();
  await tour.tap('export.sixMonths');
  await tour.stop('date range');
  await tour.tap('export.useRange');
  const printing = phone.page.waitForRequest('**/print');
  const held = [];
  await phone.page.route('**/print', route => held.push(route));
  await tour.tap('export.sharePdf');
  await printing;
  await tour.stop('exporting');
  await held[0].abort();
  await tour.stop('export failed');
  await tour.tap('common.ok');
  await tour.tap('common.back');

  await tour.openTab('inspection');
  await tour.stop('no reports');
  await tour.tap('inspection.new.post');
  await tour.fill('entry.odometer', '10');
  await phone.screen.getByRole('switch').first().click();
  await tour.fill('inspection.whatIsWrong', 'Air leak at the rear axle');
  await tour.stop('new inspection');
  await tour.tap('signature.useLast');
  await tour.stop('last signature');
  await tour.tap('signature.signAndSave');
  await tour.stop('doubtful odometer');
  await tour.tap('inspection.doubts.sign');
  await tour.stop('on duty for it');
  await tour.tap('common.notNow');
  await tour.stop('open defect');
  await tour.visit('inspection.new.pre', 'still open');
  await tour.tap('correction.title');
  await tour.fill('correction.by', 'Sample Mechanic');
  await tour.stop('correction');
  await tour.sign();
  await tour.tap('inspection.kinds.post');
  await tour.stop('report');
  await tour.tap('voiding.title');
  await tour.fill('voiding.reason', 'Wrong odometer');
  await tour.stop('voiding');
  await tour.tap('voiding.confirm');
  await tour.stop('void report');
}

async function shortHaul(tour, phone) {
  await tour.beginWith('short-haul');
  await tour.visit('certify.title', 'time record');
  await phone.waitUntil('09 06:00');
  await tour.tap('common.view');
  await tour.stop('log days');
  await tour.tap('common.close');
  await tour.tap('duty.ON');
  await tour.tap('common.save');
  await tour.stop('radius question');
  await phone.waitUntil('09 18:00');
  await tour.tap('duty.OFF');
  await tour.tap('common.save');
  await tour.tap('common.no');
  await phone.control('textbox', tour.label('entry.start')).nth(1).fill('630');
  await phone.page.keyboard.press('Enter');
  await phone.control('textbox', tour.label('entry.start')).nth(2).fill('11');
  await tour.stop('fill in');
  await phone.page.keyboard.press('Enter');
  await phone.page.keyboard.type('sa');
  await tour.stop('fill in a place');
  await tour.discard();
  await tour.openTab('settings');
  await tour.tap('rules.title');
  await tour.choose('exemptions.eld_malfunction.name');
  await tour.tap('common.save');
  await tour.stop('malfunction');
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
  await tour.tap('restore.title');
  await tour.stop('restore');
  await phone.pickFile(tour.label('restore.choose'), bytes);
  await tour.stop('backup contents');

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

async function exceptions(tour, phone) {
  await tour.beginWith('splits');
  await tour.stop('asleep on a split');
  await tour.visit('today.timeline', 'paired rests');
  await phone.waitUntil('09 04:00');
  await tour.tap('counting.open');
  await tour.stop('how hours are counted');
  await tour.visit('claims.title', 'exceptions');
  await tour.openTab('settings');
  await tour.tap('rules.title');
  await tour.tap('rules.book');
  await tour.stop('rule books');
  await tour.choose('rules.books.texas.name');
  await phone.control('checkbox', tour.label('duty.AG')).click();
  await tour.tap('common.save');
  await tour.stop('changing rules');
  await tour.tap('common.change');
  await tour.openTab('today');
  await tour.stop('three clocks and AG');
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

export const TOUR_LEGS = {
  corrections,
  exceptions,
  onboarding,
  logging,
  documents,
  shortHaul,
  settings,
  accountAndBackup,
};
