import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../src/domain/time';
import {TRACKING_INTERVAL_MS} from '../../src/domain/tracking';
import {selectActiveWorkDay} from '../../src/store/selectors/workDay';
import {createHttpClient} from '../api/createHttpClient';
import {openApp, performAction} from './actions/performAction';
import {USER_ACTIONS} from './actions/users';
import {WORK_DAY_ACTIONS} from './actions/workDays';

const CLOCK_OFFSETS_MS = [-180, -20, -1, 20].map(count => count * MINUTE_MS);

const getDurationUntilNextShiftMs = timeMs =>
  DAY_MS - (timeMs % DAY_MS) + 9 * HOUR_MS;

/** The faults of a phone, as `(simulation, phone)`. createNetwork.js has those of a request. */
export const PHONE_FAULTS = {
  async goOffline(simulation, phone) {
    await openApp(simulation, phone);
    phone.setOnline(false);
  },

  moveToBackground: (_simulation, phone) => phone.setBackground(true),

  async killProcessAndPurgeCache(_simulation, phone) {
    phone.killProcess();
    await phone.disk.files.purgeCache();
  },

  async crashBetweenWrites(simulation, phone) {
    phone.disk.crashAfterWrites(simulation.random.getInteger(0, 6));
    await performAction(simulation, phone);
  },

  async failStorage(simulation, phone) {
    phone.disk.setFailureProbability(simulation.random.pickItem([0.2, 0.5, 1]));
    await performAction(simulation, phone);
  },

  moveClock({random, trace}, phone) {
    const offsetMs = random.pickItem(CLOCK_OFFSETS_MS);
    trace.addLine(phone.name, `clock offset is ${offsetMs / MINUTE_MS} min`);
    phone.setClockOffset(offsetMs);
  },

  async revokeSession({apiUrl}, phone) {
    const token = await phone.disk.keychain.getToken();
    // A token that is missing or already revoked answers 401.
    await createHttpClient(apiUrl, token).delete('/auth/session', {
      validateStatus: status => status === 204 || status === 401,
    });
  },

  // Any of the phone's members signs in at its next action.
  switchUser(_simulation, phone) {
    const state = phone.getSession()?.store.getState();
    const timeMs = phone.getAdapters()?.clock.getTime();
    if (state && !selectActiveWorkDay(state, timeMs)) {
      phone.signOut();
    }
  },

  changeManager(simulation) {
    const {changeManager} = USER_ACTIONS;
    return performAction(simulation, simulation.adminPhone, {changeManager});
  },
};

export function clearPhoneFaults(phone) {
  phone.disk.setFailureProbability(0);
  phone.disk.crashAfterWrites(Infinity);
  phone.setClockOffset(0);
  phone.setOnline(true);
}

export async function workOfflineForSevenDays(simulation, phone) {
  const {startWorkDay} = WORK_DAY_ACTIONS;
  clearPhoneFaults(phone);
  await openApp(simulation, phone);
  await simulation.network.deliverMessages();
  phone.setOnline(false);
  for (let dayIndex = 0; dayIndex < 7; dayIndex++) {
    await simulation.skipTime(
      getDurationUntilNextShiftMs(simulation.getTime()),
    );
    await performAction(simulation, phone, {startWorkDay});
    await simulation.advanceTime(TRACKING_INTERVAL_MS);
    await performAction(simulation, phone);
    await performAction(
      simulation,
      simulation.random.pickItem(simulation.usedPhones),
    );
  }
}
