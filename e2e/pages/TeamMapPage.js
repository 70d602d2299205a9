import {expect} from '@playwright/test';
import {BasePage} from './BasePage';

export class TeamMapPage extends BasePage {
  getMarker(name) {
    return this.page.getByRole('button', {name: `Location of ${name}`});
  }

  async getMarkerTop(name) {
    let box;
    // The preview replaces its markers on each render; a detached one has no box.
    await expect(async () => {
      box = await this.getMarker(name).boundingBox();
      expect(box).not.toBeNull();
    }).toPass();
    return box.y;
  }

  async searchMembers(text) {
    await this.fillField('Find a team member', text);
  }

  async selectFilter(name) {
    await this.page.getByRole('button', {name: 'Filter by status'}).click();
    await this.selectOption(name);
  }
}
