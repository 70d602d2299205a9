// The steps and probes of the duty tracker's tests. Each takes a test context.
import {parseTime} from './createOnDutyContext';

const formatTime = instant => instant.slice(11, 19);

export function listPointTimes({server}) {
  return server
    .getRecords('locationPoint')
    .map(point => formatTime(point.recordedAt));
}

export function listInterruptions({server}) {
  return server.appliedItems
    .map(item => item.payload)
    .filter(payload => payload.action === 'reportInterruption')
    .map(({cause, occurredAt}) => `${cause} ${formatTime(occurredAt)}`);
}

export function runUntil({clock}, time) {
  return clock.advance(parseTime(time) - clock.getTime());
}

export function suspendUntil({clock}, time) {
  clock.setTime(parseTime(time));
  return clock.advance(0);
}

export async function killProcessUntil(context, time) {
  await context.session.dispose();
  context.clock.setTime(parseTime(time));
  await context.restart();
}

export async function updateServerWorkDay({server, waitUntilIdle}, changes) {
  server.putRecord('workDay', {...server.getRecords('workDay')[0], ...changes});
  await waitUntilIdle();
}

export function getDeviceActivity({adapters}) {
  return {
    isWatching: adapters.location.isWatching(),
    hasNotification: adapters.backgroundService.getNotification() !== null,
  };
}
