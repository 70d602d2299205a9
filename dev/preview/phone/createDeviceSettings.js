import {CITY_CENTER} from '../../streetGrid';

const DEFAULT_SETTINGS = {
  languageTag: 'en-US',
  fontScale: 1,
  position: CITY_CENTER,
  hasSignal: true,
  isDriving: false,
  isInBackground: false,
  isOffline: false,
  serverFault: null,
  // Read at launch; see deviceFaults.js.
  deviceFault: null,
  // Statuses by name; a permission that is absent here is granted.
  permissions: {},
};

/** The simulated conditions of one device, which survive an app restart. */
export function createDeviceSettings(deviceName) {
  const storageKey = `settings:${deviceName}`;
  const listeners = new Set();
  let state = {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(storageKey)),
  };

  return {
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    updateState(changes) {
      state = {...state, ...changes};
      localStorage.setItem(storageKey, JSON.stringify(state));
      listeners.forEach(listener => listener(changes));
    },
  };
}
