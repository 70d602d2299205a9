import {act, fireEvent, screen} from '@testing-library/react-native';
import {createUser} from '../../dev/testing/companyRecords';
import {createTestContext} from '../../dev/testing/createTestContext';
import {renderApp} from '../../dev/testing/renderApp';

const INVITED_USER = createUser({name: 'Rosa Vega', joinedOn: null});

let context;

const querySnackbars = () =>
  screen.queryAllByText('Invitation on its way', {includeHiddenElements: true});

beforeEach(async () => {
  context = await createTestContext({
    role: 'admin',
    records: {user: [INVITED_USER]},
  });
  const {openLink} = await renderApp(context);
  await openLink(`fieldstride://users/${INVITED_USER.id}`);
  fireEvent.press(screen.getByText('Resend invitation'));
  await act(context.waitUntilIdle);
});

it('draws the snackbar on only one of the mounted screens', () => {
  expect(querySnackbars()).toHaveLength(1);
});

it('keeps the snackbar when its screen closes', async () => {
  fireEvent.press(screen.getByLabelText('Back'));
  await act(context.waitUntilIdle);

  expect(querySnackbars()).toHaveLength(1);
});

it('removes the snackbar after 4 seconds', async () => {
  await act(() => context.adapters.clock.advance(4000));

  expect(querySnackbars()).toHaveLength(0);
});
