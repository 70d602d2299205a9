import {screen} from '@testing-library/react-native';
import {createUser} from '../../../dev/testing/companyRecords';
import {createOnDutyContext} from '../../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';
import {createTaskRecord} from '../../../dev/testing/taskRecords';
import {endWorkDay} from '../../store/commands/workDay';

it('says that nothing is planned for an employee without work', async () => {
  await renderApp(await createTestContext());

  expect(screen.getByText('Nothing planned today')).toBeOnTheScreen();
});

it('is absent while a task is open', async () => {
  const user = createUser();
  const records = {task: [createTaskRecord({assigneeId: user.id})]};

  await renderApp(await createTestContext({user, records}));

  expect(screen.queryByText('Nothing planned today')).toBeNull();
});

it('says that the day is done once it has ended', async () => {
  const context = await createOnDutyContext();
  await context.dispatch(endWorkDay());

  await renderApp(context);

  expect(screen.getByText('Done for today')).toBeOnTheScreen();
});
