import { at, entry } from '../support/logs';
import { expect, test } from './support/fixtures';

const REMARKS = {
  short: '',
  wordy: 'Waited at the gate for the RECEIVER, then moved to door 12. '.repeat(
    8,
  ),
  wide: 'W'.repeat(480),
};

for (const [count, kind] of [
  [22, 'short'],
  [60, 'short'],
  [12, 'wordy'],
  [9, 'wide'],
]) {
  test(`a day of ${count} changes with ${kind} remarks has nothing cut, and every sheet says whose it is`, async ({
    phone,
    exporting,
  }) => {
    await phone.switchOn('08 20:00', '/?scenario=week');
    const stops = Array.from({ length: count }, (_, index) =>
      entry(at('08 03:00') + index * 15, (count - index) % 2 ? 'OFF' : 'ON', {
        remark: `Stop ${index + 1}. ${REMARKS[kind]}`,
      }),
    );
    await phone.overwriteStored('entries/2027-01-08', JSON.stringify(stops));
    await phone.overwriteStored('entries/2027-01-09', '[]');
    await phone.restart();
    await phone.tap('Certify');
    await phone.sign();
    const pages = await exporting.pdf('Today');
    expect(pages.length === 1).toBe(count === 22);
    expect(pages.flatMap(({ text }) => text.match(/Stop \d+\./g))).toEqual(
      stops.map((_, index) => `Stop ${index + 1}.`),
    );
    expect(pages.at(-1).signatures).toBe(1);
    pages
      .slice(1)
      .forEach(({ text }, index) =>
        expect(text).toMatch(
          new RegExp(
            `January 8, 2027, page ${index + 2} of ${
              pages.length
            }.*Sample Driver.*Sample Freight LLC`,
          ),
        ),
      );
  });
}

test('from day 10 Today asks for the unsent days, which go with a summary and are then marked', async ({
  phone,
  exporting,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await phone.returnAt('13 08:00');
  await expect(
    phone.text('Your Jan 3 log is due at the office by Jan 16.'),
  ).toBeInViewport();
  await phone.tap('Send');
  await expect(phone.text('10 new or changed days')).toBeVisible();
  // Reading the PDF can outlast the toast.
  const [pages] = await Promise.all([
    exporting.sharePdf(),
    expect(phone.toast).toContainText('10 days shared.', { timeout: 60_000 }),
  ]);
  expect(pages).toHaveLength(11);
  expect(pages[0].text).toMatch(
    /Summary of Daily Logs Jan 3, 2027 to Jan 12, 2027.*Tue, Jan 12 0:00 24:00 0:00 0:00 0 No Total/,
  );
  await expect(phone.text('Nothing to send')).toBeVisible();
  await phone.back();
  await phone.returnAt('30 08:00');
  await expect(phone.text(/log was due at the office/)).toBeVisible();
  await phone.openTab('Settings');
  await phone.control('switch', /^I send logs/).click();
  await phone.openTab('Today');
  await expect(phone.text(/due at the office/)).toBeHidden();
});

test('a short-haul month’s time sheet can be shared alone, on one page', async ({
  phone,
  exporting,
}) => {
  await phone.switchOn('01 09:00', '/?scenario=short-haul');
  await exporting.open('Date range');
  await phone.tap('Last month');
  await phone.control('checkbox', 'Only the time sheet').click();
  await phone.tap('Use these dates');
  const pages = await exporting.sharePdf();
  expect(pages).toHaveLength(1);
  expect(pages[0].text).toMatch(
    /Short-Haul Time Sheet.*395\.1\(e\)\(1\).*Thu, Dec 31 \d:\d\d AM \d:\d\d PM/,
  );
});
