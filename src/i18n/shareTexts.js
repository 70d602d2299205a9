import {calculateLineTotal} from '../domain/money';
import {getOrderedAt, isOrderCounted} from '../domain/orders';
import {isPaymentCounted} from '../domain/payments';
import {getReferenceNumber} from '../domain/referenceNumber';

/**
 * @typedef {object} ShareContext
 * @property {Function} t
 * @property {object} formatters
 * @property {string} companyName
 * @property {string} clientName
 * @property {string} ownerName
 */

/** Joins arrays of lines. Falsy lines are left out. */
function joinParagraphs(paragraphs) {
  return paragraphs.map(lines => lines.filter(Boolean).join('\n')).join('\n\n');
}

// The text is read long after it is sent, so its date is never "Today".
function formatTimestamp(date, instant, {formatFullDate, formatTime}) {
  return `${formatFullDate(date)}, ${formatTime(instant)}`;
}

function formatItem(item, unit, {formatNumber, formatUnitPrice}) {
  const name = unit ? `${item.product} (${unit})` : item.product;
  const lineTotal = formatUnitPrice(calculateLineTotal(item));
  return `${name}\n  ${formatNumber(item.qty)} × ${formatUnitPrice(item.unitPrice)} = ${lineTotal}`;
}

/** @param {ShareContext} context */
export function formatOrderText(order, productsById, context) {
  const {t, formatters, companyName, clientName, ownerName} = context;
  const title = `${t(`orders:typeTitles.${order.type}`)} #${getReferenceNumber(order)}`;
  const text = joinParagraphs([
    [
      companyName,
      title,
      !isOrderCounted(order) &&
        t(`orders:statuses.${order.status}`).toUpperCase(),
      formatTimestamp(order.date, getOrderedAt(order), formatters),
    ],
    [
      `${t('clients:client')}: ${clientName}`,
      `${t('orders:fields.owner')}: ${ownerName}`,
    ],
    order.items.map(item =>
      formatItem(item, productsById[item.productId]?.unit, formatters),
    ),
    [
      `${t('orders:total')}: ${formatters.formatMoney(order.total)}`,
      order.note && `${t('common:fields.note')}: ${order.note}`,
    ],
  ]);
  return {title, text};
}

/** @param {ShareContext} context */
export function formatReceiptText(payment, context) {
  const {t, formatters, companyName, clientName, ownerName} = context;
  const title = `${t('payments:receiptTitle')} #${getReferenceNumber(payment)}`;
  const text = joinParagraphs([
    [
      companyName,
      title,
      !isPaymentCounted(payment) && t('payments:statuses.voided').toUpperCase(),
      formatTimestamp(payment.date, payment.recordedAt, formatters),
    ],
    [
      `${t('clients:client')}: ${clientName}`,
      `${t('payments:fields.owner')}: ${ownerName}`,
    ],
    [
      `${t('payments:fields.amount')}: ${formatters.formatMoney(payment.amount)}`,
      `${t('payments:fields.method')}: ${t(`payments:methods.${payment.method}`)}`,
      payment.reference &&
        `${t('payments:fields.reference')}: ${payment.reference}`,
    ],
  ]);
  return {title, text};
}
