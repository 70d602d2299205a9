import {createUser} from '../../../dev/testing/companyRecords';
import {createOnDutyContext} from '../../../dev/testing/createOnDutyContext';
import {createTestContext} from '../../../dev/testing/createTestContext';
import {createDispatchRecord} from '../../../dev/testing/dispatchRecords';
import {selectDispatches, selectIsStopPending} from '../selectors/dispatch';
import {
  arriveAtStop,
  cancelDispatch,
  createDispatch,
  deliverStop,
  reopenStop,
  skipStop,
} from './dispatch';

const user = createUser();
const DISPATCH = createDispatchRecord({assigneeId: user.id});
const [STOP] = DISPATCH.stops;
const records = {
  dispatch: [DISPATCH],
  client: [{id: 'client1', name: 'Café Aurora', lat: 48.01, lng: 11}],
};

const getFirstStop = context => context.select(selectDispatches)[0].stops[0];

it.each([
  [
    'create',
    createDispatch({
      id: 'new',
      assigneeId: user.id,
      date: '2027-03-10',
      clientIds: ['client1'],
      note: '',
    }),
  ],
  ['arrive', arriveAtStop(DISPATCH.id, STOP)],
  ['deliver', deliverStop(DISPATCH.id, STOP)],
  ['skip', skipStop(DISPATCH.id, STOP, 'Shop closed')],
  ['reopenStop', reopenStop(DISPATCH.id, STOP)],
  ['cancel', cancelDispatch(DISPATCH.id, '')],
])("sends %s in the server's schema", async (action, thunk) => {
  const context = await createTestContext({user, records});

  await context.dispatch(thunk);

  expect(context.server.appliedItems).toMatchObject([{payload: {action}}]);
});

it('keeps an offline mark and its on-duty position across a restart', async () => {
  const context = await createOnDutyContext({user, records});
  context.adapters.location.setPosition({lat: 48, lng: 11});
  await context.setOnline(false);

  await Promise.all([
    context.dispatch(deliverStop(DISPATCH.id, STOP)),
    context.clock.advance(5000),
  ]);
  await context.restart();

  expect(getFirstStop(context)).toMatchObject({
    state: 'delivered',
    lat: 48,
    lng: 11,
    distanceM: 1112,
  });
});

it('marks a stop without a position when no fix arrives', async () => {
  const context = await createOnDutyContext({user, records});
  context.adapters.location.setPosition(null);

  await Promise.all([
    context.dispatch(deliverStop(DISPATCH.id, STOP)),
    context.clock.advance(5000),
  ]);

  expect(getFirstStop(context)).toMatchObject({state: 'delivered', lat: null});
});

it('sends no position off duty', async () => {
  const context = await createTestContext({user, records});

  await context.dispatch(deliverStop(DISPATCH.id, STOP));

  expect(context.server.receivedItems[0].payload).toEqual({
    action: 'deliver',
    id: 'dispatch',
    seq: 1,
    deliveredAt: '2027-03-10T10:00:00.000Z',
  });
});

it('clamps the delivery to the arrival when the clock has moved back', async () => {
  const context = await createTestContext({user, records});
  const arrivedStop = {...STOP, arrivedAt: '2027-03-10T11:00:00Z'};

  await context.dispatch(deliverStop(DISPATCH.id, arrivedStop));

  expect(getFirstStop(context).deliveredAt).toBe('2027-03-10T11:00:00.000Z');
});

it('clamps the reopening to the skip when the clock has moved back', async () => {
  const context = await createTestContext({user, records});
  const skippedStop = {...STOP, skippedAt: '2027-03-10T11:00:00Z'};

  await context.dispatch(reopenStop(DISPATCH.id, skippedStop));

  expect(context.server.receivedItems[0].payload.reopenedAt).toBe(
    '2027-03-10T11:00:00.000Z',
  );
});

it('reports only the marked stop as not synced', async () => {
  const context = await createTestContext({user, records});
  await context.setOnline(false);

  await context.dispatch(deliverStop(DISPATCH.id, STOP));

  expect(
    [1, 2].map(seq => context.select(selectIsStopPending, DISPATCH.id, seq)),
  ).toEqual([true, false]);
});
