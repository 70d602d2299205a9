import {createFakeClock} from '../../dev/fakes/createFakeClock';
import {createUser} from '../../dev/testing/companyRecords';
import {createTestContext} from '../../dev/testing/createTestContext';
import {enqueuePoint} from '../../dev/testing/sampleCommands';
import {syncNow} from '../store/commands/queue';
import {selectQueueItems} from '../store/selectors/queue';
import {selectRecordList} from '../store/selectors/records';

async function syncAt(context, instant) {
  context.clock.setTime(Date.parse(instant));
  await context.dispatch(syncNow());
}

it('deletes expired records from storage and keeps open ones', async () => {
  const user = createUser();
  const task = [
    {id: 'finished', assigneeId: user.id, status: 'done'},
    {id: 'open', assigneeId: user.id, status: 'todo'},
  ];
  const context = await createTestContext({user, records: {task}});

  await syncAt(context, '2027-05-12T10:00:00Z');
  await context.setOnline(false);
  await context.restart();

  expect(context.select(selectRecordList, 'task')).toMatchObject([
    {id: 'open'},
  ]);
});

it("keeps a recent record when the phone's clock is a year ahead", async () => {
  const user = createUser();
  const task = [{id: 'finished', assigneeId: user.id, status: 'done'}];
  const clock = createFakeClock(Date.parse('2028-03-10T10:00:00Z'));

  const context = await createTestContext({
    user,
    records: {task},
    adapters: {clock},
  });

  expect(context.select(selectRecordList, 'task')).toHaveLength(1);
});

it('deletes the local copy of a point after two days', async () => {
  const context = await createTestContext();
  await context.dispatch(enqueuePoint());

  await syncAt(context, '2027-03-12T10:00:00Z');

  expect(context.select(selectRecordList, 'locationPoint')).toEqual([]);
});

it('keeps an unsent point in the queue however old it is', async () => {
  const context = await createTestContext();
  context.server.failRequests({path: '/sync'});
  await context.dispatch(enqueuePoint());

  await syncAt(context, '2027-03-30T10:00:00Z');

  expect(context.select(selectQueueItems)).toHaveLength(1);
});
