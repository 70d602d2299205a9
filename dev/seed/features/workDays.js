import {toTimestamp} from '../../../src/domain/time';
import {planSelfie} from '../selfies';

const GAP_PROBABILITY = 0.15;
const GAP_SAMPLE_COUNT = 7;
const LOW_ACCURACY_PROBABILITY = 0.005;
const FORGOTTEN_END_PROBABILITY = 0.04;
// About 5 m.
const MAX_NOISE_MICRODEGREES = 50;

function planStart(day, {schedule}) {
  const {lat, lng} = day.track[0].position;
  const photo = day.random.isBelow(0.7) ? planSelfie(day) : undefined;
  return {
    timeMs: day.startMs,
    entity: 'workDay',
    payload: {
      action: 'start',
      id: day.workDayId,
      date: day.date,
      workScheduleId: schedule.id,
      trackingDeviceId: day.member.id,
      startAt: toTimestamp(day.startMs),
      startLat: lat,
      startLng: lng,
      accuracyM: 10,
      startSelfieId: photo?.id,
    },
    photo,
  };
}

function planPoint({member, random, workDayId}, {timeMs, position}) {
  const getNoise = () =>
    random.getInteger(-MAX_NOISE_MICRODEGREES, MAX_NOISE_MICRODEGREES) / 1e6;
  return {
    timeMs,
    entity: 'locationPoint',
    payload: {
      action: 'create',
      id: random.createId(),
      workDayId,
      deviceId: member.id,
      lat: position.lat + getNoise(),
      lng: position.lng + getNoise(),
      accuracyM: random.isBelow(LOW_ACCURACY_PROBABILITY)
        ? random.getInteger(120, 400)
        : random.getInteger(5, 24),
      recordedAt: toTimestamp(timeMs),
    },
  };
}

/** On some days location is turned off for a while. */
function planTracking(day) {
  const points = day.track.slice(1).map(sample => planPoint(day, sample));
  if (
    points.length <= GAP_SAMPLE_COUNT ||
    !day.random.isBelow(GAP_PROBABILITY)
  ) {
    return points;
  }
  const gapIndex = day.random.getInteger(0, points.length - GAP_SAMPLE_COUNT);
  const {timeMs} = points[gapIndex];
  return points.toSpliced(gapIndex, GAP_SAMPLE_COUNT, {
    timeMs,
    entity: 'workDay',
    payload: {
      action: 'reportInterruption',
      id: day.workDayId,
      cause: 'locationOff',
      occurredAt: toTimestamp(timeMs),
    },
  });
}

function planEnd({endMs, track, workDayId}) {
  const {lat, lng} = track.at(-1).position;
  return {
    timeMs: endMs,
    entity: 'workDay',
    payload: {
      action: 'end',
      id: workDayId,
      endAt: toTimestamp(endMs),
      endLat: lat,
      endLng: lng,
      accuracyM: 10,
    },
  };
}

export const workDaysSeed = {
  planDay: (day, company) => [
    planStart(day, company),
    ...planTracking(day),
    ...(day.random.isBelow(FORGOTTEN_END_PROBABILITY) ? [] : [planEnd(day)]),
  ],
};
