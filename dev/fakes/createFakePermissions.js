import {createObservableValue} from './createObservableValue';

const DEFAULT_STATUSES = {
  camera: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
  preciseLocation: 'granted',
  notifications: 'granted',
  unrestrictedBattery: 'granted',
  locationServices: 'granted',
};

// These are system settings without a prompt, so a request never grants them.
const SETTINGS_ONLY_ANSWERS = {
  unrestrictedBattery: 'blocked',
  locationServices: 'blocked',
};

/**
 * Requesting a `denied` permission changes it to the status from `setAnswer`, or
 * else to `granted`. A `blocked` permission shows no prompt.
 */
export function createFakePermissions({statuses} = {}) {
  const {
    getValue: getStatuses,
    setValue: setStatuses,
    subscribe,
  } = createObservableValue({...DEFAULT_STATUSES, ...statuses});
  const answersByName = {...SETTINGS_ONLY_ANSWERS};
  const openedSettings = [];

  function setStatus(name, status) {
    setStatuses({...getStatuses(), [name]: status});
  }

  return {
    async getStatus(name) {
      return getStatuses()[name];
    },
    async request(name) {
      if (getStatuses()[name] === 'denied') {
        setStatus(name, answersByName[name] ?? 'granted');
      }
      return getStatuses()[name];
    },
    async openSettings(page) {
      openedSettings.push(page);
    },

    openedSettings,
    getStatuses,
    setStatus,
    subscribe,
    setAnswer(name, status) {
      answersByName[name] = status;
    },
  };
}
