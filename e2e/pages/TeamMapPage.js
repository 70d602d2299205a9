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

  getRow(name) {
    return this.page.getByRole('button').filter({hasText: name});
  }

  async searchMembers(text) {
    await this.fillField('Find a team member', text);
  }

  async selectFilter(name) {
    await this.page.getByRole('button', {name: 'Filter by status'}).click();
    await this.page.getByRole('radio', {name}).click();
  }
}
