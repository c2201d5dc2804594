import { at } from '../support/logs';
import { expect, test } from './support/fixtures';

test.describe('with a new logbook', () => {
  test.beforeEach(async ({ phone, onboarding, today }) => {
    await phone.switchOn('04 05:00');
    await onboarding.complete();
    await today.logAt('04 06:00', 'Driving', { Location: 'tulsa ok' });
  });

  test('a status change is two taps, and a double tap saves once', async ({
    phone,
    today,
    timeline,
  }) => {
    await phone.waitUntil('04 07:00');
    await today.button('On duty').click();
    await expect(phone.control('textbox', 'Location')).toHaveValue('Tulsa, OK');
    await expect(phone.control('button', 'Save')).toBeInViewport({ ratio: 1 });
    await phone
      .control('button', 'Save')
      .evaluate(button => [button.click(), button.click()]);
    await expect(phone.toast).toHaveText(/^On duty from 7:00 AM CST\.Undo/);
    await timeline.open();
    await expect(timeline.columns.getByTestId('segment-ON')).toHaveCount(1);
  });

  test('the second tap of a double tap doesn’t press what comes next', async ({
    page,
    phone,
    timeline,
  }) => {
    await phone.waitUntil('04 07:00');
    await timeline.open();
    const certify = phone.control('button', 'Certify');
    await certify.hover();
    await page.clock.pauseAt(at('04 07:01') * 60000);
    for (const pause of [100, 1000]) {
      await page.mouse.down();
      await page.mouse.up();
      await expect(phone.control('button', 'Sleeper')).toBeVisible();
      await page.clock.runFor(pause);
    }
    await page.clock.resume();
    await phone.back();
    await expect(timeline.totals.nth(1)).toHaveText('0:00');
  });

  test('a time typed after midnight finds its own date', async ({
    phone,
    today,
  }) => {
    await phone.waitUntil('04 23:58');
    await today.button('Off').click();
    await phone.waitUntil('05 00:10');
    await phone.choose('Other time');
    await phone.fill({ 'Start time': '11:50 pm' });
    await expect(phone.sheet).toContainText('Jan 4, 2027');
    await phone.fill({ 'Start time': '12:05 am' });
    await phone.save();
    await expect(today.status).toContainText('OffSince 12:05 AM');
  });

  test('a second entry in one minute asks before it replaces the first, and Undo brings it back', async ({
    phone,
    today,
  }) => {
    await today.button('Sleeper').click();
    await phone.tap('Save');
    await expect(phone.question).toContainText(
      '6:00 AM CST · Driving · Tulsa, OK',
    );
    await phone.tap('Save anyway');
    await expect(phone.toast).toContainText('It replaced the Driving entry');
    await phone.tap('Undo');
    await expect(today.status).toContainText('Driving');
  });

  test('a forgotten tap goes back in time, but never before the latest entry', async ({
    phone,
    today,
  }) => {
    await phone.waitUntil('04 06:20');
    await today.button('Off').click();
    await expect(phone.control('radio', '30 min ago')).toBeDisabled();
    await phone.choose('Other time');
    for (const [time, message] of [
      ['5:50 am', 'before your latest entry'],
      ['6:05', 'AM or PM'],
      ['7 am', 'hasn’t come yet'],
      ['soon', 'Enter a time like'],
    ]) {
      await phone.fill({ 'Start time': time });
      await phone.tap('Save');
      await expect(phone.sheet.getByRole('alert')).toContainText(message);
    }
    await phone.choose('15 min ago');
    await phone.tap('Meal');
    await expect(phone.control('textbox', 'Remark')).toHaveValue('Meal');
    await phone.save();
    await expect(today.status).toContainText('OffSince 6:05 AM');
  });

  test('the clocks are right on return from the background, and a status left running is queried', async ({
    phone,
    today,
  }) => {
    await phone.returnAt('04 09:00');
    await expect(today.clocks).toHaveText(['8:00', '11:00', '5:00', '67:00']);
    await phone.returnAt('05 07:00');
    await expect(phone.sheet).toContainText('When did it really end?');
    await phone.fill({ 'End time': '1 pm' });
    await phone.save();
    await expect(today.clocks).toHaveText(['11:00', '14:00', '8:00', '63:00']);
    await expect(phone.text('1 past day is unsigned.')).toBeVisible();
  });

  test('a one-minute entry can be reached, moved onto another and deleted', async ({
    phone,
    today,
    timeline,
  }) => {
    await today.logAt('04 08:00', 'On duty');
    await today.logAt('04 08:01', 'Sleeper');
    await timeline.open();
    await timeline.edit(/^8:00 AM/, { 'Start time': '6 am' });
    await expect(phone.question).toContainText(
      /It removes:.*6:00 AM CST · Driving/s,
    );
    await phone.tap('Cancel');
    await phone.tap('Save');
    await phone.tap('Save anyway');
    await expect(timeline.totals).toHaveText(['6:00', '15:59', '0:00', '2:01']);
    await timeline.segment(/^6:00 AM/).click();
    await phone.tap('Delete entry');
    await phone.tap('Delete');
    await expect(timeline.totals).toHaveText(['8:01', '15:59', '0:00', '0:00']);
  });

  test('signing while driving first ends the shift, and lists what an officer would cite', async ({
    phone,
    timeline,
  }) => {
    await phone.waitUntil('04 09:00');
    await phone.tap('Certify');
    await phone.tap('Sleeper');
    await phone.save();
    await phone.tap(/^Same town after an hour’s driving/);
    await phone.fill({ Location: 'Joplin, MO' });
    await phone.save();
    await expect(phone.control('button', /^(No |Same |Miles )/)).toHaveText([
      /Miles not entered/,
      /No shipping document/,
    ]);
    await phone.sign();
    await phone.waitUntil('05 09:00');
    await timeline.open();
    await timeline.showDay('Mon 4');
    await expect(timeline.totals).toHaveText(['6:00', '15:00', '3:00', '0:00']);
    await expect(phone.text(/^Certified$/)).toBeVisible();
  });

  test('a stop takes the town of its time, and the midnight row can change from midnight only', async ({
    phone,
    today,
    timeline,
  }) => {
    await today.logAt('04 15:00', 'Off', { Location: 'Joplin, MO' });
    await timeline.open();
    await phone.tap('Add entry');
    await phone.fill({ 'Start time': '10 am' });
    await expect(phone.control('textbox', 'Location')).toHaveValue('Tulsa, OK');
    await phone.save();
    await phone.waitUntil('05 06:00');
    await timeline.showDay('Today');
    await timeline.segment(/^12:00 AM Off/).click();
    await expect(phone.control('radio', 'From midnight only')).toBeChecked();
    await phone.choose('Sleeper');
    await phone.save();
    await expect(timeline.totals.nth(1)).toHaveText('24:00');
    await timeline.showDay('Mon 4');
    await expect(timeline.totals.nth(1)).toHaveText('0:00');
  });

  test('a wrong clock is settled before anything else is logged', async ({
    phone,
    today,
  }) => {
    await today.logAt('04 09:00', 'Off');
    await phone.returnAt('04 06:05');
    await phone.tap('Move it to now');
    await expect(today.status).toContainText('OffSince 6:05 AM');
    await phone.returnAt('2000-01-01T12:00Z');
    await expect(phone.text('It says the year is 2000.')).toBeVisible();
    await phone.returnAt('04 07:00');
    await expect(today.status).toContainText('OffSince 6:05 AM');
  });

  test('days off are signed at once, within the free tier’s limit', async ({
    phone,
    today,
  }) => {
    await today.logAt('04 09:00', 'Off');
    await phone.waitUntil('08 09:00');
    await phone.tap('Review');
    await expect(phone.control('button', 'Sign 1 day off')).toBeVisible();
    await phone.setStandIn('Plan', 'monthly');
    await phone.tap('Sign 3 days off');
    await phone.sign();
    await expect(phone.control('button', /, Jan \d/)).toHaveText([
      /Mon, Jan 4/,
    ]);
  });

  test('a full disk says so and keeps the form, and leaving it asks first', async ({
    phone,
    today,
  }) => {
    await phone.waitUntil('04 07:00');
    await phone.setStandIn('Storage', 'full');
    await today.button('Off').click();
    await phone.fill({ Remark: 'Flat tire' });
    await phone.tap('Save');
    await expect(phone.question).toContainText('storage may be full');
    await phone.tap('OK');
    await expect(today.status).toContainText('Driving');
    await phone.tap('Close');
    await phone.tap('Keep editing');
    await expect(phone.control('textbox', 'Remark')).toHaveValue('Flat tire');
    await phone.setStandIn('Storage', 'normal');
    await phone.save();
    await expect(today.status).toContainText('Off');
  });
});

