import { expect, test } from './support/fixtures';

const TABS = [
  'Today',
  'Thu 7',
  'Wed 6',
  'Tue 5',
  'Mon 4',
  'Sun 3',
  'Sat 2',
  'Fri 1',
];

/** Runs in the page: the smallest type in use, and how far right any text reaches. */
function measureText(root) {
  const texts = [...root.querySelectorAll('[dir=auto]')];
  return {
    smallest: Math.min(
      ...texts.map(each => parseFloat(getComputedStyle(each).fontSize)),
    ),
    right: Math.max(...texts.map(each => each.getBoundingClientRect().right)),
  };
}

for (const [scenario, expected] of [
  ['splits', 'Split sleeper, 395.1(g)'],
  ['short-haul', '395.1(e)(1)'],
]) {
  test(`an officer can read all eight days of ${scenario} without zooming`, async ({
    page,
    phone,
  }, info) => {
    await phone.switchOn('08 20:00', `/?scenario=${scenario}`);
    await phone.tap('Roadside');
    for (const [index, tab] of TABS.entries()) {
      await phone.openTab(tab);
      await expect(phone.screen.getByTestId('paper-grid')).toBeInViewport({
        ratio: 1,
      });
      await expect(phone.screen).toContainText(
        /Total 24:00.*Sample Freight LLC.*I certify/,
      );
      const { smallest, right } = await phone.screen.evaluate(measureText);
      expect(smallest).toBeGreaterThanOrEqual(12);
      expect(right).toBeLessThanOrEqual(360);
      expect(
        (
          await phone.screen
            .getByTestId('roadside-entries')
            .evaluate(measureText)
        ).smallest,
      ).toBeGreaterThanOrEqual(14);
      await page.screenshot({ path: info.outputPath(`${index}.png`) });
    }
    await expect(phone.screen).toContainText(expected);
  });
}

test('Roadside judges nothing, shows today’s inspection, stays current, and outlasts a restart', async ({
  page,
  phone,
  today,
  exporting,
}) => {
  await phone.switchOn('08 12:00', '/?scenario=week-inspected');
  await today.log('Driving');
  await phone.tap('Roadside');
  await expect(phone.toast).toBeHidden();
  await phone.openTab('Today');
  await expect(phone.control('heading', /^Pre-trip inspection/)).toBeVisible();
  await phone.waitUntil('08 23:00');
  await expect(phone.text('11:00 PM Not yet elapsed')).toBeVisible();
  await expect(phone.screen).not.toContainText(/violation/i);

  const [{ pages }] = await exporting.sharePdfs(1, 'Send');
  expect(pages).toHaveLength(8);
  expect(pages[7].text).toContain('Driving beyond 11 hours');

  await phone.setStandIn('Plan', 'expired');
  await page.goto('/log?action=park');
  await expect(phone.spoken).toContainText('Nothing was logged');
  await expect(
    phone.control('heading', 'For the inspecting officer'),
  ).toBeVisible();
  await expect(phone.toast).toBeHidden();
  await exporting.holdToLeaveRoadside();
});
