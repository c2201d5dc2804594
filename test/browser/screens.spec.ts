import { expect, test } from './support/fixtures';
import { Tour } from './support/tour';
import { DRIVING_LEGS } from './support/drivingLegs';
import { SETTINGS_LEGS } from './support/settingsLegs';

const SMALL = { width: 360, height: 640 };
const LARGE = { width: 430, height: 932 };

const LOOKS = [
  { theme: 'dark', language: 'en', viewport: SMALL, textScale: 1 },
  { theme: 'light', language: 'es', viewport: SMALL, textScale: 1.5 },
  // SCREENSHOTS=FOLDER saves a picture of each stop, in these looks too.
  ...(process.env.SCREENSHOTS
    ? [
        { theme: 'light', language: 'en', viewport: LARGE, textScale: 1 },
        { theme: 'dark', language: 'es', viewport: LARGE, textScale: 1 },
      ]
    : []),
];

async function seriousAxeFindings(page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({ path: require.resolve('axe-core/axe.min.js') });
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run('#app', { iframes: false }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/** Runs in the page: controls too small for a thumb, text that is cut or broken in a word, and a covered notice. */
function layoutFaults(app) {
  const shown = selector =>
    [...app.querySelectorAll(selector)].filter(
      each => each.offsetParent && !each.closest('[aria-hidden="true"]'),
    );
  const breaksWord = ({ firstChild: text }) =>
    [...(text?.data?.matchAll(/(?<![/@\p{L}])\p{L}{6,}/gu) ?? [])].some(
      word => {
        const range = new Range();
        range.setStart(text, word.index);
        range.setEnd(text, word.index + word[0].length);
        return range.getClientRects().length > 1;
      },
    );
  const [cover] = shown('[role=status], [role=tablist]')
    .map(each => each.getBoundingClientRect().top)
    .sort((a, b) => a - b);
  return [
    ...shown('[dir=auto]').filter(breaksWord),
    ...shown('[data-testid=notices]').filter(
      each => each.getBoundingClientRect().bottom > cover,
    ),
    ...shown(
      'button, input, [role=button], [role=radio], [role=switch], [role=checkbox]',
    ).filter(each => Math.min(each.offsetWidth, each.offsetHeight) < 48),
    ...shown('[dir=auto]').filter(
      each =>
        each.tagName !== 'INPUT' && each.scrollWidth > each.clientWidth + 1,
    ),
  ].map(each => each.ariaLabel ?? each.textContent);
}

/** Scrolls whatever is in front by a share of its length, and says whether it has much to scroll. */
function scrollFront(app, share) {
  const area = [...app.querySelectorAll('div')].findLast(
    each =>
      each.offsetParent &&
      getComputedStyle(each).overflowY === 'auto' &&
      !each.closest('[aria-hidden="true"]'),
  );
  const hidden = area ? area.scrollHeight - area.clientHeight : 0;
  Object.assign(area ?? {}, { scrollTop: hidden * share });
  return hidden > 120;
}

for (const look of LOOKS) {
  const name = `${look.theme}-${look.language}-${look.viewport.width}`;
  test.describe(name, () => {
    test.use({ viewport: look.viewport, locale: look.language });
    for (const [leg, walk] of Object.entries({
      ...DRIVING_LEGS,
      ...SETTINGS_LEGS,
    })) {
      test(`every screen is accessible and fits: ${leg}`, async ({
        page,
        phone,
        exporting,
      }) => {
        let stops = 0;
        async function check(stop) {
          await expect(phone.screen.getByRole('heading').first()).toBeVisible();
          await expect(
            phone.control('progressbar', /^(Loading|Cargando)$/),
          ).toHaveCount(0);
          // Contrast can't be judged while something is fading in.
          await page.waitForTimeout(400);
          await page.clock.runFor(300);
          expect.soft(await seriousAxeFindings(page), stop).toEqual([]);
          expect
            .soft(await phone.screen.evaluate(layoutFaults), stop)
            .toEqual([]);
          if (process.env.SCREENSHOTS) {
            const path = `${process.env.SCREENSHOTS}/${name}/${leg}-${String(
              ++stops,
            ).padStart(2, '0')} ${stop}`;
            await page.screenshot({ path: `${path}.png` });
            if (await phone.screen.evaluate(scrollFront, 1)) {
              await page.screenshot({ path: `${path}_foot.png` });
            }
            await phone.screen.evaluate(scrollFront, 0);
          }
        }
        await walk(new Tour(phone, look, check), phone, exporting);
      });
    }
  });
}
