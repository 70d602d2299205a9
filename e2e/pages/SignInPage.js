import {BasePage} from './BasePage';

export class SignInPage extends BasePage {
  /** Starts on the welcome screen. */
  async requestCode(email) {
    await this.pressButton('Get started');
    await this.submitEmail(email);
  }

  async submitEmail(email) {
    await this.fillField('Email', email);
    await this.pressButton('Send code');
  }

  /** The screen submits a complete code by itself. */
  async enterCode(code) {
    await this.fillField('Sign-in code', code);
  }

  /** Starts on the welcome screen. */
  async signIn(email, inbox) {
    await this.requestCode(email);
    await this.enterCode(await inbox.waitForCode(email));
  }

  /** Keeps the suggested schedule and currency. */
  async createCompany({name, adminName}) {
    await this.fillField('Company name', name);
    await this.fillField('Your name', adminName);
    await this.pressButton('Create company');
  }

  getError() {
    return this.page.getByRole('alert');
  }
}
