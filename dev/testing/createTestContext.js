import {createApplication} from '../../src/session/createApplication';
import {createFakeClock} from '../fakes/createFakeClock';
import {waitForMacrotask} from '../fakes/waitForMacrotask';
import {createInMemoryServer} from '../inMemoryServer/createInMemoryServer';
import {COMPANY, createUser, WORK_SCHEDULE} from './companyRecords';
import {createTestAdapters} from './createTestAdapters';

/**
 * Starts the real application on fakes, signed in and downloaded.
 *
 * @param {object} [options]
 * @param {Record<string, object[]>} [options.records] More server records, by
 *   entity.
 * @param {object} [options.adapters] Replaces adapters of the same names.
 * @param {number} [options.pageSize] Changes per page of the feed.
 */
export async function createTestContext({
  role = 'employee',
  user = createUser({role}),
  time = '2027-03-10T10:00:00Z',
  records = {},
  adapters: adapterOverrides,
  pageSize,
  isSignedIn = true,
} = {}) {
  const clock = createFakeClock(Date.parse(time));
  const server = createInMemoryServer({clock, pageSize});
  server.putRecord('company', COMPANY);
  server.putRecord('workSchedule', WORK_SCHEDULE);
  server.putRecord('user', user);
  for (const [entity, entityRecords] of Object.entries(records)) {
    entityRecords.forEach(record => server.putRecord(entity, record));
  }
  const adapters = {
    ...createTestAdapters({clock, server}),
    ...adapterOverrides,
  };

  const context = {
    adapters,
    clock,
    server,
    user,
    application: createApplication(adapters),
    get session() {
      return context.application.getState().session;
    },
    get store() {
      return context.session?.store;
    },
    // No fake waits for real I/O, so one macrotask ends all started work.
    waitUntilIdle: waitForMacrotask,

    select: (selector, ...args) => selector(context.store.getState(), ...args),

    /** Dispatches `action` and waits for the sync that it starts. */
    async dispatch(action) {
      const result = await context.store.dispatch(action);
      await waitForMacrotask();
      return result;
    },

    async signIn(member = user) {
      const token = server.createToken(member.id);
      await context.application.startSession({token, user: member});
      await waitForMacrotask();
    },

    async setOnline(isOnline) {
      server.setReachable(isOnline);
      adapters.connectivity.setConnected(isOnline);
      await waitForMacrotask();
    },

    /** Ends the process and starts another on the same, working storage. */
    async restart() {
      await context.session?.dispose();
      await waitForMacrotask();
      adapters.storage.restoreWrites();
      context.application = createApplication(adapters);
      await waitForMacrotask();
    },
  };

  await (isSignedIn ? context.signIn() : waitForMacrotask());
  return context;
}
