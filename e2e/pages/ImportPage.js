import {BasePage} from './BasePage';

export class ImportPage extends BasePage {
  /** Picks a CSV file with the given `lines`. */
  async chooseFile(lines, name = 'import.csv') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Choose file');
    const buffer = Buffer.from(lines.join('\n'));
    await (await chooser).setFiles({name, mimeType: 'text/csv', buffer});
  }

  /** Accepts the suggested mapping. */
  async previewFile(lines) {
    await this.chooseFile(lines);
    await this.pressButton('See preview');
  }
}
