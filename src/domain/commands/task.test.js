import {createTaskRecord} from '../../../dev/testing/taskRecords';
import {applyTaskCommand} from './task';

const CONTEXT = {userId: 'employee', timeZone: 'UTC'};
const START = {action: 'start', startedAt: '2027-03-10T22:00:00Z'};
const END = {action: 'end', endedAt: '2027-03-10T22:30:00Z', note: null};
const CANCEL = {
  action: 'cancel',
  cancelledAt: '2027-03-10T22:40:00Z',
  reason: null,
};

it("dates a status change in the company's zone", () => {
  const context = {...CONTEXT, timeZone: 'Australia/Brisbane'};

  expect(applyTaskCommand(createTaskRecord(), START, context).date).toBe(
    '2027-03-11',
  );
});

it('does not end a task that has not started', () => {
  expect(applyTaskCommand(createTaskRecord(), END, CONTEXT).status).toBe(
    'todo',
  );
});

it('clears a cancellation that arrives under a queued start', () => {
  const task = applyTaskCommand(createTaskRecord(), CANCEL, CONTEXT);

  expect(applyTaskCommand(task, START, CONTEXT)).toMatchObject({
    status: 'inProgress',
    cancelledAt: null,
    workedAfterCancellation: true,
  });
});

it.each([{action: 'create'}, START, END, CANCEL])(
  'leaves a done task unchanged by $action',
  payload => {
    const task = createTaskRecord({
      status: 'done',
      startedAt: START.startedAt,
      endedAt: END.endedAt,
    });

    expect(applyTaskCommand(task, payload, CONTEXT)).toBe(task);
  },
);
