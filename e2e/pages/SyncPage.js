import {BasePage} from './BasePage';

export class SyncPage extends BasePage {
  /** The chip on Home, which opens the Sync screen. */
  getChip(status) {
    return this.getButton(`Sync status: ${status}`);
  }

  async discardFailedItem() {
    await this.pressButton('Discard');
    await this.pressSheetButton('Discard');
  }
}
