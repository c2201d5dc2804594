export class Inspections {
  constructor(phone) {
    this.phone = phone;
    this.badge = phone.screen
      .getByRole('tab', { name: 'Inspection' })
      .getByText(/^\d+$/);
    this.reports = phone.control('button', /^(Pre|Post)-trip/);
  }

  async start(kind = 'pre-trip', fields = { Location: 'Tyler, TX' }) {
    await this.phone.openTab('Inspection');
    await this.phone.tap(`New ${kind}`);
    await this.phone.fill({ Odometer: '414,800', ...fields });
  }

  async reportDefect(item, note) {
    await this.phone.control('switch', new RegExp(`^${item}`)).click();
    await this.phone.control('textbox', 'What’s wrong?').last().fill(note);
  }

  async correct(item, outcome = 'Repaired') {
    await this.phone.tap(
      'Certify corrected',
      this.phone.control('group', new RegExp(`^${item}`)),
    );
    await this.phone.choose(outcome);
    await this.phone.fill({ Name: 'Sample Mechanic' });
    await this.phone.sign();
  }
}
