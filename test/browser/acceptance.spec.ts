import { expect, test } from './support/fixtures';

test('check 1: a fresh install opens on four buttons and full clocks', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('04 08:00');
  await onboarding.complete();
  await expect(today.clocks).toHaveText(['11:00', '14:00', '8:00', '70:00']);
  for (const status of ['Off', 'Sleeper', 'Driving', 'On duty']) {
    await expect(today.button(status)).toBeInViewport({ ratio: 1 });
    expect(
      (await today.button(status).boundingBox()).height,
    ).toBeGreaterThanOrEqual(72);
  }
});

test('check 2: the timeline totals a day of four hours’ driving', async ({
  phone,
  onboarding,
  today,
  timeline,
}) => {
  await phone.switchOn('03 23:00');
  await onboarding.complete();
  await today.logAt('04 00:00', 'Off');
  await today.logAt('04 06:00', 'Driving');
  await today.logAt('04 10:00', 'Off');
  await timeline.open();
  await expect(timeline.totals).toHaveText(['20:00', '0:00', '4:00', '0:00']);
  await expect(phone.text('Total 24:00')).toBeVisible();
});

test('check 3: the break reminder fires at 13:30, and the break is due at 14:00', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await phone.setStandIn('Plan', 'trial');
  await today.logAt('04 06:00', 'Driving');
  await phone.waitUntil('04 13:28');
  await expect(today.clock('break')).toHaveText('0:32');
  await expect(phone.notifications).toHaveCount(0);
  await phone.waitUntil('04 13:30');
  await expect(phone.notifications).toHaveText([
    /Break due in 30 minutes.*2:00 PM/,
  ]);
  await expect(today.clock('break')).toHaveCSS('color', 'rgb(245, 158, 11)');
  await phone.waitUntil('04 14:00');
  await expect(today.clock('break')).toHaveText('due now');
});

test('check 4: driving after the window has closed is a violation', async ({
  phone,
  onboarding,
  today,
  timeline,
  exporting,
}) => {
  await phone.switchOn('03 18:00');
  await onboarding.complete();
  await today.logAt('03 19:00', 'Off');
  await today.logAt('04 05:00', 'On duty');
  await phone.waitUntil('04 19:00');
  await expect(today.clock('window14')).toHaveText('0:00');
  await today.logAt('04 19:10', 'Driving');
  await expect(today.clock('window14')).toHaveCSS(
    'color',
    'rgb(255, 143, 143)',
  );
  await timeline.open();
  await expect(timeline.segment(/^7:10 PM/)).toContainText(
    'Violation: 14-hour window',
  );
  await phone.back();
  await exporting.open();
  await expect(exporting.previewPages).toContainText(
    'Driving after the 14-hour window',
  );
});

