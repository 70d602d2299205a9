import {BasePage} from './BasePage';

/** The task list, and the form and detail screen that it opens. */
export class TasksPage extends BasePage {
  get tab() {
    return this.page.getByRole('tab', {name: 'Tasks'});
  }

  getRow(title) {
    return this.page.getByRole('button').filter({hasText: title});
  }

  async addTask(title) {
    await this.pressButton('Add task');
    await this.fillField('Title', title);
    await this.pressButton('Save task');
  }

  async assignTask({title, assigneeName, dueDate}) {
    await this.pressButton('Assign task');
    await this.fillField('Title', title);
    await this.pressButton('Assigned to');
    await this.page.getByRole('radio', {name: assigneeName}).click();
    await this.pressButton('Due date');
    await this.setPickerValue(dueDate);
    await this.pressButton('Done');
    await this.pressButton('Save task');
  }

  async startTask(title) {
    await this.pressButton(`Start ${title}`);
  }

  /** Ends the task whose detail screen is open. */
  async endTask(note) {
    await this.pressButton('End task');
    await this.fillField('Note', note);
    await this.#confirmSheet('End task');
    await this.getText('Task done').waitFor();
  }

  async cancelTask(title, reason) {
    await this.getRow(title).click();
    await this.pressButton('Cancel task');
    await this.fillField('Reason', reason);
    await this.#confirmSheet('Cancel task');
  }

  async #confirmSheet(label) {
    await this.page.getByRole('dialog').locator(this.getButton(label)).click();
  }
}
