import {BasePage} from './BasePage';

/** The duty card on Home, and the screens and sheets that it opens. */
export class WorkDayPage extends BasePage {
  async openStartDay() {
    await this.pressButton('Start Work Day');
  }

  async confirmStart() {
    await this.pressButton('Confirm and start');
    await this.getButton('End day').waitFor();
  }

  async startDay() {
    await this.openStartDay();
    await this.confirmStart();
  }

  async endDay() {
    await this.pressButton('End day');
    await this.pressSheetButton('End day');
    await this.sheet.waitFor({state: 'hidden'});
  }

  async saveEndTime(time) {
    await this.page.getByRole('button', {name: 'I finished at'}).click();
    await this.setPickerValue(time);
    await this.pressButton('Done');
    await this.pressButton('Save end time');
  }
}
