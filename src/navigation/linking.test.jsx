import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {createUser} from '../../dev/testing/companyRecords';
import {createTestContext} from '../../dev/testing/createTestContext';
import {createDispatchRecord} from '../../dev/testing/dispatchRecords';
import {renderApp} from '../../dev/testing/renderApp';
import {signedInRoutes} from './routes';

const PATH_PARAMETER = /:\w+\??/g;
const INVALID_QUERY =
  'clientId=x&userId=x&sourceId=x&date=x&from=x&to=x&period=x&metric=x&scope=x&type=x';

const PARAMETERIZED_PATHS = signedInRoutes
  .map(route => route.path)
  .filter(path => path.includes(':'));

const createProductRecord = (id, name) => ({
  id,
  name,
  code: null,
  unit: null,
  price: 1,
  archived: false,
});

it.each(PARAMETERIZED_PATHS)(
  'reports no error for a link to %s with invalid parameters',
  async path => {
    const context = await createTestContext({role: 'admin'});
    const {openLink} = await renderApp(context);

    await openLink(
      `fieldstride://${path.replace(PATH_PARAMETER, 'x')}?${INVALID_QUERY}`,
    );
    await act(context.waitUntilIdle);

    expect(context.adapters.crashReporter.reportedErrors).toEqual([]);
  },
);

it('shows "Not available" for a stop number past the last stop', async () => {
  const user = createUser();
  const dispatch = createDispatchRecord({assigneeId: user.id, stops: [{}]});
  const context = await createTestContext({
    user,
    records: {dispatch: [dispatch]},
  });
  const {openLink} = await renderApp(context);

  await openLink('fieldstride://dispatches/dispatch/stops/2');

  expect(screen.getByText('Not available')).toBeOnTheScreen();
});

it("opens a linked record's form above the open form of another record", async () => {
  const context = await createTestContext({
    role: 'admin',
    records: {
      product: [
        createProductRecord('tea', 'Tea'),
        createProductRecord('rice', 'Rice'),
      ],
    },
  });
  const {openLink} = await renderApp(context);
  await openLink('fieldstride://product-form/tea');

  await openLink('fieldstride://product-form/rice');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rice');
});

describe('the launch link', () => {
  let context;

  const setLaunchLink = url =>
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(url);

  beforeEach(async () => {
    context = await createTestContext();
    setLaunchLink('fieldstride://tasks/new');
    await renderApp(context);
  });

  it('opens its screen', () => {
    expect(screen.getByLabelText('Title')).toBeOnTheScreen();
  });

  it('is not opened again at the next sign-in', async () => {
    await act(context.application.signOut);

    await act(() => context.signIn());

    expect(await screen.findByText('Hi, Maya')).toBeOnTheScreen();
  });

  it('is read again by a new Android activity in the same process', async () => {
    screen.unmount();
    setLaunchLink('fieldstride://team');

    await renderApp(context);

    expect(screen.getByText('Access denied')).toBeOnTheScreen();
  });
});
