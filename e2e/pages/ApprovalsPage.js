import {BasePage} from './BasePage';

export class ApprovalsPage extends BasePage {
  get tab() {
    return this.page.getByRole('tab', {name: 'Approvals'});
  }

  async approveLeave(employeeName) {
    await this.pressButton(`Approve leave for ${employeeName}`);
    await this.pressButton('Approve');
  }

  async rejectLeave(employeeName, reason) {
    await this.pressButton(`Reject leave for ${employeeName}`);
    await this.fillField('Reason', reason);
    await this.pressButton('Reject');
  }
}
