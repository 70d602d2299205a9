import {v7 as uuidv7} from 'uuid';

export function createLeaveRecord(overrides) {
  return {
    id: uuidv7(),
    userId: 'employee',
    type: 'casual',
    fromDate: '2027-03-15',
    toDate: '2027-03-16',
    reason: 'Family visit',
    status: 'pending',
    createdAt: '2027-03-10T09:00:00Z',
    ...overrides,
  };
}
