import {sumAmounts} from './money';
import {getSignedTotal, isOrderCounted} from './orders';
import {isPaymentCounted} from './payments';

/**
 * A client's balance as the server last computed it.
 *
 * @typedef {object} BalanceSnapshot
 * @property {string} asOf
 * @property {number} version It includes exactly the changes up to this version.
 * @property {number} amount
 */

/**
 * @typedef {object} LedgerRecord
 * @property {'order' | 'payment'} entity
 * @property {object} record With the queued commands applied.
 * @property {object} [confirmedRecord] As the server last sent it.
 */

const LEDGER_RULES = {
  order: {isCounted: isOrderCounted, getAmount: getSignedTotal},
  payment: {isCounted: isPaymentCounted, getAmount: ({amount}) => -amount},
};

// A record counts from its postedVersion until it is cancelled or voided, which
// is always its last change.
function isCountedAt(version, {entity, confirmedRecord}) {
  const postedVersion = confirmedRecord?.postedVersion ?? Infinity;
  return (
    postedVersion <= version &&
    (confirmedRecord.version > version ||
      LEDGER_RULES[entity].isCounted(confirmedRecord))
  );
}

function calculateChangeSince(version, ledgerRecord) {
  const {entity, record} = ledgerRecord;
  const {isCounted, getAmount} = LEDGER_RULES[entity];
  if (isCounted(record) === isCountedAt(version, ledgerRecord)) {
    return 0;
  }
  return isCounted(record) ? getAmount(record) : -getAmount(record);
}

/**
 * Returns what `client` owes: the amount in `snapshot`, adjusted for the changes
 * to `ledgerRecords` that the snapshot lacks.
 *
 * @param {BalanceSnapshot} snapshot
 * @param {LedgerRecord[]} ledgerRecords The client's orders and payments.
 */
export function calculateBalance(client, snapshot, ledgerRecords) {
  const changes = ledgerRecords
    .filter(({record}) => record.date >= (client.openingBalanceDate ?? ''))
    .map(ledgerRecord => calculateChangeSince(snapshot.version, ledgerRecord))
    .filter(change => change !== 0);
  return {
    amount: sumAmounts([snapshot.amount, ...changes]),
    asOf: snapshot.asOf,
    adjustmentCount: changes.length,
  };
}
