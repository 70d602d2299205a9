import {toTimeMs} from '../time';
import {applyExplanation} from './explanation';

/** The earlier start stands. If it has no selfie, the day takes the later one's. */
function mergeStart(
  workDay,
  {startAt, startLat, startLng, startSelfieId = null},
) {
  if (toTimeMs(startAt) >= toTimeMs(workDay.startAt)) {
    return {...workDay, startSelfieId: workDay.startSelfieId ?? startSelfieId};
  }
  return {
    ...workDay,
    startAt,
    startLat,
    startLng,
    startSelfieId: startSelfieId ?? workDay.startSelfieId,
  };
}

function applyStart(workDay, payload, {userId, autoEndAt}) {
  if (workDay) {
    return mergeStart(workDay, payload);
  }
  const {startAt, startLat, startLng} = payload;
  return {
    id: payload.id,
    userId,
    date: payload.date,
    workScheduleId: payload.workScheduleId,
    trackingDeviceId: payload.trackingDeviceId,
    startAt,
    startLat,
    startLng,
    startSelfieId: payload.startSelfieId ?? null,
    endAt: null,
    endLat: null,
    endLng: null,
    autoEndAt,
    status: 'onDuty',
    hasClockSkew: false,
  };
}

function applyEnd(workDay, {endAt, endLat = null, endLng = null}) {
  // The earliest end stands, whether the other one is manual or automatic.
  return workDay.endAt && toTimeMs(workDay.endAt) < toTimeMs(endAt)
    ? workDay
    : {...workDay, status: 'ended', endAt, endLat, endLng};
}

const TRANSITIONS = {
  end: applyEnd,
  explain: applyExplanation,
  transferTracking: (workDay, {trackingDeviceId}) => ({
    ...workDay,
    trackingDeviceId,
  }),
  reportInterruption: workDay => workDay,
};

/** `context.autoEndAt` is the bound that the phone derived for a start. */
export function applyWorkDayCommand(workDay, payload, context) {
  if (payload.action === 'start') {
    return applyStart(workDay, payload, context);
  }
  return workDay && TRANSITIONS[payload.action](workDay, payload);
}
