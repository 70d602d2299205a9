import {BasePage} from './BasePage';

export class ClientsPage extends BasePage {
  /** Returns the list's rows that match `name`, in their order on screen. */
  getClientRows(name) {
    return this.page.getByRole('button', {name});
  }

  async searchClients(query) {
    await this.page.getByPlaceholder('Search clients').fill(query);
  }

  async openClient(name) {
    await this.getClientRows(name).click();
  }

  /** Fills the open form from `textsByLabel` and submits it. */
  async saveClient(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.fillField(label, text);
    }
    await this.pressButton('Save client');
  }
}
