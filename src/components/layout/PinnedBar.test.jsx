import {screen, userEvent} from '@testing-library/react-native';
import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';
import {createTaskRecord} from '../../../dev/testing/taskRecords';

// The footer of a started task has a button that opens a sheet.
beforeEach(async () => {
  const user = createUser();
  const task = createTaskRecord({
    assigneeId: user.id,
    status: 'inProgress',
    startedAt: '2027-03-10T09:30:00Z',
  });
  const context = await createTestContext({user, records: {task: [task]}});
  const {openLink} = await renderApp(context);
  await openLink(`fieldstride://tasks/${task.id}`);
});

it('caps the size of its text', () => {
  expect(screen.getByText('End task')).toHaveProp('maxFontSizeMultiplier', 1.4);
});

it('does not cap the content of a sheet that it opens', async () => {
  await userEvent.press(screen.getByRole('button', {name: 'End task'}));

  expect(screen.getByText(/^Note/)).not.toHaveProp(
    'maxFontSizeMultiplier',
    1.4,
  );
});
