/**
 * The locators that all screens share. Screens that are covered by another
 * stay in the document, so each locator matches visible elements only.
 */
export class BasePage {
  /** @param {import('../support/Phone').Phone} phone */
  constructor(phone) {
    this.phone = phone;
    this.page = phone.page;
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getText(text) {
    return this.page.getByText(text, {exact: true}).filter({visible: true});
  }

  getField(label) {
    return this.page.getByRole('textbox', {name: label});
  }

  async pressButton(name) {
    await this.getButton(name).click();
  }

  async fillField(label, value) {
    await this.getField(label).fill(value);
  }

  async openTab(name) {
    await this.page.getByRole('tab', {name}).click();
  }

  /** Sets the open date or time picker to `YYYY-MM-DD` or `HH:mm`. */
  async setPickerValue(value) {
    await this.page.getByTestId('date-picker').fill(value);
  }
}
