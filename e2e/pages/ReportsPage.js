import {BasePage} from './BasePage';

export class ReportsPage extends BasePage {
  /** The title, value and change of a metric's card. */
  getMetric(name) {
    return this.page.getByRole('heading', {name: `${name} ·`}).locator('..');
  }

  getBar(description) {
    return this.page.getByRole('img', {name: description, exact: true});
  }

  async setRangeEnd(date) {
    await this.page.getByRole('button', {name: /^To /}).click();
    await this.setPickerValue(date);
    await this.pressButton('Done');
  }

  async rankEmployeesBy(name) {
    await this.page.getByRole('button', {name: 'Rank by'}).click();
    await this.selectOption(name);
  }
}
