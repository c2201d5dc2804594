/** Counts what a job costs, as the page itself sees it. Focusing a field, or the Next key, is a tap. */
export async function costOf(page, name, job) {
  await page.evaluate(() => {
    const cost = (window.cost = { taps: 0, keys: 0 });
    addEventListener('pointerdown', () => cost.taps++, true);
    addEventListener(
      'keydown',
      ({ key }) => cost[key === 'Enter' ? 'taps' : 'keys']++,
      true,
    );
  });
  await job();
  const cost = await page.evaluate(() => window.cost);
  console.log(`${name}: ${cost.taps} taps, ${cost.keys} keys`);
  return cost;
}

/** Taps a field and types over its text, which a phone selects by itself. */
export async function typeInto(phone, label, text) {
  const field = phone.control('textbox', label);
  await field.click();
  await field.selectText();
  await phone.page.keyboard.type(text);
}
