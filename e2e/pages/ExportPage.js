import {readFile} from 'node:fs/promises';
import {BasePage} from './BasePage';

export class ExportPage extends BasePage {
  getOption(name) {
    return this.page.getByRole('radio', {name, exact: true});
  }

  /** Returns the file that reaches the share sheet, which the preview downloads. */
  async shareFile() {
    const downloadEvent = this.page.waitForEvent('download');
    await this.pressButton('Export and share');
    const download = await downloadEvent;
    return {
      name: download.suggestedFilename(),
      text: await readFile(await download.path(), 'utf8'),
    };
  }
}
