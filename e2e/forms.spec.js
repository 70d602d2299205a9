import {expect, test} from './fixtures';
import {BasePage} from './pages/BasePage';

// What an open keyboard leaves of a small phone.
const SHORT_VIEWPORT = {width: 320, height: 320};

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

test('scrolls to the first invalid field', async () => {
  await form.page.setViewportSize(SHORT_VIEWPORT);
  await form.fillField('Details', 'a'.repeat(2001));
  await expect(form.getField('Title')).not.toBeInViewport();

  await form.pressButton('Save task');

  await expect(form.getField('Title')).toBeInViewport();
});

test('keeps the focused field visible when the viewport shrinks', async () => {
  await form.getField('Details').focus();

  await form.page.setViewportSize(SHORT_VIEWPORT);

  await expect(form.getField('Details')).toBeInViewport({ratio: 1});
});
