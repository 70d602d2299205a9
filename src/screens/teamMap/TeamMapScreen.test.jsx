import {NavigationContext} from '@react-navigation/native';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {ListRow} from '../../components';
import {i18n} from '../../i18n';
import {ApplicationProvider} from '../../providers/ApplicationProvider';
import {FormattersProvider} from '../../providers/FormattersProvider';
import {SessionProvider} from '../../providers/SessionProvider';
import {ThemeProvider} from '../../providers/ThemeProvider';
import {TeamMapScreen} from './TeamMapScreen';

const LUIS = createUser({name: 'Luis Soto'});
const NOAH = createUser({name: 'Noah Weber'});
const PRIYA = createUser({name: 'Priya Nair'});

let context;
let navigation;

function createPosition(user, time) {
  return {
    userId: user.id,
    date: '2027-03-09',
    autoEndAt: '2027-03-10T06:30:00Z',
    lat: 48,
    lng: 11,
    recordedAt: `2027-03-10T${time}:00Z`,
    receivedAt: `2027-03-10T${time}:00Z`,
    visitCount: 2,
  };
}

// A component that renders passes a new props object to its children.
function getRowProps(user) {
  return screen
    .UNSAFE_getAllByType(ListRow)
    .find(row => row.props.title === user.name).props;
}

// An overnight shift at 02:00, in a build without a map.
beforeEach(async () => {
  context = await createTestContext({
    role: 'admin',
    time: '2027-03-10T02:00:00Z',
    records: {user: [LUIS, NOAH, PRIYA]},
    adapters: {MapView: null},
  });
  const positions = [
    createPosition(LUIS, '01:57'),
    createPosition(PRIYA, '01:58'),
  ];
  context.server.setRoute('GET /team/positions', () => ({body: {positions}}));
  navigation = {
    addListener: () => () => {},
    getState: () => ({type: 'tab', routes: [{key: 'team'}]}),
    isFocused: () => true,
    navigate: jest.fn(),
  };
  render(
    <ApplicationProvider
      adapters={context.adapters}
      application={context.application}>
      <SafeAreaInsetsContext value={{top: 0, right: 0, bottom: 0, left: 0}}>
        <I18nextProvider i18n={i18n}>
          <ThemeProvider>
            <SessionProvider session={context.session}>
              <FormattersProvider>
                <NavigationContext value={navigation}>
                  <TeamMapScreen navigation={navigation} />
                </NavigationContext>
              </FormattersProvider>
            </SessionProvider>
          </ThemeProvider>
        </I18nextProvider>
      </SafeAreaInsetsContext>
    </ApplicationProvider>,
  );
  await screen.findByText('2 on duty');
});

afterEach(async () => {
  await context.session.dispose();
});

it('renders no other row when one member moves', async () => {
  const luisRowProps = getRowProps(LUIS);

  await act(async () => {
    context.server.broadcast({
      type: 'position',
      ...createPosition(PRIYA, '02:00'),
    });
    await context.waitUntilIdle();
  });

  expect(screen.getByText('2 visits · just now')).toBeOnTheScreen();
  expect(getRowProps(LUIS)).toBe(luisRowProps);
});

it('renders no row at a clock tick that changes no age', async () => {
  const luisRowProps = getRowProps(LUIS);

  await act(() => context.clock.advance(20_000));

  expect(getRowProps(LUIS)).toBe(luisRowProps);
});

it("opens an on-duty member's timeline on the date of their shift", () => {
  fireEvent.press(screen.getByText('Luis Soto'));

  expect(navigation.navigate).toHaveBeenCalledWith('DayTimeline', {
    userId: LUIS.id,
    date: '2027-03-09',
  });
});

it("opens an off-duty member's timeline on today's date", () => {
  fireEvent.press(screen.getByText('Noah Weber'));

  expect(navigation.navigate).toHaveBeenCalledWith('DayTimeline', {
    userId: NOAH.id,
    date: '2027-03-10',
  });
});
