import {createServerClock} from '../api/createServerClock';
import {createRandom} from '../seed/createRandom';
import {createCompany} from './createCompany';
import {createItemLog} from './createItemLog';
import {createNetwork} from './createNetwork';
import {createPhone} from './createPhone';
import {createTrace} from './createTrace';

// The second lets a seed reach the automatic end of its day, at 17:30.
const START_TIMES = ['2027-03-10T09:00:00Z', '2027-03-10T16:50:00Z'];

/** One company and its phones on a virtual time, which the server follows. */
export async function createSimulation(apiUrl, seed) {
  const random = createRandom(String(seed));
  const serverClock = createServerClock(apiUrl);
  let timeMs = Date.parse(random.pickItem(START_TIMES));
  const getTime = () => timeMs;
  await serverClock.freezeAt(timeMs);

  const {admin, grace, omar, maya} = await createCompany(apiUrl);
  const initialRecords = await admin.pullRecords();
  const trace = createTrace(getTime);
  const itemLog = createItemLog({initialRecords, getTime, trace});
  const network = createNetwork({itemLog, random, trace});
  const services = {
    apiUrl,
    getTime,
    itemLog,
    network,
    random,
    trace,
    unexpectedErrors: [],
  };
  const adminPhone = createPhone(services, 'phone A', [admin]);
  const employeePhone = createPhone(services, 'phone B', [maya]);
  const otherPhones = [
    adminPhone,
    createPhone(services, 'phone C', [grace, omar]),
    createPhone(services, 'phone D', [maya, grace]),
  ];
  const phones = [employeePhone, ...otherPhones];
  // The steps use few phones, so that each has a long history.
  const usedPhones = [
    employeePhone,
    ...random.pickItems(otherPhones, random.getInteger(1, 2)),
  ];
  initialRecords.user.forEach(({id, name, role}) =>
    trace.addLine('server', `user ${id} is ${name}, ${role}`),
  );

  async function moveClocks(durationMs, movePhoneClock) {
    await network.deliverMessages();
    timeMs += durationMs;
    await serverClock.freezeAt(timeMs);
    for (const phone of phones) {
      const clock = phone.getAdapters()?.clock;
      if (clock) {
        await movePhoneClock(clock);
      }
    }
  }

  return {
    ...services,
    admin,
    adminPhone,
    phones,
    usedPhones,

    /** Fires each of the phones' timers at its time. */
    advanceTime: durationMs =>
      moveClocks(durationMs, clock => clock.advance(durationMs)),

    /** Passes time with the phones suspended: overdue timers then fire once. */
    skipTime: durationMs =>
      moveClocks(durationMs, clock => {
        clock.setTime(clock.getTime() + durationMs);
        return clock.advance(0);
      }),
  };
}
