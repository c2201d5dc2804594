// Takes the pictures for the README and the driver's guide.
import { chromium } from '@playwright/test';
import { findChromium } from './chromium';
import { startBuiltPreview } from './server/builtPreview';

async function main(): Promise<void> {
  const preview = await startBuiltPreview();
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({
    viewport: { width: 390, height: 760 },
    reducedMotion: 'reduce',
  });
  const tap = (name: string): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();
  async function shoot(name: string): Promise<void> {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1000);
    await page.screenshot({ path: `docs/pictures/${name}.png` });
  }

  await page.clock.install({ time: '2027-01-08T11:00-06:00' });
  await page.goto(`${preview.url}?scenario=week`);
  await page.getByTestId('headline').waitFor();
  await shoot('today');
  await page.getByRole('button', { name: /^Can I make it/ }).click();
  await page.getByRole('textbox', { name: 'Miles' }).fill('1150');
  await shoot('plan');
  await tap('Back');
  await tap('Timeline');
  await page.getByRole('radio', { name: 'Thu 7' }).click();
  await shoot('timeline');
  await tap('Fill in');
  await shoot('fill-in');
  await tap('Back');
  await tap('Back');
  await tap('Export');
  await page.getByRole('radio', { name: 'Last 8 days' }).click();
  const pages = await page
    .locator('iframe[srcdoc*="January 7"]')
    .getAttribute('srcdoc');
  await tap('Back');
  await tap('Inspect');
  await tap('New pre-trip');
  await shoot('inspection');
  await page.goto(preview.url);
  await tap('Roadside');
  await page.getByRole('tab', { name: 'Thu 7' }).click();
  await shoot('roadside');

  await page.setContent(`${pages}<style>html{zoom:1}</style>`);
  await page
    .locator('.page', { hasText: 'January 7' })
    .screenshot({ path: 'docs/pictures/log-page.png' });
  await browser.close();
  await preview.stop();
}

void main();
