import { expect } from '@playwright/test';

export class Onboarding {
  constructor(phone) {
    this.phone = phone;
  }

  async continueWith(fields) {
    await this.phone.fill(fields);
    await this.phone.tap('Continue');
  }

  /** Answers every step before "Your past week". */
  async begin({
    zone = undefined,
    exemption = /^Pre-2000/,
    truck = '123',
  } = {}) {
    const { phone } = this;
    await phone.control('checkbox', /not an ELD/).click();
    await phone.tap('Continue');
    await phone.pickFromList('License state', 'Virginia');
    if (zone) {
      await phone.pickFromList('Home terminal time zone', zone);
    }
    await this.continueWith({
      'Full name': 'Sample Driver',
      'License number': 's1234567',
    });
    await this.continueWith({
      'Carrier name': 'Sample Freight LLC',
      'USDOT number': '1234567',
      'Main office address': '100 Main St, Washington, DC',
      'Home terminal address': 'richmond va',
    });
    await phone.choose(exemption);
    await phone.tap('Continue');
    await (truck
      ? this.continueWith({ 'Unit number': truck })
      : phone.tap('Skip'));
    await expect(phone.control('heading', 'Your past week')).toBeVisible();
  }

  async finish() {
    await this.phone.tap('Allow notifications');
    await expect(this.phone.screen.getByTestId('headline')).toBeVisible();
  }

  async complete(answers?) {
    await this.begin(answers);
    await this.phone.tap('Skip');
    await this.finish();
  }
}
