import {CheckInPage} from './CheckInPage';

/** The screens of dispatches and visit plans, which share their stop editor. */
export class RoutesPage extends CheckInPage {
  async addStops(clientNames) {
    await this.pressButton('Add stops');
    for (const name of clientNames) {
      await this.page.getByRole('checkbox', {name}).click();
    }
    await this.pressButton(`Done · ${clientNames.length} stops`);
  }

  async chooseAssignee(name) {
    await this.chooseOption('Assigned to', name);
  }

  async arriveAtStop(seq) {
    await this.pressButton('Arrived');
    await this.getText(`Arrived at stop ${seq}`).waitFor();
  }

  async deliverStop(seq) {
    await this.pressButton('Delivered');
    await this.getText(`Stop ${seq} delivered`).waitFor();
  }

  async skipStop(seq, reason) {
    await this.pressButton('Skip');
    await this.selectOption(reason);
    await this.pressButton('Skip stop');
    await this.getText(`Stop ${seq} skipped`).waitFor();
  }
}
