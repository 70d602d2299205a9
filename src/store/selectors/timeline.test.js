import {
  createOnDutyContext,
  parseTime,
} from '../../../dev/testing/createOnDutyContext';
import {
  createTimelinePoint,
  createWorkDayRecord,
  toInstant,
} from '../../../dev/testing/timelineRecords';
import {endWorkDay} from '../commands/workDay';
import {timelineApi} from '../endpoints/timeline';
import {selectTimeline} from './timeline';

const DATE = '2027-03-10';
const REPORT_DAY = createWorkDayRecord({userId: 'report'});
const START_EVENT = {type: 'start', record: REPORT_DAY};
const PAYMENT_EVENT = {
  type: 'payment',
  record: {
    id: 'payment',
    userId: 'report',
    recordedAt: toInstant('09:01'),
    version: 2,
  },
};

let context;

beforeEach(async () => {
  context = await createOnDutyContext({role: 'manager'});
});

function getTimeline(overrides) {
  return context.select(selectTimeline, {
    userId: context.user.id,
    date: DATE,
    timeMs: context.clock.getTime(),
    ...overrides,
  });
}

const listRowTypes = overrides =>
  getTimeline(overrides).rows.map(row => row.type);

/** Resolves to the selector's parameters for the fetched timeline. */
async function fetchReportTimeline(overrides) {
  const body = {
    workDay: null,
    period: {startAt: toInstant('00:00'), endAt: '2027-03-11T00:00:00Z'},
    points: [],
    events: [],
    summary: {gaps: [], dwellPeriods: []},
    ...overrides,
  };
  context.server.setRoute('GET /users/report/timeline', () => ({body}));
  const {data} = await context.dispatch(
    timelineApi.endpoints.getTimeline.initiate({userId: 'report', date: DATE}),
  );
  return {userId: 'report', response: data};
}

it("builds a report's rows from the records of the response", async () => {
  const params = await fetchReportTimeline({
    workDay: REPORT_DAY,
    points: [createTimelinePoint('09:02')],
    events: [START_EVENT, PAYMENT_EVENT],
  });

  expect(listRowTypes(params)).toEqual(['start', 'payment', 'latestPosition']);
});

it('lists the records of a date without a work day', async () => {
  const params = await fetchReportTimeline({events: [PAYMENT_EVENT]});

  expect(listRowTypes(params)).toEqual(['payment']);
});

it("keeps a report's records out of the user's own day", async () => {
  await fetchReportTimeline({events: [PAYMENT_EVENT]});

  expect(listRowTypes()).toEqual(['start', 'latestPosition']);
});

it('includes the points recorded offline', async () => {
  await context.setOnline(false);

  await context.clock.advance(4 * 60_000);

  expect(getTimeline().points).toHaveLength(3);
});

it('includes an end that is still queued', async () => {
  await context.setOnline(false);
  await context.clock.advance(2 * 60_000);

  await context.dispatch(endWorkDay());

  expect(listRowTypes()).toEqual(['start', 'end']);
});

it('derives the auto-end', () => {
  const {rows} = getTimeline({timeMs: parseTime('19:00')});

  expect(rows.at(-1)).toMatchObject({type: 'end', timeMs: parseTime('17:30')});
});
