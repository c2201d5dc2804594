import { expect, test } from './support/fixtures';

test('a report can’t be signed without a vehicle, a note or a signature', async ({
  phone,
  onboarding,
  inspections,
}) => {
  await phone.switchOn('04 05:00');
  await onboarding.complete({ truck: null });
  await inspections.start();
  await inspections.reportDefect('Other', ' a  b ');
  await phone.tap('Sign and save');
  await expect(phone.text('Choose or add the vehicle')).toBeInViewport();
  await phone.tap('Add vehicle');
  await phone.fill({ 'Unit number': '77' });
  await phone.save();
  await phone.tap('Sign and save');
  await expect(phone.text('at least 3 characters')).toBeInViewport();
  await phone.fill({ 'What’s wrong?': 'Mud flap torn' });
  await phone.tap('Sign and save');
  await expect(phone.text('Sign in the box first.')).toBeInViewport();
  await phone.back();
  await phone.tap('Keep editing');
  await phone.sign();
  await expect(inspections.reports).toHaveText([/Defects open.*Unit 77/]);
});

test('two defects stay open until both are corrected, and the next pre-trip reviews them', async ({
  phone,
  inspections,
  exporting,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=week');
  await inspections.start('post-trip', {});
  await expect(phone.control('textbox', 'Trailer')).toHaveValue('20544');
  await expect(phone.control('textbox', 'Location')).toHaveValue('Tyler, TX');
  await inspections.reportDefect('Tires', 'Left steer worn');
  await inspections.reportDefect('Horn', 'Weak');
  await phone.waitUntil('08 20:05');
  await phone.sign();
  await expect(phone.question).toContainText('from 8:00 PM CST to 8:05 PM CST');
  await phone.tap('Log On duty');
  await phone.waitUntil('09 06:00');
  await inspections.correct('Tires');
  await expect(inspections.badge).toHaveText('1');
  await expect(inspections.reports).toHaveText([/Defects open/]);
  await phone.openTab('Today');
  await phone.tap('View');

  await phone.tap('Certify corrected');
  await expect(phone.control('button', 'Use my last signature')).toBeHidden();
  await phone.tap(/^Date:/);
  await expect(
    phone.sheet.getByRole('button', { name: /, 2027$/, disabled: false }),
  ).toHaveText(['8', '9']);
  await phone.tap('Close');
  await phone.back();
  await inspections.correct('Horn', 'Repair not needed');
  await expect(inspections.badge).toBeHidden();

  await inspections.start();
  await expect(phone.text('Last: 414,800')).toBeVisible();
  await expect(phone.control('group', 'Horn')).toContainText(
    'Repair not needed · Sample Mechanic',
  );
  await phone.sign();
  await phone.tap('Not now');
  await expect(inspections.reports).toHaveCount(2);
  await inspections.reports.first().click();
  expect((await exporting.sharePdf())[0].text).toMatch(
    /reviewed by the driver.*Left steer worn Repaired/,
  );
  await phone.back();
  await inspections.reports.last().click();
  const [page] = await exporting.sharePdf();
  expect(page.signatures).toBe(3);
  expect(page.text).toMatch(
    /Sample Freight LLC.*Tires DEFECT Left steer worn.*Repaired.*Repair not needed/,
  );
});

test('a list of thousands of reports draws a few and loads more on demand', async ({
  phone,
  inspections,
}) => {
  await phone.switchOn('08 20:00', '/?scenario=five-years-inspected');
  await phone.openTab('Inspection');
  await expect(inspections.reports).toHaveCount(14);
  await phone.screen
    .getByTestId('report-list')
    .evaluate(list => list.scrollTo({ y: 5000, animated: false }));
  await expect(
    inspections.reports.filter({ hasText: 'Dec 30, 2026' }),
  ).toHaveCount(2);
});
