import {act, fireEvent, screen} from '@testing-library/react-native';
import {createUser, WORK_SCHEDULE} from '../../../dev/testing/companyRecords';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {renderApp} from '../../../dev/testing/renderApp';
import {
  createTimelinePoint,
  createWorkDayRecord,
  toInstant,
} from '../../../dev/testing/timelineRecords';

const LUIS = createUser({name: 'Luis Soto'});
const PATH = `/users/${LUIS.id}/timeline`;
const WORK_DAY = createWorkDayRecord({
  userId: LUIS.id,
  workScheduleId: WORK_SCHEDULE.id,
});
const GAP = {
  startAt: toInstant('09:00'),
  endAt: toInstant('10:00'),
  cause: 'locationOff',
};
const RESPONSE = {
  workDay: WORK_DAY,
  period: {startAt: toInstant('00:00'), endAt: '2027-03-11T00:00:00Z'},
  points: [createTimelinePoint('09:00')],
  events: [{type: 'start', record: WORK_DAY}],
  plannedVisits: [],
  summary: {
    distanceM: 0,
    coverageRatio: 0,
    dwellPeriods: [],
    gaps: [GAP],
    legs: [],
  },
};

let context;

/** Opens the timeline of Luis as an admin, in a build without a map. */
async function openTimeline({user = LUIS, fault} = {}) {
  context = await createTestContext({
    role: 'admin',
    records: {user: [user]},
    adapters: {MapView: null},
  });
  context.server.setRoute(`GET ${PATH}`, () => ({body: RESPONSE}));
  if (fault) {
    context.server.failRequests({path: PATH, ...fault});
  }
  const {openLink} = await renderApp(context);
  await openLink(`fieldstride://timeline/${LUIS.id}`);
  await act(context.waitUntilIdle);
}

it('lists a gap with its cause without a map', async () => {
  await openTimeline();

  expect(await screen.findByText('Location was turned off')).toBeOnTheScreen();
});

it('does not present an erased track as a gap', async () => {
  await openTimeline({user: {...LUIS, erasedAt: toInstant('09:30')}});

  await screen.findByText(/locations and photos were erased/);

  expect(screen.queryByText('No location for 1 h')).toBeNull();
});

it('loads on retry after a server error', async () => {
  await openTimeline({fault: {status: 500}});
  const retryButton = await screen.findByText('Try again');
  context.server.clearFaults();

  fireEvent.press(retryButton);

  expect(await screen.findByText('Started the day')).toBeOnTheScreen();
});

it('dates the last response when the periodic refetch fails', async () => {
  await openTimeline();
  await screen.findByText('Started the day');
  context.server.failRequests({path: PATH, status: 500});

  await act(() => context.clock.advance(2 * 60_000));

  expect(
    await screen.findByText(/Last updated from the server/),
  ).toBeOnTheScreen();
});
