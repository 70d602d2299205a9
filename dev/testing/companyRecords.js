import {v7 as uuidv7} from 'uuid';

const CREATED_AT = '2027-01-04T08:00:00Z';

export const COMPANY = {
  id: '01960000-0000-7000-8000-000000000001',
  name: 'Bluewater Beverages',
  currency: 'USD',
  currencyLocked: false,
  createdAt: CREATED_AT,
};

export const WORK_SCHEDULE = {
  id: '01960000-0000-7000-8000-000000000002',
  workStart: '09:00',
  workEnd: '17:00',
  timeZone: 'UTC',
  workingDays: [1, 2, 3, 4, 5],
  effectiveFrom: CREATED_AT,
};

export function createUser(overrides) {
  return {
    id: uuidv7(),
    companyId: COMPANY.id,
    email: 'maya@bluewater.example',
    name: 'Maya Okafor',
    role: 'employee',
    managerId: null,
    active: true,
    joinedOn: '2027-01-04',
    leftOn: null,
    inactivePeriods: [],
    attendanceRequired: true,
    ...overrides,
  };
}
