import {createDispatchRecord} from '../../../dev/testing/dispatchRecords';
import {toInstant} from '../../../dev/testing/timelineRecords';
import {applyDispatchCommand} from './dispatch';

const CONTEXT = {userId: 'manager', distanceM: 40};
const ARRIVE = {action: 'arrive', seq: 1, arrivedAt: toInstant('10:00')};
const DELIVER = {action: 'deliver', seq: 1, deliveredAt: toInstant('10:10')};
const SKIP = {
  action: 'skip',
  seq: 2,
  skippedAt: toInstant('11:00'),
  reason: 'Shop closed',
};
const REOPEN = {action: 'reopenStop', seq: 2, reopenedAt: toInstant('12:00')};
const CANCEL = {action: 'cancel', cancelledAt: toInstant('09:00')};

const applyCommands = (payloads, dispatch = createDispatchRecord()) =>
  payloads.reduce(
    (record, payload) => applyDispatchCommand(record, payload, CONTEXT),
    dispatch,
  );

it('creates a planned dispatch with numbered pending stops', () => {
  const payload = {
    action: 'create',
    id: 'dispatch',
    assigneeId: 'employee',
    date: '2027-03-10',
    stops: [{clientId: 'client1'}, {clientId: 'client2'}],
    createdAt: toInstant('08:00'),
  };

  expect(applyDispatchCommand(undefined, payload, CONTEXT)).toEqual(
    createDispatchRecord(),
  );
});

it('starts the dispatch with a mark on any stop', () => {
  expect(applyCommands([SKIP])).toMatchObject({
    status: 'inProgress',
    startedAt: '2027-03-10T11:00:00Z',
  });
});

it('completes the dispatch at the latest mark once every stop is closed', () => {
  expect(applyCommands([SKIP, DELIVER])).toMatchObject({
    status: 'completed',
    completedAt: '2027-03-10T11:00:00Z',
  });
});

it("keeps the first position among a stop's marks", () => {
  const {stops} = applyCommands([
    {...ARRIVE, lat: 48, lng: 11},
    {...DELIVER, lat: 48.01, lng: 11},
  ]);

  expect(stops[0]).toMatchObject({lat: 48, lng: 11, distanceM: 40});
});

it('ignores a skip of a delivered stop', () => {
  const {stops} = applyCommands([DELIVER, {...SKIP, seq: 1}]);

  expect(stops[0].state).toBe('delivered');
});

it('starts at the earliest mark, whatever their order', () => {
  expect(applyCommands([SKIP, ARRIVE]).startedAt).toBe(toInstant('10:00'));
});

it('resumes a completed dispatch when a stop is reopened', () => {
  expect(applyCommands([DELIVER, SKIP, REOPEN])).toMatchObject({
    status: 'inProgress',
    completedAt: null,
    stops: [{state: 'delivered'}, {state: 'pending', skipReason: null}],
  });
});

it('ignores the cancellation of a completed dispatch', () => {
  expect(applyCommands([DELIVER, SKIP, CANCEL]).status).toBe('completed');
});

it('clears and flags a cancellation that a mark follows', () => {
  expect(applyCommands([CANCEL, DELIVER])).toMatchObject({
    status: 'inProgress',
    cancelledAt: null,
    workedAfterCancellation: true,
  });
});

it('keeps a cancellation when a mark that preceded it is applied again', () => {
  expect(applyCommands([ARRIVE, CANCEL, ARRIVE]).status).toBe('cancelled');
});

it('changes nothing when the record already includes the commands', () => {
  const payloads = [ARRIVE, DELIVER, SKIP, REOPEN];
  const confirmed = applyCommands(payloads);

  expect(applyCommands(payloads, confirmed)).toEqual(confirmed);
});
