import {createSelector} from '@reduxjs/toolkit';
import {calculateBalance} from '../../domain/balances';
import {groupBy} from '../../domain/grouping';
import {sortBy} from '../../domain/sorting';
import {isRejected} from '../../domain/syncItems';
import {toTimeMs} from '../../domain/time';
import {
  selectCommandItems,
  selectConfirmedRecordsById,
  selectRecord,
  selectRecordList,
  selectRecordsById,
  selectUserValue,
} from './records';
import {selectSyncStatus} from './syncStatus';

/** Names the user value with one client's snapshot or, without `clientId`, all clients'. */
export const getSnapshotKey = clientId => `balances:${clientId ?? 'all'}`;

/**
 * All balances as last downloaded. `amounts` is indexed by a client's `ordinal`.
 *
 * @returns {{asOf: string, version: number, replicaId: string, amounts: number[]} | undefined}
 */
export const selectCompanySnapshot = state =>
  selectUserValue(state, getSnapshotKey());

/** The company's snapshot, unless it predates a replica reset, after which its version may be reused. */
export function selectUpdatableSnapshot(state) {
  const snapshot = selectCompanySnapshot(state);
  const {replicaId} = selectSyncStatus(state);
  return snapshot?.replicaId === replicaId ? snapshot : undefined;
}

/** Whether the queue holds an order or a payment that the server may already have applied. */
export const selectHasUnconfirmedSales = state =>
  selectCommandItems(state).some(
    item => ['order', 'payment'].includes(item.entity) && !isRejected(item),
  );

// The feed doesn't keep a paged record current, so only a queued change to one is known to be new.
const createLedgerSelector = entity =>
  createSelector(
    [
      state => selectRecordList(state, entity),
      state => selectConfirmedRecordsById(state, entity),
    ],
    (records, confirmedRecordsById) =>
      records
        .map(record => ({
          entity,
          record,
          confirmedRecord: confirmedRecordsById[record.id],
        }))
        .filter(
          ({record, confirmedRecord}) =>
            !record.isPaged || record !== confirmedRecord,
        ),
  );

const selectLedgersByClientId = createSelector(
  [createLedgerSelector('order'), createLedgerSelector('payment')],
  (orders, payments) =>
    groupBy([...orders, ...payments], ({record}) => record.clientId),
);

const selectUserValuesByName = state => selectRecordsById(state, 'userValue');

// A client that is newer than the snapshot has no amount in it.
const extractClientSnapshot = ({asOf, version, amounts}, client) => ({
  asOf,
  version,
  amount: amounts[client.ordinal] ?? 0,
});

function getBalance(client, userValuesByName, ledgersByClientId) {
  const companySnapshot = userValuesByName[getSnapshotKey()]?.value;
  const snapshots = [
    companySnapshot && extractClientSnapshot(companySnapshot, client),
    userValuesByName[getSnapshotKey(client.id)]?.value,
  ].filter(Boolean);
  const latestSnapshot = sortBy(snapshots, ({asOf}) => toTimeMs(asOf)).at(-1);
  return (
    latestSnapshot &&
    calculateBalance(
      client,
      latestSnapshot,
      ledgersByClientId.get(client.id) ?? [],
    )
  );
}

/** Returns the result of `calculateBalance`, or undefined before the first download. */
export const selectClientBalance = createSelector(
  [
    (state, clientId) => selectRecord(state, 'client', clientId),
    selectUserValuesByName,
    selectLedgersByClientId,
  ],
  (client, userValuesByName, ledgersByClientId) =>
    client && getBalance(client, userValuesByName, ledgersByClientId),
);

/** The clients whose `balance` is not zero, largest first. */
export const selectClientsByBalance = createSelector(
  [
    state => selectRecordList(state, 'client'),
    selectUserValuesByName,
    selectLedgersByClientId,
  ],
  (clients, userValuesByName, ledgersByClientId) => {
    const clientsWithBalance = clients
      .map(client => ({
        ...client,
        balance: getBalance(client, userValuesByName, ledgersByClientId)
          ?.amount,
      }))
      .filter(client => client.balance);
    return sortBy(clientsWithBalance, client => -client.balance);
  },
);
