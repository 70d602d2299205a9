import {v7 as createId} from 'uuid';

const EVENT_TIME = '2027-03-17T09:00:00Z';

async function createRecord(member, entity, fields) {
  const id = createId();
  await member.sendCommand(entity, {action: 'create', id, ...fields});
  return id;
}

export const createProduct = (company, fields) =>
  createRecord(company.manager, 'product', fields);

export function createOrder(member, overrides) {
  return createRecord(member, 'order', {
    type: 'adhoc',
    status: 'submitted',
    items: [{product: 'Iced tea', qty: 3, unitPrice: 2.5}],
    createdAt: EVENT_TIME,
    ...overrides,
  });
}

export function createPayment(member, overrides) {
  return createRecord(member, 'payment', {
    amount: 100,
    method: 'cash',
    recordedAt: EVENT_TIME,
    ...overrides,
  });
}
