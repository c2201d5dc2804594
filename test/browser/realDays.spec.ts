import { expect, test } from './support/fixtures';

// From FMCSA's Interstate Truck Driver's Guide to Hours of Service, April 2022, pages 18 and 19.
const RICHMOND_TO_NEWARK = [
  ['midnight', 'Off', 'richmond va'],
  ['6 am', 'On duty', 'Richmond, VA', '123,456'],
  ['7:30 AM', 'Driving'],
  ['0900', 'On duty', 'Fredericksburg, Virginia'],
  ['09:30', 'Driving'],
  ['noon', 'Off', ' Baltimore ,md '],
  ['1pm', 'Driving'],
  ['15:00', 'On duty', 'Philadelphia PA'],
  ['3:30 p.m.', 'Driving'],
  ['16:00', 'Sleeper', 'cherry hill, nj'],
  ['545p', 'Driving'],
  ['19:00', 'On duty', 'Newark, NJ', '123806'],
  ['21:00', 'Off'],
];

test('FMCSA’s Richmond-to-Newark day, from onboarding to the PDF', async ({
  phone,
  onboarding,
  timeline,
  exporting,
}) => {
  await phone.switchOn('04 21:00');
  await onboarding.complete({ zone: 'Eastern' });
  await timeline.open();
  for (const [time, status, Location, Odometer = ''] of RICHMOND_TO_NEWARK) {
    await timeline.add(time, status, Location && { Location, Odometer });
  }
  await phone.tap('Details');
  await expect(phone.control('textbox', 'Miles driven')).toHaveValue('350');
  await phone.fill({ Trailer: '20544', 'Shipping documents': '101601' });
  await phone.save();

  await phone.restart();
  await phone.tap('Certify');
  await expect(phone.text('101601')).toBeVisible();
  await expect(phone.text('An officer could cite')).toBeHidden();
  await phone.sign();
  await exporting.open();
  await phone.tap('Share PDF');
  await phone.tap('Start free trial');
  const [page, ...more] = await exporting.sharePdf();

  expect([page.signatures, more]).toEqual([1, []]);
  for (const expected of [
    /Monday, January 4, 2027/,
    /Off duty 10:00.*Sleeper berth 1:45.*Driving 7:45.*On duty 4:30.*Total hours 24:00/,
    /Sample Driver LICENSE S1234567 \(VA\) CO-DRIVER None/,
    /100 Main St, Washington, DC HOME TERMINAL Richmond, VA/,
    /TRACTOR 123 TRAILER 20544 SHIPPING.* 101601 TOTAL MILES DRIVING TODAY 350/,
    /Midnight, home terminal time \(EST\)/,
    /Fredericksburg, VA.*Baltimore, MD.*Philadelphia, PA.*Cherry Hill, NJ.*Newark, NJ/,
    /Violations: none recorded/,
    /not from an electronic logging device.*older than model year 2000/,
  ]) {
    expect(page.text).toMatch(expected);
  }
});

test('a real week in the cab', async ({
  phone,
  onboarding,
  today,
  timeline,
  exporting,
}) => {
  await test.step('onboards with 52 hours worked', async () => {
    await phone.switchOn('11 17:00');
    await onboarding.begin({ exemption: /^Short-haul/ });
    await phone.fill({
      'When it began': '9 pm',
      Location: 'dallas tx',
      'Sun, Jan 10': '10.5',
      'Sat, Jan 9': '10:30',
      'Fri, Jan 8': '11',
      'Thu, Jan 7': '10',
      'Mon, Jan 4': '10',
    });
    await phone.choose('No, still resting');
    await phone.tap('Continue');
    await onboarding.finish();
    await phone.tap('Sign');
    await phone.sign();
    await expect(today.clocks).toHaveText(['11:00', '14:00', '8:00', '18:00']);
    await phone.tap('Recap');
    await expect(phone.text('Tonight').locator('../..')).toHaveText(
      /28:00 available after\+10:00/,
    );
    await expect(phone.text('restart ends Tue 7:00 AM')).toBeVisible();
    await phone.back();
  });

  await test.step('drives through the night and signs both days', async () => {
    await phone.setStandIn('Plan', 'trial');
    await today.logAt('11 20:00', 'Driving');
    await today.logAt('12 03:00', 'Sleeper', { Location: 'Memphis, TN' });
    await phone.waitUntil('13 05:00');
    await expect(phone.text('Jan 11 is unanswered')).toBeVisible();
    await phone.tap('No');
    await expect(phone.text('3 past days are unsigned.')).toBeVisible();
    await phone.tap('Review');
    for (const day of [/^Mon, Jan 11/, /^Tue, Jan 12/]) {
      await phone.tap(day);
      await phone.sign();
    }
    await expect(phone.control('button', /^Sun, Jan 10/)).toContainText(
      '10:30 on duty',
    );
    await phone.back();
  });

  await test.step('mends a forgotten stop across midnight', async () => {
    await timeline.open();
    await timeline.showDay('Mon 11');
    await expect(phone.text(/^Certified$/)).toBeVisible();
    await phone.tap('Add entry');
    await phone.control('checkbox', /It ended/).click();
    await phone.fill({
      'Start time': '11:40 pm',
      'End time': '12:25 am',
      Location: 'Hope, AR',
    });
    await phone.save();
    await expect(phone.toast).toContainText('Sign Jan 11, Jan 12 again.');
    await expect(timeline.totals).toHaveText(['20:20', '0:00', '3:40', '0:00']);
    await expect(phone.text('Not certified')).toBeVisible();
    await timeline.showDay('Tue 12');
    await expect(timeline.totals).toHaveText(['0:25', '21:00', '2:35', '0:00']);
    await expect(phone.text('Not certified')).toBeVisible();
    await phone.back();
  });

  await test.step('marks a short-haul day', async () => {
    await today.logAt('13 06:00', 'Driving');
    await today.logAt('13 15:00', 'Off');
    await timeline.open();
    await expect(timeline.columns).toContainText('Violation: 30-minute break');
    await phone.tap('Yes');
    await expect(timeline.columns).not.toContainText('Violation');
    await phone.back();
    await today.expectFurtherNotice('2 of 8 log days used in the last 30');
  });

  await test.step('shows the roadside view with Pro expired', async () => {
    await phone.setStandIn('Plan', 'expired');
    await today.expectFurtherNotice('Reminders are off without Pro.');
    await phone.tap('Roadside');
    await expect(phone.screen).toContainText(
      /manual record.*395\.8\(a\)\(1\)/s,
    );
    await expect(phone.control('button', 'Send')).toBeHidden();
    await phone.openTab('Today');
    await expect(phone.text('Short-haul time record')).toBeVisible();
    await phone.openTab('Sat 9');
    await expect(phone.screen).toContainText(
      /395\.8\(j\)\(2\).*Jan 9, 202710:30/s,
    );
    await phone.tap('Hold to leave');
    await exporting.holdToLeaveRoadside();
  });

  await test.step('exports the month', async () => {
    await phone.returnAt('2027-02-01T09:00-06:00');
    await phone.setStandIn('Plan', 'monthly');
    await exporting.open('Date range');
    await phone.tap('Last month');
    await phone.tap('Use these dates');
    const pages = await exporting.sharePdf();
    expect(pages).toHaveLength(24);
    expect(pages[5].text).toMatch(
      /Jan 13, 2027, 6:00 AM CST.*Jan 13, 2027, 3:00 PM CST TOTAL HOURS ON DUTY 9:00/,
    );
  });
});
