import {BasePage} from './BasePage';

/** The payment list, and the forms and detail screen that it opens. */
export class PaymentsPage extends BasePage {
  /** Stops at the confirmation sheet. */
  async enterAmount(amount) {
    await this.fillField('Amount', amount);
    await this.pressButton('Record payment');
  }

  async recordPayment(amount) {
    await this.enterAmount(amount);
    await this.pressButton('Confirm');
    await this.getText('Payment recorded').waitFor();
  }
}
