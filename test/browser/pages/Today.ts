import { expect } from '@playwright/test';

export class Today {
  constructor(phone) {
    this.phone = phone;
    /** Drive, window, break and cycle. */
    this.clocks = phone.screen.getByTestId('clock-figure');
    this.headline = phone.screen.getByTestId('headline');
    this.status = phone.screen.getByTestId('current-status');
  }

  /** Checks for a notice that stands behind a more urgent one. */
  async expectFurtherNotice(text) {
    await this.phone.tap(/more notices?$/);
    await expect(this.phone.sheet).toContainText(text);
    await this.phone.tap('Close');
  }

  clock(rule) {
    return this.phone.screen
      .getByTestId(`clock-${rule}`)
      .getByTestId('clock-figure');
  }

  button(status) {
    return ['PC', 'YM', 'AG'].includes(status)
      ? this.phone.control('switch', new RegExp(`^${status},`))
      : this.phone.control(
          'button',
          new RegExp(`^${status}(, current status)?$`),
        );
  }

  async log(status, fields = {}) {
    await this.button(status).click();
    await this.phone.fill(fields);
    await this.phone.save();
    await expect(this.phone.sheet).toBeHidden();
  }

  async logAt(time, status, fields?) {
    await this.phone.waitUntil(time);
    await this.log(status, fields);
  }
}
