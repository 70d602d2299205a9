import {BasePage} from './BasePage';

export class ProfilePage extends BasePage {
  async openRow(title) {
    await this.page.getByRole('button', {name: title}).click();
  }

  async choosePreference(title, optionLabel) {
    await this.openRow(title);
    await this.selectOption(optionLabel);
  }

  async signOutOtherPhones() {
    await this.openRow('Sign out other phones');
    await this.pressButton('Sign them out');
  }

  async requestDeletion() {
    await this.openRow('Request data deletion');
    await this.pressButton('Send request');
  }
}
