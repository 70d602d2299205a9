import {screen, userEvent} from '@testing-library/react-native';
import {v7 as uuidv7} from 'uuid';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';

it('opens the holiday form when a holiday already exists', async () => {
  const holiday = {id: uuidv7(), name: 'Spring Day', date: '2027-03-22'};
  const context = await createTestContext({
    role: 'admin',
    records: {holiday: [holiday]},
  });
  const {openLink} = await renderApp(context);
  await openLink('fieldstride://company');

  await userEvent.press(screen.getByText('Add holiday'));

  expect(screen.getByText('Save holiday')).toBeOnTheScreen();
});
