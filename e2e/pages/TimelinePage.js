import {BasePage} from './BasePage';

export class TimelinePage extends BasePage {
  /** Rows are the only buttons that expand. */
  getRow(text) {
    return this.page
      .locator('[aria-expanded]')
      .filter({hasText: text, visible: true});
  }

  getMarker(name) {
    return this.page
      .getByTestId('map')
      .getByRole('button', {name, exact: true});
  }

  getSelfie() {
    return this.page
      .getByRole('img', {name: 'Selfie', exact: true})
      .locator('img');
  }

  /** @param {'day' | 'visit'} subject A visit's row must be selected. */
  async addExplanation(subject, text) {
    await this.pressButton(`Explain this ${subject}`);
    await this.fillField('Explanation', text);
    await this.pressButton('Save');
    await this.sheet.waitFor({state: 'hidden'});
  }
}
