import {
  createAllocationRecord,
  createOrderItem,
} from '../../../dev/testing/salesRecords';
import {
  allocationSubmissionSchema,
  draftSchema,
  itemSchema,
  orderSchema,
  toItemFields,
  toOrderFormValues,
} from './order';

const createValues = overrides => ({
  clientId: 'client',
  type: 'adhoc',
  userId: '',
  lines: [createOrderItem()],
  note: '',
  ...overrides,
});

it.each([
  ['a breakage order without a note', {type: 'breakage', note: ' '}, 'note'],
  ['an allocation without an assignee', {type: 'allocation'}, 'userId'],
  ['an order without a client', {clientId: ''}, 'clientId'],
  [
    'an order whose only line is left out',
    {lines: [createOrderItem({qty: 0})]},
    'lines',
  ],
  ['501 lines', {lines: Array(501).fill(createOrderItem())}, 'lines'],
  [
    'a total above 10¹²',
    {lines: [createOrderItem({qty: 101, unitPrice: 1e10})]},
    'lines',
  ],
])('rejects %s', async (_name, overrides, path) => {
  await expect(
    orderSchema.validate(createValues(overrides)),
  ).rejects.toMatchObject({path});
});

it('accepts 500 lines', () => {
  expect(
    orderSchema.isValidSync(
      createValues({lines: Array(500).fill(createOrderItem())}),
    ),
  ).toBe(true);
});

it('accepts a breakage draft without lines or a note', () => {
  expect(
    draftSchema.isValidSync(createValues({type: 'breakage', lines: []})),
  ).toBe(true);
});

it('rejects an allocation with every line left out', () => {
  expect(
    allocationSubmissionSchema.isValidSync({
      lines: [createOrderItem({qty: 0})],
    }),
  ).toBe(false);
});

it("prefills an allocation's lines with their highest quantities", () => {
  expect(toOrderFormValues(createAllocationRecord()).lines).toMatchObject([
    {qty: 3, assignedQty: 3},
  ]);
});

it.each([
  {qty: 0},
  {qty: -1},
  {qty: 1.5},
  {qty: 1_000_001},
  {product: ' '},
  {unitPrice: ''},
])('rejects an item with %j', overrides => {
  expect(
    itemSchema.isValidSync({
      product: 'Cola',
      qty: 1,
      unitPrice: '2',
      ...overrides,
    }),
  ).toBe(false);
});

it('reads a unit price with a decimal comma', () => {
  expect(
    toItemFields({product: 'Cola', qty: 1, unitPrice: '12,50'}).unitPrice,
  ).toBe(12.5);
});
