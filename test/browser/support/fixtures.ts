import { expect, test as base } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import { Exports } from '../pages/Exports';
import { Inspections } from '../pages/Inspections';
import { Onboarding } from '../pages/Onboarding';
import { Phone } from '../pages/Phone';
import { Timeline } from '../pages/Timeline';
import { Today } from '../pages/Today';

export const test = base.extend({
  async phone({ page }, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      // The browser itself reports a refused request, and the test clock's try at a sandboxed frame.
      if (
        message.type() === 'error' &&
        !/^(Failed to load resource|Blocked script execution)/.test(
          message.text(),
        )
      ) {
        errors.push(message.text());
      }
    });
    await provide(new Phone(page));
    expect(errors).toEqual([]);
  },
  onboarding: ({ phone }, provide) => provide(new Onboarding(phone)),
  today: ({ phone }, provide) => provide(new Today(phone)),
  timeline: ({ phone }, provide) => provide(new Timeline(phone)),
  inspections: ({ phone }, provide) => provide(new Inspections(phone)),
  // Each PDF is kept with the test's output, to be looked at.
  exporting: ({ phone }, provide, info) =>
    provide(
      new Exports(phone, ({ name, bytes }) =>
        writeFile(info.outputPath(name), bytes),
      ),
    ),
});

export { expect };
