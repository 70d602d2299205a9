import {BasePage} from './BasePage';

/** A supervisor's Home, and the attention list that it opens. */
export class DashboardPage extends BasePage {
  async openAttentionList() {
    await this.page.getByRole('button', {name: 'See all'}).click();
  }

  async dismissItem(text) {
    await this.getRow(text)
      .locator('..')
      .getByRole('button', {name: 'Dismiss'})
      .click();
  }
}
