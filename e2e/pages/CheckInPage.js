import {CameraPage} from './CameraPage';

export class CheckInPage extends CameraPage {
  /** Starts on Home. */
  async chooseClient(clientName) {
    await this.pressButton('Check in');
    await this.getText(clientName).click();
  }

  /** Ends on the visit's detail. */
  async checkInWithSelfie() {
    await this.takeSelfie();
    await this.pressButton('Check in');
    await this.getText('Checked in').waitFor();
  }

  /** Starts on any screen that offers Check out. */
  async checkOut(outcome) {
    await this.pressButton('Check out');
    await this.fillField('Outcome', outcome);
    await this.pressButton('Check out');
    await this.getText('Checked out').waitFor();
  }
}
