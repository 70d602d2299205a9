import {createTestContext} from '../../../dev/testing/createTestContext';
import {SECOND_MS} from '../../domain/time';
import {enqueueCommand} from '../commands/enqueueCommand';
import {syncNow} from '../commands/queue';
import {selectQueueItems} from '../selectors/queue';
import {selectRecordList} from '../selectors/records';
import {recordsApi} from './records';

const VISIT = {
  id: '01960000-0000-7000-8000-0000000000e1',
  userId: 'another-user',
  status: 'open',
  checkInAt: '2027-03-10T09:30:00Z',
  version: 7,
};

let context;

beforeEach(async () => {
  context = await createTestContext();
});

const listVisits = () => context.select(selectRecordList, 'visit');

function loadPage(items, options) {
  context.server.setRoute('GET /visits', () => ({
    body: {items, nextCursor: 'next'},
  }));
  return context.dispatch(
    recordsApi.endpoints.listRecords.initiate(
      {entity: 'visit', filters: {from: '2027-03-01'}},
      options,
    ),
  );
}

it('requests the next page with the filters and the cursor', async () => {
  await loadPage([VISIT]);

  await loadPage([], {direction: 'forward'});

  expect(context.server.requests.at(-1).params).toEqual({
    from: '2027-03-01',
    cursor: 'next',
  });
});

it.each([
  [6, 'open'],
  [8, 'closed'],
])(
  'holding version 7 and receiving %i, shows status %s',
  async (version, status) => {
    await loadPage([VISIT]);

    await loadPage([{...VISIT, status: 'closed', version}]);

    expect(listVisits()).toMatchObject([{status}]);
  },
);

it('does not persist a paged record', async () => {
  await loadPage([VISIT]);

  await context.restart();

  expect(listVisits()).toEqual([]);
});

it('keeps the result of a command that no pull delivers', async () => {
  await loadPage([VISIT]);
  context.server.putRecord('visit', VISIT);

  await context.dispatch(
    enqueueCommand('visit', {
      action: 'checkOut',
      id: VISIT.id,
      checkOutAt: '2027-03-10T10:00:00Z',
    }),
  );

  expect(context.select(selectQueueItems)).toEqual([]);
  expect(listVisits()).toMatchObject([{status: 'closed'}]);
});

it('drops paged records at a reset', async () => {
  await loadPage([VISIT]);

  context.server.invalidateCursors();
  await context.dispatch(syncNow());

  expect(listVisits()).toEqual([]);
});

it('discards a page that was requested before a reset', async () => {
  context.server.failRequests({path: '/visits', delayMs: SECOND_MS});
  loadPage([VISIT]);
  await context.waitUntilIdle();

  context.server.invalidateCursors();
  await context.dispatch(syncNow());
  await context.clock.advance(SECOND_MS);

  expect(listVisits()).toEqual([]);
});
