import {
  createAllocationRecord,
  createOrderItem,
  createOrderRecord,
} from '../../dev/testing/salesRecords';
import {
  canAcknowledgeOrder,
  canCancelOrder,
  canSubmitOrder,
  listItemsWithAssignment,
  listOrderEvents,
  listOrderFlags,
} from './orders';

const USERS = {
  owner: {id: 'owner', role: 'employee'},
  'owning manager': {id: 'owner', role: 'manager'},
  'owning admin': {id: 'owner', role: 'admin'},
  supervisor: {id: 'manager', role: 'manager'},
};

it.each([
  ['owner', 'draft', true],
  ['owner', 'assigned', true],
  ['owner', 'submitted', false],
  ['supervisor', 'assigned', false],
])('%s can submit an order with status %s: %s', (user, status, expected) => {
  expect(canSubmitOrder(createOrderRecord({status}), USERS[user])).toBe(
    expected,
  );
});

it.each([
  ['supervisor', 'submitted', true],
  ['owning admin', 'submitted', true],
  ['owning manager', 'submitted', false],
  ['supervisor', 'assigned', false],
])(
  '%s can acknowledge an order with status %s: %s',
  (user, status, expected) => {
    expect(canAcknowledgeOrder(createOrderRecord({status}), USERS[user])).toBe(
      expected,
    );
  },
);

it.each([
  ['owner', 'submitted', true],
  ['owner', 'acknowledged', false],
  ['supervisor', 'acknowledged', true],
  ['supervisor', 'cancelled', false],
])('%s can cancel an order with status %s: %s', (user, status, expected) => {
  expect(canCancelOrder(createOrderRecord({status}), USERS[user])).toBe(
    expected,
  );
});

it('does not let the owner cancel an allocation', () => {
  expect(canCancelOrder(createAllocationRecord(), USERS.owner)).toBe(false);
});

it('pairs each assigned item with its submitted quantity', () => {
  const order = createAllocationRecord({
    assignedItems: [
      createOrderItem({product: 'Cola'}),
      createOrderItem({qty: 5}),
    ],
    items: [createOrderItem({qty: 4})],
  });

  expect(listItemsWithAssignment(order)).toMatchObject([
    {product: 'Cola', assignedQty: 3, qty: 0},
    {product: 'Iced tea', assignedQty: 5, qty: 4},
  ]);
});

it.each([
  [[], {items: [createOrderItem({cataloguePrice: 2.5})]}],
  [['belowCatalogue'], {items: [createOrderItem({cataloguePrice: 2.51})]}],
  [['lowered'], {assignedItems: [createOrderItem({qty: 4})]}],
  [['afterCancellation'], {submittedAfterCancellation: true}],
])('raises the flags %j', (expected, overrides) => {
  expect(listOrderFlags(createOrderRecord(overrides))).toEqual(expected);
});

it.each([
  [['submitted'], createOrderRecord()],
  [
    ['draft', 'submitted'],
    createOrderRecord({createdAt: '2027-03-09T09:00:00Z'}),
  ],
  [
    ['assigned', 'cancelled'],
    createAllocationRecord({cancelledAt: '2027-03-10T10:00:00Z'}),
  ],
])('lists the history %j', (expected, order) => {
  expect(listOrderEvents(order).map(event => event.status)).toEqual(expected);
});
