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

  get sheet() {
    return this.page.getByRole('dialog');
  }

  getButton(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  getSheetButton(name) {
    return this.sheet.locator(this.getButton(name));
  }

  getRow(text) {
    return this.page.getByRole('button').filter({hasText: text});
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

  async pressSheetButton(name) {
    await this.getSheetButton(name).click();
  }

  async selectOption(name) {
    await this.page.getByRole('radio', {name}).click();
  }

  async chooseOption(fieldLabel, optionName) {
    await this.pressButton(fieldLabel);
    await this.selectOption(optionName);
  }

  async chooseDate(fieldLabel, date) {
    await this.pressButton(fieldLabel);
    await this.setPickerValue(date);
    await this.pressButton('Done');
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
