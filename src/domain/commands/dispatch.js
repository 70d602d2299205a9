import {
  getLastMarkedAt,
  getStopClosedAt,
  isDispatchOpen,
  isStopClosed,
} from '../dispatches';
import {sortBy} from '../sorting';
import {toTimeMs} from '../time';
import {
  applyCancellation,
  clearCancellation,
  NO_CANCELLATION,
} from './cancellation';

function createPendingStop({seq, clientId}) {
  return {
    seq,
    clientId,
    state: 'pending',
    arrivedAt: null,
    deliveredAt: null,
    skippedAt: null,
    skipReason: null,
    lat: null,
    lng: null,
    locatedAt: null,
    mocked: false,
    distanceM: null,
  };
}

function applyCreate({stops, ...fields}, {userId}) {
  return {
    note: null,
    ...fields,
    ...NO_CANCELLATION,
    stops: stops.map(({clientId}, index) =>
      createPendingStop({seq: index + 1, clientId}),
    ),
    createdById: userId,
    status: 'planned',
    startedAt: null,
    completedAt: null,
    workedAfterCancellation: false,
  };
}

function applyCancel(dispatch, payload, context) {
  return isDispatchOpen(dispatch)
    ? applyCancellation(dispatch, payload, context)
    : dispatch;
}

/** Also derives the status from the stops. */
function replaceStop(dispatch, changedStop, workedAt) {
  const stops = dispatch.stops.map(stop =>
    stop.seq === changedStop.seq ? changedStop : stop,
  );
  const completedAt = stops.every(isStopClosed)
    ? sortBy(stops.map(getStopClosedAt), toTimeMs).at(-1)
    : null;
  return {
    ...clearCancellation(dispatch),
    stops,
    status: completedAt ? 'completed' : 'inProgress',
    startedAt: sortBy([dispatch.startedAt ?? workedAt, workedAt], toTimeMs)[0],
    completedAt,
  };
}

/** A stop keeps the first position among its marks. */
function addPosition(
  stop,
  {lat, lng, mocked = false},
  locatedAt,
  {distanceM = null},
) {
  return lat === undefined || stop.locatedAt
    ? stop
    : {...stop, lat, lng, mocked, locatedAt, distanceM};
}

const MARK_CHANGES = {
  arrive: ({arrivedAt}) => ({state: 'arrived', arrivedAt}),
  deliver: ({deliveredAt}) => ({state: 'delivered', deliveredAt}),
  skip: ({skippedAt, reason}) => ({
    state: 'skipped',
    skippedAt,
    skipReason: reason,
  }),
};

function applyMark(dispatch, payload, context) {
  const stop = dispatch.stops[payload.seq - 1];
  const changes = MARK_CHANGES[payload.action](payload);
  if (isStopClosed(stop) || stop.state === changes.state) {
    return dispatch;
  }
  const markedAt = getLastMarkedAt(changes);
  const markedStop = addPosition(
    {...stop, ...changes},
    payload,
    markedAt,
    context,
  );
  return replaceStop(dispatch, markedStop, markedAt);
}

function applyReopen(dispatch, {seq, reopenedAt}) {
  const stop = dispatch.stops[seq - 1];
  return stop.state === 'skipped'
    ? replaceStop(dispatch, createPendingStop(stop), reopenedAt)
    : dispatch;
}

const TRANSITIONS = {
  cancel: applyCancel,
  arrive: applyMark,
  deliver: applyMark,
  skip: applyMark,
  reopenStop: applyReopen,
};

/** A mark's `context` has the `distanceM` that the phone derived. */
export function applyDispatchCommand(dispatch, payload, context) {
  const {action, ...fields} = payload;
  if (action === 'create') {
    return dispatch ?? applyCreate(fields, context);
  }
  return dispatch && TRANSITIONS[action](dispatch, payload, context);
}
