import {v7 as uuidv7} from 'uuid';
import {createCapturedPhoto} from '../../../dev/testing/createCapturedPhoto';
import {parseTime} from '../../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {
  CLIENT_ID,
  createClientRecord,
  enqueueWorkDayStart,
  WORK_DAY_ID,
} from '../../../dev/testing/sampleCommands';
import {HOUR_MS, MINUTE_MS} from '../../domain/time';
import {selectVisits} from '../selectors/visit';
import {checkIn, checkOut} from './visit';
import {correctWorkDayEnd, endWorkDay} from './workDay';

const POINT_A = {lat: 48, lng: 11};
const POINT_C = {lat: 48.02, lng: 11};

let context;

// At 10:00, offline, on duty since 09:00, and at the client.
beforeEach(async () => {
  const client = createClientRecord({id: CLIENT_ID, ...POINT_C});
  context = await createTestContext({records: {client: [client]}});
  context.adapters.location.setPosition(POINT_C);
  await context.setOnline(false);
  await context.dispatch(enqueueWorkDayStart());
});

/** Advances the clock meanwhile, so that a fix arrives or times out. */
async function dispatchWithFix(thunk) {
  await Promise.all([
    context.store.dispatch(thunk),
    context.clock.advance(MINUTE_MS),
  ]);
}

function checkInAtClient() {
  const selfie = createCapturedPhoto(context.adapters);
  return dispatchWithFix(
    checkIn({id: uuidv7(), clientId: CLIENT_ID, selfie, note: ''}),
  );
}

const getLatestVisit = () =>
  context.select(selectVisits, context.clock.getTime())[0];
const checkOutOfVisit = () =>
  dispatchWithFix(checkOut(getLatestVisit(), ' Restocked '));
const setTime = time => context.clock.setTime(parseTime(time));

describe('checkIn', () => {
  it('opens a flagged visit away from the client', async () => {
    context.adapters.location.setPosition(POINT_A);

    await checkInAtClient();

    expect(getLatestVisit()).toMatchObject({
      status: 'open',
      date: '2027-03-10',
      distanceM: 2224,
      awayFromClient: true,
    });
  });

  it('skips a stale first fix', async () => {
    const timestampMs = context.clock.getTime() - 3 * HOUR_MS;
    context.adapters.location.setCachedFix({
      ...POINT_A,
      accuracyM: 10,
      mocked: false,
      timestampMs,
    });

    await checkInAtClient();

    expect(getLatestVisit().distanceM).toBe(0);
  });

  it('is refused without a fix', async () => {
    context.adapters.location.setPosition(null);

    await expect(checkInAtClient()).rejects.toMatchObject({
      code: 'checkInWithoutFix',
    });
  });

  it('is refused while another visit is open', async () => {
    await checkInAtClient();

    await expect(checkInAtClient()).rejects.toMatchObject({
      code: 'visitAlreadyOpen',
    });
  });

  it('is refused after the day has auto-ended', async () => {
    setTime('17:30');

    await expect(checkInAtClient()).rejects.toMatchObject({
      code: 'checkInOffDuty',
    });
  });

  it('is never dated before the start of the day', async () => {
    setTime('08:00');

    await checkInAtClient();

    expect(getLatestVisit().checkInAt).toBe('2027-03-10T09:00:00.000Z');
  });
});

describe('an open visit', () => {
  beforeEach(checkInAtClient);

  it('is checked out without a fix', async () => {
    context.adapters.location.setPosition(null);
    setTime('10:20');

    await checkOutOfVisit();

    expect(getLatestVisit()).toMatchObject({
      status: 'closed',
      checkOutLat: null,
      outcomeNote: 'Restocked',
    });
  });

  it('is never checked out before its check-in', async () => {
    setTime('09:30');

    await checkOutOfVisit();

    expect(getLatestVisit().checkOutAt).toBe('2027-03-10T10:00:00.000Z');
  });

  it('closes when the user ends the day', async () => {
    await dispatchWithFix(endWorkDay());

    expect(getLatestVisit()).toMatchObject({
      status: 'closed',
      autoClosed: true,
    });
  });

  it('closes at the auto-end', () => {
    setTime('19:00');

    expect(getLatestVisit()).toMatchObject({
      autoClosed: true,
      checkOutAt: '2027-03-10T17:30:00.000Z',
    });
  });

  it('closes at a corrected end', async () => {
    setTime('19:00');

    await context.dispatch(
      correctWorkDayEnd(WORK_DAY_ID, '2027-03-10T15:00:00Z'),
    );

    expect(getLatestVisit().checkOutAt).toBe('2027-03-10T15:00:00.000Z');
  });

  it('reaches the server with its check-out on reconnection', async () => {
    await checkOutOfVisit();

    await context.setOnline(true);

    expect(context.server.getRecords('visit')).toMatchObject([
      {clientId: CLIENT_ID, outcomeNote: 'Restocked'},
    ]);
  });
});
