import {createApplication} from '../../src/session/createApplication';
import {selectQueueItems} from '../../src/store/selectors/queue';
import {createDevSession} from '../api/members';
import {createFakeClock} from '../fakes/createFakeClock';
import {waitForMacrotask} from '../fakes/waitForMacrotask';
import {createSocketHub} from '../inMemoryServer/createSocketHub';
import {createTestAdapters} from '../testing/createTestAdapters';
import {createDisk, DISK_ERROR_MESSAGE} from './createDisk';

/** The real application on one phone, which any of `members` signs in to. */
export function createPhone(simulation, name, members) {
  const {apiUrl, itemLog, network, random, trace, unexpectedErrors} =
    simulation;
  const disk = createDisk(random);
  const sessions = [];
  let isOnline = true;
  let clockOffsetMs = 0;
  // Null between a crash and the next launch.
  let appProcess = null;

  const getSession = () => appProcess?.application.getState().session;

  function reportError(error) {
    trace.addLine(name, `error: ${error.message}`);
    if (error.message !== DISK_ERROR_MESSAGE) {
      unexpectedErrors.push(error);
    }
  }

  function logSavedItems({store}) {
    const logItems = () =>
      selectQueueItems(store.getState()).forEach(item =>
        itemLog.addItem(name, item),
      );
    logItems();
    store.subscribe(logItems);
  }

  function startProcess() {
    const newProcess = {};
    appProcess = newProcess;
    const isRunning = () => appProcess === newProcess;
    const isReachable = () => isRunning() && isOnline;
    const socketHub = createSocketHub({isReachable, isTokenValid: () => true});
    const adapters = {
      ...createTestAdapters({
        clock: createFakeClock(simulation.getTime() + clockOffsetMs),
        server: socketHub,
      }),
      ...disk.createAdapters({isRunning, onCrash: killProcess}),
      config: {apiBaseUrl: apiUrl},
      crashReporter: {reportError, setUser() {}},
      httpTransport: network.createTransport(name, isReachable),
    };
    adapters.connectivity.setConnected(isOnline);
    const application = createApplication(adapters);
    application.subscribe(() => {
      const {session} = application.getState();
      if (session) {
        sessions.push(session);
        logSavedItems(session);
      }
    });
    Object.assign(newProcess, {adapters, application, socketHub});
    trace.addLine(name, 'process starts');
  }

  function killProcess() {
    appProcess = null;
    trace.addLine(name, 'process ends');
  }

  function setBackground(isInBackground) {
    if (appProcess) {
      appProcess.isInBackground = isInBackground;
      appProcess.adapters.appState.setActive(!isInBackground);
    }
  }

  return {
    name,
    members,
    disk,
    getSession,
    getAdapters: () => appProcess?.adapters,
    killProcess,
    setBackground,
    dispose: () => sessions.forEach(session => session.dispose()),

    async launchApp() {
      if (!appProcess) {
        startProcess();
      }
      if (appProcess.isInBackground) {
        setBackground(false);
      }
      appProcess.application.restoreSession();
      await waitForMacrotask();
    },

    // The app's own promises are never awaited: a crash leaves them pending.

    async signIn({email}) {
      trace.addLine(name, `signs in as ${email.split('@')[0]}`);
      const response = await createDevSession(apiUrl, email);
      appProcess?.application.startSession(response).catch(reportError);
      await waitForMacrotask();
    },

    signOut() {
      appProcess.application.signOut().catch(reportError);
    },

    async dispatchThunk(thunk) {
      Promise.resolve(getSession().store.dispatch(thunk)).catch(reportError);
      await waitForMacrotask();
    },

    announceChanges: () => appProcess?.socketHub.broadcast({type: 'changes'}),

    setOnline(value) {
      isOnline = value;
      appProcess?.adapters.connectivity.setConnected(value);
    },

    setClockOffset(offsetMs) {
      clockOffsetMs = offsetMs;
      appProcess?.adapters.clock.setTime(simulation.getTime() + offsetMs);
    },
  };
}
