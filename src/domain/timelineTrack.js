import {isLowAccuracy} from './geo';
import {sortBy} from './sorting';
import {MINUTE_MS, toTimeMs} from './time';

/** @typedef {import('../api/schema').components['schemas']['TimelinePoint'] & {timeMs: number}} TimelinePoint */

/** Between two points farther apart than this, the route is unknown. */
const MAX_POINT_INTERVAL_MS = 6 * MINUTE_MS;

const addTimeMs = point => ({...point, timeMs: toTimeMs(point.recordedAt)});
const isReliable = point => point.flag === null;

/** An impossible jump is found only by the server's analysis. */
function getLocalFlag(point) {
  if (point.mocked) {
    return 'mocked';
  }
  return isLowAccuracy(point) ? 'lowAccuracy' : null;
}

/** The positions that commands carry, which the server stores as points. */
function listEventPoints(workDay, visits) {
  const {startAt, startLat, startLng, endAt, endLat, endLng} = workDay;
  const visitPoints = visits.flatMap(({accuracyM, mocked, ...visit}) => [
    {
      recordedAt: visit.checkInAt,
      lat: visit.checkInLat,
      lng: visit.checkInLng,
      accuracyM,
      mocked,
    },
    {
      recordedAt: visit.checkOutAt,
      lat: visit.checkOutLat,
      lng: visit.checkOutLng,
    },
  ]);
  return [
    {recordedAt: startAt, lat: startLat, lng: startLng},
    ...visitPoints,
    {recordedAt: endAt, lat: endLat, lng: endLng},
  ].filter(point => point.lat !== null);
}

/**
 * Continues the server's track with what only this phone has. A phone sends its
 * points in order, so those are the ones after the server's last.
 *
 * @returns {TimelinePoint[]} Oldest first.
 */
export function mergePoints({serverPoints, localPoints, workDay, visits}) {
  const lastServerPointMs = toTimeMs(serverPoints.at(-1)?.recordedAt ?? 0);
  const endMs = toTimeMs(workDay.endAt ?? workDay.autoEndAt);
  const laterPoints = [...localPoints, ...listEventPoints(workDay, visits)]
    .filter(point => toTimeMs(point.recordedAt) > lastServerPointMs)
    .map(point => ({...point, flag: getLocalFlag(point)}));
  const points = [...serverPoints, ...laterPoints]
    .map(addTimeMs)
    .filter(point => point.timeMs <= endMs);
  return sortBy(points, point => point.timeMs);
}

/**
 * Joins the reliable points into lines. A gap is a segment of its own, between
 * the points on its two sides.
 *
 * @returns {Array<{points: TimelinePoint[], isGap: boolean}>}
 */
export function splitTrack(points) {
  const reliablePoints = points.filter(isReliable);
  const segments = [];
  for (let index = 1; index < reliablePoints.length; index++) {
    const from = reliablePoints[index - 1];
    const to = reliablePoints[index];
    const isGap = to.timeMs - from.timeMs > MAX_POINT_INTERVAL_MS;
    const lastSegment = segments.at(-1);
    if (lastSegment && !lastSegment.isGap && !isGap) {
      lastSegment.points.push(to);
    } else {
      segments.push({points: [from, to], isGap});
    }
  }
  return segments;
}

export function findPointAt(points, instant) {
  const timeMs = toTimeMs(instant);
  return points.find(point => point.timeMs === timeMs);
}

/** Returns where the user was at `instant`; undefined off duty or in a gap. */
export function findLastKnownPoint(points, instant) {
  const timeMs = toTimeMs(instant);
  const recentPoints = points.filter(point => {
    const ageMs = timeMs - point.timeMs;
    return isReliable(point) && ageMs >= 0 && ageMs <= MAX_POINT_INTERVAL_MS;
  });
  return recentPoints.at(-1);
}

/** Returns the dwell period at which `leg` ends, if there is one. */
export function findLegDestination(leg, dwellPeriods) {
  return dwellPeriods.find(period => period.startAt === leg.endAt);
}
