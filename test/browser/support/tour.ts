import { expect } from '@playwright/test';
import en from '../../../src/i18n/locales/en.json';
import es from '../../../src/i18n/locales/es.json';

/** A walk through every screen and state, in either language and theme. */
export class Tour {
  constructor(phone, { language, theme, textScale }, atEachStop) {
    Object.assign(this, { phone, theme, textScale, stop: atEachStop });
    this.words = { en, es }[language];
  }

  /** Matches the text of a locale key, whatever is filled into it or follows it. */
  label(key, rest = '$') {
    const text = key
      .split('.')
      .reduce((group, name) => group[name], this.words);
    return new RegExp(
      `^${text.replace(/[?().]/g, '\\$&').replace(/{{\w+}}/g, '.+')}${rest}`,
    );
  }

  tap(key) {
    return this.phone
      .control('button', this.label(key, '($|:| [^a-z])'))
      .first()
      .click();
  }

  choose(key) {
    return this.phone.choose(this.label(key, ''));
  }

  fill(key, text) {
    return this.phone.control('textbox', this.label(key)).last().fill(text);
  }

  openTab(name) {
    return this.phone.openTab(this.label(`tabs.${name}`, ''));
  }

  async visit(key, name) {
    await this.tap(key);
    await this.stop(name);
    await this.tap('common.back');
  }

  async reopen() {
    await this.phone.page.goto(`/?textScale=${this.textScale}`);
  }

  async beginWith(scenario) {
    await this.phone.switchOn(
      '08 20:00',
      `/?scenario=${scenario}&textScale=${this.textScale}`,
    );
    await this.openTab('settings');
    await this.choose(`settings.choices.${this.theme}`);
    await expect(
      this.phone.control('radio', this.label(`settings.choices.${this.theme}`)),
    ).toBeChecked();
    await this.openTab('today');
  }

  async sign() {
    await this.phone.drawSignature();
    await this.tap('signature.signAndSave');
  }

  async discard(key = 'common.back') {
    await this.tap(key);
    await this.tap('discard.confirm');
  }
}