test('with motion on, the sheet springs in and a swipe closes it', async ({
  page,
  phone,
  today,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });
  await phone.switchOn('08 20:00', '/?scenario=week');
  await today.button('On duty').click();
  await expect(phone.control('button', 'Fuel')).toBeInViewport({ ratio: 1 });
  await page.clock.runFor(1000);
  const { y } = await phone.control('heading', 'On duty').boundingBox();
  await page.mouse.move(180, y - 22);
  await page.mouse.down();
  await page.mouse.move(180, 630, { steps: 10 });
  await page.mouse.up();
  await expect(phone.sheet).toBeHidden();
});

test('the timeline opens at the day’s work, and its miniature jumps', async ({
  phone,
  timeline,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=five-years');
  await phone.page.goto('/');
  await timeline.open();
  await phone.tap('All days');
  await phone.tap('Previous year');
  await phone.tap(/^Fri, Jan 30.*on duty · \d+ mi.*Signed.*Sent/);
  await expect(phone.control('heading', 'Jan 30, 2026')).toBeVisible();
  await expect(timeline.segment('Pre-trip')).toBeInViewport();
  await phone.tap('Jump to 8:00 PM');
  await expect(
    timeline.columns.getByText('9p', { exact: true }),
  ).toBeInViewport();
});

test('the editor refuses the skipped hour and asks about the repeated one', async ({
  phone,
  onboarding,
  timeline,
}) => {
  await phone.switchOn('2027-03-14T09:00-05:00');
  await onboarding.complete();
  await timeline.open();
  await expect(phone.text('Clock change +1:00')).toBeVisible();
  await phone.tap('Add entry');
  await phone.choose('Sleeper');
  await phone.fill({ 'Start time': '2:30 am' });
  await phone.tap('Save');
  await expect(phone.text('the clocks jumped past it')).toBeVisible();

  await phone.returnAt('2027-11-07T09:00-06:00');
  await phone.restart();
  await timeline.open();
  await phone.tap('Add entry');
  await phone.choose('Sleeper');
  await phone.fill({ 'Start time': '1:30 am' });
  await phone.tap('Save');
  await expect(phone.text('That time came twice')).toBeVisible();
  await phone.choose('The second (CST)');
  await phone.save();
  await expect(timeline.totals).toHaveText(['2:30', '22:30', '0:00', '0:00']);
  await expect(phone.text('Clock change -1:00')).toBeVisible();
});
