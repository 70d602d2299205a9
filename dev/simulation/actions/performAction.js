import {readFileSync} from 'node:fs';
import {sortBy} from '../../../src/domain/sorting';
import {getLocalDate} from '../../../src/domain/time';
import {selectRecordList} from '../../../src/store/selectors/records';
import {selectCurrentUser} from '../../../src/store/selectors/session';
import {selectHasReplica} from '../../../src/store/selectors/syncStatus';
import {createCapturedPhoto} from '../../testing/createCapturedPhoto';
import {SCHEDULE} from '../createCompany';

const JPEG_BYTES = readFileSync('dev/simulation/photo.jpg');

/** What the user of `phone` sees, and the inputs that they can give. */
function createActionContext({itemLog, random}, phone) {
  const {clock} = phone.getAdapters();
  const state = phone.getSession().store.getState();
  const timeMs = clock.getTime();
  return {
    itemLog,
    random,
    state,
    timeMs,
    today: getLocalDate(timeMs, SCHEDULE.timeZone),
    user: selectCurrentUser(state),
    // Distinct values let the invariants tell which command a record reflects.
    fix: {lat: 48 + random.getInteger(1, 1e9) / 1e11, lng: 11, accuracyM: 12},
    createText: () => `text ${random.getInteger(1, 999_999)}`,
    capturePhoto: kind =>
      createCapturedPhoto({clock, files: phone.disk.files}, kind, JPEG_BYTES),

    /** Prefers the newest record. Returns undefined when none is eligible. */
    pickRecord(entity, isEligible = () => true) {
      const records = selectRecordList(state, entity).filter(isEligible);
      // A table's order depends on the ids, which differ between runs.
      const sortedRecords = sortBy(records, itemLog.getCreationIndex);
      return random.isBelow(0.5)
        ? sortedRecords.at(-1)
        : random.pickItem(sortedRecords);
    },
  };
}

/** Brings the app to the foreground, and signs in if nobody is signed in. */
export async function openApp({itemLog, network, random}, phone) {
  await phone.launchApp();
  const member = random.pickItem(phone.members);
  const isActive = itemLog.predictRecords('user')[member.id].active;
  if (!phone.getSession() && isActive) {
    await phone.signIn(member);
    await network.deliverMessages(random.getInteger(0, 40));
  }
}

/**
 * Opens the app and performs one of `actions` that it offers. An action is
 * `context => thunk`, and returns a falsy value when no screen would offer it.
 */
export async function performAction(
  simulation,
  phone,
  actions = simulation.actions,
) {
  const {random, trace} = simulation;
  await openApp(simulation, phone);
  const state = phone.getSession()?.store.getState();
  if (!state || !selectHasReplica(state)) {
    return;
  }

  const context = createActionContext(simulation, phone);
  for (const [name, action] of random.pickItems(
    Object.entries(actions),
    Infinity,
  )) {
    const thunk = action(context);
    if (thunk) {
      trace.addLine(phone.name, `${context.user.name}: ${name}`);
      await phone.dispatchThunk(dispatch => {
        phone.getAdapters().location.setPosition(context.fix);
        return dispatch(thunk);
      });
      return;
    }
  }
}
