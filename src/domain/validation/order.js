import * as yup from 'yup';
import {parseAmount} from '../amountText';
import {calculateOrderTotal} from '../money';
import {countItems, toItems, toLines} from '../orderLines';
import {listItemsWithAssignment} from '../orders';
import {MAX_AMOUNT} from './amount';
import {noteSchema, shortTextSchema} from './text';
import {toUnitPriceText, unitPriceSchema} from './unitPrice';

export const MAX_QTY = 1_000_000;
const MAX_ITEM_COUNT = 500;

// Each line is validated once, as it is added, and not again on every keystroke.
const linesSchema = yup
  .array()
  .test({
    name: 'itemCount',
    message: 'orders:validation.tooManyItems',
    params: {maxCount: MAX_ITEM_COUNT},
    test: lines => countItems(lines) <= MAX_ITEM_COUNT,
  })
  .test({
    name: 'total',
    message: 'orders:validation.totalTooLarge',
    params: {maxAmount: MAX_AMOUNT},
    test: lines => calculateOrderTotal(lines) <= MAX_AMOUNT,
  });

const requireItem = message =>
  linesSchema.test('hasItem', message, lines => countItems(lines) > 0);

/** A draft needs only its client. */
export const draftSchema = yup.object({
  clientId: yup.string().required('orders:validation.clientRequired'),
  lines: linesSchema,
  note: noteSchema,
});

export const orderSchema = draftSchema.shape({
  userId: yup.string().when('type', {
    is: 'allocation',
    then: schema => schema.required('orders:validation.assigneeRequired'),
  }),
  lines: requireItem('orders:validation.itemRequired'),
  note: noteSchema.when('type', {
    is: 'breakage',
    then: schema => schema.required('orders:errors.breakageNoteRequired'),
  }),
});

export const allocationSubmissionSchema = yup.object({
  lines: requireItem('orders:validation.allocationEmpty'),
  note: noteSchema,
});

export const itemSchema = yup.object({
  product: shortTextSchema.required(),
  qty: yup.number().integer().min(1).max(MAX_QTY),
  unitPrice: unitPriceSchema,
});

/** Converts an order, or the few fields that a new one starts with, to form values. */
export function toOrderFormValues({
  clientId = '',
  type = 'adhoc',
  items = [],
  assignedItems,
  note,
}) {
  const lines = toLines(listItemsWithAssignment({items, assignedItems}));
  return {clientId, type, userId: '', lines, note: note ?? ''};
}

export function toOrderFields({clientId, type, lines, note}) {
  return {clientId, type, items: toItems(lines), note: note.trim() || null};
}

export function toItemFormValues({product = '', qty, unitPrice}) {
  return {
    product,
    qty: qty || 1,
    unitPrice: unitPrice === undefined ? '' : toUnitPriceText(unitPrice),
  };
}

export function toItemFields({product, qty, unitPrice}) {
  return {
    product: product.trim(),
    qty,
    unitPrice: Number(parseAmount(unitPrice)),
  };
}
