import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) =>
  phone.switchOn('08 20:00', '/?scenario=week-inspected'),
);

test('a backup restored on an empty phone prints the same documents', async ({
  phone,
  exporting,
}) => {
  await exporting.open('Last 8 days');
  const printed = await exporting.sharePdf();
  await phone.back();
  await phone.setStandIn('Plan', 'none');
  await phone.openSetting('Backup');
  const [{ name, bytes }] = await phone.shared('Save a backup');
  expect(name).toBe('Fourline-backup-2027-01-08.json');
  await phone.back();
  await phone.tap('Delete all data');
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await phone.tap('Delete everything');

  await phone.tap('Restore from a backup');
  await phone.pickFile('Choose file', bytes.subarray(0, 50_000));
  await expect(phone.question).toContainText('cut off');
  await phone.tap('OK');
  await phone.pickFile('Choose file', bytes);
  await expect(phone.text('Jan 1, 2027 – Jan 8, 2027')).toBeVisible();
  await phone.tap('Restore this backup');
  await expect(phone.text('Reminders are off without Pro.')).toBeVisible();
  await phone.setStandIn('Plan', 'annual');
  await exporting.open('Last 8 days');
  expect(await exporting.sharePdf()).toEqual(printed);
});

test('Settings nudges after 30 days, and a restore shows what it will replace', async ({
  phone,
  today,
}) => {
  await phone.returnAt('2027-02-08T09:00-06:00');
  await phone.openTab('Settings');
  await expect(phone.text('Last backup: Jan 8, 2027')).toBeVisible();
  await phone.tap('Back up');
  const [{ bytes }] = await phone.shared('Save a backup');
  await expect(phone.text('Last backup: Feb 8, 2027')).toBeVisible();
  await phone.back();
  await phone.openTab('Today');
  await today.log('Driving');

  await phone.openSetting('Backup');
  await phone.tap(/^Restore from a backup/);
  await phone.pickFile('Choose file', bytes);
  await expect(phone.text('What you logged on Feb 8')).toBeVisible();
  await phone.tap('Restore this backup');
  await phone.tap('Replace');
  await expect(today.status).toBeVisible();
  await expect(today.status).toContainText('Sleeper');
  await phone.openSetting('Switch back');
  await phone.tap('Switch');
  await phone.openTab('Today');
  await expect(today.status).toContainText('Driving');
});

test('a shared backup counts only once it has arrived, and a full phone can still save one', async ({
  phone,
}) => {
  await phone.returnAt('2027-02-08T09:00-06:00');
  await phone.openSetting('Backup');
  await phone.shared('Share it instead');
  await phone.tap('Not sure');
  await expect(phone.toast).toContainText('doesn’t count');
  await phone.setStandIn('Storage', 'full');
  await phone.shared('Save a backup');
  await expect(phone.toast).toContainText('Backup saved.');
});

test('a second tab waits until the first lets go of the logbook', async ({
  page,
  context,
}) => {
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByTestId('headline')).toBeVisible();
});

test('a damaged record is named, and its days don’t pass as off duty', async ({
  phone,
  today,
  exporting,
}) => {
  await phone.overwriteStored('entries/2027-01-06', '[{"id":');
  await phone.restart();
  await expect(today.clock('cycle')).toHaveText('0:00');
  await phone.tap('Which days');
  await expect(phone.control('button', /, 2027$/)).toHaveText([
    /Jan 5/,
    /Jan 6/,
  ]);
  await phone.tap('Got it');
  await exporting.open('Last 8 days');
  const pages = await exporting.sharePdf();
  expect(pages[5].text).toMatch(
    /Off duty 0:00.*Record unreadable.*NOT CERTIFIED/,
  );
  expect(pages[7].signatures).toBe(1);
});

test('a failed read, or data from a newer version, never leads to onboarding', async ({
  phone,
  today,
}) => {
  await phone.setStandIn('Storage', 'unreadable');
  await phone.restart();
  await expect(phone.text('Your logbook couldn’t be read')).toBeVisible();
  await phone.setStandIn('Storage', 'normal');
  await phone.tap('Try again');
  await expect(today.status).toContainText('Sleeper');

  await phone.overwriteStored('format', '3');
  await phone.restart();
  await expect(phone.text('saved by a newer version')).toBeVisible();
});
