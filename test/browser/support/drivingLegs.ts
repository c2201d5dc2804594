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

async function mistakes(tour, phone) {
  async function logAt(time, duty) {
    await phone.waitUntil(time);
    await tour.tap(`duty.${duty}`);
    await tour.tap('common.save');
  }
  await tour.beginWith('splits');
  await logAt('08 21:00', 'OFF');
  await logAt('10 05:00', 'ON');
  await logAt('10 11:00', 'OFF');
  await logAt('10 14:00', 'D');
  await tour.stop('old load on a split');
  await tour.tap('common.yes');
  await tour.tap('split.take');
  await logAt('10 21:00', 'OFF');
  await tour.stop('berth owed');
  await logAt('11 01:00', 'SB');
  await phone.waitUntil('11 07:05');
  await tour.stop('berth nearly paid');
  await tour.tap('duty.ON');
  await tour.stop('leaving the berth early');
  await tour.tap('common.close');
  await logAt('11 08:00', 'ON');
  await logAt('12 06:00', 'SB');
  await tour.stop('ended but left running');
  await tour.tap('leftRunning.mend');
  await tour.fill('entry.end', '4 pm');
  await tour.tap('common.save');
  await tour.tap('consequences.save.confirm');
  await tour.stop('mended');

  await tour.tap('trip.title');
  await tour.tap('trip.newCarrier');
  await tour.fill('carrier.name', 'Second Sample LLC');
  await tour.fill('carrier.usdot', '7654321');
  await tour.fill('carrier.mainOffice', 'Tulsa, OK');
  await tour.tap('common.save');
  await tour.tap('trip.save');
  await tour.tap('today.timeline');
  await tour.visit('timeline.details', 'whose day it was');
  await tour.tap('fill.open');
  await phone.control('textbox', tour.label('entry.start')).first().fill('5 am');
  await tour.fill('entry.start', '3 am');
  await tour.tap('common.save');
  await tour.stop('rows out of order');
  await tour.tap('fill.rowsAreRight');
}

export const DRIVING_LEGS = {
  logging,
  documents,
  exceptions,
  shortHaul,
  mistakes,
};
