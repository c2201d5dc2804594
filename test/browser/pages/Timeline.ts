export class Timeline {
  constructor(phone) {
    this.phone = phone;
    this.columns = phone.screen.getByTestId('day-columns').last();
    /** Off, sleeper, driving and on duty. */
    this.totals = phone.screen.getByTestId(/^total-/);
  }

  open() {
    return this.phone.tap('Timeline');
  }

  showDay(label) {
    return this.phone.choose(new RegExp(`^${label}(,|$)`));
  }

  segment(text) {
    return this.columns.getByRole('button', { name: text }).first();
  }

  async add(time, status, fields = {}) {
    await this.phone.tap('Add entry');
    await this.phone.choose(status);
    await this.phone.fill({ 'Start time': time, ...fields });
    await this.phone.save();
  }

  async edit(text, fields) {
    await this.segment(text).click();
    await this.phone.fill(fields);
    await this.phone.tap('Save');
  }
}
