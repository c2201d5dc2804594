import { expect, test } from './support/fixtures';
import { costOf, typeInto } from './support/thumb';

test('a short-haul day with 25 stops is signed in 10 taps, on one page', async ({
  page,
  phone,
  onboarding,
  today,
  exporting,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete({ exemption: /^Short-haul/ });
  await phone.setStandIn('Plan', 'annual');
  const { taps } = await costOf(page, 'A short-haul day', async () => {
    await today.logAt('04 06:00', 'On duty');
    await today.logAt('04 15:30', 'Off');
    await expect(
      phone.text('Did you stay within 150 air miles'),
    ).toBeInViewport();
    await phone.tap('Yes');
    await expect(phone.text('On duty and Off are enough')).toBeInViewport();
    await phone.tap('Certify');
    await expect(phone.text('Release')).toBeVisible();
    await expect(phone.text('An officer could cite')).toBeHidden();
    await phone.sign();
  });
  expect(taps).toBeLessThanOrEqual(10);
  const pages = await exporting.pdf('Today');
  expect(pages).toHaveLength(1);
  expect(pages[0].text).toMatch(
    /Time Record.*6:00 AM CST.*3:30 PM CST.*9:30/is,
  );
});

// Each day is On duty, Driving, Off, Driving, On duty, Driving and Off, and stops in three towns.
const DUTIES = [
  'On duty',
  'Driving',
  'Off',
  'Driving',
  'On duty',
  'Driving',
  'Off',
];
const WEEK = [
  '6 615 10 1030 1 2 4',
  '530 545 9 945 12 1245 3',
  '7 715 11 1130 2 230 5',
  '6 630 930 10 1230 130 330',
  '5 515 830 9 1130 12 230',
  '8 815 12 1 3 345 6',
  '630 645 10 11 1 130 4',
];
const TOWNS = [
  'tulsa ok',
  'joplin mo',
  'rogers ar',
  'little rock ar',
  'hope ar',
  'tyler tx',
];

test('seven days of seven entries are rebuilt and signed in 127 taps and 190 keys', async ({
  page,
  phone,
  onboarding,
  today,
  exporting,
}) => {
  const { keyboard } = page;
  const known = new Set();
  let stops = 0;
  async function namePlace(row) {
    const town = TOWNS[stops++ % TOWNS.length];
    await expect(phone.control('textbox', 'Location', row)).toBeFocused();
    if (known.has(town)) {
      await keyboard.type(town[0]);
      await phone.tap(new RegExp(`^${town.slice(0, -3)}`, 'i'), row);
    } else {
      known.add(town);
      await keyboard.type(town);
      await keyboard.press('Enter');
    }
  }

  await phone.switchOn('11 05:00');
  await onboarding.complete({ exemption: /^ELD malfunction/ });
  await phone.setStandIn('Plan', 'annual');
  const cost = await costOf(page, 'Rebuilding a week', async () => {
    await phone.tap('Fill in those days');
    for (const [day, times] of WEEK.entries()) {
      await expect(phone.text(`Day ${day + 1} of 8`)).toBeVisible();
      for (const [index, time] of times.split(' ').entries()) {
        // The log's first day opens with a row at midnight.
        const row = phone.control(
          'group',
          `Row ${index + (day === 0 ? 2 : 1)}`,
        );
        const timeField = phone.control('textbox', 'Start time', row);
        await (index === 0
          ? timeField.click()
          : expect(timeField).toBeFocused());
        await keyboard.type(time);
        const status = phone.control('radio', DUTIES[index], row);
        await ((await status.isChecked())
          ? keyboard.press('Enter')
          : status.click());
        if (stops === 0 || DUTIES[index - 1] === 'Driving') {
          await namePlace(row);
        }
      }
      await phone.tap('Next day');
    }
    await phone.tap('Save');
    for (const day of WEEK.keys()) {
      await expect(phone.text(`${day + 1} of 7`)).toBeVisible();
      await (day === 0
        ? phone.drawSignature()
        : phone.tap('Use my last signature'));
      await phone.tap('Sign and save');
    }
  });
  expect(cost.taps).toBeLessThanOrEqual(127);
  expect(cost.keys).toBeLessThanOrEqual(190);

  await expect(today.clock('cycle')).toHaveText('6:45');
  await expect(phone.text('ELD malfunction: day 1 of 8.')).toBeVisible();
  const pages = await exporting.pdf('Last 8 days');
  expect(pages.filter(({ text }) => /NOT CERTIFIED/.test(text))).toHaveLength(
    1,
  );
  expect(pages.every(({ text }) => text.includes('395.34'))).toBe(true);
  expect(pages[1].text).toMatch(
    /12:00 PM\s+On duty\s+0:45\s+Tyler, TX.*a reconstruction/s,
  );
});

test('a new vehicle and its load take 5 taps', async ({
  page,
  phone,
  onboarding,
  today,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete({ exemption: /^Drive-away/ });
  const { taps } = await costOf(page, 'A new vehicle and load', async () => {
    await phone.tap('Trip');
    await typeInto(phone, 'Truck', 'K48213');
    await typeInto(phone, 'Shipping documents', '77410');
    await phone.tap('Use from now');
  });
  expect(taps).toBeLessThanOrEqual(5);
  await today.button('Driving').click();
  await expect(phone.sheet).toContainText('K48213 · 77410');
});

test('an ordinary long-haul day is logged, inspected and signed in 30 taps', async ({
  page,
  phone,
  today,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  async function stopAt(time, status, town, odometer?) {
    await phone.waitUntil(time);
    await today.button(status).click();
    await typeInto(phone, 'Location', town.slice(0, 2));
    await phone.tap(town);
    await (odometer && typeInto(phone, 'Odometer', odometer));
    await phone.save();
  }
  const { taps } = await costOf(page, 'A long-haul day', async () => {
    await phone.waitUntil('09 06:00');
    await phone.tap('Inspect');
    await phone.tap('New pre-trip');
    await typeInto(phone, 'Odometer', '414800');
    await phone.tap('Use my last signature');
    await phone.tap('Sign and save');
    await phone.tap('Log On duty');
    await phone.openTab('Today');
    await expect(today.status).toContainText('On duty');
    await today.logAt('09 06:15', 'Driving');
    await stopAt('09 08:15', 'Off', 'Shreveport, LA');
    await today.logAt('09 08:45', 'Driving');
    await stopAt('09 10:15', 'On duty', 'Hope, AR');
    await today.logAt('09 10:30', 'Driving');
    await stopAt('09 12:30', 'Sleeper', 'Little Rock, AR', '415110');
    await phone.tap('Certify');
    await expect(phone.text(/^310$/)).toBeVisible();
    await expect(phone.text('An officer could cite')).toBeHidden();
    await phone.tap('Use my last signature');
    await phone.tap('Sign and save');
    await expect(phone.toast).toContainText('Certified Jan 9');
  });
  expect(taps).toBeLessThanOrEqual(30);
});
