import {act, fireEvent, screen} from '@testing-library/react-native';
import {createUser} from '../dev/testing/companyRecords';
import {createCapturedPhoto} from '../dev/testing/createCapturedPhoto';
import {
  createOnDutyContext,
  START_FIX,
} from '../dev/testing/createOnDutyContext';
import {createDispatchRecord} from '../dev/testing/dispatchRecords';
import {renderApp} from '../dev/testing/renderApp';
import {
  createAllocationRecord,
  createPaymentRecord,
} from '../dev/testing/salesRecords';
import {createClientRecord} from '../dev/testing/sampleCommands';
import {createTaskRecord} from '../dev/testing/taskRecords';
import {MINUTE_MS} from './domain/time';
import {createLocationPoint} from './store/commands/tracking';
import {checkIn, checkOut} from './store/commands/visit';
import {selectActiveWorkDay} from './store/selectors/workDay';

const USER = createUser();
const [ORDER_CLIENT, PAYMENT_CLIENT, STOP_CLIENT, VISIT_CLIENT] = [
  'Order client',
  'Payment client',
  'Stop client',
  'Visit client',
].map(name => createClientRecord({name}));
const VISIT = {
  id: '01960000-0000-7000-8000-0000000000e1',
  clientId: VISIT_CLIENT.id,
  checkInAt: '2027-03-10T10:00:00Z',
  note: '',
};

const RECORDS = {
  client: [ORDER_CLIENT, PAYMENT_CLIENT, STOP_CLIENT, VISIT_CLIENT],
  order: [createAllocationRecord({userId: USER.id, clientId: ORDER_CLIENT.id})],
  payment: [
    createPaymentRecord({userId: USER.id, clientId: PAYMENT_CLIENT.id}),
  ],
  task: [createTaskRecord({assigneeId: USER.id, title: 'Count the stock'})],
  dispatch: [
    createDispatchRecord({
      assigneeId: USER.id,
      stops: [{clientId: PAYMENT_CLIENT.id}, {clientId: STOP_CLIENT.id}],
    }),
  ],
};

let context;

// A component that renders passes a new props object to its children.
const getTextProps = text => screen.getByText(text, {exact: false}).props;

async function openScreen(path) {
  context = await createOnDutyContext({user: USER, records: RECORDS});
  // Without a response, the timeline shows what the phone has.
  context.server.failRequests({path: `/users/${USER.id}/timeline`});
  const selfie = createCapturedPhoto(context.adapters);
  await context.dispatch(checkIn({...VISIT, selfie}));
  await context.dispatch(checkOut(VISIT, ''));
  const {openLink} = await renderApp(context);
  await openLink(`fieldstride://${path}`);
  await act(context.waitUntilIdle);
  // RTK Query announces a response at the next animation frame.
  await act(() => jest.runOnlyPendingTimersAsync());
}

function savePoint() {
  const timestampMs = context.clock.getTime();
  const workDay = context.select(selectActiveWorkDay, timestampMs);
  return context.dispatch(
    createLocationPoint(workDay, {...START_FIX, timestampMs}),
  );
}

describe.each([
  ['home', 'Count the stock'],
  ['clients', 'Order client'],
  ['check-in', 'Order client'],
  ['visits', 'Visit client'],
  ['tasks', 'Count the stock'],
  ['orders', 'Order client'],
  ['payments', 'Payment client'],
  ['dispatches/dispatch', 'Stop client'],
])('a row on %s', (path, rowText) => {
  beforeEach(() => openScreen(path));

  it('does not render at a clock tick', async () => {
    const props = getTextProps(rowText);

    await act(() => context.clock.advance(MINUTE_MS));

    expect(getTextProps(rowText)).toBe(props);
  });

  it('does not render when a point is saved and pushed', async () => {
    const props = getTextProps(rowText);

    await act(savePoint);

    expect(getTextProps(rowText)).toBe(props);
  });
});

// A saved point changes the timeline's content, so only the tick applies to it.
it.each(['Started the day', 'Visit client'])(
  'does not render the timeline row "%s" at a clock tick',
  async rowText => {
    await openScreen('my-day');
    const props = getTextProps(rowText);

    await act(() => context.clock.advance(MINUTE_MS));

    expect(getTextProps(rowText)).toBe(props);
  },
);

it('renders no other timeline row when one is selected', async () => {
  await openScreen('my-day');
  const props = getTextProps('Visit client');

  fireEvent.press(screen.getByText('Started the day'));

  expect(getTextProps('Visit client')).toBe(props);
});

describe('a search keystroke', () => {
  const client = Array.from({length: 9}, (_, index) =>
    createClientRecord({name: `Kiosk ${index}`}),
  );

  async function openWithClients(path) {
    context = await createOnDutyContext({records: {client}});
    const {openLink} = await renderApp(context);
    await openLink(`fieldstride://${path}`);
  }

  const searchClients = text =>
    act(async () =>
      fireEvent.changeText(screen.getByPlaceholderText(/Search/), text),
    );

  it('renders six rows of a screen', async () => {
    await openWithClients('clients');

    await searchClients('k');

    expect(screen.getAllByText(/Kiosk/)).toHaveLength(6);
  });

  it('renders six rows of a sheet', async () => {
    await openWithClients('new-payment');
    fireEvent.press(screen.getByText('Choose a client'));

    await searchClients('k');

    expect(screen.getAllByText(/Kiosk/)).toHaveLength(6);
  });
});
