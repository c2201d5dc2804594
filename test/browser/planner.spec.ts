import { expect, test } from './support/fixtures';

test('the planner answers as the driver types, keeps its inputs, and writes nothing to the log', async ({
  phone,
  onboarding,
  today,
}) => {
  const answer = phone.screen.getByTestId('plan-answer');
  await phone.switchOn('04 06:00');
  await onboarding.complete();
  await phone.tap('Can I make it?');
  await phone.fill({ Miles: '640' });
  await expect(answer).toContainText('Arrive Tue 3:39 AM');
  await expect(phone.screen.getByTestId('plan-step')).toHaveText([
    /Drive 440 mi8:00/,
    /Rest10:00/,
    /3:39/,
  ]);

  await phone.control('checkbox', 'Deadline').click();
  await phone.fill({ Deadline: '5 am' });
  await expect(answer).toContainText(
    'Yes: arrive Tue 3:39 AM CST, 1:21 to spare',
  );
  await phone.fill({ 'Average mph': '45' });
  await expect(answer).toContainText(/No: .*1:14 late.*11-hour driving limit/);

  await phone.fill({ Miles: '5,001', 'Average mph': '120' });
  await expect(phone.screen.getByRole('alert')).toHaveText([
    /more than 5,000 miles/,
    /No truck holds/,
  ]);
  await phone.fill({ Miles: '110', 'Average mph': '' });
  await phone.back();
  await expect(today.status).toContainText('No status yet');
  await phone.tap('Recap');
  await phone.tap('Can I make it?');
  await expect(answer).toContainText('Yes: arrive 8:00 AM');
});
