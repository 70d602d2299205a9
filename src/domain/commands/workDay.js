import {toTimeMs} from '../time';
import {applyExplanation} from './explanation';

function applyStart(workDay, payload, {userId, autoEndAt}) {
  const {startAt, startLat, startLng} = payload;
  if (workDay) {
    // A second start for a date merges; the earlier one stands.
    return toTimeMs(startAt) < toTimeMs(workDay.startAt)
      ? {...workDay, startAt, startLat, startLng}
      : workDay;
  }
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

/** `context.autoEndAt` is the bound that the phone derived for a start. */
export function applyWorkDayCommand(workDay, payload, context) {
  switch (payload.action) {
    case 'start':
      return applyStart(workDay, payload, context);
    case 'end':
      return workDay && applyEnd(workDay, payload);
    case 'explain':
      return workDay && applyExplanation(workDay, payload);
    case 'transferTracking':
      return (
        workDay && {...workDay, trackingDeviceId: payload.trackingDeviceId}
      );
    default:
      return workDay;
  }
}
