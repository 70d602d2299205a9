import {expect, test} from './fixtures';
import {BasePage} from './pages/BasePage';

// Every form is a FormScreen; the task form stands for all of them.
let form;

test.beforeEach(async ({company, openPhone}) => {
  form = new BasePage(
    await openPhone({member: company.employee, link: 'tasks/new'}),
  );
});

test('shows a validation error beside its field', async () => {
  await form.pressButton('Save task');

  await expect(form.page.getByRole('alert')).toHaveText(
    'Give the task a title.',
  );
});

test('saves once when the button is pressed twice before a render', async ({
  company,
}) => {
  await form.fillField('Title', 'Count stock');

  await form.getButton('Save task').evaluate(button => {
    button.click();
    button.click();
  });
  await expect(form.getText('Task saved')).toBeVisible();
  await expect(form.getText('Synced')).toBeVisible();

  expect((await company.employee.get('/tasks')).items).toHaveLength(1);
});

test('keeps the typed text when leaving is declined', async () => {
  await form.fillField('Title', 'Count stock');

  await form.pressButton('Back');
  await form.pressButton('Keep editing');

  await expect(form.getField('Title')).toHaveValue('Count stock');
});

test('closes the form when discarding is confirmed', async () => {
  await form.fillField('Title', 'Count stock');

  await form.pressButton('Back');
  await form.pressButton('Discard');

  await expect(form.getText('Hi, Maya')).toBeVisible();
});
