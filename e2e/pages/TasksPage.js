import {BasePage} from './BasePage';

/** The task list, and the form and detail screen that it opens. */
export class TasksPage extends BasePage {
  get tab() {
    return this.page.getByRole('tab', {name: 'Tasks'});
  }

  async addTask(title) {
    await this.pressButton('Add task');
    await this.fillField('Title', title);
    await this.pressButton('Save task');
  }

  async assignTask({title, assigneeName, dueDate}) {
    await this.pressButton('Assign task');
    await this.fillField('Title', title);
    await this.chooseOption('Assigned to', assigneeName);
    await this.chooseDate('Due date', dueDate);
    await this.pressButton('Save task');
  }

  async startTask(title) {
    await this.pressButton(`Start ${title}`);
  }

  /** Ends the task whose detail screen is open. */
  async endTask(note) {
    await this.pressButton('End task');
    await this.fillField('Note', note);
    await this.pressSheetButton('End task');
    await this.getText('Task done').waitFor();
  }

  async cancelTask(title, reason) {
    await this.getRow(title).click();
    await this.pressButton('Cancel task');
    await this.fillField('Reason', reason);
    await this.pressSheetButton('Cancel task');
  }
}
