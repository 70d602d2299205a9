import {BasePage} from './BasePage';

/** The photo field of a form, and the camera that it opens. */
export class CameraPage extends BasePage {
  async takeSelfie() {
    await this.pressButton('Take selfie');
    await this.pressButton('Take photo');
  }

  async photographReceipt() {
    await this.pressButton('Photograph receipt');
    await this.pressButton('Take photo');
    await this.pressButton('Use photo');
  }
}
