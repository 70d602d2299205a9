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
    await this.selectOption(role);
    await this.chooseOption('Reports to', managerName);
    await this.pressButton('Send invitation');
  }
}
