import {v7 as uuidv7} from 'uuid';

/** A task that `manager` assigned to `employee` on the test clock's first morning. */
export function createTaskRecord(overrides) {
  return {
    id: uuidv7(),
    assigneeId: 'employee',
    createdById: 'manager',
    title: 'Set up spring display',
    details: null,
    dueDate: null,
    status: 'todo',
    statusChangedAt: '2027-03-10T09:00:00Z',
    date: '2027-03-10',
    createdAt: '2027-03-10T09:00:00Z',
    startedAt: null,
    endedAt: null,
    note: null,
    cancelledAt: null,
    cancelledById: null,
    cancelReason: null,
    workedAfterCancellation: false,
    ...overrides,
  };
}
