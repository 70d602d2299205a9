import {MINUTE_MS} from '../../src/domain/time';
import {TRACKING_INTERVAL_MS} from '../../src/domain/tracking';
import {pickActions} from './actions';
import {performAction} from './actions/performAction';
import {createSimulation} from './createSimulation';
import {
  PHONE_FAULTS,
  clearPhoneFaults,
  workOfflineForSevenDays,
} from './faults';
import {checkInvariants} from './invariants';
import {recoverFromFaults} from './recoverFromFaults';

const STEP_COUNT = 30;
const OFFLINE_WEEK_PROBABILITY = 0.015;

async function injectFault(simulation, phone) {
  const {random, trace} = simulation;
  const fault = random.isBelow(OFFLINE_WEEK_PROBABILITY)
    ? workOfflineForSevenDays
    : random.pickItem(Object.values(PHONE_FAULTS));
  trace.addLine(phone.name, `fault ${fault.name}`);
  trace.countEvent(`fault ${fault.name}`);
  await fault(simulation, phone);
}

function endFaults({trace}, phone) {
  trace.addLine(phone.name, 'faults end');
  clearPhoneFaults(phone);
}

// Each step is `(simulation, phone)`, and is listed as often as its weight.
const STEPS = [
  [14, performAction],
  [6, injectFault],
  [3, endFaults],
  [3, (_simulation, phone) => phone.announceChanges()],
  [2, simulation => simulation.network.releaseDelayedMessages()],
  [2, simulation => simulation.advanceTime(TRACKING_INTERVAL_MS)],
  [1, simulation => simulation.skipTime(25 * MINUTE_MS)],
].flatMap(([weight, step]) => Array(weight).fill(step));

async function runSteps(simulation) {
  const {network, random, usedPhones} = simulation;
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex++) {
    const runStep = random.pickItem(STEPS);
    await runStep(simulation, random.pickItem(usedPhones));
    await network.deliverMessages(random.getInteger(0, 10));
  }
}

/** Resolves to the seed's trace, and whether every invariant held. */
export async function runSeed(apiUrl, seed) {
  const simulation = await createSimulation(apiUrl, seed);
  const {phones, random, trace, unexpectedErrors} = simulation;
  const addError = error => unexpectedErrors.push(error);
  process.on('unhandledRejection', addError);
  try {
    await runSteps({...simulation, actions: pickActions(random)});
    await recoverFromFaults(simulation);
    await checkInvariants(simulation);
    return {hasPassed: true, trace};
  } catch (error) {
    trace.addLine('FAILED', error.stack);
    return {hasPassed: false, trace};
  } finally {
    process.off('unhandledRejection', addError);
    phones.forEach(phone => phone.dispose());
  }
}
