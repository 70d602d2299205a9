import assert from 'node:assert/strict';
import {syncNow} from '../../../src/store/commands/queue';
import {checkBalances} from './balances';
import {loadServerState} from './loadServerState';
import {checkQueues} from './queues';
import {checkPhotos, checkRecords} from './records';
import {checkRejections} from './rejections';
import {checkReplica} from './replicas';
import {checkTrack, checkTracker} from './tracks';

/** Call it after `recoverFromFaults`. Throws at the first violated invariant. */
export async function checkInvariants(simulation) {
  const {itemLog, network, phones} = simulation;
  for (const phone of phones) {
    await checkQueues(itemLog, phone);
  }
  checkRejections(itemLog);

  // An idle phone learns of others' changes only when it is prompted to pull.
  for (const phone of phones.filter(({getSession}) => getSession())) {
    await phone.dispatchThunk(syncNow());
  }
  await network.deliverMessages();

  const {records, timelines} = await loadServerState(simulation);
  checkRecords(itemLog, records);
  await checkPhotos(simulation);
  timelines.forEach(timeline => checkTrack(itemLog, timeline, records.visit));
  for (const phone of phones) {
    await checkReplica(phone, records, simulation.getTime());
    checkTracker(phone, records.workDay);
  }
  await checkBalances(simulation, records.client);
  assert.ifError(simulation.unexpectedErrors[0]);
}
