import { expect, test } from './support/fixtures';

test.beforeEach(({ phone }) => phone.switchOn('08 20:00', '/?scenario=week'));

test('a new zone, cycle, carrier and truck say so first and leave signed days alone', async ({
  phone,
  today,
  exporting,
}) => {
  await phone.waitUntil('09 09:00');
  await phone.openSetting('Profile');
  await phone.pickFromList('Home terminal time zone', 'Pacific');
  await phone.tap('Save');
  await expect(phone.question).toContainText(
    'applies after your last signed day',
  );
  await phone.tap('Change');
  await phone.tap(/^Rules and exemption/);
  await phone.choose('60 hours / 7 days');
  await phone.tap('Save');
  await expect(phone.question).toContainText('apply from today');
  await phone.tap('Change');
  await phone.tap(/^Carrier/);
  await phone.fill({ 'Carrier name': 'Other Lines' });
  await phone.tap('Save');
  await expect(phone.text('Choose one.')).toBeVisible();
  await phone.choose(/^A change from now/);
  await phone.save();
  await phone.tap(/^Vehicles/);
  await phone.tap('Edit unit 123');
  await phone.tap('Archive vehicle');
  await phone.tap('Add vehicle');
  await phone.fill({ 'Unit number': '456' });
  await phone.save();
  await expect(phone.control('radio', 'Unit 456')).toBeChecked();
  await phone.back();

  await phone.openTab('Today');
  await today.log('Driving');
  await exporting.open('Last 8 days');
  const pages = await exporting.sharePdf();
  expect(pages[6].text).toMatch(
    /Sample Freight LLC.*TRACTOR 123.*70 hours \/ 8 days.*Midnight, home terminal time \(CST\)/,
  );
  expect(pages[7].text).toMatch(
    /Other Lines.*TRACTOR 456 TRAILER 20544.*60 hours \/ 7 days.*10:00 PM, home terminal time \(PST\).*Clock change -2:00 Total hours 24:00/,
  );
});

test('typing DELETE empties storage and returns to onboarding', async ({
  phone,
  today,
}) => {
  await today.logAt('09 06:00', 'Driving');
  await expect(phone.scheduled).toHaveCount(4);
  await phone.openSetting('Delete all data');
  await phone.tap('Delete everything');
  await expect(phone.text('Type DELETE in capitals')).toBeVisible();
  expect(await phone.stored()).not.toEqual([]);
  await phone.fill({ 'Type DELETE to confirm': 'DELETE' });
  await phone.tap('Delete everything');
  await expect(phone.control('heading', 'Welcome to Fourline')).toBeVisible();
  await expect(phone.scheduled).toHaveCount(0);
  await phone.restart();
  expect(await phone.stored()).toEqual([]);
});

test('Spanish reaches the screens and reminders, but not the documents', async ({
  phone,
  today,
  exporting,
}) => {
  await today.logAt('09 06:00', 'Driving');
  await phone.openTab('Settings');
  await phone.choose('Español');
  await expect(phone.scheduled).toHaveText([
    /Tu pausa/,
    /de manejo/,
    /Tu jornada/,
    /de ciclo/,
  ]);
  await phone.restart();
  await expect(today.headline).toContainText('Puedes manejar 8:00');
  await phone.tap('Exportar');
  await expect(exporting.previewPages).toContainText(
    'Saturday, January 9, 2027',
  );
});

test('every text field keeps markup, quotes and emoji as text, and refuses 10,000 characters', async ({
  phone,
  today,
  timeline,
  inspections,
  exporting,
}) => {
  const odd = '=1+1 <b>"Añil\'s"</b> & 🚚';
  async function tryEach(fields, button = 'Save') {
    await phone.fill(
      Object.fromEntries(fields.map(field => [field, 'x'.repeat(10_000)])),
    );
    await phone.tap(button);
    await expect(phone.text(/^Too long/)).toHaveCount(fields.length);
    await phone.fill(Object.fromEntries(fields.map(field => [field, odd])));
    if (/name|Unit/.test(fields[0])) {
      await phone.choose(/^A change from now/);
    }
    await (button === 'Save' ? phone.save() : phone.sign());
  }

  await phone.waitUntil('09 05:00');
  await phone.openSetting('Profile');
  await tryEach(['Full name', 'License number']);
  await phone.tap(/^Carrier/);
  await tryEach([
    'Carrier name',
    'Main office address',
    'Home terminal address',
  ]);
  await phone.tap(/^Vehicles/);
  await phone.tap('Edit unit 123');
  await tryEach(['Unit number', 'License plate']);
  await phone.back();
  await phone.waitUntil('09 06:00');
  await inspections.start();
  await inspections.reportDefect('Horn', '');
  await tryEach(['Trailer', 'Location', 'What’s wrong?'], 'Sign and save');
  await phone.tap('Not now');
  await phone.tap('Certify corrected');
  await tryEach(['Name'], 'Sign and save');
  await phone.openTab('Today');
  await today.button('Driving').click();
  await tryEach(['Location', 'Remark']);
  await timeline.open();
  await phone.tap('Details');
  await tryEach(['Truck', 'Trailer', 'Shipping documents', 'Co-driver']);

  await phone.restart();
  await exporting.open('Date range');
  await phone.tap('Use these dates');
  await phone.control('checkbox', 'Include inspection reports').click();
  const pages = await exporting.sharePdf();
  expect(
    pages.map(
      ({ text }) => text.replace(/ /g, '').match(/<b>"Añil's"<\/b>&/gi).length,
    ),
  ).toEqual([5, 12, 11]);
  const [csv] = await phone.shared('Share CSV');
  expect(csv.bytes.toString()).toContain(`"'=1+1 <b>""Añil's""</b> & 🚚"`);
  expect(csv.bytes.toString()).not.toMatch(/,"?=/);
});

test('a long range is shared as monthly PDFs, and more than a year is refused', async ({
  phone,
  exporting,
}) => {
  await exporting.open('Date range');
  await phone.tap(/^First day/);
  await phone.tap('Previous year');
  await phone.tap('Jan 1, 2026');
  await phone.tap('Use these dates');
  await expect(phone.text('Export one year at a time.')).toBeVisible();
  await phone.pickDate('First day', 'Jan 20, 2026');
  await expect(phone.text('Export one year at a time.')).toBeHidden();
  await phone.tap('Last month');
  await phone.tap(/^Last day/);
  await phone.tap('Next month');
  await phone.tap('Jan 8, 2027');
  await phone.tap('Use these dates');
  expect(
    (await exporting.sharePdfs(2)).map(({ name, pages }) => [
      name,
      pages.length,
    ]),
  ).toEqual([
    ['Fourline-log-2026-12-01-to-2026-12-31.pdf', 1],
    ['Fourline-log-2027-01-01-to-2027-01-08.pdf', 9],
  ]);
});
