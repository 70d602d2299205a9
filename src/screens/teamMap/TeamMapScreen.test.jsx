import {act, fireEvent, screen} from '@testing-library/react-native';
import {createUser} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';
import {ListRow} from '../../components';

const LUIS = createUser({name: 'Luis Soto'});
const NOAH = createUser({name: 'Noah Weber'});
const PRIYA = createUser({name: 'Priya Nair'});

let context;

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

/** Resolves to the date for which the pressed member's timeline is requested. */
async function openTimeline(user) {
  fireEvent.press(screen.getByText(user.name));
  await act(context.waitUntilIdle);
  const path = `/users/${user.id}/timeline`;
  return context.server.requests.find(request => request.path === path).params
    .date;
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
  const {openLink} = await renderApp(context);
  await openLink('fieldstride://team');
  await screen.findByText('2 on duty');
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

it('lists a user who has never signed in as invited', async () => {
  await act(async () => {
    context.server.putRecord(
      'user',
      createUser({name: 'Kari Nes', joinedOn: null}),
    );
    await context.waitUntilIdle();
  });

  expect(screen.getByRole('button', {name: /Kari Nes/})).toHaveTextContent(
    /Invited/,
  );
});

it("opens an on-duty member's timeline on the date of their shift", async () => {
  expect(await openTimeline(LUIS)).toBe('2027-03-09');
});

it("opens an off-duty member's timeline on today's date", async () => {
  expect(await openTimeline(NOAH)).toBe('2027-03-10');
});
