import assert from 'node:assert/strict';
import {isDeepStrictEqual} from 'node:util';
import {ROLES} from '../../../src/constants/roles';
import {COMMAND_FUNCTIONS} from '../../../src/domain/commands';
import {
  EXPIRING_ENTITIES,
  isRecordExpired,
} from '../../../src/domain/retention';
import {listReports} from '../../../src/domain/users';
import {selectRecordList} from '../../../src/store/selectors/records';
import {indexById} from '../createItemLog';
import {getOwnerId} from './records';

/** The visibility rules, written independently of the server's. */
function createViewer(userId, users) {
  const user = indexById(users)[userId];
  const isAdmin = user.role === ROLES.admin;
  const reportIds = listReports(users, userId).map(({id}) => id);
  const canSeeUser = id => isAdmin || id === userId || reportIds.includes(id);

  function isReplicated(entity, record) {
    const ownerId = getOwnerId(record);
    switch (entity) {
      case 'user':
        return canSeeUser(record.id) || record.id === user.managerId;
      case 'deletionRequest':
        return ownerId === userId || isAdmin;
      case 'order':
        return record.type === 'allocation'
          ? canSeeUser(ownerId)
          : ownerId === userId;
      case 'payment':
      case 'visit':
      case 'workDay':
        return ownerId === userId;
      default:
        return ownerId === undefined || canSeeUser(ownerId);
    }
  }

  return {canSeeUser, isReplicated};
}

/** An expired record is optional, since a phone prunes only once a day. */
function checkTable(tableName, {records = {}, expectedRecords, isExpired}) {
  for (const id of Object.keys({...expectedRecords, ...records})) {
    const [record, expected] = [records[id], expectedRecords[id]];
    assert(
      record ? isDeepStrictEqual(record, expected) : isExpired(expected),
      `${tableName} ${id} must be ${JSON.stringify(expected)}, got ${JSON.stringify(record)}`,
    );
  }
}

async function checkStoredKeys(phone, replicaId) {
  const keys = await phone.disk.storage.getAllKeys();
  const staleKey = keys.find(
    key => key.includes('/replicas/') && !key.includes(replicaId),
  );
  assert(!staleKey, `${phone.name} retains ${staleKey} of another replica`);
}

/** In memory and on disk, the phone holds what its user may see and nothing else. */
export async function checkReplica(phone, serverRecords, timeMs) {
  if (!phone.getSession()) {
    return;
  }
  const {store, userId} = phone.getSession();
  const {canSeeUser, isReplicated} = createViewer(userId, serverRecords.user);
  const {pointer, tables} = await phone.disk.loadUserData(userId);
  await checkStoredKeys(phone, pointer.replicaId);

  for (const entity of Object.keys(COMMAND_FUNCTIONS)) {
    const expectation = {
      expectedRecords: indexById(
        serverRecords[entity]?.filter(record => isReplicated(entity, record)),
      ),
      isExpired: record =>
        EXPIRING_ENTITIES.includes(entity) &&
        isRecordExpired(entity, record, {userId, timeMs}),
    };
    // A record from an online list is not kept current, but must be visible.
    const shownRecords = selectRecordList(store.getState(), entity).filter(
      record => !(record.isPaged && canSeeUser(getOwnerId(record))),
    );
    checkTable(`${phone.name} stored ${entity}`, {
      ...expectation,
      records: tables[entity],
    });
    checkTable(`${phone.name} shown ${entity}`, {
      ...expectation,
      records: indexById(shownRecords),
    });
  }
}
