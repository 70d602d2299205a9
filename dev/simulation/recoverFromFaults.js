import {MINUTE_MS} from '../../src/domain/time';
import {reactivateUser} from '../../src/store/commands/user';
import {clearPhoneFaults} from './faults';
import {listUnsyncedWork} from './invariants/queues';

const MAX_BACKOFF_MS = 30 * MINUTE_MS;

async function signIn({network}, phone, member) {
  await phone.signIn(member);
  await network.deliverMessages();
}

async function signInOwnersOfUnsyncedWork(simulation, phone) {
  for (const member of phone.members) {
    const work = await listUnsyncedWork(phone, member.id);
    const isSignedOut = phone.getSession()?.userId !== member.id;
    if (
      work.length > 0 &&
      isSignedOut &&
      !simulation.itemLog.isErased(member.id)
    ) {
      await signIn(simulation, phone, member);
    }
  }
}

async function reactivateUsers(simulation) {
  const {admin, adminPhone, itemLog, network} = simulation;
  // The admin's queue can hold a deactivation.
  await signInOwnersOfUnsyncedWork(simulation, adminPhone);
  for (const user of Object.values(itemLog.predictRecords('user'))) {
    if (!user.active && !itemLog.isErased(user.id)) {
      await signIn(simulation, adminPhone, admin);
      await adminPhone.dispatchThunk(reactivateUser(user.id));
      await network.deliverMessages();
    }
  }
}

/**
 * Ends every fault, waits for the longest backoff, and signs in each user who
 * has left work on a phone. Nobody presses Sync now.
 */
export async function recoverFromFaults(simulation) {
  const {network, phones, trace} = simulation;
  trace.addLine('all', 'faults end');
  network.stopFaults();
  for (const phone of phones) {
    clearPhoneFaults(phone);
    await phone.launchApp();
  }
  await simulation.skipTime(MAX_BACKOFF_MS);
  await network.deliverMessages();
  await reactivateUsers(simulation);
  for (const phone of phones) {
    await signInOwnersOfUnsyncedWork(simulation, phone);
  }
  network.releaseDelayedMessages();
  await network.deliverMessages();
}