test('check 5: 34 hours off after 65 cycle hours give back 70:00', async ({
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  for (const day of ['04', '05', '06', '07', '08']) {
    await today.logAt(`${day} 06:00`, 'On duty');
    await today.logAt(`${day} 19:00`, 'Off');
  }
  await phone.waitUntil('10 04:58');
  await expect(today.clock('cycle')).toHaveText('5:00');
  await expect(today.headline).toContainText(
    'Restart in progress 33:58 / 34:00',
  );
  await phone.waitUntil('10 05:00');
  await expect(today.clock('cycle')).toHaveText('70:00');
});

test('check 6: a yard move sits on the on-duty line and adds no driving', async ({
  phone,
  onboarding,
  today,
  timeline,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await today.logAt('04 06:00', 'Driving');
  await today.logAt('04 08:00', 'On duty');
  await today.logAt('04 08:30', 'YM');
  await today.logAt('04 09:00', 'YM');
  await expect(today.button('YM')).not.toBeChecked();
  await timeline.open();
  await expect(timeline.segment(/^8:30 AM On duty.*YM/)).toBeVisible();
  await expect(timeline.totals).toHaveText(['21:00', '0:00', '2:00', '1:00']);
});

test('check 7: an untouched pre-trip has no defects', async ({
  phone,
  onboarding,
  inspections,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await inspections.start();
  await expect(phone.control('switch', /: No defect$/)).toHaveCount(12);
  await phone.sign();
  await expect(inspections.reports).toHaveText([/No defects/]);
  await expect(inspections.badge).toBeHidden();
});

test('check 8: a defect badges the tab in red until it is corrected', async ({
  phone,
  onboarding,
  inspections,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await inspections.start();
  await inspections.reportDefect('Service brakes', 'Air leak at rear axle');
  await phone.sign();
  await expect(inspections.badge).toHaveText('1');
  await expect(inspections.badge).toHaveCSS(
    'background-color',
    'rgb(220, 38, 38)',
  );
  await inspections.correct('Service brakes');
  await expect(inspections.badge).toBeHidden();
  await expect(inspections.reports).toHaveText([/Corrected/]);
});

test('check 9: eight certified days export as eight signed pages', async ({
  phone,
  exporting,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await exporting.open('Last 8 days');
  const pages = await exporting.sharePdf();
  expect(pages).toHaveLength(8);
  pages.forEach(({ text, signatures, size }, index) => {
    expect([signatures, size]).toEqual([1, [612, 792]]);
    expect(text).toMatch(
      new RegExp(
        `January ${
          index + 1
        }, 2027.*Sample Freight LLC.*1234567.*Total hours 24:00`,
      ),
    );
    const lines = [
      ...text.matchAll(
        /[1-4]\. (?:Off duty|Sleeper berth|Driving|On duty) (\d+):(\d\d)/g,
      ),
    ];
    expect(
      lines.reduce((total, [, h, m]) => total + h * 60 + Number(m), 0),
    ).toBe(1440);
  });
  await expect(phone.text('Not certified')).toBeHidden();
});

test('check 10: editing a certified day clears it, and the export warns', async ({
  phone,
  timeline,
  exporting,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await timeline.open();
  await timeline.showDay('Wed 6');
  await expect(phone.control('heading', 'Wed, Jan 6')).toBeVisible();
  await expect(phone.text(/^Certified$/)).toBeVisible();
  await timeline.edit('Loading', { Remark: 'Unloading' });
  await expect(phone.text('Not certified')).toBeVisible();
  await phone.back();
  await exporting.open('Last 8 days');
  await expect(
    phone.text('Not certified: Jan 6. You can still export.'),
  ).toBeVisible();
  const pages = await exporting.sharePdf();
  expect(pages.map(({ signatures }) => signatures)).toEqual([
    1, 1, 1, 1, 1, 0, 1, 1,
  ]);
  expect(pages[5].text).toContain('NOT CERTIFIED');
});

test('check 11: the fuel shortcut logs with Pro, and opens the paywall without', async ({
  phone,
  onboarding,
  today,
  timeline,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await phone.page.goto('/log?action=fuel');
  await expect(phone.control('heading', 'Fourline Pro')).toBeVisible();
  await phone.tap('Start free trial');
  await expect(today.status).toBeVisible();
  await expect(today.status).toContainText('No status yet');
  await phone.page.goto('/log?action=fuel');
  await expect(today.status).toContainText('On duty');
  await timeline.open();
  await expect(timeline.segment(/On duty.*Fuel/)).toBeVisible();
});

test('check 12: three changes and an inspection made offline survive a restart', async ({
  phone,
  context,
  onboarding,
  today,
  timeline,
  inspections,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete();
  await context.setOffline(true);
  await today.logAt('04 06:00', 'On duty');
  await today.logAt('04 06:30', 'Driving');
  await today.logAt('04 09:00', 'Off');
  await inspections.start();
  await phone.sign();
  // A browser needs the network to load the app itself again.
  await context.setOffline(false);
  await phone.restart();
  await timeline.open();
  await expect(timeline.totals).toHaveText(['21:00', '0:00', '2:30', '0:30']);
  await phone.back();
  await phone.openTab('Inspection');
  await expect(inspections.reports).toHaveCount(1);
});
