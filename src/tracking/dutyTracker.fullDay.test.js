import {WORK_SCHEDULE} from '../../dev/testing/companyRecords';
import {
  createOnDutyContext,
  parseTime,
  START_FIX,
} from '../../dev/testing/createOnDutyContext';
import {
  killProcessUntil,
  listInterruptions,
  listPointTimes,
  runUntil,
  suspendUntil,
} from '../../dev/testing/trackingSteps';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../domain/time';
import {endWorkDay} from '../store/commands/workDay';

describe('a 9-hour day with slow fixes, suspensions and two process deaths', () => {
  const INTERVAL_MS = 2 * MINUTE_MS;
  let context;
  let pointTimesMs;

  const roundToDeadline = timeMs =>
    Math.round(timeMs / INTERVAL_MS) * INTERVAL_MS;

  function listDeadlines(firstTime, lastTime) {
    const length =
      (parseTime(lastTime) - parseTime(firstTime)) / INTERVAL_MS + 1;
    return Array.from(
      {length},
      (_, index) => parseTime(firstTime) + index * INTERVAL_MS,
    );
  }

  beforeAll(async () => {
    context = await createOnDutyContext({
      time: '2027-03-10T08:00:00Z',
      records: {workSchedule: [{...WORK_SCHEDULE, workStart: '08:00'}]},
    });
    const {appState, location} = context.adapters;
    appState.setActive(false);
    location.setCachedFix({...START_FIX, timestampMs: parseTime('05:00')});
    location.setFirstFixDelay(8 * SECOND_MS);
    await runUntil(context, '09:01');
    await suspendUntil(context, '09:10:05');
    await runUntil(context, '10:59:50');
    await killProcessUntil(context, '11:15');
    location.setFirstFixDelay(35 * SECOND_MS);
    await runUntil(context, '13:01');
    await context.setOnline(false);
    await suspendUntil(context, '13:20:30');
    location.setFirstFixDelay(15 * SECOND_MS);
    await runUntil(context, '15:00:02');
    await killProcessUntil(context, '15:00:04');
    await runUntil(context, '17:00:30');
    location.setFirstFixDelay(0);
    await context.dispatch(endWorkDay());
    await runUntil(context, '19:00');
    await context.setOnline(true);
    pointTimesMs = listPointTimes(context).map(parseTime);
  });

  it('has one point per reachable deadline and none off duty', () => {
    expect(pointTimesMs.map(roundToDeadline)).toEqual([
      ...listDeadlines('08:02', '09:00'),
      ...listDeadlines('09:10', '10:58'),
      ...listDeadlines('11:16', '13:00'),
      ...listDeadlines('13:22', '17:00'),
    ]);
  });

  it('has every point within 20 s of its deadline', () => {
    const offsetsMs = pointTimesMs.map(timeMs =>
      Math.abs(timeMs - roundToDeadline(timeMs)),
    );

    expect(Math.max(...offsetsMs)).toBeLessThanOrEqual(20 * SECOND_MS);
  });

  it('explains each gap', () => {
    expect(listInterruptions(context)).toEqual([
      'appStopped 09:02:00',
      'appStopped 11:00:00',
      'appStopped 13:02:00',
    ]);
  });

  it('has the watch open for at most a quarter of the day', () => {
    expect(context.adapters.location.getWatchDurationMs()).toBeLessThanOrEqual(
      (9 * HOUR_MS) / 4,
    );
  });
});
