import {createOnDutyContext} from '../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../dev/testing/createTestContext';
import {runUntil, updateServerWorkDay} from '../../dev/testing/trackingSteps';
import {MINUTE_MS, SECOND_MS} from '../domain/time';
import {syncNow} from '../store/commands/queue';
import {selectRecordList} from '../store/selectors/records';
import {selectIsSocketConnected} from '../store/selectors/syncStatus';

async function setAppActive(context, isActive) {
  context.adapters.appState.setActive(isActive);
  await context.waitUntilIdle();
}

it.each([
  ['an off-duty employee', () => createTestContext()],
  ['a tracking manager', () => createOnDutyContext({role: 'manager'})],
])('closes the background socket of %s', async (_user, createContext) => {
  const context = await createContext();

  await setAppActive(context, false);

  expect(context.server.getSocketCount()).toBe(0);
});

describe("a tracking employee's background socket", () => {
  let context;

  beforeEach(async () => {
    context = await createOnDutyContext();
    await setAppActive(context, false);
    context.server.requests.length = 0;
    context.server.socketMessages.length = 0;
  });

  it('sends only one keep-alive per location point', async () => {
    await context.clock.advance(5 * MINUTE_MS);

    expect(context.server.socketMessages).toEqual([{}, {}]);
  });

  it('prompts no pull', async () => {
    context.server.putRecord('client', {id: 'a'});
    await context.waitUntilIdle();

    expect(context.server.requests).toEqual([]);
  });

  it('is resumed in the foreground, without a new handshake', async () => {
    await setAppActive(context, true);

    expect(context.server.socketMessages).toEqual([{type: 'ping'}]);
    expect(context.select(selectIsSocketConnected)).toBe(true);
  });

  it('pulls the ignored changes once it is resumed', async () => {
    context.server.putRecord('client', {id: 'a'});
    await context.waitUntilIdle();

    await setAppActive(context, true);

    expect(context.select(selectRecordList, 'client')).toHaveLength(1);
  });

  it('pulls once when it is resumed with a periodic pull overdue', async () => {
    await runUntil(context, '10:01');
    await context.dispatch(syncNow());
    await runUntil(context, '10:11');
    context.server.requests.length = 0;

    await setAppActive(context, true);

    const pulls = context.server.requests.filter(
      ({body, params}) => body?.since ?? params.since,
    );
    expect(pulls).toHaveLength(1);
  });

  it('is replaced 3 s after an unanswered resumption', async () => {
    context.server.setReachable(false);
    await setAppActive(context, true);
    context.server.setReachable(true);

    await context.clock.advance(3 * SECOND_MS);

    expect(context.server.socketMessages).toEqual([{token: 'token-1'}]);
  });

  it('is not reopened in the background after a close', async () => {
    context.server.closeSockets(1001);

    await context.clock.advance(5 * MINUTE_MS);

    expect(context.server.getSocketCount()).toBe(0);
  });

  it('is reopened in the foreground after a close', async () => {
    context.server.closeSockets(1001);
    await context.waitUntilIdle();

    await setAppActive(context, true);

    expect(context.select(selectIsSocketConnected)).toBe(true);
  });

  it('closes when the phone goes offline', async () => {
    await context.setOnline(false);

    expect(context.server.getSocketCount()).toBe(0);
  });

  it('closes when another phone takes over the tracking', async () => {
    await updateServerWorkDay(context, {trackingDeviceId: 'other-device'});

    await context.clock.advance(2 * MINUTE_MS);

    expect(context.server.getSocketCount()).toBe(0);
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

it('closes the background socket when the server announces the automatic end', async () => {
  const context = await createOnDutyContext({time: '2027-03-10T17:11:00Z'});
  await setAppActive(context, false);
  await context.clock.advance(19 * MINUTE_MS);

  await updateServerWorkDay(context, {status: 'autoEnded'});

  expect(context.server.getSocketCount()).toBe(0);
});
