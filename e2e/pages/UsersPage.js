import {BasePage} from './BasePage';

export class UsersPage extends BasePage {
  getRow(name) {
    return this.page.getByRole('button').filter({has: this.getText(name)});
  }

  async openUser(name) {
    await this.getRow(name).click();
  }

  async inviteUser({
    name,
    email,
    role = 'Employee',
    managerName = 'No manager',
  }) {
    await this.pressButton('Invite user');
    await this.fillField('Name', name);
    await this.fillField('Email', email);
    await this.page.getByRole('radio', {name: role}).click();
    await this.pressButton('Reports to');
    await this.page.getByRole('radio', {name: managerName}).click();
    await this.pressButton('Send invitation');
  }
}
