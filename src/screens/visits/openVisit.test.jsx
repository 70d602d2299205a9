import {act, screen, userEvent} from '@testing-library/react-native';
import {v7 as uuidv7} from 'uuid';
import {createUser} from '../../../dev/testing/companyRecords';
import {createCapturedPhoto} from '../../../dev/testing/createCapturedPhoto';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  createAllocationRecord,
  createOrderRecord,
  createPaymentRecord,
} from '../../../dev/testing/salesRecords';
import {
  CLIENT_ID,
  createClientRecord,
  enqueueWorkDayStart,
} from '../../../dev/testing/sampleCommands';
import {MINUTE_MS} from '../../domain/time';
import {checkIn} from '../../store/commands/visit';

const VISIT_ID = uuidv7();
const USER = createUser();
const OTHER_CLIENT = createClientRecord({id: uuidv7()});
const OWN_FIELDS = {userId: USER.id};
const OTHER_CLIENT_FIELDS = {userId: USER.id, clientId: OTHER_CLIENT.id};
const ORDER = createOrderRecord(OWN_FIELDS);
const OTHER_CLIENT_ORDER = createOrderRecord(OTHER_CLIENT_FIELDS);
const PAYMENT = createPaymentRecord(OWN_FIELDS);

let openLink;

// The user is checked in at CLIENT_ID, and has an allocation for each of two clients.
beforeEach(async () => {
  const context = await createTestContext({
    user: USER,
    records: {
      client: [createClientRecord({id: CLIENT_ID}), OTHER_CLIENT],
      order: [
        ORDER,
        OTHER_CLIENT_ORDER,
        createAllocationRecord(OWN_FIELDS),
        createAllocationRecord(OTHER_CLIENT_FIELDS),
      ],
      payment: [PAYMENT],
    },
  });
  // The in-memory server computes no fields, so the day and the visit stay queued.
  await context.setOnline(false);
  await context.dispatch(enqueueWorkDayStart());
  const selfie = createCapturedPhoto(context.adapters);
  context.adapters.location.setPosition({lat: 48, lng: 11});
  await Promise.all([
    context.dispatch(
      checkIn({id: VISIT_ID, clientId: CLIENT_ID, selfie, note: ''}),
    ),
    context.clock.advance(MINUTE_MS),
  ]);
  const app = await renderApp(context);
  openLink = async path => {
    await app.openLink(`fieldstride://${path}`);
    await act(context.waitUntilIdle);
  };
});

const queryButton = name => screen.queryByRole('button', {name});

it("lists only its client's allocation on the visit", async () => {
  await openLink(`visits/${VISIT_ID}`);

  expect(screen.getByText('1 order to submit')).toBeOnTheScreen();
});

it.each([
  ['an order', `orders/${ORDER.id}`],
  ['a payment', `payments/${PAYMENT.id}`],
])("offers Check out on %s of the visit's client", async (_name, path) => {
  await openLink(path);

  expect(queryButton('Share')).toBeOnTheScreen();
  expect(queryButton('Check out')).toBeOnTheScreen();
});

it("does not offer Check out on another client's order", async () => {
  await openLink(`orders/${OTHER_CLIENT_ORDER.id}`);

  expect(queryButton('Check out')).toBeNull();
});

it.each(['Payment', 'Check out'])(
  'removes the order from the back stack when %s is pressed on it',
  async buttonName => {
    await openLink(`orders/${ORDER.id}`);
    await userEvent.press(queryButton(buttonName));

    await userEvent.press(queryButton('Back'));

    expect(screen.getByText('Hi, Maya')).toBeOnTheScreen();
  },
);
