import {getStopClosedAt, listStopItems} from './dispatches';
import {sortBy} from './sorting';
import {toTimeMs} from './time';
import {createPeriodPredicate} from './timelinePeriod';
import {findLastKnownPoint, findPointAt} from './timelineTrack';

/**
 * @typedef {object} TimelineRow
 * @property {string} id
 * @property {string} type
 * @property {number} timeMs
 * @property {import('./timelineTrack').TimelinePoint[]} points Where it happened, if known.
 * @property {object} [record] The record, gap or dwell period behind the row.
 */

const POINT_FLAGS = ['mocked', 'lowAccuracy', 'impossibleJump'];

function createRow(type, instant, {record, points}) {
  const timeMs = toTimeMs(instant);
  const id = `${type}:${record?.id ?? timeMs}`;
  return {id, type, timeMs, record, points: points.filter(Boolean)};
}

function listStartRows({workDay, points}) {
  return workDay
    ? [
        createRow('start', workDay.startAt, {
          record: workDay,
          points: [findPointAt(points, workDay.startAt)],
        }),
      ]
    : [];
}

function listVisitRows({visits, points}) {
  return sortBy(visits, visit => toTimeMs(visit.checkInAt)).map(
    (visit, index) => ({
      ...createRow('visit', visit.checkInAt, {
        record: visit,
        points: [findPointAt(points, visit.checkInAt)],
      }),
      visitNumber: index + 1,
    }),
  );
}

/** For records without a position. Each appears at the first of its instants in the period. */
function listRecordRows({period, points}, type, records, getInstants) {
  const isInPeriod = createPeriodPredicate(period);
  return records.flatMap(record => {
    const instant = getInstants(record).find(
      candidate => candidate && isInPeriod(candidate),
    );
    return instant
      ? [
          createRow(type, instant, {
            record,
            points: [findLastKnownPoint(points, instant)],
          }),
        ]
      : [];
  });
}

function listDispatchStopRows(day) {
  const stops = day.dispatches.flatMap(listStopItems);
  const getInstants = stop => [stop.arrivedAt, getStopClosedAt(stop)];
  return listRecordRows(day, 'dispatchStop', stops, getInstants).map(row =>
    row.record.locatedAt ? {...row, points: [row.record]} : row,
  );
}

function listUnscheduledStopRows({summary}) {
  return (summary?.dwellPeriods ?? [])
    .filter(period => period.visitId === null)
    .map(period =>
      createRow('unscheduledStop', period.startAt, {
        record: period,
        points: [period],
      }),
    );
}

/** One row for each flag, however many points have it. */
function listFlagRows({points}) {
  return POINT_FLAGS.flatMap(flag => {
    const flaggedPoints = points.filter(point => point.flag === flag);
    return flaggedPoints.length > 0
      ? [createRow(flag, flaggedPoints[0].timeMs, {points: flaggedPoints})]
      : [];
  });
}

/** An open day has its latest position instead of an end. */
function listEndRows({workDay, points}) {
  const lastPoint = points.at(-1);
  if (workDay?.endAt) {
    const point =
      findPointAt(points, workDay.endAt) ??
      findLastKnownPoint(points, workDay.endAt);
    return [
      createRow('end', workDay.endAt, {record: workDay, points: [point]}),
    ];
  }
  return lastPoint
    ? [
        createRow('latestPosition', lastPoint.timeMs, {
          record: workDay,
          points: [lastPoint],
        }),
      ]
    : [];
}

function listGapRows({summary, points}) {
  return (summary?.gaps ?? []).map(gap =>
    createRow('gap', gap.startAt, {
      record: gap,
      points: [
        findPointAt(points, gap.startAt),
        findPointAt(points, gap.endAt),
      ],
    }),
  );
}

/**
 * Lists one user's date in order of time. Simultaneous rows keep the order below.
 *
 * @param {object} day `visits` are those of `workDay`; `tasks`, `orders`,
 *   `payments` and `dispatches` are the user's, of any date. `workDay` and
 *   `summary` can be null.
 * @returns {TimelineRow[]}
 */
export function listTimelineRows(day) {
  const rows = [
    ...listStartRows(day),
    ...listVisitRows(day),
    ...listRecordRows(day, 'task', day.tasks, task => [
      task.startedAt,
      task.endedAt,
    ]),
    ...listRecordRows(day, 'order', day.orders, order => [order.submittedAt]),
    ...listRecordRows(day, 'payment', day.payments, payment => [
      payment.recordedAt,
    ]),
    ...listDispatchStopRows(day),
    ...listUnscheduledStopRows(day),
    ...listFlagRows(day),
    ...listEndRows(day),
    ...listGapRows(day),
  ];
  return sortBy(rows, row => row.timeMs);
}
