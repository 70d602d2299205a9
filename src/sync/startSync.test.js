import {createTestContext} from '../../dev/testing/createTestContext';
import {enqueueClient, enqueuePoint} from '../../dev/testing/sampleCommands';
import {getLocalTime, MINUTE_MS, SECOND_MS} from '../domain/time';
import {syncNow} from '../store/commands/queue';
import {selectRecordList} from '../store/selectors/records';
import {
  selectIsSocketConnected,
  selectSyncProblem,
  selectSyncStatus,
} from '../store/selectors/syncStatus';

const START_TIME_MS = Date.parse('2027-03-10T10:00:00Z');

let context;

beforeEach(async () => {
  context = await createTestContext();
  context.server.requests.length = 0;
});

const listRequests = path =>
  context.server.requests.filter(request => request.path === path);

describe('after a failed push', () => {
  beforeEach(async () => {
    context.server.failRequests({path: '/sync', status: 503});
    await context.dispatch(enqueueClient());
  });

  it('retries after 30 s, 2 min, 10 min, then every 30 min', async () => {
    await context.clock.advance(75 * MINUTE_MS);

    const offsetsS = listRequests('/sync').map(
      request => (request.sentAtMs - START_TIME_MS) / SECOND_MS,
    );
    expect(offsetsS).toEqual([0, 30, 150, 750, 2550, 4350]);
  });

  it('starts again at 30 s once an attempt has succeeded', async () => {
    await context.clock.advance(3 * MINUTE_MS);
    context.server.clearFaults();
    await context.dispatch(syncNow());

    context.server.failRequests();
    await context.dispatch(enqueueClient());

    expect(context.select(selectSyncStatus).nextAttemptAtMs).toBe(
      Date.parse('2027-03-10T10:03:30Z'),
    );
  });

  it.each([
    ['a new point', () => context.store.dispatch(enqueuePoint())],
    ['a socket message', () => context.server.broadcast({type: 'changes'})],
  ])('waits for the backoff despite %s', async (_description, emitEvent) => {
    context.server.requests.length = 0;

    emitEvent();
    await context.waitUntilIdle();

    expect(context.server.requests).toEqual([]);
  });

  it.each([
    ['Sync now', () => context.store.dispatch(syncNow())],
    ['foreground return', () => context.adapters.appState.setActive(true)],
    [
      'reconnection',
      () => [false, true].forEach(context.adapters.connectivity.setConnected),
    ],
  ])('attempts at once on %s', async (_description, emitEvent) => {
    context.server.clearFaults();

    emitEvent();
    await context.waitUntilIdle();

    expect(context.server.appliedItems).toHaveLength(1);
  });
});

describe('the sync problem', () => {
  it.each([
    ['unreachable', {}],
    ['serverError', {status: 500}],
  ])('is %s after the fault %j', async (expected, fault) => {
    context.server.failRequests(fault);

    await context.dispatch(syncNow());

    expect(context.select(selectSyncProblem)).toBe(expected);
  });

  it('does not stop a push while connectivity wrongly reports offline', async () => {
    context.adapters.connectivity.setConnected(false);

    await context.dispatch(enqueueClient());

    expect(context.server.appliedItems).toHaveLength(1);
  });
});

describe('in the background', () => {
  beforeEach(() => context.adapters.appState.setActive(false));

  it('pulls with a location point only every 10 minutes', async () => {
    for (let pointCount = 0; pointCount < 10; pointCount += 1) {
      await context.clock.advance(2 * MINUTE_MS);
      await context.dispatch(enqueuePoint());
    }

    const pullTimes = context.server.requests
      .filter(({body, params}) => body?.since ?? params.since)
      .map(request => getLocalTime(request.sentAtMs, 'UTC'));
    expect(pullTimes).toEqual(['10:10', '10:20']);
  });
});

describe('a return to the foreground', () => {
  async function reopenApp() {
    context.adapters.appState.setActive(false);
    context.adapters.appState.setActive(true);
    await context.waitUntilIdle();
  }

  it('pulls once', async () => {
    await reopenApp();

    expect(listRequests('/changes')).toHaveLength(1);
  });

  it('pulls without waiting for a socket that was not connected', async () => {
    context.server.setReachable(false);
    await context.clock.advance(65 * SECOND_MS);

    await reopenApp();

    expect(listRequests('/changes')).toHaveLength(1);
  });
});

describe('the socket', () => {
  const listClients = () => context.select(selectRecordList, 'client');

  it('prompts a pull with a changes message', async () => {
    context.server.putRecord('client', {id: 'a'});
    await context.waitUntilIdle();

    expect(listClients()).toHaveLength(1);
  });

  it('stays open on heartbeats alone, without any request', async () => {
    await context.clock.advance(10 * MINUTE_MS);

    expect(context.select(selectIsSocketConnected)).toBe(true);
    expect(context.server.requests).toEqual([]);
  });

  it('counts as closed when a heartbeat gets no answer', async () => {
    context.server.setReachable(false);

    await context.clock.advance(65 * SECOND_MS);

    expect(context.select(selectIsSocketConnected)).toBe(false);
  });

  it('reconnects after a close and pulls what it missed', async () => {
    context.server.closeSockets(1001);
    await context.waitUntilIdle();
    context.server.putRecord('client', {id: 'a'});

    await context.clock.advance(SECOND_MS);

    expect(listClients()).toHaveLength(1);
  });

  it('ends the session when it is closed as unauthorized', async () => {
    context.server.revokeTokens(context.user.id, 'accountDeactivated');

    context.server.closeSockets(4401);
    await context.waitUntilIdle();

    expect(context.application.getState().signOutReason).toBe(
      'accountDeactivated',
    );
  });
});
