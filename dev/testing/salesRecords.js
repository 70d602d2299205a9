import {v7 as uuidv7} from 'uuid';
import {CLIENT_ID} from './sampleCommands';

const EVENT_TIME = '2027-03-10T09:00:00Z';

export const createOrderItem = overrides => ({
  productId: null,
  product: 'Iced tea',
  qty: 3,
  unitPrice: 2.5,
  ...overrides,
});

/** A submitted ad-hoc order of 7.50. */
export const createOrderRecord = overrides => ({
  id: uuidv7(),
  userId: 'owner',
  createdById: 'owner',
  clientId: CLIENT_ID,
  type: 'adhoc',
  status: 'submitted',
  items: [createOrderItem()],
  total: 7.5,
  note: null,
  assignedItems: null,
  date: '2027-03-10',
  createdAt: EVENT_TIME,
  submittedAt: EVENT_TIME,
  ...overrides,
});

/** An allocation of 7.50 that is not yet submitted. */
export const createAllocationRecord = overrides =>
  createOrderRecord({
    createdById: 'manager',
    type: 'allocation',
    status: 'assigned',
    assignedItems: [createOrderItem()],
    submittedAt: null,
    ...overrides,
  });

/** A cash payment of 100. */
export const createPaymentRecord = overrides => ({
  id: uuidv7(),
  userId: 'owner',
  clientId: CLIENT_ID,
  amount: 100,
  method: 'cash',
  reference: null,
  status: 'recorded',
  date: '2027-03-10',
  recordedAt: EVENT_TIME,
  ...overrides,
});
