import {BasePage} from './BasePage';

/** The attendance calendar, the team's list, and the leave and holiday screens. */
export class AttendancePage extends BasePage {
  /** `date` is, for example, "22 March". The cell's name ends with its status. */
  getDay(date) {
    return this.page.getByRole('button', {name: `, ${date}:`});
  }

  async requestLeave({fromDate, toDate = fromDate}) {
    await this.pressButton('Request leave');
    await this.chooseDate('From', fromDate);
    await this.chooseDate('To', toDate);
    await this.fillField('Reason', 'Family visit');
    await this.pressButton('Send request');
  }

  async cancelLeave(dates) {
    await this.getRow(dates).click();
    await this.pressButton('Cancel leave');
    await this.pressSheetButton('Cancel leave');
    await this.pressButton('Back');
  }

  async addHoliday(name, date) {
    await this.pressButton('Add holiday');
    await this.fillField('Name', name);
    await this.chooseDate('Date', date);
    await this.pressButton('Save holiday');
  }

  async removeHoliday(name) {
    await this.pressButton(`Remove ${name}`);
    await this.pressButton('Remove');
  }
}
